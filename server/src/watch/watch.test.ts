import { confirmationId, DAY_MS, expectedCash, NO_BASKETS } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { bookDifferences } from '../testing/bookDifferences';
import { TestServer } from '../testing/testServer';
import { runUpkeep } from '../upkeep/upkeep';

let server;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.stop());

/** A new shop with lamb at 40 a kilogram, or at `priceMinor`, and one cashier. */
async function newShop({ currency = 'SAR', priceMinor = 4000 } = {}) {
  const { owner, cashier, branchId, businessId } = await server.openShop({ currency });
  const lamb = await owner.run('product.save', productPayload({ priceMinor }));
  const lines = [{ productId: lamb.id, qty: 5_000_000, costMinor: 2500 * priceMinor }];
  await owner.run('purchase.record', { id: testId(), branchId, lines });
  const debtor = await owner.run('customer.save', { id: testId(), name: 'Grill', openingBalanceMinor: 900_000 });
  let shift;
  const shop = {
    ...{ owner, cashier, branchId, businessId, lamb, debtor },
    record: (type, payload) =>
      cashier.run(type, { id: testId(), branchId, shiftId: shift.id, reason: 'As noted', ...payload }),
    sell: (grams, method?, price?, more?) =>
      cashier.run('sale.record', { ...salePayload(shift, [[lamb, grams, price]], method), ...more }),
    /** A shift with so many sales of 2.5 kg in cash, and whatever else happens in it. Its drawer balances, unless told. */
    async work(sales, deeds = async () => ({})) {
      server.time += 60_000;
      shift = await cashier.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
      await cashier.pushAll(
        Array.from({ length: sales }, () => cashier.item('sale.record', salePayload(shift, [[lamb, 2500]]))),
      );
      const { offMinor = 0, terminalMinor, baskets } = (await deeds()) ?? {};
      const countedCashMinor = expectedCash((await cashier.get(`/shifts/${shift.id}`)).body) + offMinor;
      server.time += 60_000;
      await cashier.run('shift.close', {
        id: shift.id,
        countedCashMinor,
        terminalMinor,
        baskets,
        closeNote: 'Counted',
      });
      return shift;
    },
    alerts: async (query = 'status=open') => (await owner.get(`/alerts?${query}`)).body.data,
    ice: (amountMinor) => shop.record('expense.record', { category: 'Ice', amountMinor }),
    answer: (refId, refType, status) =>
      owner.run('confirmation.answer', { ids: [confirmationId(refId, refType)], status }),
  };
  return shop;
}

const nextDay = (days = 1) => (server.time += days * DAY_MS);
async function times(count, deed) {
  for (let done = 0; done < count; done++) await deed();
}

/** Each is one shift in a shop's first day, and the sum that its alert states. */
const BLATANT = {
  highExpenses: [400_000, (shop) => shop.work(40, () => shop.ice(400_000))],
  transferRepayments: [
    900_000,
    (shop) =>
      shop.work(20, () =>
        shop.record('customer.repay', { customerId: shop.debtor.id, amountMinor: 900_000, method: 'transfer' }),
      ),
  ],
  strangersCredit: [
    132_000,
    (shop) =>
      shop.work(20, async () => {
        const { id: customerId } = await shop.record('customer.save', { name: 'Nobody' });
        await shop.sell(33_000, 'credit', undefined, { customerId });
      }),
  ],
  repeatedVoids: [
    4800,
    (shop) =>
      times(4, () =>
        shop.work(5, () => times(3, async () => shop.record('sale.void', { id: (await shop.sell(100)).id }))),
      ),
  ],
  stockLoss: [
    20_000,
    async (shop) => {
      await shop.work(20);
      await shop.owner.run('stock.take', {
        id: testId(),
        branchId: shop.branchId,
        lines: [{ productId: shop.lamb.id, countedQty: 4_945_000 }],
      });
    },
  ],
  cashlessGap: [
    10_000,
    (shop) => shop.work(20, () => times(5, () => shop.sell(2500, 'card')).then(() => ({ terminalMinor: 40_000 }))),
  ],
  cashlessShare: [240_000, (shop) => shop.work(1, () => times(24, () => shop.sell(2500, 'card')))],
  highDiscounts: [7500, (shop) => shop.work(5, () => times(15, () => shop.sell(2500, 'cash', 3800)))],
  emptiedBaskets: [
    30_000,
    (shop) => shop.work(20, async () => ({ baskets: { ...NO_BASKETS, emptiedCount: 3, emptiedMinor: 30_000 } })),
  ],
  removedLines: [
    30_000,
    (shop) =>
      shop.work(20, () =>
        times(5, () =>
          shop.record('shift.noteBaskets', { baskets: { ...NO_BASKETS, removedCount: 1, removedMinor: 6000 } }),
        ),
      ),
  ],
  personalWaste: [
    24_000,
    (shop) => shop.work(20, () => shop.record('stock.waste', { productId: shop.lamb.id, qty: 6000 })),
  ],
};

