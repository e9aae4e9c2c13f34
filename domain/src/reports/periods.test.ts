import { expect, test } from 'vitest';
import { periodBefore } from './periods';

test.each([
  ['a whole month', '2027-03-01', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['a short month', '2027-02-01', '2027-02-28', '2027-01-01', '2027-01-31'],
  ['a month so far', '2027-01-01', '2027-01-10', '2026-12-01', '2026-12-10'],
  ['a month so far that is longer than the last', '2027-03-01', '2027-03-30', '2027-02-01', '2027-02-28'],
  ['a quarter', '2027-04-01', '2027-06-30', '2027-01-01', '2027-03-31'],
  ['a day', '2027-03-01', '2027-03-01', '2027-02-22', '2027-02-22'],
  ['a week so far', '2027-01-09', '2027-01-11', '2027-01-02', '2027-01-04'],
  ['any ten days', '2027-01-15', '2027-01-24', '2027-01-05', '2027-01-14'],
])('%s is compared with its like', (_name, from, to, earlierFrom, earlierTo) => {
  expect(periodBefore({ from, to })).toEqual({ from: earlierFrom, to: earlierTo });
});

test('nothing comes before all time', () => {
  expect(periodBefore({ from: '0001-01-01', to: '9999-12-31' })).toBeNull();
});
