import { expect, test } from 'vitest';
import { productPayload, testId } from '../testing';
import { TestCounter } from '../testing/testCounter';
import { RULES } from './commands';

const reason = 'Mistyped';
const DAY = '2027-01-06';
const SHEEP = { animalType: 'sheep', headCount: 4, liveWeightG: 200_000, costMinor: 0 };
const reversed = ({ id }) => ['entry.reverse', { id: testId(), refId: id, reason }];
const voidedBy =
  (type) =>
  ({ id }) => [type, { id, reason }];

/** Has some of everything, so that each command below has something to act on. */
function busyShop() {
  const shop = new TestCounter();
  const make = (type, payload) => shop.run(type, { id: testId(), ...payload }).id;
  const supplierId = make('supplier.save', { name: 'Hill Farm', openingBalanceMinor: 50_000 });
  const { branchId, customerId } = shop;
  const orderId = make('order.save', { branchId, customerId, dueDay: DAY, lines: [lamb(shop, 1000)] });
  make('order.deposit', { orderId, amountMinor: 9000, method: 'card' });
  return Object.assign(shop, {
    orderId,
    lotId: make('livestock.buy', { ...SHEEP, branchId, supplierId }),
    otherBranchId: make('branch.save', { name: 'Harbour' }),
    supplierId,
    inCreditId: make('customer.save', { name: 'Huda', openingBalanceMinor: -5000 }),
    mince: shop.addProduct({ name: 'Mince' }),
    sold: shop.sell(2000),
  });
}

const lamb = (shop, qty) => ({ productId: shop.lamb.id, qty });
const inDrawer = (shop) => ({ shiftId: shop.till.id, amountMinor: 2500, method: 'cash' });
const paidBy = (shop, method) => ({ saleId: shop.sold.id, tenders: [{ method, amountMinor: 8000 }] });
const floatOf = (shop, openingFloatMinor) => ({ shiftId: shop.till.id, openingFloatMinor });
const again = (type, payloadFor) => (made, shop) => [type, { id: testId(), reason, ...payloadFor(shop, made) }];

/** A mistake of each kind, and the command that takes it back. A new command must be added here or below. */
const MISTAKES = {
  'sale.record': [(shop) => shop.lambSale(1500, undefined, 'credit'), voidedBy('sale.void')],
  'sale.retender': [(shop) => paidBy(shop, 'credit'), again('sale.retender', (shop) => paidBy(shop, 'cash'))],
  'sale.return': [
    ({ sold, till }) => ({
      ...{ saleId: sold.id, shiftId: till.id },
      lines: [{ saleLineId: sold.lines[0].id, qty: 700, restock: false }],
    }),
    reversed,
  ],
  'purchase.record': [
    (shop) => ({ supplierId: shop.supplierId, lines: [{ ...lamb(shop, 1000), costMinor: 9000 }] }),
    reversed,
  ],
  'batch.record': [
    ({ supplierId, lamb: { id: productId } }) => ({
      ...{ supplierId, animalType: 'goat', headCount: 1, liveWeightG: 9000, carcassWeightG: 5000, costMinor: 9000 },
      cuts: [{ productId, weightG: 4000 }],
    }),
    voidedBy('batch.void'),
  ],
  'stock.convert': [
    (shop) => ({ inputs: [lamb(shop, 5000)], outputs: [{ productId: shop.mince.id, qty: 4800 }] }),
    reversed,
  ],
  'stock.waste': [(shop) => lamb(shop, 15_000), reversed],
  'stock.count': [(shop) => ({ productId: shop.lamb.id, countedQty: 1800 }), reversed],
  'stock.transfer': [(shop) => ({ ...lamb(shop, 5000), toBranchId: shop.otherBranchId }), reversed],
  'stock.take': [(shop) => ({ lines: [{ productId: shop.lamb.id, countedQty: 1800 }] }), reversed],
  'stock.send': [(shop) => ({ lines: [lamb(shop, 5000)], toBranchId: shop.otherBranchId }), reversed],
  'livestock.buy': [({ supplierId }) => ({ ...SHEEP, supplierId, costMinor: 9000 }), reversed],
  'livestock.correct': [
    ({ lotId }) => ({ lotId, costMinor: 9000 }),
    again('livestock.correct', ({ lotId }) => ({ lotId, costMinor: 0 })),
  ],
  'order.deposit': [(shop) => ({ ...inDrawer(shop), orderId: shop.orderId }), reversed],
  'order.release': [({ orderId }) => ({ orderId, amountMinor: 2500 }), reversed],
  'supplier.pay': [(shop) => ({ ...inDrawer(shop), supplierId: shop.supplierId, date: DAY }), reversed],
  'customer.repay': [(shop) => ({ ...inDrawer(shop), customerId: shop.customerId }), reversed],
  'customer.refund': [(shop) => ({ ...inDrawer(shop), customerId: shop.inCreditId }), reversed],
  'expense.record': [(shop) => ({ ...inDrawer(shop), category: 'Ice' }), reversed],
  'drawer.move': [(shop) => ({ ...inDrawer(shop), direction: 'out' }), reversed],
  'shift.correct': [(shop) => floatOf(shop, 900), again('shift.correct', (shop) => floatOf(shop, 0))],
  'supplier.save': [
    (shop) => ({ id: shop.supplierId, openingBalanceMinor: 5000 }),
    again('supplier.save', (_, { id }) => ({ id, openingBalanceMinor: 50_000 })),
  ],
  'customer.save': [
    (shop) => ({ id: shop.customerId, openingBalanceMinor: 5000 }),
    again('customer.save', (_, { id }) => ({ id, openingBalanceMinor: 0 })),
  ],
};

