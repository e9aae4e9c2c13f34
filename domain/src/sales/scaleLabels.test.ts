import { describe, expect, test } from 'vitest';
import type { Product, ScaleLabelLayout } from '../models';
import { productPayload, testId } from '../testing';
import { readLine } from './basketLine';
import { amountFitsLine } from './pricing';
import { layoutThatReads, lineFromLabel, looksLikeLabel, readScaleLabel } from './scaleLabels';

const LAYOUTS: ScaleLabelLayout[] = [
  { prefix: '2', itemDigits: 6, skipDigits: 0, value: 'price' },
  { prefix: '21', itemDigits: 5, skipDigits: 0, value: 'weight' },
  { prefix: '02', itemDigits: 5, skipDigits: 0, value: 'price' },
  { prefix: '20', itemDigits: 4, skipDigits: 1, value: 'price' },
];

function scan(code, product, decimals = 2) {
  const label = readScaleLabel(code, LAYOUTS, decimals);
  const found = label.ok ? lineFromLabel(testId(), label, [productPayload(product) as Product], decimals) : label;
  return found.ok ? readLine(found.line, decimals) : found;
}

describe.each([2, 3])('in a currency with %i decimals', (decimals) => {
  test('a weight label is 1.500 kg of item 12345', () => {
    expect(scan('2112345015002', { plu: '12345' }, decimals)).toMatchObject({ qty: 1500, amountMinor: 6000 });
  });

  test('a price label keeps its exact price in minor units, and the weight follows', () => {
    const line = scan('0212345002650', { plu: '12345', priceMinor: 150 }, decimals);
    expect(line).toMatchObject({ qty: 1767, amountMinor: 265, fault: null });
    expect('qty' in line && amountFitsLine(line, 'kg')).toBe(true);
  });

  test('a spare digit is skipped', () => {
    expect(scan('2000021019409', { plu: '2' }, decimals)).toMatchObject({ amountMinor: 1940 });
  });

  test('a wrong check digit is refused', () => {
    expect(scan('2123450012349', { plu: '23450' }, decimals)).toEqual({ ok: false, fault: 'checkDigit' });
  });
});

test('no label with one misread digit is accepted', () => {
  const code = '2112345015002';
  const misread = [...code].flatMap((_, at) =>
    [...'0123456789'].map((digit) => code.slice(0, at) + digit + code.slice(at + 1)),
  );
  expect(new Set(misread.filter((other) => readScaleLabel(other, LAYOUTS, 2).ok))).toEqual(new Set([code]));
});

test.each(['٠٢١٢٣٤٥٠٠٢٦٥٠', ' 0 212345 002650\r', '212345002650'])('%j reads as the clean label does', (code) => {
  expect(looksLikeLabel(code)).toBe(true);
  expect(readScaleLabel(code, LAYOUTS, 2)).toEqual({ ok: true, plu: '12345', value: 'price', figure: 265 });
});

test.each([
  ['211234501500', {}, 'length'],
  ['21123450150020', {}, 'length'],
  ['21123450150O2', {}, 'length'],
  ['4006381333931', {}, 'unknownLayout'],
  ['2112345015002', { plu: '54321' }, 'unknownItem'],
  ['2112345015002', { plu: '12345', archived: true }, 'unknownItem'],
  ['2112345015002', { plu: '12345', unit: 'piece' }, 'notByWeight'],
  ['2112345000008', { plu: '12345' }, 'nothing'],
  ['2000021019409', { plu: '2', unit: 'piece', priceMinor: 1000 }, 'notWholePieces'],
  ['2000021019409', { plu: '2', unit: 'piece', priceMinor: 0 }, 'notWholePieces'],
])('%s for the product %j has the fault %s', (code, product, fault) => {
  expect(scan(code, product)).toMatchObject({ fault });
});

test('a price label of a piece product is a count', () => {
  expect(scan('2000021019409', { plu: '2', unit: 'piece', priceMinor: 970 })).toMatchObject({
    qty: 2,
    amountMinor: 1940,
  });
});

describe.each([
  ['2000001150009', { prefix: '20', value: 'price', decimals: 0 }, 3, 15_000_000],
  ['2000001012505', { prefix: '20', value: 'price', decimals: 2 }, 3, 12_500],
  ['2400001004508', { prefix: '24', value: 'weight', decimals: 2 }, 2, 4500],
] as const)('%s', (code, stated, moneyDecimals, figure) => {
  const layout = { ...stated, itemDigits: 5, skipDigits: 0 };
  const printed = { plu: '1', value: layout.value, figure };

  test("is read by its layout's decimals", () => {
    expect(readScaleLabel(code, [layout], moneyDecimals)).toEqual({ ok: true, ...printed });
  });

  test('gives its layout from what is printed on it, and none from another figure', () => {
    expect(layoutThatReads(code, printed, moneyDecimals)).toEqual(layout);
    expect(layoutThatReads(code, { ...printed, figure: figure + 70 }, moneyDecimals)).toBeNull();
  });
});
