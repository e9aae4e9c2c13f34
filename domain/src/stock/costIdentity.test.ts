import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumBy } from '../money/arithmetic';
import { salePayload, TestShop, testId } from '../testing';
import { postingsOf } from '../ledger/postings';
import { STOCK_RECORDS } from './moves';

const HOUR_MS = 3_600_000;

function twoBranchShop() {
  const shop = new TestShop();
  const branchIds = [shop.branchId, shop.run('branch.save', { id: testId(), name: 'Second' }).id];
  return {
    shop,
    branchIds,
    supplierId: shop.run('supplier.save', { id: testId(), name: 'Wadi Farm' }).id,
    products: [{ priceMinor: 4033 }, { priceMinor: 0 }, { unit: 'piece', priceMinor: 799 }].map((product) =>
      shop.addProduct(product),
    ),
    shifts: branchIds.map((branchId) => shop.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 })),
  };
}

/** Each turns a step's dice into a payload. One that names no record, or breaks a rule, is refused and changes nothing. */
function payloadsFor({ shop, branchIds, supplierId, products, shifts }, step) {
  const { branch, lines, costMinor, pick, flag } = step;
  const goods = lines.map(([index, amount]) => {
    const product = products[index];
    return { product, productId: product.id, qty: product.unit === 'kg' ? amount : 1 + (amount % 9) };
  });
  const moved = goods.map(({ productId, qty }) => ({ productId, qty }));
  const record = { id: testId(), branchId: branchIds[branch], reason: 'Test' };
  const earlier = (collection) => {
    const rows = shop.books.all(collection);
    return rows[pick % rows.length];
  };
  const sale = earlier('sales');
  return {
    'purchase.record': { ...record, supplierId, lines: moved.map((line) => ({ ...line, costMinor })) },
    'batch.record': {
      ...{ ...record, supplierId, costMinor, animalType: 'sheep', headCount: 1 },
      ...{ liveWeightG: 200_000, carcassWeightG: 110_000 },
      ...(flag && { replacesId: earlier('batches')?.id, voidReason: 'Test' }),
      cuts: goods.map(({ product, productId, qty }) => ({
        productId,
        weightG: qty,
        pieces: product.unit === 'piece' ? qty : null,
      })),
    },
    'batch.void': { id: earlier('batches')?.id, reason: 'Test' },
    'entry.reverse': { ...record, refId: earlier(flag ? 'purchases' : 'conversions')?.id },
    'stock.convert': { ...record, inputs: moved.slice(0, 1), outputs: moved.slice(flag ? 0 : -1) },
    'stock.waste': { ...record, ...moved[0] },
    'stock.count': { ...record, ...moved[0], qty: flag ? moved[0].qty : -moved[0].qty },
    'stock.transfer': { ...record, ...moved[0], toBranchId: branchIds[1 - branch] },
    'sale.record': salePayload(
      shifts[branch],
      goods.map(({ product, qty }) => [product, qty]),
    ),
    'sale.void': { id: sale?.id, reason: 'Test' },
    'sale.return': sale && {
      ...{ ...record, saleId: sale.id, shiftId: sale.shiftId, method: 'cash' },
      lines: [{ saleLineId: sale.lines[0].id, qty: Math.ceil(sale.lines[0].qty / 3), restock: flag }],
    },
  };
}

const TYPES = [
  ...['purchase.record', 'batch.record', 'batch.void', 'entry.reverse', 'stock.convert', 'stock.waste'],
  ...['stock.count', 'stock.transfer', 'sale.record', 'sale.void', 'sale.return'],
];

const anyStep = fc.record({
  type: fc.constantFrom(...TYPES),
  branch: fc.nat(1),
  lines: fc.array(fc.tuple(fc.nat(2), fc.integer({ min: 1, max: 30_000 })), { minLength: 1, maxLength: 3 }),
  costMinor: fc.nat(300_000),
  pick: fc.nat(50),
  flag: fc.boolean(),
  offline: fc.boolean(),
  hoursLate: fc.nat(6),
});

function expectBalanced({ books }) {
  const standing = (collection) => books.all(collection).filter((row) => row.voidReason === null);
  const bought =
    sumBy(standing('purchases'), (row) => row.totalMinor) + sumBy(standing('batches'), (row) => row.costMinor);
  const spent = sumBy(
    books.all('dayTotals'),
    (day) => day.cogsMinor + day.wasteMinor - day.countCorrectionMinor - day.costCorrectionMinor,
  );
  expect(spent + sumBy(books.all('stockLevels'), (level) => level.valueMinor)).toBe(bought);
  expect(books.all('suppliers')[0].balanceMinor).toBe(bought);

  const unitOf = (id) => books.get('products', id).unit;
  const postings = [...STOCK_RECORDS, 'movements'].flatMap((collection) =>
    books.all(collection).map((row) => postingsOf({ collection, row }, unitOf)),
  );
  expect(postings.filter((own) => sumBy(own, ({ amountMinor }) => amountMinor) !== 0)).toEqual([]);
  expect(sumBy(postings.flat(), ({ account, amountMinor }) => (account === 'goodsInTransit' ? amountMinor : 0))).toBe(
    0,
  );
}

test('after any stock commands: purchases + batches = cost of goods sold + waste − corrections + stock value', () => {
  const applied = new Set();
  const holds = fc.property(fc.array(anyStep, { minLength: 10, maxLength: 60, size: 'max' }), (steps) => {
    const world = twoBranchShop();
    const { shop } = world;
    for (const step of steps) {
      shop.now = new Date(Date.parse(shop.now) + HOUR_MS).toISOString();
      const at = new Date(Date.parse(shop.now) - (step.offline ? step.hoursLate * HOUR_MS : 0)).toISOString();
      const { ok } = shop.attempt(step.type, payloadsFor(world, step)[step.type], { offline: step.offline, at });
      if (ok) applied.add(step.type);
      expectBalanced(shop);
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 150 });
  expect([...applied].sort()).toEqual([...TYPES].sort());
}, 60_000);
