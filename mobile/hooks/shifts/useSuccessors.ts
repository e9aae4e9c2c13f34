import { worksIn, type Shift } from '@butcher/domain';
import { hasOpenShift } from '@/services/core/openBooks';
import { useSessionStore, type Person } from '@/stores/sessionStore';
import { useShop } from '../core/useShop';

/** The people on this phone who can take the drawer over from its cashier. */
export function useSuccessors({ cashierId, branchId, status }: Shift): Person[] {
  const { actor } = useShop();
  const people = useSessionStore((state) => state.people);
  if (cashierId !== actor.userId || status !== 'open') return [];
  return people.filter(
    ({ userId, role, branchIds, session }) =>
      userId !== cashierId &&
      session?.businessId === actor.businessId &&
      !!role &&
      worksIn({ role, branchIds }, branchId) &&
      !hasOpenShift(userId, branchId),
  );
}
