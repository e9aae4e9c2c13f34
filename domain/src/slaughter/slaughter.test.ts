import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../books/limits';
import { sumBy } from '../money/arithmetic';
import { salePayload, TestShop, testId } from '../testing';
import { implausibleHeadWeightG } from './animals';
import { batchFigures, dressingFigures, pooledDressing } from './batchFigures';
import { conversionLossG, inputsCostMinor } from './conversionFigures';
import { shareCostByValue } from './costShares';
import { previewMargins, totalMargin } from './margins';

const grams = (kg) => Math.round(kg * 1000);

function slaughterhouse() {
  const shop = new TestShop();
  const supplier = shop.run('supplier.save', { id: testId(), name: 'Wadi Farm' });
  const cut = (kg, product = shop.addProduct(), rest = {}) => ({ productId: product.id, weightG: grams(kg), ...rest });
  const payload = (liveKg, carcassKg, cuts, rest = {}) => ({
    ...{ id: testId(), branchId: shop.branchId, supplierId: supplier.id, animalType: 'sheep', headCount: 1 },
    ...{ liveWeightG: grams(liveKg), carcassWeightG: grams(carcassKg), costMinor: 100_000, cuts, ...rest },
  });
  const record = (...batch) => shop.books.get('batches', shop.run('batch.record', payload(...batch)).id);
  const figures = (batch) => batchFigures(batch, shop.books.all('settings')[0]);
  const owed = () => shop.books.get('suppliers', supplier.id).balanceMinor;
  return { shop, cut, payload, record, figures, owed };
}

describe('published figures', () => {
  test("the Indiana Board of Animal Health's steer", () => {
    const { cut, record, figures } = slaughterhouse();
    const cuts = [35, 40, 65, 45, 20, 105, 110, 45].map((kg) => cut(kg));
    expect(figures(record(1000, 590, cuts, { animalType: 'cattle' }))).toMatchObject({
      cutsG: 465_000,
      unallocatedG: 125_000,
      yieldPct: 59,
      lowYield: false,
    });
  });

  test("Cornell's two goat kids dress alike, and only the cutting yield tells them apart", () => {
    const { shop, cut, record, figures } = slaughterhouse();
    shop.run('settings.update', { minYieldPctByAnimal: { goat: 45 }, minCutYieldPct: 70 });
    const cuts = [6, 2.6, 2.2, 2.2, 2, 7.4, 4, 4.6].map((kg) => cut(kg));
    const first = record(77, 39.5, cuts, { animalType: 'goat' });
    const second = record(83, 42.5, [cut(27.5)], { animalType: 'goat' });
    expect(figures(first)).toMatchObject({ cutsG: 31_000, yieldPct: 51.3, cutYieldPct: 78.5 });
    expect(figures(second)).toMatchObject({ yieldPct: 51.2, cutYieldPct: 64.7 });
    expect(shop.books.all('alerts')).toMatchObject([{ rule: 'lowCutYield', refId: second.id, severity: 'low' }]);
  });

  test("ERPNext's repack of 5,700 into 1,200, 500 and 300 kg", () => {
    const shop = new TestShop();
    const side = shop.addProduct();
    shop.addStock(side, grams(2100), 570_000);
    const inputs = [{ product: side, qty: grams(2100), holding: shop.level(side) }];
    const outputs = [1200, 500, 300].map((kg) => ({ product: shop.addProduct(), qty: grams(kg) }));
    const lines = (goods) => goods.map(({ product, qty }) => ({ productId: product.id, qty }));
    shop.run('stock.convert', {
      id: testId(),
      branchId: shop.branchId,
      inputs: lines(inputs),
      outputs: lines(outputs),
    });
    expect(outputs.map(({ product }) => shop.level(product).valueMinor)).toEqual([342_000, 142_500, 85_500]);
    expect(inputsCostMinor(inputs)).toBe(570_000);
    expect(conversionLossG(inputs, outputs)).toBe(grams(100));
  });
});

