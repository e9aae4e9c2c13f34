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
  removedAt: string | null;
}

export interface Actor {
  businessId: string;
  userId: string;
  role: Role;
  /** A cashier's branches. An owner works in all of them. */
  branchIds: string[];
}
