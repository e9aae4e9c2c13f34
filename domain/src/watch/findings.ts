import type { AlertRecord, Facts } from '../models';
import { percentOf } from '../money/arithmetic';
import { usualPrice, type Evidence } from './evidence';
import { mostExplained, normOf } from './norm';
import type { Pattern } from './patterns';
import { amountOf, casesIn, marksOf, takingsOverSpells, type Spell } from './spells';

/** A run of one person's days, held against what is usual. */
export interface Finding {
  records: AlertRecord[];
  facts: Facts & { fromDay: string; toDay: string };
  /** By how much it passes the limit. */
  excessMinor: number;
}

export type Judge = (run: Spell[]) => Finding | null;

/** The judge gives a finding only for a run that passes its limit. */
export function judgeOf(pattern: Pattern, evidence: Evidence, usual: Spell[], userId: string): Judge {
  const norm = pattern.defaults && normOf(usual, userId, pattern.defaults, usualPrice(evidence));
  return (run) => {
    const records = marksOf(run);
    const [amountMinor, takingsMinor] = [amountOf(records), takingsOverSpells(run)];
    const explainedMinor = norm ? mostExplained(norm, run) : 0;
    const limitMinor = pattern.limit?.(run, evidence, explainedMinor) ?? explainedMinor;
    if (amountMinor <= limitMinor) return null;

    const share = norm?.share ?? 0;
    const facts = {
      ...(userId && { userId }),
      fromDay: run[0]?.day ?? '',
      toDay: run.at(-1)?.day ?? '',
      recordCount: casesIn(records),
      amountMinor,
      takingsMinor,
      sharePct: percentOf(amountMinor, takingsMinor),
      usualPct: Math.round(share * 1000) / 10,
      limitMinor,
      stakeMinor: Math.max(amountMinor - Math.round(share * takingsMinor), 0),
    };
    return {
      records: records.map(({ cleared: _, ...record }) => record),
      facts,
      excessMinor: amountMinor - limitMinor,
    };
  };
}

/** Tries every run of these days, so neither one large day nor many small ones slip between two windows. */
export function strongestFinding(spells: Spell[], judge: Judge): Finding | null {
  const marked = spells.flatMap(({ marks }, index) => (marks.length > 0 ? [index] : []));
  let strongest: Finding | null = null;
  for (const [position, first] of marked.entries()) {
    for (const last of marked.slice(position)) {
      const finding = judge(spells.slice(first, last + 1));
      if (finding && finding.excessMinor > (strongest?.excessMinor ?? 0)) strongest = finding;
    }
  }
  return strongest;
}
