import { expect, test } from 'vitest';
import { roundScale } from './roundScale';

test.each([
  [[0, 447_903, 1_791_612], { least: 0, most: 2_000_000, steps: 4 }],
  [[-1400, 300], { least: -1500, most: 500, steps: 4 }],
  [[487, 532], { least: 480, most: 540, steps: 3 }],
  [[0, 0], { least: 0, most: 2, steps: 2 }],
])('%j is drawn on a round axis', (values, scale) => {
  expect(roundScale(values)).toEqual(scale);
});
