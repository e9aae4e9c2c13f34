export type Role = 'owner' | 'cashier';

export interface Member {
  id: string;
  /** Null until the invitation is taken up. */
  userId: string | null;
  email: string;
  role: Role;
  branchIds: string[];
  status: 'invited' | 'active' | 'removed';
  invitedAt: string;
  /** When they first signed in to the business. Null for the owner, and for someone who joined before it was noted. */
  joinedAt: string | null;
  removedAt: string | null;
  /** What they did in one of these up to `until` is still booked when it arrives. */
  formerBranches: { branchId: string; until: string }[];
}

/** What the server knows of a cashier's past, by which it judges their offline items. */
export interface Tenure extends Pick<Member, 'joinedAt' | 'formerBranches'> {
  /** A time at which this phone had finished a sync. */
  syncedAt: string | null;
}

export interface NamedBusiness {
  businessId: string;
  businessName: string;
}

/** Where a signed-in person stands with the businesses on the server. */
export interface Standing {
  invitations: NamedBusiness[];
  former: (NamedBusiness & { why: 'removed' | 'deleted' })[];
  mayFound: boolean;
}

export interface Actor {
  businessId: string;
  userId: string;
  role: Role;
  /** A cashier's branches. An owner works in all of them. */
  branchIds: string[];
}
