import { confirmationId, NO_BASKETS, RULES } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TestServer } from '../testing';
import {
  ANY_MEMBER,
  ANY_OWNER,
  ITS_AUTHOR,
  OUR_BRANCH,
  OUR_MANAGER,
  OUR_OWNER,
  outcomes,
  tryCallers,
} from '../testing/accessMatrix';
import { openStaffedShop } from '../testing/staffedShop';

const record = (name) => (shop) => ({ id: shop.ids[name] });
const kilo = ({ lamb }) => ({ productId: lamb.id, qty: 1000 });
const inDrawer = (shop, caller) => ({
  shiftId: caller === 'manager' ? shop.ids.managerShift : shop.ids.shift,
  amountMinor: 100,
  method: 'cash',
});
const ownShiftId = ({ ids }, caller) => ids[`${caller}Shift`] ?? ids.shift;

function sale(shop, caller) {
  return salePayload({ id: ownShiftId(shop, caller), branchId: shop.branchId }, [[shop.lamb, 1000]]);
}

function saleReturn(shop, caller) {
  const lines = [{ saleLineId: shop.ids.saleLine, qty: 1, restock: true }];
  return { saleId: shop.ids.sale, shiftId: ownShiftId(shop, caller), lines, method: 'cash' };
}

function batch({ ids, lamb }) {
  const weights = { headCount: 1, liveWeightG: 9000, carcassWeightG: 5000 };
  const cuts = [{ productId: lamb.id, weightG: 4000 }];
  return { supplierId: ids.supplier, animalType: 'goat', costMinor: 9000, ...weights, cuts };
}

/** A new command is one line. Its payload also gets a new `id`, the cashier's `branchId` and a `reason`. */
const COMMANDS = {
  'business.update': [ANY_OWNER, () => ({ name: 'Renamed' })],
  'branch.save': [ANY_OWNER, ({ branchId }) => ({ id: branchId, name: 'Renamed' })],
  'member.invite': [OUR_OWNER, ({ branchId }) => ({ email: 'new@example.com', branchIds: [branchId] })],
  'member.rename': [OUR_OWNER, ({ memberId }) => ({ id: memberId, name: 'Renamed' })],
  'member.remove': [OUR_OWNER, ({ memberId }) => ({ id: memberId })],
  'settings.update': [ANY_OWNER, () => ({ maxDiscountPct: 50 })],
  'product.save': [ANY_OWNER, ({ lamb }) => productPayload({ id: lamb.id, priceMinor: 1 })],
  'product.delete': [OUR_OWNER, record('spareProduct')],
  'supplier.save': [ANY_OWNER, ({ ids }) => ({ id: ids.supplier, name: 'Renamed' })],
  'customer.save': [ANY_MEMBER, () => ({ name: 'New customer' })],
  'purchase.record': [OUR_MANAGER, (shop) => ({ lines: [{ ...kilo(shop), costMinor: 1 }] })],
  'supplier.pay': [
    OUR_OWNER,
    (shop, caller) => ({ ...inDrawer(shop, caller), supplierId: shop.ids.supplier, date: '2027-01-01' }),
  ],
  'customer.repay': [OUR_BRANCH, (shop, caller) => ({ ...inDrawer(shop, caller), customerId: shop.ids.customer })],
  'customer.refund': [OUR_BRANCH, (shop, caller) => ({ ...inDrawer(shop, caller), customerId: shop.ids.customer })],
  'books.close': [ANY_OWNER, () => ({ throughDay: '2027-01-02' })],
  'order.save': [OUR_BRANCH, (shop) => ({ customerId: shop.ids.customer, dueDay: '2027-02-01', lines: [kilo(shop)] })],
  'order.cancel': [OUR_BRANCH, record('order')],
  'order.reopen': [OUR_BRANCH, record('order')],
  'order.deposit': [OUR_BRANCH, (shop, caller) => ({ ...inDrawer(shop, caller), orderId: shop.ids.order })],
  'order.release': [OUR_BRANCH, (shop, caller) => ({ ...inDrawer(shop, caller), orderId: shop.ids.order })],
  'livestock.buy': [OUR_MANAGER, batch],
  'livestock.correct': [OUR_OWNER, ({ ids }) => ({ lotId: ids.lot, costMinor: 1 })],
  'cutList.save': [OUR_OWNER, ({ lamb }) => ({ id: 'goat', cuts: [{ productId: lamb.id, byProduct: false }] })],
  'stock.take': [OUR_MANAGER, ({ lamb }) => ({ lines: [{ productId: lamb.id, countedQty: 1 }] })],
  'stock.send': [OUR_MANAGER, (shop) => ({ toBranchId: shop.otherBranchId, lines: [kilo(shop)] })],
  'batch.record': [OUR_MANAGER, batch],
  'batch.void': [OUR_OWNER, record('batch')],
  'stock.convert': [OUR_MANAGER, (shop) => ({ inputs: [kilo(shop)], outputs: [kilo(shop)] })],
  'stock.waste': [OUR_BRANCH, kilo],
  'stock.count': [OUR_MANAGER, kilo],
  'stock.transfer': [OUR_MANAGER, (shop) => ({ ...kilo(shop), toBranchId: shop.otherBranchId })],
  'shift.open': [
    outcomes({ owner: 'SHIFT_ALREADY_OPEN', manager: 'SHIFT_ALREADY_OPEN', cashier: 'SHIFT_ALREADY_OPEN' }),
    () => ({ openingFloatMinor: 0 }),
  ],
  'shift.close': [OUR_BRANCH, ({ ids }) => ({ id: ids.shift, countedCashMinor: 0, closeNote: 'Empty' })],
  'shift.correct': [OUR_OWNER, ({ ids }) => ({ shiftId: ids.shift, openingFloatMinor: 1 })],
  'drawer.move': [OUR_BRANCH, (shop, caller) => ({ ...inDrawer(shop, caller), direction: 'out' })],
  'expense.record': [OUR_BRANCH, (shop, caller) => ({ ...inDrawer(shop, caller), category: 'Ice' })],
  'sale.record': [OUR_BRANCH, sale],
  'sale.void': [ITS_AUTHOR, record('sale')],
  'sale.retender': [ITS_AUTHOR, ({ ids }) => ({ saleId: ids.sale, tenders: [{ method: 'card', amountMinor: 4000 }] })],
  'sale.return': [OUR_BRANCH, saleReturn],
  'entry.reverse': [OUR_OWNER, ({ ids }) => ({ refId: ids.expense })],
  'shift.noteBaskets': [
    outcomes({ owner: 'FORBIDDEN', cashier: 'ok' }),
    ({ ids }) => ({ shiftId: ids.shift, baskets: NO_BASKETS }),
  ],
  'confirmation.answer': [
    OUR_OWNER,
    ({ ids }) => ({ ids: [confirmationId(ids.payOut, 'drawerMove')], status: 'confirmed' }),
  ],
  'confirmation.book': [OUR_OWNER, ({ ids }) => ({ refId: ids.payOut, supplierId: ids.supplier })],
  'alert.resolve': [OUR_OWNER, ({ ids }) => ({ id: ids.alert, status: 'reviewed' })],
  'rejection.resolve': [OUR_OWNER, ({ ids }) => ({ rejectedClientId: ids.rejection, action: 'discard', note: 'No' })],
};