test.each([
  [55, []],
  [54.999, ['low']],
  [45.001, ['low']],
  [45, ['high']],
])('a carcass of %s kg from 100 kg, against 55%%, raises %j', (carcassKg, severities) => {
  const { shop, cut, record } = slaughterhouse();
  record(100, carcassKg, [cut(20)]);
  expect(shop.alerts('lowYield').map((alert) => alert.severity)).toEqual(severities);
});

test('weights that cannot be true are refused, and nothing is posted', () => {
  const { shop, cut, payload, owed } = slaughterhouse();
  const refusal = (...batch) => shop.refusalOf('batch.record', payload(...batch));
  const leg = cut(10);
  expect(refusal(50, 50.001, [leg])).toBe('CARCASS_EXCEEDS_LIVE');
  expect(refusal(50, 25, [leg, cut(15.001)])).toBe('CUTS_EXCEED_CARCASS');
  expect(refusal(50, 25, [leg, cut(25.001, undefined, { byProduct: true })])).toBe('BY_PRODUCTS_EXCEED_LIVE');
  expect(refusal(50, 25, [])).toBe('INVALID');
  expect(refusal(50, 25, [leg, leg])).toBe('INVALID');
  expect(refusal(50, 25, [leg], { headCount: 0 })).toBe('INVALID');
  expect(refusal(50, 25, [cut(2, shop.addProduct({ unit: 'piece' }))])).toBe('INVALID');
  expect([owed(), shop.books.all('movements')]).toEqual([0, []]);
});

test('the form foresees the costs that saving gives, with a head stocked by the piece outside the carcass', () => {
  const { shop, cut, record, figures, owed } = slaughterhouse();
  const [leg, head] = [shop.addProduct(), shop.addProduct({ unit: 'piece', priceMinor: 10_000 })];
  const batch = record(100, 20, [cut(20, leg), cut(6, head, { pieces: 2, byProduct: true })], { costMinor: 75_000 });
  const margins = previewMargins(75_000, [
    { product: leg, qty: 20_000, fallbackWeight: 20_000 },
    { product: head, qty: 2, fallbackWeight: 6000 },
  ]);
  expect(margins).toMatchObject([
    { costMinor: 60_000, unitCostMinor: 3000, marginPct: 25 },
    { costMinor: 15_000, unitCostMinor: 7500, marginPct: 25 },
  ]);
  expect(totalMargin(margins).profitMinor).toBe(25_000);
  expect([shop.level(leg), shop.level(head)]).toMatchObject([
    { qty: 20_000, valueMinor: 60_000 },
    { qty: 2, valueMinor: 15_000 },
  ]);
  expect(figures(batch)).toMatchObject({ unallocatedG: 0, costPerLiveKgMinor: 750, costPerCarcassKgMinor: 3750 });
  expect(owed()).toBe(75_000);
});

test('a partly sold batch is voided once and entered again at its true cost', () => {
  const { shop, cut, record, owed } = slaughterhouse();
  const leg = shop.addProduct();
  const wrong = record(100, 55, [cut(20, leg)], { costMinor: 40_000 });
  shop.run('sale.record', salePayload(shop.openShift(), [[leg, 5000]]), { by: shop.cashier });
  shop.run('batch.void', { id: wrong.id, reason: 'Wrong cost' });
  expect(shop.refusalOf('batch.void', { id: wrong.id, reason: 'Again' })).toBe('ALREADY_VOIDED');
  expect(shop.alerts('negativeStock')).toMatchObject([{ status: 'open', facts: { leftQty: -5000 } }]);
  record(100, 55, [cut(20, leg)], { costMinor: 60_000, replacesId: wrong.id });
  expect(shop.level(leg)).toMatchObject({ qty: 15_000, avgCostMinor: 3000, valueMinor: 45_000 });
  expect(shop.books.all('dayTotals')).toMatchObject([{ cogsMinor: 15_000, costCorrectionMinor: 0 }]);
  expect([owed(), shop.alerts('negativeStock')]).toMatchObject([60_000, [{ status: 'dismissed' }]]);
});

