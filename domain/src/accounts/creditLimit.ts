import { raiseAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { refuse, type Refusal } from '../books/refusal';
import type { Customer } from '../models';

/** What a credit of this much would be refused with, or null if it is within the customer's limit. */
export function creditRefusal(customer: Customer | undefined, creditMinor: number): Refusal | null {
  if (!customer || customer.creditLimitMinor === null || creditMinor <= 0) return null;
  const { id: customerId, creditLimitMinor: limitMinor } = customer;
  const owedMinor = customer.balanceMinor + creditMinor;
  return owedMinor > limitMinor ? { code: 'CREDIT_LIMIT', details: { customerId, limitMinor, owedMinor } } : null;
}

/** Offline the goods have left the shop, so the sale is booked and the owner told. */
export function enforceCreditLimit(draft: Draft, sale: AlertSubject, refusal: Refusal | null): void {
  if (!refusal || draft.can('approve')) return;
  if (!draft.offline) refuse(refusal.code, refusal.details);
  const { owedMinor, limitMinor } = refusal.details;
  raiseAlert(draft, 'overCreditLimit', sale, 'high', {
    ...refusal.details,
    stakeMinor: Number(owedMinor) - Number(limitMinor),
  });
}
