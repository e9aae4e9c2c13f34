import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mulDiv } from './arithmetic';
import { currencyDecimals } from './currency';
import { decimalText, readTypedNumber } from './typedNumber';

test.each([
  ['١٤٬٥٠٠٫٥٥', 2, 1450055],
  ['۱۲٫۵', 2, 1250],
  [' 1 250.5 ', 2, 125050],
  ['1,250.50', 2, 125050],
  ['1,250,000', 2, 125000000],
  ['12,5', 2, 1250],
  ['0,250', 3, 250],
  ['2.755', 3, 2755],
  ['.5', 3, 500],
  ['7.', 2, 700],
  ['-10', 2, -1000],
  ['3.0', 0, 3],
])('%s is read as the butcher meant it', (typed, decimals, value) => {
  expect(readTypedNumber(typed, decimals)).toEqual({ ok: true, value });
});

test.each([
  ['', 'empty'],
  ['1,250', 'ambiguous'],
  ['1.255', 'tooManyDecimals'],
  ['1.2.3', 'notANumber'],
  ['12,5,0', 'notANumber'],
  ['1.250,50', 'notANumber'],
  ['.', 'notANumber'],
  ['1e3', 'notANumber'],
  ['99999999999999999', 'tooLarge'],
])('"%s" is refused as %s', (typed, fault) => {
  expect(readTypedNumber(typed, 2)).toEqual({ ok: false, fault });
});

test('any amount reads back from its own text', () => {
  const roundTrips = fc.property(
    fc.integer({ min: -1e13, max: 1e13 }),
    fc.integer({ min: 0, max: 3 }),
    (value, decimals) => {
      expect(readTypedNumber(decimalText(value, decimals), decimals)).toEqual({ ok: true, value });
    },
  );
  fc.assert(roundTrips, { seed: 1 });
});

test('halves round away from zero, also past 2^53', () => {
  expect([mulDiv(5, 1, 2), mulDiv(-5, 1, 2), mulDiv(-1, 1, 3)]).toEqual([3, -3, 0]);
  expect(mulDiv(9_999_999_999_999, 99_999_999, 100_000_000)).toBe(9_999_999_899_999);
});

test('decimals come from ISO 4217', () => {
  expect(['KWD', 'JOD', 'IQD', 'LBP', 'DJF'].map(currencyDecimals)).toEqual([3, 3, 3, 2, 0]);
});
