import { sumBy } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { bookDifferences, TestServer } from '../testing';
import { tradeRandomMonth } from '../testing/randomMonth';
import { wholeList } from '../testing/wholeList';

let server;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.stop());

const ask = (client, query) => client.get(`/reports/profit-loss?${new URLSearchParams(query)}`);
const reportOf = async (client, query) => (await ask(client, query)).body;

describe('one day', () => {
  const day = { from: '2027-01-06', to: '2027-01-06' };
  let shop, lamb, shift;

  beforeAll(async () => {
    shop = await server.openShop();
    const { owner, cashier, branchId } = shop;
    lamb = await owner.run('product.save', productPayload({ priceMinor: 5000 }));
    const lines = [{ productId: lamb.id, qty: 20_000, costMinor: 60_000 }];
    await owner.run('purchase.record', { id: testId(), branchId, lines });
    shift = await cashier.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
    await cashier.run('sale.record', salePayload(shift, [[lamb, 10_000]]));
    await owner.run('expense.record', { id: testId(), branchId, category: 'Rent', amountMinor: 5000 });
    await cashier.run('shift.close', { id: shift.id, countedCashMinor: 48_000, closeNote: 'Short' });
  });

  test('revenue 500, cost 300 and expenses 50 net 150, and a drawer 20 short lowers only the result', async () => {
    expect(await reportOf(shop.owner, day)).toMatchObject({
      revenueMinor: 50_000,
      cogsMinor: 30_000,
      grossProfitMinor: 20_000,
      expensesMinor: 5000,
      wasteMinor: 0,
      netProfitMinor: 15_000,
      adjustments: { countMinor: 0, costMinor: 0, cashVarianceMinor: -2000 },
      resultMinor: 13_000,
      days: [{ day: day.from, netProfitMinor: 15_000 }],
      products: [{ productId: lamb.id, name: 'Lamb leg', unit: 'kg', qty: 10_000, grossProfitMinor: 20_000 }],
    });
  });

  test('the days before and after hold nothing, and the widest range holds it all', async () => {
    const empty = { revenueMinor: 0, resultMinor: 0, days: [], products: [], batches: [] };
    expect(await reportOf(shop.owner, { from: '2026-01-01', to: '2027-01-05' })).toMatchObject(empty);
    expect(await reportOf(shop.owner, { from: '2027-01-07', to: '2027-12-31' })).toMatchObject(empty);
    expect(await reportOf(shop.owner, { from: '0001-01-01', to: '9999-12-31' })).toMatchObject({ resultMinor: 13_000 });
  });

  test.each([
    ['reversed', { from: '2027-01-07', to: '2027-01-06' }, 'from'],
    ['impossible', { from: '2027-02-01', to: '2027-02-30' }, 'to'],
    ['open-ended', { from: '2027-02-01' }, 'to'],
  ])('a %s range is refused by its field', async (_name, range, field) => {
    expect(await ask(shop.owner, range)).toMatchObject({
      status: 400,
      body: { error: { code: 'INVALID', details: { field } } },
    });
  });
});

