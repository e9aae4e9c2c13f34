import { RECORD_RULES } from '@butcher/domain';
import { salePayload, testId, TestShop } from '@butcher/domain/testing';
import { LANGUAGES, startTranslations } from '@/locales';
import { alertLink, alertSentence } from './alertWording';
import { Formats } from './format';

/** A day on which the real rules raise every kind of alert. */
function dreadfulDay() {
  const shop = new TestShop();
  const { branchId } = shop;
  const run = (type, payload) => shop.run(type, { id: testId(), ...payload }, { by: shop.cashier, offline: true });
  const lamb = shop.addProduct();
  const supplierId = shop.run('supplier.save', { id: testId(), name: 'Farm' }).id;
  shop.run('settings.update', { minCutYieldPct: 70, maxVoidsPerShift: 0 });
  const animal = { animalType: 'sheep', headCount: 1, liveWeightG: 100_000, carcassWeightG: 50_000 };
  const cuts = [{ productId: lamb.id, weightG: 20_000 }];
  shop.run('batch.record', { id: testId(), branchId, supplierId, ...animal, costMinor: 100_000, cuts });
  const coal = [{ productId: shop.addProduct({ name: 'Coal', unit: 'piece' }).id, qty: 1, costMinor: 300 }];
  for (const id of [testId(), testId()])
    shop.run('purchase.record', { id, branchId, opening: true, lines: coal }, { offline: true });
  run('stock.waste', { branchId, productId: lamb.id, qty: 2000, reason: 'Spoiled' });

  const shift = shop.openShift(10_000);
  const shiftId = shift.id;
  run('shift.close', { id: shiftId, countedCashMinor: 9000 });
  shop.run('product.save', { ...lamb, priceMinor: 4500 });
  shop.now = '2027-01-06T08:01:00.000Z';
  const sale = run('sale.record', salePayload(shift, [[lamb, 19_000]]));
  const lines = [{ saleLineId: sale.lines[0].id, qty: 1000, restock: false }];
  run('sale.return', { saleId: sale.id, shiftId, lines, method: 'card', reason: 'Fat' });
  run('drawer.move', { shiftId, direction: 'out', amountMinor: 700, reason: 'Tea' });
  run('expense.record', { branchId, shiftId, category: 'Ice', amountMinor: 300 });
  const customerId = run('customer.save', { name: 'Grill' }).id;
  run('customer.repay', { customerId, shiftId, amountMinor: 500, method: 'cash' });

  const voided = run('sale.record', salePayload(shop.openShift(), [[lamb, 1000]]));
  run('shift.open', { branchId, openingFloatMinor: 0 });
  run('sale.void', { id: voided.id, reason: 'Wrong' });
  run('customer.refund', { customerId, shiftId, amountMinor: 600, method: 'card' });
  const in2000 = { by: shop.cashier, offline: true, at: '2000-01-01T00:00:00.000Z' };
  shop.run('drawer.move', { id: testId(), shiftId, direction: 'in', amountMinor: 100, reason: 'Coins' }, in2000);
  tradeAmiss(shop, supplierId);
  return shop;
}

/** Credit, orders, cuts, counts, a hand-over and closed books. */
function tradeAmiss(shop, supplierId) {
  const { branchId } = shop;
  const make = (type, payload) => shop.run(type, { id: testId(), branchId, ...payload }).id;
  const [fillet, bones] = [shop.addProduct({ name: 'Fillet', priceMinor: 12_000 }), shop.addProduct({ name: 'Bones' })];
  for (const filletG of [6000, 6000, 6000, 6000, 6000, 6000, 1000]) {
    const cuts = [
      { productId: fillet.id, weightG: filletG },
      { productId: bones.id, weightG: 50_000 },
    ];
    make('batch.record', {
      supplierId,
      animalType: 'cattle',
      headCount: 1,
      liveWeightG: 100_000,
      carcassWeightG: 60_000,
      costMinor: 1000,
      cuts,
    });
  }
  make('stock.take', { lines: [{ productId: bones.id, countedQty: 100_000 }] });

  const customerId = make('customer.save', { name: 'Hotel', creditLimitMinor: 100 });
  const orderId = make('order.save', { customerId, dueDay: '2027-01-09', lines: [{ productId: bones.id, qty: 1000 }] });
  const [shift] = shop.books.openShifts();
  const sell = (method, more, at?) =>
    shop.run(
      'sale.record',
      { ...salePayload(shift, [[bones, 1000]], method), customerId, ...more },
      { by: shop.cashier, offline: true, at },
    );
  sell('deposit', { orderId });
  sell('credit', {});
  const [previous, nextShiftId] = [shop.openShift(0, shop.manager), testId()];
  shop.run('shift.close', { id: previous.id, countedCashMinor: 0, nextShiftId }, { by: shop.manager });
  make('shift.open', { id: nextShiftId, openingFloatMinor: 100, previousShiftId: previous.id });
  shop.now = '2027-01-07T08:00:00.000Z';
  shop.run('books.close', { throughDay: '2027-01-06' });
  sell('cash', {}, '2027-01-06T09:00:00.000Z');
}

const shop = dreadfulDay();
const alerts = shop.books.all('alerts');
const formats = new Formats({ currency: 'SAR', timeZone: 'Asia/Riyadh' });
const sentenceOf = (alert) =>
  alertSentence(alert, formats, shop.books.get('products', alert.facts.productId), () => 'Karim').replace(
    /[\u2066-\u2069]/g,
    '',
  );

test.each(LANGUAGES)('in %s every alert is a whole sentence with a figure, and links to a record', (language) => {
  startTranslations(language);
  expect(new Set(alerts.map(({ rule }) => rule))).toEqual(new Set(RECORD_RULES));
  expect(alerts.map(sentenceOf).filter((sentence) => /{{|alerts\./.test(sentence) || !/\d/.test(sentence))).toEqual([]);
  expect(alerts.map((alert) => alertLink(alert)).filter((link) => link.includes('undefined'))).toEqual([]);
});

test.each([
  ['lowYield', 'Sheep: the carcass was 50% of the live weight, under the minimum of 55%.'],
  ['cashVariance', 'The drawer was 766.00 short at the close. The limit is 5.00.'],
  ['belowCost', 'Lamb leg was sold at 40.00, under its cost of 50.00.'],
  ['negativeStock', 'More Lamb leg went out than the books held, which left −1 kg.'],
  ['highWaste', 'In 7 days 3 kg was wasted of 20 kg received, over the limit of 5%.'],
])('%s states its figure and threshold', (rule, sentence) => {
  startTranslations('en');
  expect(sentenceOf(shop.alerts(rule)[0])).toBe(sentence);
});
