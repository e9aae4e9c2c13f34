import { expect, test } from 'vitest';
import { balanceAfterPaying, standingOf, totalBalances } from './balances';

const party = (balanceMinor) => ({ id: '', name: '', phone: null, balanceMinor });

test.each([
  [40_000, 'debt', 60_000],
  [100_000, 'settled', 0],
  [115_000, 'advance', 15_000],
])('paying %i of a debt of 100000 leaves: %s %i', (paidMinor, standing, amountMinor) => {
  expect(standingOf(balanceAfterPaying(party(100_000), paidMinor))).toEqual({ standing, amountMinor });
});

test("one party's advance does not lower the total of the debts", () => {
  expect(totalBalances([party(700), party(-200), party(0), party(50)])).toEqual({ debtMinor: 750, advanceMinor: 200 });
});
