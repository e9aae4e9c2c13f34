import {
  DAY_MS,
  parseCommand,
  type Member,
  type ParsedCommand,
  type Problem,
  type PushItem,
  type Rejection,
} from '@butcher/domain';
import { currentMembership, type Caller } from '../auth/caller';
import type { LockedBooks } from '../db/lockedBooks';

export const MAX_OPEN_REJECTIONS = 10_000;
export const MAX_DISCARDED = 20_000;
/** After this a discarded item loses its payload, and no longer counts. */
export const DISCARDED_KEPT_MS = 90 * DAY_MS;
// Three times the largest real command. Anything bigger would only weigh down the owner's phone.
const MAX_KEPT_PAYLOAD_CHARS = 64_000;
// A real command has three levels. Very many would overflow the stack of whoever writes them as JSON.
const MAX_KEPT_PAYLOAD_DEPTH = 10;
const END_OF_TIME = '9999';

function nestsWithin(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return levels > 0 && Object.values(value).every((inner) => nestsWithin(levels - 1, inner));
}

function isSmallEnough(payload: unknown): boolean {
  return nestsWithin(MAX_KEPT_PAYLOAD_DEPTH, payload) && JSON.stringify(payload).length <= MAX_KEPT_PAYLOAD_CHARS;
}

/** Holds refused offline items for the owner, within the business's caps. */
export class RejectionShelf {
  private room: number | undefined;

  constructor(
    private readonly books: LockedBooks,
    private readonly now: string,
  ) {}

  /** Says whether it could. */
  async keep(item: PushItem, createdBy: string, error: Problem): Promise<boolean> {
    const { clientId, type, at, payload = null } = item;
    const earlier = this.books.get('rejections', clientId);
    if (type === 'rejection.resolve' || !isSmallEnough(payload)) return false;
    if (earlier ? earlier.createdBy !== createdBy : !(await this.takeRoom())) return false;

    const createdAt = earlier?.createdAt ?? this.now;
    const row: Rejection = {
      id: clientId,
      clientId,
      type,
      at,
      payload,
      error,
      createdBy,
      createdAt,
      status: 'open',
      note: null,
    };
    this.books.commit([{ collection: 'rejections', row }]);
    return true;
  }

  private async takeRoom(): Promise<boolean> {
    const since = new Date(Date.parse(this.now) - DISCARDED_KEPT_MS).toISOString();
    this.room ??= Math.min(
      MAX_OPEN_REJECTIONS - (await this.count('open', '')),
      MAX_DISCARDED - (await this.count('discarded', since)),
    );
    return this.room-- > 0;
  }

  private async count(status: Rejection['status'], since: string): Promise<number> {
    const { rows } = await this.books.tx
      .selectFrom('rejections')
      .select((row) => row.fn.countAll<number>().as('rows'))
      .where('businessId', '=', this.books.businessId)
      .where('status', '=', status)
      .where('createdAt', '>', since)
      .executeTakeFirstOrThrow();
    return rows;
  }
}

/** The kept item as its author's. The owner's word stands for their right to any branch or role that they ever had. */
export function retryOf(rejection: Rejection, businessId: string, members: Member[]): Required<Submission> {
  const { clientId, type, at, payload, createdBy: userId } = rejection;
  const {
    role = 'cashier',
    branchIds = [],
    joinedAt = null,
    formerBranches = [],
    managerUntil,
  } = currentMembership(members, userId) ?? {};
  const everyBranch = formerBranches.map(({ branchId }) => ({ branchId, until: END_OF_TIME }));
  const tenure = {
    joinedAt,
    formerBranches: everyBranch,
    managerUntil: managerUntil ? END_OF_TIME : null,
    syncedAt: null,
  };
  return {
    item: { clientId, type, at, payload, offline: true },
    parsed: parseCommand(type, payload),
    author: { businessId, userId, role, branchIds, tenure, removed: false },
  };
}

export async function discard(books: LockedBooks, ids: string[], note: string | null = null): Promise<void> {
  await books.load('rejections', ids);
  for (const id of ids) {
    const row = books.get('rejections', id);
    if (row?.status === 'open')
      books.commit([{ collection: 'rejections', row: { ...row, status: 'discarded', note } }]);
  }
}

export interface Submission {
  item: PushItem;
  parsed: ParsedCommand;
  /** Of a kept item that the owner retries. Any other is the caller's. */
  author?: Caller;
}
