import { amountFor, type Payload, type Shift } from '@butcher/domain';
import { z } from 'zod';
import { i18n } from '@/locales';
import { newId } from '@/services/device/newId';
import { NO_DRAWER } from '@/utils/formFields';

export const COST_BASES = ['total', 'live', 'carcass'] as const;
export type CostBasis = (typeof COST_BASES)[number];

export const PAY_LATER = 'later';
export const BY_TRANSFER = 'transfer';

/** What animals cost and how they were paid for. `paidFrom` is one of the words above, `NO_DRAWER`, or a shift. */
export type TypedBill = { costBasis: CostBasis; costMinor: string; vatMinor: string; paidFrom: string };

interface Weights {
  liveWeightG: number;
  carcassWeightG?: number;
}

export function billTotal(basis: CostBasis, typedMinor: number, { liveWeightG, carcassWeightG = 0 }: Weights): number {
  return basis === 'total' ? typedMinor : amountFor(basis === 'live' ? liveWeightG : carcassWeightG, typedMinor, 'kg');
}

export function paidFromSchema(drawers: Shift[]): z.ZodType<string, string> {
  const known = [PAY_LATER, BY_TRANSFER, NO_DRAWER, ...drawers.map(({ id }) => id)];
  return z.string().refine((paidFrom) => known.includes(paidFrom), i18n.t('expenses.chooseSource'));
}

export function paidNowOf(paidFrom: string): Payload<'livestock.buy'>['paidNow'] {
  if (paidFrom === PAY_LATER) return undefined;
  if (paidFrom === BY_TRANSFER) return { id: newId(), method: 'transfer' };
  return { id: newId(), method: 'cash', shiftId: paidFrom === NO_DRAWER ? undefined : paidFrom };
}
