import { SteadyClock } from './steadyClock';

test('stamps go on from the last one when the clock falls back, and follow it again once it is put right', () => {
  let phoneMs = Date.parse('2027-01-06T08:00:00Z');
  const clock = new SteadyClock(() => phoneMs, 0, 0);
  const stampAt = (time) => {
    phoneMs = Date.parse(time);
    return clock.now().slice(0, 16);
  };
  const readings = ['2027-01-06T08:00Z', '2000-01-01T00:00Z', '2000-01-01T00:30Z', '2027-01-06T09:15Z'];
  expect(readings.map(stampAt)).toEqual([
    '2027-01-06T08:00',
    '2027-01-06T08:00',
    '2027-01-06T08:30',
    '2027-01-06T09:15',
  ]);

  expect(stampAt('2030-01-01T00:00Z')).toBe('2030-01-01T00:00');
  clock.startFrom('2027-01-06T09:20:00.000Z');
  expect(stampAt('2027-01-06T09:21Z')).toBe('2027-01-06T09:21');
});
