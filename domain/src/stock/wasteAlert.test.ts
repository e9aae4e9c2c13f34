import { beforeEach, expect, test } from 'vitest';
import { testId, TestShop } from '../testing';

let shop, lamb, purchase;

beforeEach(() => {
  shop = new TestShop();
  lamb = shop.addProduct();
  purchase = shop.addStock(lamb, 100_000, 300_000);
});

const goods = (qty, product = lamb) => ({ id: testId(), branchId: shop.branchId, productId: product.id, qty });
const waste = (qty, product?) => shop.run('stock.waste', { ...goods(qty, product), reason: 'Spoiled' });
const alerts = () => shop.alerts('highWaste');

test.each([
  ['just under', 4999, 0],
  ['exactly at', 5000, 0],
  ['just over', 5001, 1],
])('waste %s 5%% of 100 kg', (_name, wastedG, raised) => {
  waste(wastedG);
  expect(alerts()).toHaveLength(raised);
});

test('small lots add up, and the one that tips the week raises the only alert of its day', () => {
  waste(3000);
  shop.now = '2027-01-07T08:00:00.000Z';
  const tipping = waste(2001);
  waste(1000);
  expect(alerts()).toMatchObject([
    { refId: tipping.id, severity: 'low', facts: { wastedG: 6001, receivedG: 100_000 } },
  ]);
  shop.now = '2027-01-08T08:00:00.000Z';
  waste(1);
  expect(alerts()).toHaveLength(2);
});

test.each([
  ['2027-01-12', 0],
  ['2027-01-13', 1],
])('stock that came in on the 6th counts for seven days: a kilo wasted on %s', (day, raised) => {
  shop.now = `${day}T08:00:00.000Z`;
  waste(1000);
  expect(alerts()).toHaveLength(raised);
});

test('a reversed purchase and a conversion are no weight in', () => {
  shop.addStock(lamb, 20_000, 60_000);
  shop.run('entry.reverse', { id: testId(), refId: purchase.id, reason: 'Mistyped' });
  shop.run('stock.convert', { ...goods(0), inputs: [goods(10_000)], outputs: [goods(10_000)] });
  waste(1001);
  expect(alerts()).toMatchObject([{ facts: { receivedG: 20_000 } }]);
});

test('a transfer is weight in for the branch that gets it, which is judged on its own', () => {
  const { id: toBranchId } = shop.run('branch.save', { id: testId(), name: 'Harbour' });
  shop.run('stock.transfer', { ...goods(10_000), toBranchId, reason: 'Short there' });
  shop.run('stock.waste', { ...goods(501), branchId: toBranchId, reason: 'Spoiled' });
  expect(alerts()).toMatchObject([{ branchId: toBranchId, facts: { wastedG: 501, receivedG: 10_000 } }]);
});

test('pieces have no weight, and a count loss is not waste', () => {
  const head = shop.addProduct({ unit: 'piece' });
  shop.addStock(head, 9000, 9000);
  waste(9000, head);
  shop.run('stock.count', { ...goods(-50_000), reason: 'Counted' });
  waste(5000);
  expect(alerts()).toEqual([]);
});

test("the alert closes when the week's delivery is typed in late, and opens again if that is reversed", () => {
  const shop = new TestShop();
  const lamb = shop.addProduct();
  const { branchId } = shop;
  shop.addStock(lamb, 10_000, 30_000);
  shop.now = '2027-01-08T08:00:00.000Z';
  shop.run('stock.waste', { id: testId(), branchId, productId: lamb.id, qty: 1000, reason: 'Off' });
  const status = () => shop.alerts('highWaste').map((alert) => alert.status);
  expect(status()).toEqual(['open']);

  const lines = [{ productId: lamb.id, qty: 90_000, costMinor: 270_000 }];
  const late = shop.run('purchase.record', { id: testId(), branchId, lines, happenedAt: '2027-01-07T05:00:00Z' });
  expect(status()).toEqual(['dismissed']);
  shop.run('entry.reverse', { id: testId(), refId: late.id, reason: 'Other branch' });
  expect(status()).toEqual(['open']);
});
