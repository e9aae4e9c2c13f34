import { dayTotalsId, sellerDayId, takingsOf, type Shift } from '@butcher/domain';
import { useRow, useRows } from '../core/useBooks';
import { useShop, useToday } from '../core/useShop';
import { useStockedProducts } from '../products/useProducts';
import { useBlindCount } from '../shifts/useBlindCount';
import { useOpenDrawers } from '../shifts/useOpenDrawers';

interface HomeFigures {
  /** With VAT, as at the till. Null while a blind count hides it, since it would give the expected cash away. */
  revenueMinor: number | null;
  /** Already taken off the revenue. */
  refundsMinor: number;
  soldG: number;
  saleCount: number;
  lowStockCount: number;
  openAlertCount: number;
  /** The other people's open shifts in this branch, as far as this user may see them. */
  othersOnShift: Shift[];
}

/** An owner's totals are the branch's, and a cashier's are their own. */
export function useHomeFigures(): HomeFigures {
  const { actor, can, branch } = useShop();
  const place = { branchId: branch.id, day: useToday() };
  const takings = useRow(
    can('seeReports') ? 'dayTotals' : 'sellerDays',
    can('seeReports') ? dayTotalsId(place) : sellerDayId(place, actor.userId),
  );
  const revenueMinor = takings ? takingsOf({ vatCollectedMinor: 0, ...takings }) : 0;
  const { refundsMinor = 0, soldG = 0, saleCount = 0 } = takings ?? {};
  const stocked = useStockedProducts();
  const openAlertCount = useRows('alerts').filter(
    ({ status, branchId }) => status === 'open' && branchId === branch.id,
  ).length;
  const isBlind = useBlindCount();
  const shifts = useRows('shifts');
  const drawers = useOpenDrawers();
  const hidden = shifts.some(
    (shift) =>
      shift.cashierId === actor.userId && isBlind(shift) && (shift.status === 'open' || shift.day === place.day),
  );
  return {
    revenueMinor: hidden ? null : revenueMinor,
    refundsMinor: hidden ? 0 : refundsMinor,
    soldG,
    saleCount,
    lowStockCount: stocked.filter(({ low }) => low).length,
    openAlertCount,
    othersOnShift: drawers.filter(({ cashierId }) => cashierId !== actor.userId),
  };
}