describe.each([1, 2])('random month %i', (seed) => {
  let month, ledgers;

  beforeAll(async () => {
    month = await tradeRandomMonth(server, seed);
    ledgers = {};
    for (const name of ['sales', 'returns', 'expenses', 'movements', 'shifts', 'batches'])
      ledgers[name] = await wholeList(month.owner, `/${name}`);
  });

  /** The report as an accountant would make it: from the single records, with no daily total. */
  function fromLedgers({ from, to, branchId = '' }) {
    const within = (rows, dayField = 'day') =>
      rows.filter((row) => row[dayField] >= from && row[dayField] <= to && (!branchId || row.branchId === branchId));
    const total = (rows, field) => sumBy(rows, (row: object) => row[field]);
    const standing = (name) => within(ledgers[name]).filter((row) => !row.voidReason);
    const moved = (kind) => standing('movements').filter((movement) => movement.kind === kind);
    const [sales, returns] = [standing('sales'), standing('returns')];
    const [sold, returned] = [sales.flatMap((sale) => sale.lines), returns.flatMap((refund) => refund.lines)];
    const closed = within(ledgers.shifts, 'closedDay').filter((shift) => shift.countedCashMinor !== null);

    const revenueMinor = total(sales, 'totalMinor') - total(returns, 'refundMinor');
    const cogsMinor = total(sold, 'costMinor') - total(returned, 'costMinor');
    const expensesMinor = total(standing('expenses'), 'amountMinor');
    const wasteMinor = total(moved('waste'), 'costMinor');
    const netProfitMinor = revenueMinor - cogsMinor - expensesMinor - wasteMinor;
    const adjustments = {
      countMinor: moved('count').reduce((sum, count) => sum + Math.sign(count.qty) * count.costMinor, 0),
      costMinor: total(standing('movements'), 'correctionMinor'),
      cashVarianceMinor: total(closed, 'varianceMinor') - total(closed, 'lateCashMinor'),
    };
    const products = [...new Set([...sold, ...returned].map((line) => line.productId))].map((productId) => {
      const [out, back] = [sold, returned].map((lines) => lines.filter((line) => line.productId === productId));
      return {
        productId,
        qty: total(out, 'qty') - total(back, 'qty'),
        revenueMinor: total(out, 'amountMinor') - total(back, 'refundMinor'),
        cogsMinor: total(out, 'costMinor') - total(back, 'costMinor'),
      };
    });
    return {
      revenueMinor,
      cogsMinor,
      grossProfitMinor: revenueMinor - cogsMinor,
      expensesMinor,
      wasteMinor,
      netProfitMinor,
      adjustments,
      resultMinor: netProfitMinor + adjustments.countMinor + adjustments.costMinor + adjustments.cashVarianceMinor,
      saleCount: sales.length,
      products: products.sort((a, b) => b.revenueMinor - a.revenueMinor),
      batches: standing('batches').map(({ id, liveWeightG, carcassWeightG }) => ({ id, liveWeightG, carcassWeightG })),
    };
  }

  test('it holds every kind of record, and no usual figure is zero', () => {
    expect(month.applied.size).toBe(17);
    const { adjustments, ...figures } = fromLedgers(month);
    expect(Object.values({ ...figures, ...adjustments, costMinor: 'rare' })).not.toContain(0);
  });

  test('the report equals its ledgers for the month, a week and each branch', async () => {
    const { from, to } = month;
    for (const range of [
      { from, to },
      { from: '2027-02-08', to: '2027-02-14' },
    ]) {
      for (const scope of [range, ...month.branchIds.map((branchId) => ({ ...range, branchId }))])
        expect(await reportOf(month.owner, scope)).toMatchObject(fromLedgers(scope));
    }
  });

  test('the branches, the days and the products each add up to the whole', async () => {
    const range = { from: month.from, to: month.to };
    const whole = await reportOf(month.owner, range);
    const branches = await Promise.all(month.branchIds.map((id) => reportOf(month.owner, { ...range, branchId: id })));
    const total = (parts, figure) => parts.reduce((sum, part) => sum + { ...part, ...part.adjustments }[figure], 0);
    const figures = ['revenueMinor', 'cogsMinor', 'expensesMinor', 'wasteMinor', 'netProfitMinor', 'resultMinor'];
    for (const figure of [...figures, ...Object.keys(whole.adjustments), 'saleCount', 'soldG']) {
      expect([total(branches, figure), total(whole.days, figure)]).toEqual(Array(2).fill(total([whole], figure)));
    }
    expect(total(whole.products, 'revenueMinor') + whole.roundingMinor).toBe(whole.revenueMinor);
    expect(total(whole.products, 'cogsMinor')).toBe(whole.cogsMinor);
  });

  test('the check finds no difference', async () => {
    expect(await bookDifferences(server.context.database)).toEqual([]);
  });
});