test.each(Object.entries(BLATANT))(
  '%s is raised on the first day, and names the cashier',
  async (rule, [amountMinor, rob]) => {
    const shop = await newShop();
    await rob(shop);
    expect(await shop.alerts()).toMatchObject([{ rule, facts: { amountMinor, userId: shop.cashier.session.userId } }]);
  },
);

test.each([
  ['IQD', 18_000_000],
  ['KWD', 3250],
  ['DJF', 1400],
])('in %s a tenth of the takings on ice is flagged, and a hundredth is not', async (currency, priceMinor) => {
  const shop = await newShop({ currency, priceMinor });
  await shop.work(40, () => shop.ice(priceMinor));
  expect(await shop.alerts()).toEqual([]);
  nextDay();
  await shop.work(40, () => shop.ice(10 * priceMinor));
  expect(await shop.alerts()).toMatchObject([{ rule: 'highExpenses', facts: { sharePct: 10 } }]);
});

test('4.75 short each day is flagged on the fourth, and slips on both sides never', async () => {
  const [robbed, honest] = [await newShop(), await newShop()];
  for (const [day, offMinor] of [-475, 300, -450, -400, 475, -300].entries()) {
    expect(await robbed.alerts()).toHaveLength(day < 4 ? 0 : 1);
    await robbed.work(1, async () => ({ offMinor: -475 }));
    await honest.work(1, async () => ({ offMinor }));
    nextDay();
  }
  expect(await robbed.alerts()).toMatchObject([
    { rule: 'steadyShortage', facts: { amountMinor: 2850, recordCount: 6 } },
  ]);
  expect(await honest.alerts()).toEqual([]);
});

test('a card sale that was paid in cash, and is in the drawer, is no gap', async () => {
  const shop = await newShop();
  await shop.work(20, () => shop.sell(2500, 'card').then(() => ({ terminalMinor: 0, offMinor: 10_000 })));
  expect(await shop.alerts('rule=cashlessGap')).toEqual([]);
});

test("a false terminal total shows once the owner enters the bank's, and the cash stays balanced", async () => {
  const shop = await newShop();
  const { id: shiftId } = await shop.work(20, () => shop.sell(5000, 'card').then(() => ({ terminalMinor: 20_000 })));
  const correct = (terminalMinor) =>
    shop.owner.run('shift.correct', { id: testId(), shiftId, terminalMinor, reason: 'Statement' });
  await correct(0);
  expect(await shop.alerts()).toMatchObject([{ rule: 'cashlessGap', facts: { amountMinor: 20_000 } }]);
  await correct(20_000);
  expect(await shop.alerts()).toEqual([]);
});

describe('an alert about a pattern', () => {
  test('grows while it is open, and once it is reviewed a new one takes only the new records', async () => {
    const shop = await newShop();
    const day = () => nextDay() && shop.work(40, () => shop.ice(40_000));
    await times(2, day);
    const [first] = await shop.alerts();
    expect(await shop.alerts()).toMatchObject([{ facts: { amountMinor: 80_000, recordCount: 2 } }]);

    await shop.owner.run('alert.resolve', { id: first.id, status: 'reviewed', note: 'Asked for receipts' });
    await shop.work(1);
    expect(await shop.alerts()).toEqual([]);
    await day();
    expect(await shop.alerts()).toMatchObject([{ facts: { amountMinor: 40_000 } }]);
    expect(await shop.alerts('status=reviewed')).toEqual([
      { ...first, status: 'reviewed', note: 'Asked for receipts' },
    ]);
  });

  test('closes when its record is reversed', async () => {
    const shop = await newShop();
    let expense;
    await shop.work(40, async () => (expense = await shop.ice(40_000)));
    await shop.owner.run('entry.reverse', { id: testId(), refId: expense.id, reason: 'Mistyped' });
    expect(await shop.alerts('rule=highExpenses')).toMatchObject([{ status: 'dismissed', note: null }]);
  });

  test('that the owner dismisses teaches what is usual', async () => {
    const shop = await newShop();
    const raised = [];
    await times(12, async () => {
      nextDay();
      await shop.work(40, () => shop.ice(20_000));
      const open = await shop.alerts();
      raised.push(open.length);
      for (const { id } of open)
        await shop.owner.run('alert.resolve', { id, status: 'dismissed', note: 'We use that much' });
    });
    expect(raised.slice(0, 3)).toContain(1);
    expect(raised.slice(3)).not.toContain(1);
  });

  test('is raised in the night for a shift that is never closed', async () => {
    const { cashier, branchId, alerts } = await newShop();
    const { id: shiftId } = await cashier.run('shift.open', { id: testId(), branchId, openingFloatMinor: 400_000 });
    await cashier.run('expense.record', { id: testId(), branchId, shiftId, category: 'Ice', amountMinor: 400_000 });
    nextDay(2);
    await runUpkeep(server.context, server.api.log);
    expect(await alerts()).toMatchObject([{ rule: 'highExpenses' }]);
  });
});

