import type { Problem, PushItem } from '@butcher/domain';
import { findStored } from '../db/bookRows';
import type { Queries, Tables } from '../db/schema';
import { insertRows } from '../db/writeRows';

/** Which clientIds have had their answer. It is written in the books' own transaction, so nothing applies twice. */
export class CommandLog {
  private readonly applied = new Set<string>();
  private readonly refused = new Map<string, Problem>();
  private readonly newlyApplied: Tables['appliedCommands'][] = [];

  constructor(
    private readonly tx: Queries,
    private readonly businessId: string,
    private readonly now: string,
  ) {}

  async load(items: Pick<PushItem, 'clientId' | 'once'>[]): Promise<void> {
    const ids = items.map((item) => item.clientId);
    for (const { clientId } of await findStored(this.tx, this.businessId, 'appliedCommands', 'clientId', ids))
      this.applied.add(clientId);
    if (!items.some((item) => item.once)) return;
    for (const { clientId, error } of await findStored(this.tx, this.businessId, 'refusedAttempts', 'clientId', ids))
      this.refused.set(clientId, JSON.parse(error) as Problem);
  }

  wasApplied(clientId: string): boolean {
    return this.applied.has(clientId);
  }

  earlierRefusal(clientId: string): Problem | undefined {
    return this.refused.get(clientId);
  }

  noteApplied(clientId: string, userId: string): void {
    this.applied.add(clientId);
    this.newlyApplied.push({ businessId: this.businessId, clientId, userId, appliedAt: this.now });
  }

  async noteRefused(clientId: string, error: Problem): Promise<void> {
    this.refused.set(clientId, error);
    await this.tx
      .insertInto('refusedAttempts')
      .values({ businessId: this.businessId, clientId, error: JSON.stringify(error), refusedAt: this.now })
      .execute();
  }

  save(): Promise<void> {
    return insertRows(this.tx, 'appliedCommands', this.newlyApplied);
  }
}
