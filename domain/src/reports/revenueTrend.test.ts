import { expect, test } from 'vitest';
import { revenueTrend } from './revenueTrend';

const trendOf = (revenueByDay) => {
  const days = Object.entries(revenueByDay).map(([day, revenueMinor]) => ({ day, revenueMinor }));
  const { step, points } = revenueTrend({ days });
  return [step, Object.fromEntries(points.map(({ day, revenueMinor }) => [day, revenueMinor]))];
};

test('a day on which the shop was shut shows as zero', () => {
  expect(trendOf({ '2028-02-28': 5, '2028-03-01': 7 })).toEqual([
    'day',
    { '2028-02-28': 5, '2028-02-29': 0, '2028-03-01': 7 },
  ]);
});

test('more than a quarter goes by month', () => {
  expect(trendOf({ '2026-12-31': 1, '2027-01-01': 2, '2027-01-31': 3, '2027-04-15': -4 })).toEqual([
    'month',
    { '2026-12-01': 1, '2027-01-01': 5, '2027-02-01': 0, '2027-03-01': 0, '2027-04-01': -4 },
  ]);
});

test('no records make no points', () => {
  expect(trendOf({})).toEqual(['day', {}]);
});
