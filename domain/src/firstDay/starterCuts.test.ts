import { expect, test } from 'vitest';
import { starterCommands, starterCutsOf } from './starterCuts';

test("a starter cut joins the shop's own list for that animal", () => {
  const ouzi = { productId: 'ouzi', byProduct: false };
  const leg = { ...starterCutsOf('sheep')[0], id: 'leg', name: 'Lamb leg', priceMinor: 6000 };
  const lists = new Map([['sheep', { id: 'sheep', cuts: [ouzi], recent: [] }]]);
  expect(starterCommands([leg], lists).at(-1).payload.cuts).toEqual([ouzi, { productId: 'leg', byProduct: false }]);
});
