import { approve, approvedTerms, worksIn, type Approval } from '@butcher/domain';
import { tryPin } from '@/services/core/pins';
import { useSessionStore, type Person } from '@/stores/sessionStore';
import { useShop } from '../core/useShop';
import type { OpenBasket } from './useBasket';

export interface Approving {
  /** Whoever can approve a sale of this branch on this phone. */
  approvers: Person[];
  /** Null until it is given, and again once the basket changes or its key is dropped. */
  approval: Approval | null;
  /** Null if the PIN was wrong. */
  approveBy(person: Person, pin: string, creditMinor: number): Approval | null;
}

export function useApproval({ basket, lines, edit }: OpenBasket): Approving {
  const { actor, branch } = useShop();
  const approvers = useSessionStore((state) => state.people).filter(
    ({ approver, role, branchIds }) =>
      approver?.businessId === actor.businessId && role && worksIn({ role, branchIds }, branch.id),
  );
  const sale = { id: basket?.id ?? '', sellerId: actor.userId, customerId: basket?.customerId, lines };
  const { terms, approval: given } = basket?.approved ?? {};
  const stands =
    given && terms === approvedTerms(sale) && approvers.some(({ approver }) => approver?.id === given.keyId);
  return {
    approvers,
    approval: stands ? given : null,
    approveBy({ userId, approver }, pin, creditMinor) {
      if (!approver || !tryPin(userId, pin)) return null;
      const approval = approve(approver, sale, creditMinor);
      edit((current) => ({ ...current, approved: { terms: approvedTerms(sale), approval } }));
      return approval;
    },
  };
}
