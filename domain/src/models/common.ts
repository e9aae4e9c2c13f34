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