/** These make no record of money or goods, or are an undoing themselves. Each names the command that puts it right. */
const PUT_RIGHT_BY = {
  'business.update': 'business.update',
  'branch.save': 'branch.save',
  'member.invite': 'member.remove',
  'member.rename': 'member.rename',
  'member.remove': 'member.invite',
  'settings.update': 'settings.update',
  'product.save': 'product.save',
  'product.delete': 'product.save',
  'books.close': 'books.close',
  'cutList.save': 'cutList.save',
  'order.save': 'order.cancel',
  'order.cancel': 'order.reopen',
  'order.reopen': 'order.cancel',
  'shift.open': 'shift.correct',
  'shift.close': 'shift.correct',
  'sale.void': 'sale.record',
  'batch.void': 'batch.record',
  'entry.reverse': 'entry.reverse',
  'shift.noteBaskets': 'alert.resolve',
  'confirmation.answer': 'confirmation.answer',
  'confirmation.book': 'supplier.pay',
  'alert.resolve': 'alert.resolve',
  'rejection.resolve': 'rejection.resolve',
};

/** Every figure that is not zero. */
function figuresOf(shop) {
  const amounts = (collection, names) =>
    shop.books
      .all(collection)
      .flatMap((row) => Object.entries(row).map(([name, value]) => [`${collection} ${row.id} ${name}`, value]))
      .filter(([name, value]) => names.test(name) && value);
  return Object.fromEntries([
    ...amounts('stockLevels', / (qty|valueMinor)$/),
    ...amounts('dayTotals', /(Minor|G)$/),
    ...amounts('suppliers', /Minor$/),
    ...amounts('customers', /Minor$/),
    ...amounts('orders', /Minor$/),
    ['drawer', shop.drawerMinor()],
  ]);
}

test('every command has a way to be undone', () => {
  expect([...Object.keys(MISTAKES), ...Object.keys(PUT_RIGHT_BY)].sort()).toEqual(Object.keys(RULES).sort());
  const makingRecords = Object.keys(PUT_RIGHT_BY).filter((type) => RULES[type].creates);
  expect(makingRecords).toEqual(['shift.open', 'entry.reverse']);
});

