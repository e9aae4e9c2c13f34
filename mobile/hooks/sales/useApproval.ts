import { approve, approvedTerms, worksIn, type Approval } from '@butcher/domain';
import { tryPin } from '@/services/core/pins';
import { useSessionStore, type Person } from '@/stores/sessionStore';
import { useShop } from '../core/useShop';
import type { OpenBasket } from './useBasket';

export interface Approving {
  /** Whoever can approve a sale of this branch on this phone. */
  approvers: Person[];
  /** Null until it is given, and again once the basket changes. */
  approval: Approval | null;
  /** Whether the PIN was right. */
  approveBy(person: Person, pin: string): boolean;
}

export function useApproval({ basket, lines, edit }: OpenBasket): Approving {
  const { actor, branch } = useShop();
  const approvers = useSessionStore((state) => state.people).filter(
    ({ approver, role, branchIds }) =>
      approver?.businessId === actor.businessId && role && worksIn({ role, branchIds }, branch.id),
  );
  const sale = { id: basket?.id ?? '', sellerId: actor.userId, lines };
  return {
    approvers,
    approval: basket?.approved && basket.approved.terms === approvedTerms(sale) ? basket.approved.approval : null,
    approveBy({ userId, approver }, pin) {
      if (!approver || !tryPin(userId, pin)) return false;
      edit((current) => ({ ...current, approved: { terms: approvedTerms(sale), approval: approve(approver, sale) } }));
      return true;
    },
  };
}