let server;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.stop());

test('every command has a row', () => {
  expect(Object.keys(RULES).sort()).toEqual(Object.keys(COMMANDS).sort());
});

async function openShopWithPayOut() {
  const shop = await openStaffedShop(server);
  const move = {
    id: testId(),
    shiftId: shop.ids.shift,
    direction: 'out',
    destination: 'supplier',
    amountMinor: 100,
    reason: 'Farm',
  };
  await shop.callers.cashier.run('drawer.move', move);
  return { ...shop, ids: { ...shop.ids, payOut: move.id } };
}

test.each(Object.entries(COMMANDS))('%s', async (type, [expected, payloadFor]) => {
  async function attempt(shop, caller) {
    const client = shop.callers[caller];
    const payload = { id: testId(), branchId: shop.branchId, reason: 'As noted', ...payloadFor(shop, caller) };
    const { body: answer } = await client.post('/sync/push', { items: [client.item(type, payload)] });
    return { outcome: (answer.results?.[0] ?? answer).error?.code ?? 'ok', answer: JSON.stringify(answer) };
  }
  expect(await tryCallers(openShopWithPayOut, attempt)).toEqual(expected);
});

test('a cashier may add a customer, but not change one or give one an opening balance', async () => {
  const { callers, ids } = await openStaffedShop(server);
  const { cashier } = callers;
  const results = await cashier.push(
    cashier.item('customer.save', { id: ids.customer, name: 'Renamed' }),
    cashier.item('customer.save', { id: testId(), name: 'Friend', openingBalanceMinor: -9000 }),
  );
  expect(results.map((result) => result.error?.code)).toEqual(['FORBIDDEN', 'FORBIDDEN']);
});
