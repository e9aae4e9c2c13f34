import { expect, test } from 'vitest';
import { isLowStock } from '../stock/levels';
import { productPayload, salePayload, testId, TestShop } from '../testing';
import { searchIn } from './searchKey';

test('an unused product can change its unit and be deleted, once', () => {
  const shop = new TestShop();
  const lamb = shop.run('product.save', { ...shop.addProduct(), unit: 'piece' });
  shop.run('product.delete', lamb);
  expect(shop.refusalOf('product.delete', lamb)).toBe('NOT_FOUND');
  expect(() => shop.addStock(lamb, 1, 100)).toThrow('NOT_FOUND');
});

test('a used product keeps its unit and its row even when the purchase is reversed, but can be archived', () => {
  const shop = new TestShop();
  const lamb = shop.addProduct();
  shop.run('entry.reverse', { id: testId(), refId: shop.addStock(lamb, 1000, 3000).id, reason: 'Mistyped' });
  expect(shop.refusalOf('product.delete', lamb)).toBe('PRODUCT_IN_USE');
  expect(shop.refusalOf('product.save', { ...lamb, unit: 'piece' })).toBe('PRODUCT_IN_USE');
  shop.run('product.save', { ...lamb, archived: true });
  shop.run('product.save', { ...lamb, name: 'Leg' });
  expect(shop.books.get('products', lamb.id)).toMatchObject({ name: 'Leg', archived: true });
});

test('a refused sale does not count as a use', () => {
  const shop = new TestShop();
  const lamb = shop.addProduct();
  const sale = salePayload(shop.openShift(), [[lamb, 1000]]);
  expect(shop.refusalOf('sale.record', sale, { by: shop.cashier })).toBe('NOT_ENOUGH_STOCK');
  expect(shop.refusalOf('product.delete', lamb)).toBeNull();
});

test('a product deleted while an offline phone sold it comes back archived', () => {
  const shop = new TestShop();
  const lamb = shop.addProduct();
  shop.run('product.delete', lamb);
  shop.run('sale.record', salePayload(shop.openShift(), [[lamb, 1000]]), { by: shop.cashier, offline: true });
  expect(shop.books.get('products', lamb.id)).toMatchObject({ deleted: false, archived: true, used: true });
});

test.each([{ name: '  ' }, { name: 'x'.repeat(121) }, { priceMinor: -1 }, { priceMinor: 10.5 }, { plu: '12a' }])(
  'a product with %o is refused by that field',
  (fault) => {
    expect(new TestShop().attempt('product.save', productPayload(fault))).toMatchObject({
      refusal: { code: 'INVALID', details: { field: Object.keys(fault)[0] } },
    });
  },
);

test('stock is low at its threshold, and not a gram above it', () => {
  const lamb = productPayload({ lowStockQty: 2000 });
  expect([1999, 2000, 2001].map((qty) => isLowStock(lamb, qty))).toEqual([true, true, false]);
});

test.each([
  ['LEG lamb', 'Lamb leg'],
  ['كبده', 'كَبدة إبل'],
  ['ابل', 'كَبدة إبل'],
  ['٥٠٠', 'Mince 500'],
])('searching for %s finds %s alone', (query, name) => {
  expect(searchIn(['Lamb leg', 'كَبدة إبل', 'Mince 500'], query, String)).toEqual([name]);
});
