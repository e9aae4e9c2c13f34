import { sumBy } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { bookDifferences } from '../testing/bookDifferences';
import { hasHledger, judgeJournal, readWorkbook } from '../testing/exportReaders';
import { tradeRandomMonth } from '../testing/randomMonth';
import { TestServer } from '../testing/testServer';
import { PeriodBooks } from './periodBooks';
import { requireWorkbookFits } from './workbookSize';
import { openTradingShop } from '../testing/tradingShop';

let server;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.stop());

const reportOf = async (owner, query) => (await owner.get(`/reports/profit-loss?${new URLSearchParams(query)}`)).body;

const download = (owner, kind, query, language = 'en') =>
  server.api.inject({
    url: `/exports/${kind}`,
    query,
    headers: { authorization: `Bearer ${owner.session.token}`, 'accept-language': language },
  });

const workbookOf = async (owner, query, decimals = 2, language = 'en') =>
  readWorkbook((await download(owner, 'workbook', query, language)).rawPayload, decimals);

const journalOf = async (owner, query) => judgeJournal((await download(owner, 'journal', query)).body);

const nextDay = () => (server.time += 86_400_000);

describe('a worked month with VAT', () => {
  const [first, second] = ['2027-01-06', '2027-01-07'];
  const NASTY = '=1+1; a|b:c, (x)  [2020-01-01]\n2027-01-06 forged\n    assets:stock  9.00 SAR\u2028\u202e';
  let owner, businessId, branchId;

  beforeAll(async () => {
    ({ owner, businessId, branchId } = await server.openShop());
    await owner.run('settings.update', { vatPct: 15, taxNumber: '300012345600003' });
    const lamb = await owner.run(
      'product.save',
      productPayload({ name: '=1+1', priceMinor: 11_500, category: 'lamb' }),
    );
    const { id: supplierId } = await owner.run('supplier.save', { id: testId(), name: '*(Hill;  Farm:مزرعة)' });
    const twins = [testId(), testId()];
    for (const id of twins) await owner.run('customer.save', { id, name: 'Corner Grill', openingBalanceMinor: 1000 });
    const lines = [{ productId: lamb.id, qty: 40_000, costMinor: 230_000, vatMinor: 30_000 }];
    await owner.run('purchase.record', { id: testId(), branchId, supplierId, lines });
    const animals = { animalType: 'sheep', headCount: 4, liveWeightG: 160_000, costMinor: 80_000 };
    await owner.run('livestock.buy', { id: testId(), branchId, supplierId, ...animals });
    const shift = await owner.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
    await owner.run('sale.record', salePayload(shift, [[lamb, 2000]]));

    nextDay();
    await owner.run('sale.record', salePayload(shift, [[lamb, 10_000]], 'card'));
    await owner.run('sale.record', { ...salePayload(shift, [[lamb, 1000]], 'credit'), customerId: twins[0] });
    const goods = [{ productId: lamb.id, qty: 1000 }];
    const order = { id: testId(), branchId, customerId: twins[1], dueDay: '2027-01-20', lines: goods };
    await owner.run('order.save', order);
    await owner.run('order.deposit', { id: testId(), orderId: order.id, amountMinor: 5000, method: 'transfer' });
    const rent = { category: 'Rent', amountMinor: 11_500, vatMinor: 1500, note: NASTY };
    await owner.run('expense.record', { id: testId(), branchId, ...rent });

    nextDay();
    await owner.run('supplier.pay', {
      id: testId(),
      supplierId,
      amountMinor: 100_000,
      method: 'cash',
      date: '2027-01-08',
    });
    await owner.run('sale.record', salePayload(shift, [[lamb, 5000]]));
  });

  test('the report says what the second day made, and what the shop then had and owed', async () => {
    expect(await reportOf(owner, { from: second, to: second })).toMatchObject({
      ...{ revenueMinor: 110_000, cogsMinor: 55_000, expensesMinor: 10_000, netProfitMinor: 45_000 },
      ...{ vatCollectedMinor: 16_500, vatPaidMinor: 1500, vatDueMinor: 15_000, previous: null },
      expenses: [{ category: 'Rent', amountMinor: 10_000 }],
      takings: [
        { method: 'card', amountMinor: 115_000 },
        { method: 'credit', amountMinor: 11_500 },
      ],
      categories: [{ category: 'lamb', grossProfitMinor: 55_000 }],
      atEnd: {
        ...{ stockMinor: 135_000, animalsMinor: 80_000, depositsMinor: 5000 },
        ...{ customers: { debtMinor: 13_500 }, suppliers: { debtMinor: 310_000 } },
      },
    });
    const weekLater = await reportOf(owner, { from: '2027-01-13', to: '2027-01-13' });
    expect(weekLater.previous).toMatchObject({ from: first, to: first, revenueMinor: 20_000 });
  });

  test('in the workbook numbers are numbers, dates are dates and typed text is text', async () => {
    const { column, sheets } = await workbookOf(owner, { from: second, to: second });
    expect(column('Sales', 'Total')).toEqual([1150, 115]);
    expect(column('Sales', 'Date')[0]).toEqual(new Date(second));
    expect(+column('Sales', 'Time')[0] / 60_000).toBeCloseTo(Date.parse(`${second}T11:00Z`) / 60_000);
    expect(column('Sale lines', 'Product')).toEqual(['=1+1', '=1+1']);
    expect(column('Expenses', 'Note')).toEqual([NASTY]);
    expect(sheets.Stock.slice(1).map((row) => row.slice(3))).toEqual([
      [38, 1900, 27, 1350],
      [4, 800, 4, 800],
    ]);
    expect(sheets.VAT.slice(1)).toEqual([
      ['Sales', 15, 1100, 165],
      ['VAT collected', null, null, 165],
      ['Expenses', null, 100, 15],
      ['VAT paid', null, null, 15],
      ['VAT due', null, null, 150],
    ]);
  });

  test('it is worded in Arabic when that is asked for', async () => {
    const { figure, column } = await workbookOf(owner, { from: second, to: second }, 2, 'ar');
    expect([figure('صافي الربح'), ...column('المصروفات', 'الفئة')]).toEqual([45_000, 'إيجار']);
  });

  test.runIf(hasHledger)(
    'no name breaks the journal or adds a line, and namesakes keep their own balances',
    async () => {
      const { balances, transactionCount } = await journalOf(owner, { from: second, to: second });
      expect(transactionCount).toBe(5);
      expect(balances).toMatchObject({
        'assets:stock': 135_000,
        'assets:animals': 80_000,
        'assets:customers:Corner Grill': 12_500,
        'assets:customers:Corner Grill 2': 1000,
        'liabilities:suppliers:*(Hill Farm مزرعة)': -310_000,
        'liabilities:deposits': -5000,
      });
    },
  );

  test('a period that is too long is refused with the longest that fits', async () => {
    const { database } = server.context;
    const fit = (to, mostRows) =>
      database.longRead((tx) =>
        requireWorkbookFits(
          new PeriodBooks(tx, database.engine, businessId, { from: first, to, branchId: null }),
          mostRows,
        ),
      );
    await expect(fit('2027-12-31', 18)).rejects.toMatchObject({ code: 'TOO_LARGE', details: { longestTo: second } });
    await expect(fit(second, 18)).resolves.toBeUndefined();
    await expect(fit(second, 1)).rejects.toMatchObject({ code: 'TOO_LARGE', details: undefined });
  });

  test.each(['workbook', 'journal'])('the %s takes the widest range, and refuses a reversed one', async (kind) => {
    expect((await download(owner, kind, { from: '0001-01-01', to: '9999-12-31' })).statusCode).toBe(200);
    expect((await download(owner, kind, { from: second, to: first })).statusCode).toBe(400);
  });
});

