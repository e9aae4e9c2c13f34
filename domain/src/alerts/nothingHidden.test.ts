import { beforeEach, describe, expect, test } from 'vitest';
import { salePayload, testId } from '../testing/commandBuilders';
import { TestCounter } from '../testing/testCounter';
import { groupAlerts, stakeOf } from './alertGroups';

let shop;
beforeEach(() => void (shop = new TestCounter()));

const waste = (qty, id = testId(), options?) =>
  shop.run('stock.waste', { id, branchId: shop.branchId, productId: shop.lamb.id, qty, reason: 'Spoiled' }, options);
const resolve = ({ id }, note, status = 'reviewed') => shop.run('alert.resolve', { id, status, note });
const reverse = ({ id }) => shop.run('entry.reverse', { id: testId(), refId: id, reason: 'Mistyped' });
const open = (rule) => shop.alerts(rule).filter(({ status }) => status === 'open');
const payOut = (amountMinor, by = shop.asCashier, shiftId = shop.till.id) =>
  shop.run('drawer.move', { id: testId(), shiftId, direction: 'out', amountMinor, reason: 'Tea' }, by);

describe('nothing is overwritten', () => {
  const voidOne = () => shop.run('sale.void', { id: shop.sell(100).id, reason: 'Wrong' }, shop.asCashier);

  test("a fifth void keeps the owner's note, and so does a second note", () => {
    for (let done = 0; done < 4; done++) voidOne();
    resolve(shop.alerts('manyVoids')[0], 'New at the till');
    voidOne();
    expect(shop.alerts('manyVoids')).toMatchObject([
      { status: 'open', note: 'New at the till', facts: { voidCount: 5 } },
    ]);
    resolve(shop.alerts('manyVoids')[0], 'Spoke to him');
    expect(shop.alerts('manyVoids')).toMatchObject([
      { note: 'Spoke to him', earlier: [{ note: 'New at the till', facts: { voidCount: 4 } }] },
    ]);
  });

  test("a record with another kind's id gets its own alert, and undoing it leaves the other's", () => {
    const sale = shop.run('sale.record', shop.lambSale(90_000), shop.offline);
    waste(1, sale.id, shop.offline);
    expect(open('negativeStock').map(({ refType }) => refType)).toEqual(['sale', 'adjustment']);
    reverse(sale);
    expect(open('negativeStock')).toMatchObject([{ refType: 'sale', facts: { leftQty: -70_000 } }]);
  });
});

describe('a small event hides no large one', () => {
  beforeEach(() => void shop.addStock(shop.lamb, 80_000, 240_000));

  test.each(['open', 'reviewed', 'dismissed'])('54 kg of waste after 7 kg whose alert is %s', (status) => {
    const small = waste(7000);
    resolve(shop.alerts('highWaste')[0], 'Fridge', status);
    const large = waste(54_000);
    expect(shop.alerts('highWaste')).toMatchObject([
      { refId: small.id, status, note: 'Fridge' },
      { refId: large.id, status: 'open', facts: { wastedG: 61_000 } },
    ]);
    reverse(large);
    expect(open('highWaste').map(({ refId }) => refId)).toEqual(status === 'open' ? [small.id] : []);
  });

  test('a little more waste after a reviewed alert raises nothing', () => {
    waste(7000);
    resolve(shop.alerts('highWaste')[0], 'Fridge');
    waste(300);
    expect(open('highWaste')).toEqual([]);
  });

  test("a sale's alerts name its worst product", () => {
    const fillet = shop.addProduct({ name: 'Fillet', priceMinor: 12_000 });
    shop.addStock(fillet, 1000, 10_000);
    const sale = salePayload(shop.openShift(0, shop.owner), [
      [shop.lamb, 100, 2900],
      [fillet, 9000, 1000],
      [shop.lamb, 100_000],
    ]);
    shop.run('sale.record', sale, { offline: true });
    for (const rule of ['belowCost', 'negativeStock'])
      expect(shop.alerts(rule)).toMatchObject([{ facts: { productId: fillet.id, otherCount: 1 } }]);
  });
});

test('an alert about conduct closes when its record is undone', () => {
  const { id: saleId, lines } = shop.sell(1000);
  const back = {
    id: testId(),
    saleId,
    shiftId: shop.till.id,
    reason: 'Fat',
    lines: [{ saleLineId: lines[0].id, qty: 500, restock: true }],
  };
  const records = [payOut(700), shop.run('sale.return', back, shop.asCashier)];
  const statuses = () => shop.books.all('alerts').map(({ status }) => status);
  expect(statuses()).toEqual(['open', 'open']);
  records.forEach(reverse);
  expect(statuses()).toEqual(['dismissed', 'dismissed']);
});

test('cards are one for a person and a rule, the most money first, and are resolved together', () => {
  payOut(300);
  payOut(400);
  payOut(500, { by: shop.manager }, shop.openShift(0, shop.manager).id);
  const groups = groupAlerts(shop.books.all('alerts'));
  expect(groups.map(({ stakeMinor, alerts }) => [stakeMinor, alerts.map(stakeOf)])).toEqual([
    [700, [400, 300]],
    [500, [500]],
  ]);

  const [id, ...moreIds] = groups[0].alerts.map((alert) => alert.id);
  expect(shop.refusalOf('alert.resolve', { id, moreIds: ['unknown'], status: 'reviewed' })).toBe('NOT_FOUND');
  shop.run('alert.resolve', { id, moreIds, status: 'reviewed' });
  expect(open('cashierPayOut')).toEqual(groups[1].alerts);
});
