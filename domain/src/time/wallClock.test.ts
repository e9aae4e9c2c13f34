import { expect, test } from 'vitest';
import { wallClock } from './businessDay';

test.each([
  ['Asia/Kathmandu', '2027-01-05T17:00Z'],
  ['Africa/Cairo', '2027-10-28T19:30Z'],
  ['Australia/Lord_Howe', '2027-04-03T13:30Z'],
  ['America/St_Johns', '2027-03-14T03:00Z'],
])('the clock in %s is right at every minute around midnight and a change of clocks', (timeZone, start) => {
  const reference = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  for (let minutes = 0; minutes < 240; minutes++) {
    const at = new Date(Date.parse(start) + minutes * 60_000 + 59_999);
    const { date, hour, minute } = wallClock(at.toISOString(), timeZone);
    expect(`${date} ${[hour, minute].map((part) => String(part).padStart(2, '0')).join(':')}`).toBe(
      reference.format(at),
    );
  }
});

test('two shops in different zones read their own clocks at the same instant', () => {
  expect(wallClock('2027-01-05T20:30Z', 'Asia/Dubai').date).toBe('2027-01-06');
  expect(wallClock('2027-01-05T20:30Z', 'Asia/Riyadh').date).toBe('2027-01-05');
});
