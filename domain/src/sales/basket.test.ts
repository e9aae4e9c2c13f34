import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Product } from '../models';
import { productPayload, testId } from '../testing';
import { addProduct, addWeight, chooseField, emptyBasket, pressKey, removeLine, selectLine } from './basket';
import { isOutdated, readLine, requote, startLine } from './basketLine';
import { amountFitsLine } from './pricing';

const product = (overrides = {}) => productPayload(overrides) as Product;
const lamb = product();
const chicken = product({ unit: 'piece', priceMinor: 1500 });
const ring = (item, basket = emptyBasket(testId())) => addProduct(basket, item, testId());
const type = (basket, keys, decimals = 2) =>
  [...keys].reduce((typed, key) => pressKey(typed, key === '<' ? 'erase' : key, decimals), basket);
const read = (basket, decimals = 2) => basket.lines.map((line) => readLine(line, decimals));

describe.each([
  ['two decimals', 2, 1],
  ['three decimals', 3, 10],
])('in a currency with %s', (_, decimals, scale) => {
  const priced = (cents) => ring(product({ priceMinor: cents * scale }));

  test('1.238 kg at 40 is 49.52', () => {
    expect(read(type(priced(4000), '1.238'), decimals)).toMatchObject([{ qty: 1238, amountMinor: 4952 * scale }]);
  });

  test('300 g at 5.68 is rounded once, to the smallest coin', () => {
    expect(read(type(priced(568), '.3'), decimals)).toMatchObject([{ amountMinor: decimals === 2 ? 170 : 1704 }]);
  });

  test('"100 worth" at 450 is 222 g for exactly 100, whether Amount comes before or after the digits', () => {
    const worth = [{ qty: 222, amountMinor: 10_000 * scale, fault: null }];
    expect(read(type(chooseField(priced(45_000), 'amount'), '100'), decimals)).toMatchObject(worth);
    expect(read(chooseField(type(priced(45_000), '100'), 'amount'), decimals)).toMatchObject(worth);
  });

  test('an amount typed as 2.755 is kept whole or refused, never cut', () => {
    expect(read(type(chooseField(priced(400), 'amount'), '2.755'), decimals)).toMatchObject([
      decimals === 3 ? { amountMinor: 2755, fault: null } : { amountMinor: 0, fault: 'tooManyDecimals' },
    ]);
  });
});

test.each([
  ['', 'zero'],
  ['0.000', 'zero'],
  ['1.2345', 'tooManyDecimals'],
  ['99.999', null],
  ['250', 'unconfirmed'],
  ['1000.001', 'tooMuch'],
  ['99999999999999999999', 'tooMuch'],
])('a weight typed as "%s" has the fault %s', (keys, fault) => {
  expect(read(type(ring(lamb), keys))).toMatchObject([{ fault }]);
});

test('vouching for one large weight does not vouch for another', () => {
  const line = { ...startLine(testId(), lamb), typed: '250', confirmedQty: 250_000 };
  expect(readLine(line, 2).fault).toBeNull();
  expect(readLine({ ...line, typed: '520' }, 2).fault).toBe('unconfirmed');
});

test('half a chicken, an amount of something free and a price in fractions of a coin are faults', () => {
  expect(read(type(ring(chicken), '.5'))).toMatchObject([{ fault: 'tooManyDecimals' }]);
  expect(read(type(chooseField(ring(product({ priceMinor: 0 })), 'amount'), '5'))).toMatchObject([
    { fault: 'noPrice' },
  ]);
  expect(read(type(chooseField(ring(chicken), 'price'), '14.555'))).toMatchObject([{ fault: 'badPrice' }]);
});

test('the keypad drops leading zeros and a second point, and erases', () => {
  expect(type(ring(lamb), '007..5.9<').lines).toMatchObject([{ typed: '7.5' }]);
});

test('the weight keys add up, and a digit after them starts afresh', () => {
  const weigh = (...weights) => weights.reduce((basket, grams) => addWeight(basket, grams, 2), ring(lamb));
  expect(weigh(1000, 500, 250).lines).toMatchObject([{ typed: '1.75' }]);
  expect(weigh(...Array(10).fill(1000)).lines).toMatchObject([{ typed: '10' }]);
  expect(type(weigh(500), '2').lines).toMatchObject([{ typed: '2' }]);
});

test('a piece starts at one, counts up with each tap, and is typed over', () => {
  expect(read(ring(chicken, ring(chicken)))).toMatchObject([{ qty: 2, amountMinor: 3000 }]);
  expect(read(type(ring(chicken), '12'))).toMatchObject([{ qty: 12 }]);
});

test('a touch on the wrong tile leaves no line behind, but two weighings are two lines', () => {
  expect(read(ring(chicken, ring(lamb)))).toMatchObject([{ productId: chicken.id }]);
  expect(read(ring(chicken, ring(lamb, ring(chicken))))).toMatchObject([{ qty: 2 }]);
  expect(read(type(ring(lamb, type(ring(lamb), '1')), '2'))).toMatchObject([{ qty: 1000 }, { qty: 2000 }]);
});

test('an earlier line can be retyped or removed', () => {
  const basket = ring(chicken, type(ring(lamb), '1'));
  const [first, second] = basket.lines.map((line) => line.id);
  const retyped = type(selectLine(basket, first!), '3');
  expect(read(retyped)).toMatchObject([{ qty: 3000 }, { qty: 1 }]);
  expect(removeLine(retyped, first!)).toMatchObject({ selectedId: second, lines: [{ id: second }] });
});

test('a discount on meat sold by amount lowers the amount and keeps the weight', () => {
  const worth = type(chooseField(ring(lamb), 'amount'), '100');
  expect(read(type(chooseField(worth, 'price'), '38'))).toMatchObject([{ qty: 2500, amountMinor: 9500 }]);
});

test('a new price keeps the weight and drops the discount, and a new unit drops the weight too', () => {
  const line = { ...startLine(testId(), lamb), typed: '2.5', typedPrice: '38' };
  const dearer = { ...lamb, priceMinor: 5000 };
  expect([lamb, dearer].map((now) => isOutdated(line, now))).toEqual([false, true]);
  expect(readLine(requote(line, dearer), 2)).toMatchObject({ qty: 2500, amountMinor: 12_500 });
  expect(readLine(requote(line, { ...lamb, unit: 'piece' }), 2)).toMatchObject({ qty: 1 });
});

test('whatever keys are pressed, a line without a fault is one that the server accepts', () => {
  const step = fc.constantFrom(...'0123456789.<', 'qty', 'amount', 'price', 250);
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 5e9 }),
      fc.constantFrom(0, 2, 3),
      fc.array(step),
      (priceMinor, decimals, steps) => {
        let basket = ring(product({ priceMinor }));
        for (const next of steps) {
          if (typeof next === 'number') basket = addWeight(basket, next, decimals);
          else basket = next.length > 1 ? chooseField(basket, next as 'qty') : type(basket, next, decimals);
        }
        const [line] = read(basket, decimals);
        return line.fault !== null || (line.qty > 0 && amountFitsLine(line, 'kg'));
      },
    ),
    { seed: 4, numRuns: 2000 },
  );
});
