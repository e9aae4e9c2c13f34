import { expect, test } from 'vitest';
import { salePayload, TestShop, testId } from '../testing';

function shopWithPieces() {
  const shop = new TestShop();
  const product = shop.addProduct({ unit: 'piece' });
  const shift = shop.openShift();
  const sell = (qty, options = {}) =>
    shop.run('sale.record', salePayload(shift, [[product, qty]]), { by: shop.cashier, ...options });
  return { shop, product, sell };
}

test('8 in at 10, 4 in at 16 and 10 out leaves 2 worth 24', () => {
  const { shop, product, sell } = shopWithPieces();
  shop.addStock(product, 8, 8000);
  shop.addStock(product, 4, 6400);
  const sale = sell(10);
  expect(shop.books.get('sales', sale.id).lines[0]).toMatchObject({ unitCostMinor: 1200, costMinor: 12000 });
  expect(shop.level(product)).toMatchObject({ qty: 2, valueMinor: 2400, avgCostMinor: 1200 });
});

test('2 out with no stock, then 20 in at 3.30, costs the sale 6.60', () => {
  const { shop, product, sell } = shopWithPieces();
  sell(2, { offline: true });
  shop.addStock(product, 20, 6600);
  expect(shop.level(product)).toMatchObject({ qty: 18, valueMinor: 5940, avgCostMinor: 330 });
  expect(shop.books.all('dayTotals')).toMatchObject([{ cogsMinor: 660, costCorrectionMinor: 0, guessCount: 0 }]);
});

test('a sale made before the owner counted is not taken off twice', () => {
  const { shop, product, sell } = shopWithPieces();
  shop.addStock(product, 20, 20000);
  shop.now = '2027-01-06T10:00:00.000Z';
  shop.run('stock.count', { id: testId(), branchId: shop.branchId, productId: product.id, qty: -5, reason: 'Count' });
  sell(5, { offline: true, at: '2027-01-06T09:00:00.000Z' });
  expect(shop.level(product).qty).toBe(15);
  expect(shop.books.all('dayTotals')[0]).toMatchObject({ cogsMinor: 5000, countCorrectionMinor: 0 });
});

const today = ({ books, branchId }) => books.get('dayTotals', `2027-01-06:${branchId}`);
const count = (shop, product, rest) =>
  shop.run('stock.count', { id: testId(), branchId: shop.branchId, productId: product.id, reason: 'Count', ...rest });

test('a shortfall is covered oldest first, and what is still open is a guess at the last average', () => {
  const { shop, product, sell } = shopWithPieces();
  shop.addStock(product, 1, 1000);
  const sales = [sell(3, { offline: true }), sell(4, { offline: true })];
  expect(today(shop)).toMatchObject({ cogsMinor: 7000, guessCount: 2, guessedCostMinor: 6000 });

  shop.addStock(product, 3, 6000);
  const costs = () => sales.map(({ id }) => shop.books.get('sales', id).lines[0].costMinor);
  expect(costs()).toEqual([1000 + 2 * 2000, 4 * 2000]);
  expect(today(shop)).toMatchObject({ guessCount: 1, guessedCostMinor: 6000 });
  shop.addStock(product, 5, 15_000);
  expect(costs()).toEqual([5000, 2000 + 3 * 3000]);
  expect(shop.level(product)).toMatchObject({ qty: 2, valueMinor: 6000 });
  // The goods came afterwards, so they were still missing at the time.
  expect(shop.alerts('negativeStock').map(({ status }) => status)).toEqual(['open', 'open']);
});

test('a count settles a shortfall at the last average, and the next delivery leaves it alone', () => {
  const { shop, product, sell } = shopWithPieces();
  shop.addStock(product, 1, 1000);
  sell(3, { offline: true });
  count(shop, product, { countedQty: 1 });
  shop.addStock(product, 1, 5000);
  expect(today(shop)).toMatchObject({ cogsMinor: 3000, countCorrectionMinor: 3000, guessCount: 0 });
  expect(shop.level(product)).toMatchObject({ qty: 2, valueMinor: 6000 });
});