test('a half-typed batch has no yield, and pooled batches count by their weight', () => {
  expect(dressingFigures({ liveWeightG: 0, carcassWeightG: 5000, costMinor: 100 })).toEqual({
    yieldPct: null,
    costPerLiveKgMinor: null,
    costPerCarcassKgMinor: 20,
  });
  const pooled = pooledDressing([
    { liveWeightG: 900, carcassWeightG: 540, costMinor: 0 },
    { liveWeightG: 100, carcassWeightG: 40, costMinor: 0 },
  ]);
  expect(dressingFigures(pooled).yieldPct).toBe(58);
});

test.each([
  ['sheep', 1, 45_000, 45_000_000],
  ['sheep', 10, 45, 4500],
  ['poultry', 50, 100, null],
  ['cattle', 1, 1000, null],
])('%s, %i head of %i kg in all: the weight to ask about is %s', (animalType, headCount, kg, doubted) => {
  expect(implausibleHeadWeightG({ animalType, headCount, liveWeightG: grams(kg) })).toBe(doubted);
});

test('shares add up exactly, and each is within one minor unit of its true part', () => {
  const qty = fc.integer({ min: 1, max: LIMITS.qty });
  const money = fc.oneof(fc.constant(0), fc.nat(10_000), fc.integer({ min: 0, max: LIMITS.moneyMinor }));
  const product = fc.record({ unit: fc.constantFrom('kg', 'piece'), priceMinor: money });
  const lines = fc.array(fc.record({ product, qty, fallbackWeight: qty }), {
    minLength: 1,
    maxLength: LIMITS.lines,
  });
  const addsUp = fc.property(money, lines, (costMinor, goods) => {
    const shares = shareCostByValue(costMinor, goods);
    expect(sumBy(shares, (share) => share)).toBe(costMinor);

    const values = goods.map(({ product, qty }) => (qty * product.priceMinor) / (product.unit === 'kg' ? 1000 : 1));
    const basis = values.some(Boolean) ? values : goods.map((line) => line.fallbackWeight);
    const whole = sumBy(basis, (part) => part);
    // The margin over 1 is for this check's own floating point.
    shares.forEach((share, index) => expect(Math.abs(share - costMinor * (basis[index] / whole))).toBeLessThan(1.05));
  });
  fc.assert(addsUp, { seed: 1, numRuns: 1000 });
});

test('a correction voids the batch and takes its place and its day in one step, and only once', () => {
  const { shop, cut, payload, record, owed } = slaughterhouse();
  const leg = shop.addProduct();
  const wrong = record(100, 5, [cut(2, leg)], { costMinor: 40_000 });
  shop.now = '2027-02-01T08:00:00.000Z';
  const correction = (rest) => payload(100, 55, [cut(20, leg)], { replacesId: wrong.id, ...rest });
  expect(shop.refusalOf('batch.record', correction({}))).toBe('NOTE_REQUIRED');

  const { id } = shop.run('batch.record', correction({ voidReason: 'Lost a digit' }));
  expect(shop.books.all('batches')).toMatchObject([
    { status: 'voided', voidReason: 'Lost a digit', replacedById: id },
    { id, status: 'completed', voidReason: null, day: '2027-01-06', createdAt: wrong.createdAt },
  ]);
  expect([owed(), shop.level(leg)]).toMatchObject([100_000, { qty: 20_000, valueMinor: 100_000 }]);
  expect(shop.books.all('supplierEntries').at(-1)).toMatchObject({ refId: id, date: '2027-01-06' });
  expect(shop.books.all('dayTotals')).toMatchObject([{ day: '2027-01-06', receivedG: 20_000 }]);
  expect(shop.refusalOf('batch.record', correction({ voidReason: 'Again' }))).toBe('ALREADY_VOIDED');
});

