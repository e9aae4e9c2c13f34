/** Who saved a record and when. `day` is the business day, fixed at saving. */
export interface Stamp {
  createdBy: string;
  createdAt: string;
  day: string;
}

export interface Voidable {
  /** Null while the record stands. */
  voidReason: string | null;
}