test('a count gain of something that the branch never had takes the cost given, or else that of the next goods in', () => {
  const { shop, product, sell } = shopWithPieces();
  const other = shop.addProduct({ unit: 'piece' });
  count(shop, other, { countedQty: 4, unitCostMinor: 250 });
  expect(shop.level(other)).toMatchObject({ qty: 4, valueMinor: 1000, avgCostMinor: 250 });

  count(shop, product, { countedQty: 5 });
  sell(2);
  expect(today(shop)).toMatchObject({ cogsMinor: 0, guessCount: 1 });
  shop.addStock(product, 10, 7000);
  expect(today(shop)).toMatchObject({ cogsMinor: 1400, countCorrectionMinor: 1000 + 3500, guessCount: 0 });
  expect(shop.level(product)).toMatchObject({ qty: 13, valueMinor: 9100 });
});

test('a return of goods sold before their delivery leaves no cost correction', () => {
  const { shop, product, sell } = shopWithPieces();
  const { id: saleId, shiftId, lines } = sell(5, { offline: true });
  const back = { saleId, shiftId, method: 'cash', reason: 'Too much' };
  const returned = [{ saleLineId: lines[0].id, qty: 2, restock: true }];
  shop.run('sale.return', { id: testId(), ...back, lines: returned }, { by: shop.cashier });
  shop.addStock(product, 10, 3000);
  expect(today(shop)).toMatchObject({ cogsMinor: 900, costCorrectionMinor: 0 });
  expect(shop.level(product)).toMatchObject({ qty: 7, valueMinor: 2100 });
});

function twoBranches() {
  const { shop, product, sell } = shopWithPieces();
  const north = shop.run('branch.save', { id: testId(), name: 'North' }).id;
  const send = (branchId, toBranchId, qty) =>
    shop.run(
      'stock.transfer',
      { id: testId(), branchId, toBranchId, productId: product.id, qty, reason: 'Van' },
      { offline: true },
    );
  const buyNorth = (qty, costMinor) =>
    shop.run('purchase.record', { id: testId(), branchId: north, lines: [{ productId: product.id, qty, costMinor }] });
  return {
    shop,
    product,
    sell,
    north,
    send,
    buyNorth,
    northLevel: () => shop.books.get('stockLevels', `${north}:${product.id}`),
  };
}

test("a sale from goods sent by a branch that had none yet takes that branch's next delivery as its cost", () => {
  const { shop, sell, north, send, buyNorth, northLevel } = twoBranches();
  sell(5, { offline: true });
  send(north, shop.branchId, 5);
  buyNorth(20, 6000);
  expect(today(shop)).toMatchObject({ cogsMinor: 1500, costCorrectionMinor: 0 });
  expect(northLevel()).toMatchObject({ qty: 15, valueMinor: 4500 });
});

test('an empty branch that sends 5 and gets them back covers its shortfall at the last average', () => {
  const { shop, product, sell, north, send, buyNorth, northLevel } = twoBranches();
  shop.addStock(product, 1, 3000);
  sell(1);
  buyNorth(10, 40_000);
  send(shop.branchId, north, 5);
  send(north, shop.branchId, 5);
  // They left at 150.00, and came back at a third of North's 550.00.
  expect(shop.level(product)).toMatchObject({ qty: 0, valueMinor: 0 });
  expect(northLevel()).toMatchObject({ qty: 10, valueMinor: 36_667 });
  expect(today(shop).costCorrectionMinor).toBe(15_000 - 18_333);
});

test('"Not enough stock" goes by the stock now, whatever the date', () => {
  const { shop, product } = shopWithPieces();
  shop.addStock(product, 3, 3000);
  shop.now = '2027-01-08T08:00:00.000Z';
  const waste = (qty, happenedAt) =>
    shop.refusalOf('stock.waste', {
      id: testId(),
      branchId: shop.branchId,
      productId: product.id,
      qty,
      reason: 'Off',
      happenedAt,
    });
  expect(waste(4, '2027-01-07T08:00:00Z')).toBe('NOT_ENOUGH_STOCK');
  count(shop, product, { countedQty: 0 });
  expect(waste(3, '2027-01-07T08:00:00Z')).toBeNull();
  expect(waste(1, '2027-01-09T08:00:00Z')).toBe('INVALID');
  expect(shop.books.all('dayTotals')).toMatchObject([
    { day: '2027-01-06', stockChangeMinor: 3000 },
    { day: '2027-01-08', countCorrectionMinor: 0 },
    { day: '2027-01-07', wasteMinor: 3000 },
  ]);
});
