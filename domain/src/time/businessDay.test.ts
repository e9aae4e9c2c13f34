import { expect, test } from 'vitest';
import { addDays, businessDay, isTimeZone } from './businessDay';

test.each([
  ['Thursday 22:30 UTC is Friday in Riyadh', '2027-01-07T22:30:00Z', 'Asia/Riyadh', 0, '2027-01-08'],
  ['and still Thursday if the day starts at 04:00', '2027-01-07T22:30:00Z', 'Asia/Riyadh', 4, '2027-01-07'],
  ['the last moment before the day starts', '2027-01-08T00:59:59.999Z', 'Asia/Riyadh', 4, '2027-01-07'],
  ['the first moment of the day', '2027-01-08T01:00:00Z', 'Asia/Riyadh', 4, '2027-01-08'],
  ['midnight itself', '2027-01-07T21:00:00Z', 'Asia/Riyadh', 0, '2027-01-08'],
  ["New Year's night", '2026-12-31T22:00:00Z', 'Asia/Riyadh', 4, '2026-12-31'],
  ['03:59 after the clocks go forward', '2026-03-29T02:59:00Z', 'Europe/London', 4, '2026-03-28'],
  ['04:00 after the clocks go forward', '2026-03-29T03:00:00Z', 'Europe/London', 4, '2026-03-29'],
  ['03:59 after the clocks go back', '2026-10-25T03:59:00Z', 'Europe/London', 4, '2026-10-24'],
  ['04:00 after the clocks go back', '2026-10-25T04:00:00Z', 'Europe/London', 4, '2026-10-25'],
  ['a midnight that Cairo skips', '2024-04-25T22:00:00Z', 'Africa/Cairo', 0, '2024-04-26'],
  ['the last hour that Cairo lives twice', '2024-10-31T21:30:00Z', 'Africa/Cairo', 0, '2024-10-31'],
])('%s', (_, at, timeZone, dayStartHour, day) => {
  expect(businessDay(at, timeZone, dayStartHour)).toBe(day);
});

test('days are added across a leap day', () => {
  expect([addDays('2028-02-28', 1), addDays('2028-03-01', -2)]).toEqual(['2028-02-29', '2028-02-28']);
});

test('only a real time zone is one', () => {
  expect(['Asia/Riyadh', 'Asia/Nowhere'].map(isTimeZone)).toEqual([true, false]);
});
