import { addDays, compareText, stockLevelId, type StockLevel } from '@butcher/domain';
import { sql, type RawBuilder } from 'kysely';
import { findRows, unindexed } from '../db/bookRows';
import { inBranch, STOCK_CHANGE } from '../reports/conditions';
import { readBalances, type PartyBalance, type PartyKind } from '../reports/readWorth';
import type { PeriodBooks } from './periodBooks';
import type { Column, Sheet, SheetMaker } from './sheetParts';

/** What each customer owed the shop and the shop each supplier, at the period's start and end. */
export async function balancesSheet(maker: SheetMaker, { tx, businessId, scope }: PeriodBooks): Promise<Sheet> {
  type Item = PartyBalance & { kind: PartyKind; openingMinor: number };
  const items: Item[] = [];
  for (const kind of ['customers', 'suppliers'] as const) {
    const before = await readBalances(tx, businessId, kind, addDays(scope.from, -1));
    const opening = new Map(before.map(({ id, balanceMinor }) => [id, balanceMinor]));
    const closing = (await readBalances(tx, businessId, kind, scope.to)).sort((a, b) => compareText(a.name, b.name));
    for (const party of closing) items.push({ ...party, kind, openingMinor: opening.get(party.id) ?? 0 });
  }
  const columns: Column<Item>[] = [
    ['kind', 'text', ({ kind }) => maker.say(kind === 'customers' ? 'customer' : 'supplier')],
    ['name', 'name', ({ name }) => name],
    ['openingBalance', 'money', ({ openingMinor }) => openingMinor],
    ['closingBalance', 'money', ({ balanceMinor }) => balanceMinor],
  ];
  const owing = items.filter(({ openingMinor, balanceMinor }) => openingMinor || balanceMinor);
  return maker.list('balances', columns, owing);
}

type StockHeld = Pick<StockLevel, 'branchId' | 'productId'> &
  Record<'openingQty' | 'openingMinor' | 'closingQty' | 'closingMinor', number>;

/** Today's stock, less what has moved since, so that last month reads little more than last month's movements. */
async function readStock({ tx, businessId, scope: { from, to, branchId } }: PeriodBooks): Promise<StockHeld[]> {
  const after = (day: string, figure: RawBuilder<unknown>): RawBuilder<number> =>
    sql`sum(case when day > ${day} then ${figure} else 0 end)`;
  const dayBefore = addDays(from, -1);
  const moved = await tx
    .selectFrom('movements')
    .select([
      unindexed('branchId').as('branchId'),
      'productId',
      after(dayBefore, sql`qty`).as('qtySince'),
      after(dayBefore, STOCK_CHANGE).as('minorSince'),
      after(to, sql`qty`).as('qtyLater'),
      after(to, STOCK_CHANGE).as('minorLater'),
    ])
    .where('businessId', '=', businessId)
    // A position starts with the time, which is within two days of the record's day.
    .where('position', '>=', addDays(from, -2))
    .where('voidReason', 'is', null)
    .groupBy([unindexed('branchId'), 'productId'])
    .execute();
  const byLevel = new Map(moved.map((sums) => [stockLevelId(sums.branchId, sums.productId), sums]));
  const levels = await findRows(tx, businessId, 'stockLevels', (query) => query.where(inBranch(businessId, branchId)));
  return levels.map((level) => {
    const { qtySince = 0, minorSince = 0, qtyLater = 0, minorLater = 0 } = byLevel.get(level.id) ?? {};
    return {
      ...level,
      openingQty: level.qty - qtySince,
      openingMinor: level.valueMinor - minorSince,
      closingQty: level.qty - qtyLater,
      closingMinor: level.valueMinor - minorLater,
    };
  });
}

export async function stockSheet(maker: SheetMaker, books: PeriodBooks): Promise<Sheet> {
  const branchOf = ({ branchId }: StockHeld): string => maker.nameIn('branches', branchId) ?? '';
  const nameOf = ({ productId }: StockHeld): string => maker.productName(productId);
  const held = (await readStock(books))
    .filter((stock) => stock.openingQty || stock.openingMinor || stock.closingQty || stock.closingMinor)
    .sort((a, b) => compareText(branchOf(a), branchOf(b)) || compareText(nameOf(a), nameOf(b)));
  const columns: Column<StockHeld>[] = [
    ['branch', 'text', branchOf],
    ['product', 'name', nameOf],
    ['unit', 'text', ({ productId }) => maker.say(maker.unitOf(productId))],
    ['openingQty', 'qty', ({ productId, openingQty }) => maker.quantity(productId, openingQty)],
    ['openingValue', 'money', ({ openingMinor }) => openingMinor],
    ['closingQty', 'qty', ({ productId, closingQty }) => maker.quantity(productId, closingQty)],
    ['closingValue', 'money', ({ closingMinor }) => closingMinor],
  ];
  return maker.list('stock', columns, held);
}
