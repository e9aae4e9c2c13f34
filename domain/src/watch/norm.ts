import { sumBy } from '../money/arithmetic';
import { amountOf, marksOf, takingsOverSpells, type Spell } from './spells';

/** What an honest shop is taken to be like until its own records say otherwise. Prices are `usualPrice`s. */
export interface Defaults {
  /** As a share of the takings. */
  usualPct: number;
  /** The size of one honest case. The lumpier a thing is, the more it swings by chance. */
  lumpPrices: number;
  /** So much is always let pass. */
  gracePrices: number;
}

export interface Norm {
  share: number;
  /** The square of the chance swing, for each unit of takings. */
  scatterMinor: number;
  graceMinor: number;
}

/** The defaults weigh as much as the takings from selling this many kilograms. */
const DEFAULTS_WEIGHT = { share: 150, scatter: 600 };
/** Many more runs of days are tried than single days, so chance gets more room in them. */
const SWINGS_ALLOWED = { oneDay: 3, longer: 4 };
/** People differ, however many days are added up. */
const LEAST_MARGIN = 0.006;

/** The largest day counts as the second largest, or one real repair bill would hide a month of small ones. */
function tamed(spells: Spell[]): { amountMinor: number; takingsMinor: number }[] {
  const days = spells
    .filter(({ takingsMinor }) => takingsMinor > 0)
    .map(({ marks, takingsMinor }) => ({ amountMinor: Math.max(amountOf(marks), 0), takingsMinor }))
    .sort((a, b) => b.amountMinor - a.amountMinor);
  const [largest, second] = days;
  if (largest && second) largest.amountMinor = second.amountMinor;
  return days;
}

/** The size of the shop's middle case, such as one repayment. A shift's sum of uncounted cases says nothing of that. */
function middleCase(spells: Spell[]): number {
  const cases = marksOf(spells).filter(({ refType, count }) => refType === 'sale' || refType === 'repayment' || count);
  const sizes = cases.map(({ amountMinor, count = 1 }) => amountMinor / count).sort((a, b) => a - b);
  return sizes[Math.floor((sizes.length - 1) / 2)] ?? 0;
}

/** `usual` are the days that nothing speaks against. A person whose own job brings more of a thing is held to that. */
export function normOf(usual: Spell[], userId: string, defaults: Defaults, priceMinor: number): Norm {
  const defaultShare = defaults.usualPct / 100;
  const days = tamed(usual);
  function blend(sum: number, among: typeof days, byDefault: number, weight: number): number {
    const weightMinor = Math.max(weight * priceMinor, 1);
    return (sum + byDefault * weightMinor) / (sumBy(among, (day) => day.takingsMinor) + weightMinor);
  }
  const shareAmong = (among: typeof days, byDefault: number): number =>
    blend(
      sumBy(among, (day) => day.amountMinor),
      among,
      byDefault,
      DEFAULTS_WEIGHT.share,
    );

  const share = shareAmong(days, defaultShare);
  const ownShare = shareAmong(tamed(usual.filter((spell) => spell.userId === userId)), share);
  const lumpMinor = Math.max(defaults.lumpPrices * priceMinor, middleCase(usual));
  const squares = sumBy(days, (day) => (day.amountMinor - share * day.takingsMinor) ** 2);
  return {
    share: Math.max(share, ownShare),
    // A few quiet weeks do not make a thing steady.
    scatterMinor: Math.max(
      blend(squares, days, defaultShare * lumpMinor, DEFAULTS_WEIGHT.scatter),
      ((share + defaultShare) / 2) * lumpMinor,
    ),
    graceMinor: defaults.gracePrices * priceMinor,
  };
}

/** The most that these days' takings explain: the usual share, and what chance adds to it. */
export function mostExplained({ share, scatterMinor, graceMinor }: Norm, run: Spell[]): number {
  const takingsMinor = takingsOverSpells(run);
  const swings = SWINGS_ALLOWED[run.length > 1 ? 'longer' : 'oneDay'];
  const chanceMinor = Math.max(swings * Math.sqrt(scatterMinor * takingsMinor), LEAST_MARGIN * takingsMinor);
  return Math.round(share * takingsMinor + chanceMinor + graceMinor);
}
