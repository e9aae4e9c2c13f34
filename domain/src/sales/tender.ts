import type { Tender } from '../models';
import { roundToCashStep } from './pricing';

/** What the customer puts on the counter. */
export interface Offer {
  cardMinor?: number | null;
  transferMinor?: number | null;
  /** What the shop holds for the order. The sale takes as much of it as it comes to. */
  heldMinor?: number;
  /** Without it, whatever is due in cash is taken to be handed over exactly. */
  handedMinor?: number | null;
  /** What card and cash leave unpaid goes on a customer's account. */
  restOnCredit?: boolean;
}

export interface Settlement {
  ok: true;
  /** Cash is what the drawer keeps, after change. */
  tenders: Tender[];
  roundingMinor: number;
  changeMinor: number;
}

export type Unsettled = { ok: false; fault: 'cardOverTotal' | 'short'; byMinor: number };

export function settle(linesMinor: number, offer: Offer, cashStepMinor: number): Settlement | Unsettled {
  const [cardMinor, transferMinor] = [offer.cardMinor ?? 0, offer.transferMinor ?? 0];
  const depositMinor = Math.min(offer.heldMinor ?? 0, linesMinor);
  const restMinor = linesMinor - depositMinor - cardMinor - transferMinor;
  if (restMinor < 0) return { ok: false, fault: 'cardOverTotal', byMinor: -restMinor };

  const cashDueMinor = roundToCashStep(restMinor, cashStepMinor);
  const handedMinor = offer.handedMinor ?? (offer.restOnCredit ? 0 : cashDueMinor);
  const paysRounded = handedMinor >= cashDueMinor && (handedMinor > 0 || !offer.restOnCredit);
  const cashMinor = paysRounded ? cashDueMinor : Math.min(handedMinor, restMinor);
  const roundingMinor = paysRounded ? cashDueMinor - restMinor : 0;
  const creditMinor = restMinor + roundingMinor - cashMinor;
  if (creditMinor > 0 && !offer.restOnCredit) return { ok: false, fault: 'short', byMinor: cashDueMinor - handedMinor };

  const tenders: Tender[] = [
    { method: 'cash', amountMinor: cashMinor },
    { method: 'card', amountMinor: cardMinor },
    { method: 'transfer', amountMinor: transferMinor },
    { method: 'credit', amountMinor: creditMinor },
    { method: 'deposit', amountMinor: depositMinor },
  ];
  return {
    ok: true,
    // Rounding needs its cash tender even when it rounds to nothing, and a free sale needs one tender.
    tenders: tenders.filter(
      ({ method, amountMinor }) => amountMinor > 0 || (method === 'cash' && (roundingMinor !== 0 || linesMinor === 0)),
    ),
    roundingMinor,
    changeMinor: handedMinor - cashMinor,
  };
}

/** The next few round sums above what is due, which is what a customer with banknotes hands over. */
export function likelyHanded(dueMinor: number): number[] {
  const magnitude = 10 ** Math.max(String(dueMinor).length - 2, 0);
  const sums = [5, 10, 50, 100, 200, 500].map(
    (note) => (Math.floor(dueMinor / (note * magnitude)) + 1) * note * magnitude,
  );
  return [...new Set(sums)].sort((a, b) => a - b).slice(0, 4);
}