describe.each([
  { currency: 'SAR', decimals: 2, vatPct: null },
  { currency: 'KWD', decimals: 3, vatPct: 15 },
])('a random month in $currency with VAT at $vatPct', ({ currency, decimals, vatPct }) => {
  let owner, scopes;

  /** What the random month lacks, on its last evening and the morning after. */
  async function tradeOnward({ branchIds: [branchId, toBranchId] }) {
    const billed = (costMinor) => ({ costMinor, vatMinor: vatPct ? 1234 : 0 });
    const { id: productId } = await owner.run('product.save', productPayload({ name: 'Shoulder' }));
    const { id: supplierId } = await owner.run('supplier.save', { id: testId(), name: 'Market' });
    const sheep = { branchId, animalType: 'sheep', headCount: 3, liveWeightG: 120_000 };
    const { id: lotId } = await owner.run('livestock.buy', { id: testId(), supplierId, ...sheep, ...billed(100_001) });
    const killed = { ...sheep, headCount: 1, liveWeightG: 40_000, carcassWeightG: 22_000 };
    const cuts = [{ productId, weightG: 20_000 }];
    await owner.run('batch.record', { id: testId(), lotId, ...killed, cuts });
    await owner.run('batch.record', { id: testId(), supplierId, ...killed, cuts, ...billed(40_000) });
    await owner.run('stock.send', {
      id: testId(),
      branchId,
      toBranchId,
      lines: [{ productId, qty: 7000 }],
      reason: 'Van',
    });
    const countedAt = new Date((server.time += 60_000)).toISOString();
    nextDay();
    await owner.run('stock.take', { id: testId(), branchId, lines: [{ productId, countedQty: 30_000, countedAt }] });
    await owner.run('batch.record', { id: testId(), lotId, ...killed, cuts });
  }

  beforeAll(async () => {
    const openShop = server.openShop.bind(server);
    vi.spyOn(server, 'openShop').mockImplementationOnce(async () => {
      const shop = await openShop({ currency });
      await shop.owner.run('settings.update', { vatPct });
      return shop;
    });
    const month = await tradeRandomMonth(server, decimals);
    owner = month.owner;
    await tradeOnward(month);
    const range = { from: '2027-02-08', to: month.to };
    scopes = [
      range,
      { from: month.from, to: '2027-02-14' },
      ...month.branchIds.map((branchId) => ({ ...range, branchId })),
    ];
  });

  test('the parts of the report add up to its totals', async () => {
    for (const scope of scopes) {
      const report = await reportOf(owner, scope);
      const total = (part, figure) => sumBy(report[part], (row: object) => row[figure]);
      expect(total('takings', 'amountMinor')).toBe(report.revenueMinor + report.vatCollectedMinor);
      expect(total('expenses', 'amountMinor')).toBe(report.expensesMinor);
      expect(total('categories', 'grossProfitMinor') + report.roundingMinor).toBe(report.grossProfitMinor);
      expect(total('branches', 'resultMinor')).toBe(report.resultMinor);
    }
    expect(await bookDifferences(server.context.database)).toEqual([]);
  });

  test('the workbook sums to the report', async () => {
    for (const scope of scopes) {
      const report = await reportOf(owner, scope);
      const { total, figure, sheets } = await workbookOf(owner, scope, decimals);
      const { stockMinor, animalsMinor, customers, suppliers } = report.atEnd;
      const [sold, refunded, spent] = vatPct ? ['Revenue', 'Revenue', 'Without VAT'] : ['Total', 'Refund', 'Total'];
      expect(report).toMatchObject({
        revenueMinor: total('Sales', sold) - total('Returns', refunded),
        cogsMinor: total('Sale lines', 'Cost') - total('Returns', 'Cost'),
        expensesMinor: total('Expenses', spent),
        wasteMinor: total('Waste and counts', 'Waste'),
        adjustments: {
          countMinor: total('Waste and counts', 'Count corrections'),
          costMinor: total('Waste and counts', 'Cost corrections'),
          cashVarianceMinor: total('Shifts', 'Cash variance'),
        },
        netProfitMinor: figure('Net profit'),
        resultMinor: figure('Result'),
      });
      expect(total('Sale lines', 'Amount') + total('Sales', 'Cash rounding')).toBe(total('Sales', 'Total'));
      expect(total('Sales', 'Cash') - total('Returns', 'Cash')).toBe(report.takings[0].amountMinor);
      expect(total('Stock', 'Value at the end')).toBe(stockMinor + animalsMinor);
      expect(total('Balances', 'Owed at the end')).toBe(
        sumBy([customers, suppliers], ({ debtMinor, advanceMinor }) => debtMinor - advanceMinor),
      );
      if (!vatPct) expect(JSON.stringify(sheets)).not.toContain('VAT');
      else {
        expect(total('Sale lines', 'VAT') - total('Returns', 'VAT')).toBe(report.vatCollectedMinor);
        expect(sumBy(['Purchases', 'Batches', 'Expenses'], (sheet) => total(sheet, 'VAT'))).toBe(report.vatPaidMinor);
      }
    }
  });

  test.runIf(hasHledger)("hledger's income statement and balances are the report's", async () => {
    for (const scope of scopes) {
      const report = await reportOf(owner, scope);
      const { balanceOf, resultMinor } = await journalOf(owner, scope);
      expect(report).toMatchObject({
        resultMinor,
        revenueMinor: 0 - balanceOf('income'),
        cogsMinor: balanceOf('expenses:cost of goods sold'),
        expensesMinor: balanceOf('expenses:operating'),
        wasteMinor: balanceOf('expenses:waste'),
        vatDueMinor: 0 - balanceOf('liabilities:vat'),
        atEnd: { stockMinor: balanceOf('assets:stock'), animalsMinor: balanceOf('assets:animals') },
      });
      if (scope.branchId) continue;
      const { customers, suppliers } = report.atEnd;
      expect(balanceOf('assets:customers')).toBe(customers.debtMinor - customers.advanceMinor);
      expect(balanceOf('liabilities:suppliers')).toBe(suppliers.advanceMinor - suppliers.debtMinor);
      expect(balanceOf('equity:between branches')).toBe(0);
    }
  });
});

test('a pay-out that the owner books to a supplier is one payment', async () => {
  const shop = await openTradingShop(server);
  const payOut = { shiftId: shop.shift.id, direction: 'out', amountMinor: 30_000, destination: 'supplier' };
  const refId = await shop.book('drawer.move', payOut, shop.cashier);
  await shop.owner.run('confirmation.book', { refId, supplierId: shop.supplierId });
  const { day } = await shop.row('drawerMoves', refId);
  const { sheets } = await workbookOf(shop.owner, { from: day, to: day });
  expect(sheets.Payments.slice(1)).toEqual([expect.arrayContaining(['Hill Farm', 300])]);
});
