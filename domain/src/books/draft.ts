import type { Actor, Business, Settings, Stamp, Tenure } from '../models';
import { can, worksIn, type Permission } from '../team/permissions';
import { clockOf, dayAt, type ShopClock } from '../time/shopClock';
import type { BooksView, Collection, Rows } from './collections';
import { LIMITS } from './limits';
import { refuse, refuseField } from './refusal';
import { Worksheet } from './worksheet';

/** What a rule cannot know by itself. */
export interface Circumstances {
  clientId: string;
  at: string;
  /** It has already happened in the shop, so it is booked wherever it honestly can be. */
  offline: boolean;
  /** When the command first reached whoever is deciding. */
  arrivedAt: string;
  /** Rises with each command that the server books, and orders records of the same instant. A phone has none. */
  arrival?: number;
  /** A phone that cannot reach the server does not trust its own stock figures. */
  waiveStock?: boolean;
  /** On the server, for everyone but the owner. */
  tenure?: Tenure;
  /** A phone's forecast. It holds no approval keys, and leaves their check to the server. */
  onPhone?: boolean;
  /** The owner who is retrying a rejected item. */
  retriedBy?: string;
  newId: () => string;
}

const CLOCK_TOLERANCE_MS = 10 * 60_000;

const isWellBefore = (time: string, other: string): boolean =>
  time < other && Date.parse(other) - Date.parse(time) > CLOCK_TOLERANCE_MS;

/** The books as one command sees and changes them. Nothing leaves it unless the whole rule passes. */
export class Draft extends Worksheet {
  readonly business: Business;
  readonly settings: Settings;
  readonly clock: ShopClock;
  /** Why an offline item's time cannot be right. */
  readonly clockFault: 'beforeJoining' | 'beforeLastSync' | null;
  private currentStamp: Stamp;

  constructor(
    books: BooksView,
    readonly actor: Actor,
    readonly circumstances: Circumstances,
  ) {
    super(books);
    this.business = this.require('business', actor.businessId);
    this.settings = this.require('settings', actor.businessId);
    this.clock = clockOf(this.business, this.settings);
    const { at, arrivedAt, offline } = circumstances;
    this.clockFault = this.faultOfClock();
    const believed = offline && !this.isInFuture(at) && this.clockFault !== 'beforeJoining';
    this.currentStamp = this.stampAt(believed ? at : arrivedAt);
  }

  /** When the command was given. */
  get stamp(): Stamp {
    return this.currentStamp;
  }

  get offline(): boolean {
    return this.circumstances.offline;
  }

  /** What a manager did offline before losing the role is still a manager's work. */
  can(permission: Permission): boolean {
    const { managerUntil } = this.circumstances.tenure ?? {};
    const wasManager = this.offline && !!managerUntil && this.stamp.createdAt <= managerUntil;
    return can(wasManager ? { role: 'manager' } : this.actor, permission);
  }

  demand(permission: Permission): void {
    if (!this.can(permission)) refuse('FORBIDDEN');
  }

  /** For undoing or replacing a record: a manager may put right only what they recorded themselves. */
  demandOwn({ createdBy, branchId }: Stamp & { branchId: string }): void {
    if (createdBy !== this.actor.userId) this.demand('correctAnything');
    this.requireBranch(branchId);
  }

  /** The business day of the command's arrival. */
  get today(): string {
    return this.stampAt(this.circumstances.arrivedAt).day;
  }

  /** The stamp of a record that may say when it happened. */
  stampFor(happenedAt: string | null | undefined): Stamp {
    if (!happenedAt) return this.stamp;
    this.demand('backdate');
    if (this.isInFuture(happenedAt) && !this.offline) refuseField('happenedAt', 'inFuture');
    const { arrivedAt } = this.circumstances;
    return this.stampAt(happenedAt < arrivedAt ? happenedAt : arrivedAt);
  }

  /** A phone's clock can be behind, but nothing happens before what it depends on. */
  notBefore(time: string): void {
    if (this.currentStamp.createdAt < time) this.currentStamp = this.stampAt(time);
  }

  requireBranch(branchId: string): void {
    this.require('branches', branchId);
    if (worksIn(this.actor, branchId)) return;
    const left = this.circumstances.tenure?.formerBranches.find((former) => former.branchId === branchId);
    if (!this.offline || !left || left.until < this.stamp.createdAt) refuse('FORBIDDEN');
  }

  override put<C extends Collection>(collection: C, row: Rows[C]): void {
    const field = fieldOverLimit(row);
    // Costing again can take a total past the limit, and the mistake behind that must stay undoable.
    if (field && !fieldOverLimit(this.books.get(collection, row.id) ?? {})) refuseField(field, 'overLimit');
    super.put(collection, row);
  }

  private isInFuture(time: string): boolean {
    return isWellBefore(this.circumstances.arrivedAt, time);
  }

  private faultOfClock(): Draft['clockFault'] {
    const { at, offline, tenure } = this.circumstances;
    if (!offline || !tenure) return null;
    if (isWellBefore(at, tenure.joinedAt ?? this.business.createdAt)) return 'beforeJoining';
    return tenure.syncedAt && isWellBefore(at, tenure.syncedAt) ? 'beforeLastSync' : null;
  }

  private stampAt(createdAt: string): Stamp {
    const day = dayAt(createdAt, this.clock);
    return { createdBy: this.actor.userId, createdAt, day };
  }
}

function fieldOverLimit(figures: object): string | undefined {
  for (const field in figures) {
    const value: unknown = figures[field as keyof typeof figures];
    if (typeof value === 'number' && Math.abs(value) > LIMITS.moneyMinor) return field;
  }
}

export function requireWithinLimit(figures: object): void {
  const field = fieldOverLimit(figures);
  if (field) refuseField(field, 'overLimit');
}
