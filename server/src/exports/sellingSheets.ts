import {
  CATEGORIES,
  expectedCash,
  isCounted,
  saleCode,
  settledTotals,
  settledVariance,
  shiftTakings,
  TENDER_METHODS,
  tenderedBy,
  TILL_METHODS,
  vatIn,
  type Account,
  type ProfitLoss,
  type ReturnLine,
  type Sale,
  type SaleLine,
  type Shift,
} from '@butcher/domain';
import type { PostedRecord, PostingCollection } from './periodBooks';
import { posted, type Column, type Sheet, type SheetMaker } from './sheetParts';

type Posted<C extends PostingCollection> = Extract<PostedRecord, { collection: C }>;

const REVENUE: Account[] = ['sales', 'discounts', 'rounding'];

/** A voided sale keeps its row, so that no number is missing, but has no figures. */
export function salesSheet(maker: SheetMaker): Sheet {
  type Item = Posted<'sales'>;
  const figure =
    (of: (sale: Item) => number | null): Column<Item>[2] =>
    (sale) =>
      sale.row.voidReason ? null : of(sale);
  return maker.recordList<Item>('sales', (record) => (record.collection === 'sales' ? [record] : []), [
    ...maker.placeColumns<Item>(({ row }) => row),
    ['time', 'time', ({ row }) => row.createdAt],
    ['number', 'count', ({ row }) => row.number],
    ['receipt', 'text', ({ row }) => row.code],
    ['cashier', 'text', ({ row }) => maker.nameIn('members', row.createdBy)],
    ['customer', 'name', ({ row }) => maker.nameIn('customers', row.customerId)],
    ['total', 'money', figure(({ row }) => row.totalMinor)],
    ...maker.ifVat<Item>(
      ['vat', 'money', figure(({ postings }) => 0 - posted(postings, 'vatCollected'))],
      ['revenue', 'money', figure(({ postings }) => 0 - posted(postings, ...REVENUE))],
    ),
    ['rounding', 'money', figure(({ row }) => row.roundingMinor || null)],
    ...TENDER_METHODS.map((method): Column<Item> => [
      method,
      'money',
      figure(({ row }) => tenderedBy(row.tenders, method) || null),
    ]),
    ['voided', 'name', ({ row }) => row.voidReason],
  ]);
}

export function saleLinesSheet(maker: SheetMaker): Sheet {
  type Item = { sale: Sale; line: SaleLine };
  const linesOf = ({ collection, row }: PostedRecord): Item[] =>
    collection === 'sales' && !row.voidReason ? row.lines.map((line) => ({ sale: row, line })) : [];
  return maker.recordList('saleLines', linesOf, [
    ...maker.placeColumns<Item>(({ sale }) => sale),
    ['receipt', 'text', ({ sale }) => sale.code],
    ...maker.goodsColumns<Item>(({ line }) => line),
    ['price', 'money', ({ line }) => line.unitPriceMinor],
    ['amount', 'money', ({ line }) => line.amountMinor],
    ...maker.ifVat<Item>(
      ['vatRate', 'percent', ({ line }) => line.vatPct ?? 0],
      ['vat', 'money', ({ line }) => vatIn(line.amountMinor, line.vatPct)],
    ),
    ['cost', 'money', ({ line }) => line.costMinor],
  ]);
}

export function returnsSheet(maker: SheetMaker): Sheet {
  type Item = Posted<'returns'>;
  const standing = (record: PostedRecord): Item[] =>
    record.collection === 'returns' && !record.row.voidReason ? [record] : [];
  const goods = ({ productId, qty }: ReturnLine): string =>
    `${maker.productName(productId)} × ${maker.quantity(productId, qty)}`;
  return maker.recordList('returns', standing, [
    ...maker.placeColumns<Item>(({ row }) => row),
    ['time', 'time', ({ row }) => row.createdAt],
    ['receipt', 'text', ({ row }) => saleCode(row.saleId)],
    ['cashier', 'text', ({ row }) => maker.nameIn('members', row.createdBy)],
    ['customer', 'name', ({ row }) => maker.nameIn('customers', row.customerId)],
    ['goods', 'name', ({ row }) => row.lines.map(goods).join('; ')],
    ['refund', 'money', ({ row }) => row.refundMinor],
    ...maker.ifVat<Item>(
      ['vat', 'money', ({ postings }) => posted(postings, 'vatCollected')],
      ['revenue', 'money', ({ postings }) => posted(postings, ...REVENUE)],
    ),
    ['cost', 'money', ({ postings }) => 0 - posted(postings, 'costOfSales')],
    ...TILL_METHODS.map((method): Column<Item> => [
      method,
      'money',
      ({ row }) => tenderedBy(row.refunds, method) || null,
    ]),
    ['reason', 'name', ({ row }) => row.reason],
  ]);
}

export function productsSheet(maker: SheetMaker): Sheet {
  type Item = ProfitLoss['products'][number];
  const categoryOf = ({ category }: Item): string | null => {
    const listed = CATEGORIES.find((name) => name === category);
    return listed ? maker.say(listed) : category;
  };
  const columns: Column<Item>[] = [
    ...maker.goodsColumns<Item>((product) => product),
    ['category', 'text', categoryOf],
    ['revenue', 'money', ({ revenueMinor }) => revenueMinor],
    ['cogs', 'money', ({ cogsMinor }) => cogsMinor],
    ['grossProfit', 'money', ({ grossProfitMinor }) => grossProfitMinor],
  ];
  return maker.list('products', columns, maker.report.products);
}

/** The cash of a counted shift never changes, so what came later has a column of its own. */
export function shiftsSheet(maker: SheetMaker): Sheet {
  const onceCounted = (of: (shift: Shift) => number) => (shift: Shift) => (isCounted(shift) ? of(shift) : null);
  return maker.recordList<Shift>('shifts', ({ collection, row }) => (collection === 'shifts' ? [row] : []), [
    ...maker.placeColumns<Shift>((shift) => shift),
    ['cashier', 'text', ({ cashierId }) => maker.nameIn('members', cashierId)],
    ['opened', 'time', ({ openedAt }) => openedAt],
    ['closed', 'time', ({ closedAt }) => closedAt],
    ['float', 'money', ({ openingFloatMinor }) => openingFloatMinor],
    ['takings', 'money', (shift) => shiftTakings(settledTotals(shift))],
    ['expectedCash', 'money', expectedCash],
    ['countedCash', 'money', ({ countedCashMinor }) => countedCashMinor],
    ['lateCash', 'money', onceCounted((shift) => (shift.varianceMinor ?? 0) - settledVariance(shift))],
    ['cashVariance', 'money', onceCounted(settledVariance)],
    ['note', 'name', ({ closeNote }) => closeNote],
  ]);
}
