import { sumBy, type Sale, type Shift } from '@butcher/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Total } from '@/components/data/TotalsStrip';
import { useRows } from '../core/useBooks';
import { newestFirst } from '../core/useHistory';
import { useShop } from '../core/useShop';
import { useBlindCount } from '../shifts/useBlindCount';

/** The branch's sales that are on this phone, newest first. */
export function useRecentSales(): Sale[] {
  const branchId = useShop().branch.id;
  const sales = useRows('sales');
  return useMemo(() => sales.filter((sale) => sale.branchId === branchId).sort(newestFirst), [sales, branchId]);
}

/** An open shift's sales are all on the phone. There are no totals for a cashier who counts blind. */
export function useShiftSales(shift: Shift | undefined): { sales: Sale[]; totals: Total[] | null } {
  const { t } = useTranslation();
  const { formats } = useShop();
  const isBlind = useBlindCount();
  const sales = useRecentSales().filter((sale) => shift && sale.shiftId === shift.id);
  if (!shift || isBlind(shift)) return { sales, totals: null };
  const completed = sales.filter((sale) => sale.status === 'completed');
  const soldMinor = sumBy(completed, (sale) => sale.totalMinor);
  const { refundsMinor, soldG } = shift.totals;
  const totals =
    refundsMinor === 0
      ? [
          { label: t('common.total'), value: formats.money(soldMinor) },
          { label: t('home.saleCount'), value: String(completed.length) },
          { label: t('home.weightSold'), value: formats.weight(soldG) },
        ]
      : [
          { label: t('common.total'), value: formats.amount(soldMinor) },
          { label: t('sales.refunded'), value: formats.amount(-refundsMinor) },
          { label: t('sales.afterRefunds'), value: formats.money(soldMinor - refundsMinor) },
        ];
  return { sales, totals };
}
