import type { Product } from '../models';
import { sumBy } from '../money/arithmetic';
import { isWatched, worthOfGoods, type CountFinding, type Evidence } from './evidence';
import { spellsInTheBranch, takingsIn, type Mark, type Spell } from './spells';

const productOf = ({ products }: Evidence, productId: string): Product | undefined =>
  products.find(({ id }) => id === productId);

export function wastedGoods(evidence: Evidence): Spell[] {
  return spellsInTheBranch(
    evidence,
    evidence.waste.map(({ id, createdBy, createdAt, day, productId, qty }) => {
      const amountMinor = worthOfGoods(productOf(evidence, productId), qty);
      return { userId: createdBy, day, mark: { refType: 'adjustment', refId: id, createdAt, amountMinor } };
    }),
  );
}

/** Counts with no close of a shift between them are one look at the stock. */
function occasionsOf({ counts, shifts }: Evidence): CountFinding[][] {
  const occasions = new Map<string, CountFinding[]>();
  for (const line of counts) {
    const key = `${line.day} ${shifts.filter(({ closedAt }) => closedAt && closedAt <= line.createdAt).length}`;
    occasions.set(key, [...(occasions.get(key) ?? []), line]);
  }
  return [...occasions.values()];
}

/**
 * Meat that left unrung shows only at a count. Gains are set against losses, since one cut is often rung as another.
 * A person is named only if nobody else had a shift since those products were last counted.
 */
export function countedLosses(evidence: Evidence): Spell[] {
  const { shifts, now, revenueMinor } = evidence;
  const allRevenueMinor = Math.max(
    sumBy([...revenueMinor.values()], (minor) => minor),
    1,
  );
  const lastCountAt = new Map<string, string>();

  return occasionsOf(evidence).flatMap((lines): Spell[] => {
    const people = new Set<string>();
    const marks = new Map<string, Mark>();
    let takingsMinor = 0;
    for (const { refType, refId, createdAt, productId, qty } of lines) {
      const since = lastCountAt.get(productId) ?? '';
      lastCountAt.set(productId, createdAt);
      const between = shifts.filter(({ openedAt, closedAt }) => openedAt < createdAt && (closedAt ?? now) > since);
      for (const { cashierId } of between) people.add(cashierId);
      takingsMinor += (sumBy(between, takingsIn) * (revenueMinor.get(productId) ?? 0)) / allRevenueMinor;
      const amountMinor = (marks.get(refId)?.amountMinor ?? 0) - worthOfGoods(productOf(evidence, productId), qty);
      marks.set(refId, { refType, refId, createdAt, amountMinor });
    }
    const [first = '', second] = people;
    const day = lines[0]?.day;
    if (!day || ![...people].some((userId) => isWatched(evidence, userId))) return [];
    const found = [...marks.values()].filter(({ amountMinor }) => amountMinor !== 0);
    return [{ userId: second ? '' : first, day, takingsMinor: Math.round(takingsMinor), shiftCount: 0, marks: found }];
  });
}
