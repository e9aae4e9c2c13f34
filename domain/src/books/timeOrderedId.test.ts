import { expect, test } from 'vitest';
import { timeOrderedId } from './timeOrderedId';

test('an id starts with its time and version, and keeps its random end', () => {
  const id = timeOrderedId('919108f7-52d1-4cc3-98c4-dc0c0c07398f', Date.parse('2022-02-22T19:22:22Z'));
  expect(id).toBe('017f22e2-79b0-7cc3-98c4-dc0c0c07398f');
});
