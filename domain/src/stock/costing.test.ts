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

test('2 out with no stock, then 20 in at 3.30, gives an average of 3.30 and a correction', () => {
  const { shop, product, sell } = shopWithPieces();
  sell(2, { offline: true });
  shop.addStock(product, 20, 6600);
  expect(shop.level(product)).toMatchObject({ qty: 18, valueMinor: 5940, avgCostMinor: 330 });
  expect(shop.books.all('dayTotals')[0].costCorrectionMinor).toBe(-660);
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