describe("the owner's confirmations", () => {
  const payOut = (shop, destination, reason = 'Friday') =>
    shop.record('drawer.move', { direction: 'out', amountMinor: 100_000, destination, reason });

  test('a trip to the bank raises nothing, until it is overdue or marked as not arrived', async () => {
    const shop = await newShop();
    let move;
    await shop.work(20, async () => (move = await payOut(shop, 'bank')));
    expect(await shop.alerts()).toEqual([]);
    expect((await shop.owner.pull()).changes.confirmations).toMatchObject([
      { kind: 'bank', amountMinor: 100_000, status: 'open' },
    ]);
    expect((await shop.cashier.pull()).changes.confirmations).toBeUndefined();

    nextDay(5);
    await shop.work(1);
    expect(await shop.alerts()).toMatchObject([{ rule: 'moneyUnconfirmed' }]);
    await shop.answer(move.id, 'drawerMove', 'missing');
    expect(await shop.alerts()).toMatchObject([{ rule: 'moneyMissing', facts: { amountMinor: 100_000 } }]);
    await shop.answer(move.id, 'drawerMove', 'confirmed');
    expect(await shop.alerts()).toEqual([]);
  });

  test('a small transfer is flagged when the owner passes over it after a day, and not before', async () => {
    const shop = await newShop();
    const sales = [];
    const sellOne = () => shop.work(20, async () => void sales.push(await shop.sell(500, 'transfer')));
    await times(2, sellOne);
    await shop.answer(sales[1].id, 'sale', 'confirmed');
    nextDay(2);
    await sellOne();
    expect(await shop.alerts()).toEqual([]);
    await shop.answer(sales[2].id, 'sale', 'confirmed');
    expect(await shop.alerts()).toMatchObject([
      { rule: 'moneyUnconfirmed', records: [{ refId: sales[0].id, amountMinor: 2000 }] },
    ]);
  });

  test('credit to a customer whom the owner knows is no longer flagged', async () => {
    const shop = await newShop();
    await BLATANT.strangersCredit[1](shop);
    const [{ records }] = await shop.alerts();
    await shop.answer(records[0].customerId, 'customer', 'confirmed');
    expect(await shop.alerts()).toEqual([]);
  });

  test("a cashier's payment is booked to the supplier once, and the cashier learns nothing of the account", async () => {
    const shop = await newShop();
    const { owner, cashier } = shop;
    const { id: supplierId } = await owner.run('supplier.save', {
      id: testId(),
      name: 'Hill Farm',
      openingBalanceMinor: 250_000,
    });
    let move;
    const shift = await shop.work(20, async () => (move = await payOut(shop, 'supplier', 'the farm')));
    const booking = () => owner.item('confirmation.book', { refId: move.id, supplierId });
    expect((await owner.push(booking(), booking())).map(({ error }) => error?.code)).toEqual([
      undefined,
      'ALREADY_EXISTS',
    ]);

    expect((await owner.pull()).changes.suppliers).toMatchObject([{ balanceMinor: 150_000 }]);
    expect((await owner.get(`/shifts/${shift.id}`)).body).toMatchObject({ varianceMinor: 0, lateCashMinor: 0 });
    expect(JSON.stringify(await cashier.pull())).not.toMatch(new RegExp(`${supplierId}|Hill Farm`));
    expect(await bookDifferences(server.context.database)).toEqual([]);

    await owner.run('entry.reverse', { id: testId(), refId: move.id, reason: 'Never paid' });
    expect((await owner.pull()).changes).toMatchObject({
      suppliers: [{ balanceMinor: 250_000 }],
      confirmations: [{ status: 'withdrawn' }],
    });
  });
});