describe('a correction that changes no cut', () => {
  const correct = ({ shop, payload }, { id, cuts, costMinor }) =>
    shop.run('batch.record', payload(95, 55, cuts, { costMinor, replacesId: id, voidReason: 'Live weight' }));

  test("of a batch long sold leaves today's stock at today's cost", () => {
    const house = slaughterhouse();
    const { shop, cut, record, owed } = house;
    const leg = shop.addProduct();
    const old = record(100, 55, [cut(20, leg)], { costMinor: 20_000 });
    shop.run('sale.record', salePayload(shop.openShift(), [[leg, 20_000]]), { by: shop.cashier });
    record(100, 55, [cut(10, leg)], { costMinor: 30_000 });

    correct(house, old);
    expect(shop.level(leg)).toMatchObject({ qty: 10_000, avgCostMinor: 3000, valueMinor: 30_000 });
    expect(shop.books.all('dayTotals')).toMatchObject([{ costCorrectionMinor: 0, receivedG: 30_000 }]);
    expect(owed()).toBe(50_000);
  });

  test.each([[['batch']], [['batch', 'later']], [['later', 'batch']], [['earlier', 'batch']]])(
    'makes no difference to undoing %j afterwards',
    (undone) => {
      const levels = (corrected) => {
        const house = slaughterhouse();
        const { shop, cut, record } = house;
        const leg = shop.addProduct();
        shop.addStock(leg, 1000, 5000);
        const earlier = shop.addStock(leg, 5000, 5000);
        const first = record(100, 55, [cut(20, leg)], { costMinor: 40_000 });
        const later = undone.includes('later') && shop.addStock(leg, 5000, 15_000);
        const { id } = corrected ? correct(house, first) : first;
        return undone.map((name) => {
          if (name === 'batch') shop.run('batch.void', { id, reason: 'Twice' });
          else shop.run('entry.reverse', { id: testId(), refId: { earlier, later }[name].id, reason: 'Twice' });
          const { qty, valueMinor, avgCostMinor } = shop.level(leg);
          return [qty, valueMinor, avgCostMinor];
        });
      };
      expect(levels(true)).toEqual(levels(false));
    },
  );
});

test("a voided batch's open alerts are dismissed with its reason, and it can be entered again once", () => {
  const { shop, cut, payload, record, owed } = slaughterhouse();
  shop.run('settings.update', { minCutYieldPct: 70 });
  const { id } = record(100, 40, [cut(20)]);
  shop.run('alert.resolve', { id: `${id}:lowCutYield`, status: 'reviewed', note: 'Seen' });
  shop.run('batch.void', { id, reason: 'Wrong weights' });
  expect(shop.books.all('alerts')).toMatchObject([
    { rule: 'lowYield', status: 'dismissed', note: 'Wrong weights' },
    { rule: 'lowCutYield', status: 'reviewed', note: 'Seen' },
  ]);
  const enterAgain = () => shop.refusalOf('batch.record', payload(100, 60, [cut(50)], { replacesId: id }));
  expect([enterAgain(), enterAgain(), owed()]).toEqual([null, 'ALREADY_VOIDED', 100_000]);
});

test('a reversed conversion leaves the stock, its costs and the weight in as they were, once', () => {
  const shop = new TestShop();
  const [side, mince] = [shop.addProduct(), shop.addProduct()];
  shop.addStock(side, grams(20), 60_000);
  shop.addStock(mince, grams(5), 10_000);
  const books = () => [
    ...[side, mince]
      .map((product) => shop.level(product))
      .map(({ qty, valueMinor, avgCostMinor }) => [qty, valueMinor, avgCostMinor]),
    shop.books.all('dayTotals'),
  ];
  const before = books();
  const inputs = [{ productId: side.id, qty: grams(8) }];
  const { id: refId } = shop.run('stock.convert', {
    id: testId(),
    branchId: shop.branchId,
    inputs,
    outputs: [{ productId: mince.id, qty: grams(75) }],
  });
  const reverse = () => shop.refusalOf('entry.reverse', { id: testId(), refId, reason: 'It was 7.5' });
  expect([reverse(), reverse()]).toEqual([null, 'ALREADY_VOIDED']);
  expect(books()).toEqual(before);
  expect(shop.books.get('conversions', refId).voidReason).toBe('It was 7.5');
});
