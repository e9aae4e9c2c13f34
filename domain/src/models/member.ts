export const STAFF_ROLES = ['cashier', 'manager'] as const;
export type Role = 'owner' | (typeof STAFF_ROLES)[number];

export interface Member {
  id: string;
  /** Null until the invitation is taken up. */
  userId: string | null;
  /** Empty once the person has had their data erased. */
  name: string;
  /** Empty for someone who signs in with a joining code. */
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
  /** When they stopped being a manager, if they ever were one. */
  managerUntil: string | null;
}

/** What a counter phone keeps in order to approve sales in someone's name. It opens nothing else. */
export interface ApprovalKey {
  id: string;
  userId: string;
  secret: string;
  createdAt: string;
  withdrawn: boolean;
}

/** What the server knows of an employee's past, by which it judges their offline items. */
export interface Tenure extends Pick<Member, 'joinedAt' | 'formerBranches' | 'managerUntil'> {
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
  /** Empty for an owner, who works in all of them. */
  branchIds: string[];
}
