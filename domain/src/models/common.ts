/** Who saved a record, and when it happened. `day` is the business day, fixed at saving. */
export interface Stamp {
  createdBy: string;
  createdAt: string;
  day: string;
}

/** Why a record was undone, by whom and when. All null while it stands. */
export interface Voidable {
  voidReason: string | null;
  voidedBy: string | null;
  voidedAt: string | null;
}

export const STANDING: Voidable = { voidReason: null, voidedBy: null, voidedAt: null };

/** A figure or a name that was put right, kept so that both versions stay on view. */
export interface Amendment<Field extends string, Value> {
  field: Field;
  from: Value;
  to: Value;
  reason: string;
  createdBy: string;
  createdAt: string;
}