test.each(Object.entries(MISTAKES))('%s, taken back, leaves every figure as it was', (type, [payloadFor, undoing]) => {
  const shop = busyShop();
  const before = figuresOf(shop);
  const payload = { id: testId(), branchId: shop.branchId, reason, ...payloadFor(shop) };
  shop.run(type, payload, type.startsWith('sale.') ? shop.asCashier : {});
  expect(figuresOf(shop)).not.toEqual(before);
  shop.now = '2027-01-07T08:00:00.000Z';
  shop.run(...undoing(payload, shop));
  expect(figuresOf(shop)).toEqual(before);
});

test('waste typed as 25 kg for 2.5 leaves the true profit, and stays on view with the reason', () => {
  const shop = new TestCounter();
  shop.addStock(shop.lamb, 20_000, 60_000);
  const waste = (qty) => shop.run('stock.waste', { id: testId(), branchId: shop.branchId, ...lamb(shop, qty), reason });
  const wrong = waste(25_000);
  shop.sell(10_000);
  shop.run(...reversed(wrong));
  waste(2500);
  expect(shop.dayTotals()).toMatchObject({ revenueMinor: 40_000, cogsMinor: 30_000, wasteMinor: 7500 });
  expect(shop.level(shop.lamb)).toMatchObject({ qty: 27_500, valueMinor: 82_500 });
  expect(shop.books.get('adjustments', wrong.id)).toMatchObject({ voidReason: reason });
  expect(shop.refusalOf(...reversed(wrong))).toBe('ALREADY_VOIDED');
});

test('a payment to the wrong supplier moves to the right one, and the closed drawer stays balanced', () => {
  const shop = busyShop();
  const rightId = shop.run('supplier.save', { id: testId(), name: 'Farm One', openingBalanceMinor: 30_000 }).id;
  const paying = (supplierId) => ({ ...inDrawer(shop), id: testId(), amountMinor: 2500, supplierId, date: DAY });
  const wrong = shop.run('supplier.pay', paying(shop.supplierId));
  shop.closeTill();
  shop.run('supplier.pay', { ...paying(rightId), replacesId: wrong.id, voidReason: reason });
  expect([shop.supplierId, rightId].map((id) => shop.books.get('suppliers', id).balanceMinor)).toEqual([
    50_000, 27_500,
  ]);
  expect(shop.shift(shop.till)).toMatchObject({ varianceMinor: 0, lateCashMinor: 0 });
  expect(shop.alerts('cashVariance')).toEqual([]);
});

test('an edit changes only what it names', () => {
  const shop = busyShop();
  shop.run('product.save', { id: shop.lamb.id, priceMinor: 5500 });
  shop.run('product.save', { id: shop.lamb.id, name: 'Lamb leg' }, { offline: true });
  expect(shop.books.get('products', shop.lamb.id)).toMatchObject({ name: 'Lamb leg', priceMinor: 5500 });

  shop.run('customer.save', { id: shop.inCreditId, archived: true });
  expect(shop.books.get('customers', shop.inCreditId)).toMatchObject({ name: 'Huda', balanceMinor: -5000 });

  shop.run('drawer.move', { id: testId(), ...inDrawer(shop), direction: 'out', reason }, shop.asCashier);
  const [{ id }] = shop.alerts('cashierPayOut');
  shop.run('alert.resolve', { id, status: 'dismissed', note: 'To the safe' });
  shop.run('alert.resolve', { id, status: 'reviewed' });
  expect(shop.books.get('alerts', id)).toMatchObject({ status: 'reviewed', note: 'To the safe' });
});

test('two products on sale cannot share a scale number, however it is typed', () => {
  const shop = busyShop();
  shop.run('product.save', { id: shop.lamb.id, plu: '12' });
  expect(shop.refusalOf('product.save', productPayload({ plu: '0012' }))).toBe('PLU_IN_USE');
  shop.run('product.save', { id: shop.lamb.id, archived: true });
  shop.run('product.save', { id: shop.mince.id, plu: '12' });
  expect(shop.refusalOf('product.save', { id: shop.lamb.id, archived: false })).toBe('PLU_IN_USE');
});
