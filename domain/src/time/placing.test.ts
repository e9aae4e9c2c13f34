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

const count = (day, time, productId = 'leg', branchId = 'main') => ({
  branchId,
  productId,
  createdAt: `2027-01-0${day}T${time}:00.000Z`,
});
const COUNTS = [count(7, '10:00'), count(5, '15:05', 'ribs'), count(5, '15:00'), count(7, '10:00')];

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

test.each([
  ['another branch', count(5, '15:10', 'ribs', 'north'), '2027-01-05T15:09:59.999Z'],
  ['the same product again', count(5, '15:10'), '2027-01-05T15:09:59.999Z'],
  ['another product, hours later', count(5, '19:00', 'ribs'), '2027-01-05T18:59:59.999Z'],
])('a count of %s on the same day gets a question of its own', async (_, later, placed) => {
  const time = await timeAmongCounts(
    '2027-01-05T20:00:00.000Z',
    [count(5, '15:00'), later],
    async (asked) => asked === later,
  );
  expect(time).toBe(placed);
});
