import type { PatternRule, Shift } from '../models';
import type { Evidence } from './evidence';
import type { Defaults } from './norm';
import { missingMoney, overdueMoney } from './ownersMarks';
import { casesIn, marksOf, spellsAtTheTill, type Mark, type Spell } from './spells';
import { countedLosses, wastedGoods } from './stockMarks';
import {
  cashlessGapIn,
  cashlessSalesIn,
  discountsIn,
  expensesIn,
  smallShortageIn,
  strangersCreditIn,
  takenOffIn,
  transferRepaymentsIn,
  voidsIn,
} from './tillMarks';

export interface Pattern {
  spells(evidence: Evidence): Spell[];
  /** For a thing of which every shop has some. */
  defaults?: Defaults;
  /** The most that a run of days may come to, where that is not just what the norm explains. */
  limit?(run: Spell[], evidence: Evidence, explainedMinor: number): number;
  /** It rests on what the owner finds out, which may be weeks later. */
  whateverItsAge?: true;
}

const atTheTill =
  (marksIn: (shift: Shift, evidence: Evidence) => Mark[]): Pattern['spells'] =>
  (evidence) =>
    spellsAtTheTill(evidence, (shift) => marksIn(shift, evidence));

/** One or two customers who change their minds make no habit, unless the sum is very large. */
const habitLimit = (run: Spell[], _: Evidence, explainedMinor: number): number =>
  casesIn(marksOf(run)) < 3 ? 2 * explainedMinor : explainedMinor;

/** Opening a new shift does not start the count of voids afresh. */
function voidLimit(run: Spell[], evidence: Evidence, explainedMinor: number): number {
  const isSplit = ({ shiftCount, marks }: Spell): boolean =>
    shiftCount > 1 && marks.length > 2 * evidence.settings.maxVoidsPerShift;
  return run.every(isSplit) ? 0 : habitLimit(run, evidence, explainedMinor);
}

const STEADY = { shorts: 4, shortsPerOver: 3, limits: 2.5 };

/** Honest slips fall on both sides. A tenth of the limit is only small change. */
function shortageLimit(run: Spell[], { settings: { cashVarianceMinor } }: Evidence): number {
  const slips = marksOf(run).filter(({ amountMinor }) => Math.abs(amountMinor) * 10 > cashVarianceMinor);
  const shortCount = slips.filter(({ amountMinor }) => amountMinor > 0).length;
  const isSteady = shortCount >= Math.max(STEADY.shorts, STEADY.shortsPerOver * (slips.length - shortCount));
  return isSteady ? Math.round(STEADY.limits * cashVarianceMinor) : Infinity;
}

/** What is watched over days. docs/alerts.md says how well each does. */
export const PATTERNS: Record<PatternRule, Pattern> = {
  highExpenses: { spells: atTheTill(expensesIn), defaults: { usualPct: 0.8, lumpPrices: 1.2, gracePrices: 3.2 } },
  repeatedVoids: {
    spells: atTheTill(voidsIn),
    defaults: { usualPct: 1, lumpPrices: 3, gracePrices: 1.6 },
    limit: voidLimit,
  },
  highDiscounts: { spells: atTheTill(discountsIn), defaults: { usualPct: 0.4, lumpPrices: 0.1, gracePrices: 0.4 } },
  emptiedBaskets: {
    spells: atTheTill((shift) => takenOffIn(shift, 'emptied')),
    limit: habitLimit,
    defaults: { usualPct: 1, lumpPrices: 3, gracePrices: 1.6 },
  },
  removedLines: {
    spells: atTheTill((shift) => takenOffIn(shift, 'removed')),
    limit: habitLimit,
    defaults: { usualPct: 1.5, lumpPrices: 1.5, gracePrices: 2 },
  },
  strangersCredit: {
    spells: atTheTill(strangersCreditIn),
    defaults: { usualPct: 0.3, lumpPrices: 3, gracePrices: 3.5 },
  },
  transferRepayments: {
    spells: atTheTill(transferRepaymentsIn),
    defaults: { usualPct: 0.5, lumpPrices: 4, gracePrices: 2.2 },
  },
  cashlessGap: { spells: atTheTill(cashlessGapIn), defaults: { usualPct: 0, lumpPrices: 0, gracePrices: 0.5 } },
  cashlessShare: { spells: atTheTill(cashlessSalesIn), defaults: { usualPct: 45, lumpPrices: 1.5, gracePrices: 4 } },
  steadyShortage: { spells: atTheTill(smallShortageIn), limit: shortageLimit },
  personalWaste: { spells: wastedGoods, defaults: { usualPct: 0.4, lumpPrices: 1.2, gracePrices: 3 } },
  stockLoss: { spells: countedLosses, defaults: { usualPct: 0.8, lumpPrices: 0.3, gracePrices: 2 } },
  moneyMissing: { spells: missingMoney, whateverItsAge: true },
  moneyUnconfirmed: { spells: overdueMoney, whateverItsAge: true },
};
