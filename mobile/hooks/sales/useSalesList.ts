import { gramsOf, searchIn, sumBy, type Sale, type Shift, type ShiftTotals } from '@butcher/domain';
import { useMemo } from 'react';
import { i18n } from '@/locales';
import type { Formats } from '@/utils/format';
import type { Total } from '@/utils/screenParts';
import { onceKnown } from '@/utils/unknownFigure';
import { useRows, useTable } from '../core/useBooks';
import { newestFirst, type PagedRows } from '../core/useHistory';
import { useAllRecords } from '../core/useRecords';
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
  const { formats } = useShop();
  const isBlind = useBlindCount();
  const sales = useRecentSales().filter((sale) => shift && sale.shiftId === shift.id);
  if (!shift || isBlind(shift)) return { sales, totals: null };
  return { sales, totals: salesTotals(sales, shift.totals, formats) };
}

function salesTotals(
  sales: Sale[],
  { refundsMinor, soldG }: Pick<ShiftTotals, 'refundsMinor' | 'soldG'>,
  formats: Formats,
): Total[] {
  const completed = sales.filter((sale) => sale.status === 'completed');
  const soldMinor = sumBy(completed, (sale) => sale.totalMinor);
  return refundsMinor === 0
    ? [
        { label: i18n.t('common.total'), value: formats.money(soldMinor) },
        { label: i18n.t('home.saleCount'), value: String(completed.length) },
        { label: i18n.t('home.weightSold'), value: formats.weight(soldG) },
      ]
    : [
        { label: i18n.t('common.total'), value: formats.amount(soldMinor) },
        { label: i18n.t('sales.refunded'), value: formats.amount(-refundsMinor) },
        { label: i18n.t('sales.afterRefunds'), value: formats.money(soldMinor - refundsMinor) },
      ];
}

/** All of one day's sales in the branch. Their totals are of the sales alone, since a return belongs to its own day. */
export function useDaySales(day: string): { sales: PagedRows<Sale>; totals: Total[] } {
  const { branch, formats } = useShop();
  const sales = useAllRecords('sales', { branchId: branch.id, from: day, to: day });
  const products = useTable('products').rows;
  const lines = sales.rows.flatMap((sale) => (sale.status === 'completed' ? sale.lines : []));
  const soldG = sumBy(lines, ({ productId, qty }) => gramsOf(qty, products.get(productId)?.unit ?? 'piece'));
  return { sales, totals: onceKnown(sales, salesTotals(sales.rows, { refundsMinor: 0, soldG }, formats)) };
}

/** By number, code, amount, product or customer. */
export function useSaleSearch(sales: Sale[], query: string): Sale[] {
  const { formats } = useShop();
  const products = useTable('products').rows;
  const customers = useTable('customers').rows;
  return searchIn(sales, query, ({ number, code, totalMinor, lines, customerId }) =>
    [
      `#${number}`,
      code,
      formats.amountText(totalMinor),
      customers.get(customerId ?? '')?.name,
      ...lines.map(({ productId }) => products.get(productId)?.name),
    ].join(' '),
  );
}
