import { expect, test } from 'vitest';
import { timeAmongCounts, timeOnDay } from './placing';

const RIYADH = { timeZone: 'Asia/Riyadh', dayStartHour: 4 };

test('on an earlier day deliveries come first, then conversions and transfers, then waste', () => {
  expect(timeOnDay('delivery', '2027-01-05', RIYADH)).toBe('2027-01-05T01:00:00.000Z');
  expect(timeOnDay('move', '2027-01-05', RIYADH)).toBe('2027-01-05T01:01:00.000Z');
  expect(timeOnDay('move', '2027-01-05', RIYADH, ['2027-01-05T09:30:00.000Z'])).toBe('2027-01-05T09:30:00.000Z');
  expect(timeOnDay('waste', '2027-01-05', RIYADH)).toBe('2027-01-06T00:59:59.999Z');
});

test.each([
  // Cairo's clocks skip the hour from midnight that day.
  ['2027-04-30', 'Africa/Cairo', 0, '2027-04-29T22:00:00.000Z'],
  ['2027-01-05', 'Pacific/Kiritimati', 0, '2027-01-04T10:00:00.000Z'],
  ['2027-01-05', 'Pacific/Pago_Pago', 23, '2027-01-06T10:00:00.000Z'],
])('%s in %s, from hour %i, starts at %s', (day, timeZone, dayStartHour, start) => {
  expect(timeOnDay('delivery', day, { timeZone, dayStartHour })).toBe(start);
});

const count = (day, time) => ({ day: `2027-01-0${day}`, createdAt: `2027-01-0${day}T${time}:00.000Z` });
const COUNTS = [count(7, '10:00'), count(5, '15:05'), count(5, '15:00')];

test.each([
  ['2027-01-05T01:00:00.000Z', [true], '2027-01-05T01:00:00.000Z'],
  ['2027-01-05T20:00:00.000Z', [true], '2027-01-05T14:59:59.999Z'],
  ['2027-01-05T01:00:00.000Z', [false, true], '2027-01-05T15:05:00.001Z'],
  ['2027-01-05T20:00:00.000Z', [false, true], '2027-01-05T20:00:00.000Z'],
  ['2027-01-05T01:00:00.000Z', [false, false], '2027-01-07T10:00:00.001Z'],
])('%s, with the answers %j about two days of counts, becomes %s', async (time, answers, placed) => {
  const left = [...answers];
  expect(await timeAmongCounts(time, COUNTS, async () => left.shift())).toBe(placed);
  expect(left).toEqual([]);
});
