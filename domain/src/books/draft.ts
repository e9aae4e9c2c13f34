import type { Actor, Business, Settings, Stamp } from '../models';
import { businessDay } from '../time/businessDay';
import type { BooksView, Collection, Rows, Write } from './collections';
import { LIMITS } from './limits';
import { refuse, refuseField } from './refusal';

/** What a rule cannot know by itself. */
export interface Circumstances {
  clientId: string;
  at: string;
  /** It has already happened in the shop, so it is booked wherever it honestly can be. */
  offline: boolean;
  /** When the command first reached whoever is deciding. */
  arrivedAt: string;
  /** A phone that cannot reach the server does not trust its own stock figures. */
  waiveStock?: boolean;
  newId: () => string;
}

const FUTURE_TOLERANCE_MS = 10 * 60_000;

/** The books as one command sees and changes them. Nothing leaves it unless the whole rule passes. */
export class Draft {
  readonly business: Business;
  readonly settings: Settings;
  private readonly changed = new Map<Collection, Map<string, Write>>();
  private currentStamp: Stamp;

  constructor(
    readonly books: BooksView,
    readonly actor: Actor,
    readonly circumstances: Circumstances,
  ) {
    this.business = this.require('business', actor.businessId);
    this.settings = this.require('settings', actor.businessId);
    const { at, arrivedAt } = circumstances;
    this.currentStamp = this.stampAt(Date.parse(at) - Date.parse(arrivedAt) > FUTURE_TOLERANCE_MS ? arrivedAt : at);
  }

  get stamp(): Stamp {
    return this.currentStamp;
  }

  get offline(): boolean {
    return this.circumstances.offline;
  }

  get byOwner(): boolean {
    return this.actor.role === 'owner';
  }

  /** A phone's clock can be behind, but nothing happens before what it depends on. */
  notBefore(time: string): void {
    if (this.currentStamp.createdAt < time) this.currentStamp = this.stampAt(time);
  }

  get<C extends Collection>(collection: C, id: string): Rows[C] | undefined {
    return (this.changed.get(collection)?.get(id)?.row as Rows[C] | undefined) ?? this.books.get(collection, id);
  }

  require<C extends Collection>(collection: C, id: string): Rows[C] {
    return this.get(collection, id) ?? refuse('NOT_FOUND', { collection, id });
  }

  requireBranch(branchId: string): void {
    this.require('branches', branchId);
    if (!this.byOwner && !this.actor.branchIds.includes(branchId)) refuse('FORBIDDEN');
  }

  put<C extends Collection>(collection: C, row: Rows[C]): void {
    requireWithinLimit(row);
    const rows = this.changed.get(collection) ?? new Map<string, Write>();
    this.changed.set(collection, rows.set(row.id, { collection, row } as Write));
  }

  writes(): Write[] {
    const writes: Write[] = [];
    for (const rows of this.changed.values()) writes.push(...rows.values());
    return writes;
  }

  private stampAt(createdAt: string): Stamp {
    const day = businessDay(createdAt, this.business.timeZone, this.settings.dayStartHour);
    return { createdBy: this.actor.userId, createdAt, day };
  }
}

export function requireWithinLimit(figures: object): void {
  for (const field in figures) {
    const value: unknown = figures[field as keyof typeof figures];
    if (typeof value === 'number' && Math.abs(value) > LIMITS.moneyMinor) refuseField(field, 'overLimit');
  }
}
