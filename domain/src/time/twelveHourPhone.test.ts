import { expect, test, vi } from 'vitest';
import { wallClock } from './businessDay';

test('a phone that insists on a 12-hour clock reads the same hours', () => {
  const { DateTimeFormat } = Intl;
  const insisting = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale, { ...options, hourCycle: 'h12' });
  });
  const hours = ['00', '03', '12', '23'].map((hour) => wallClock(`2025-03-01T${hour}:20:00Z`, 'Africa/Accra').hour);
  expect(insisting).toHaveBeenCalledOnce();
  insisting.mockRestore();
  expect(hours).toEqual([0, 3, 12, 23]);
});
