import { raiseAlert, type AlertSubject } from '../alerts/raiseAlert';
import type { Draft } from '../books/draft';
import { refuse, refuseField } from '../books/refusal';
import type { Order, Sale, Tender, TenderMethod } from '../models';
import { tenderedBy } from '../sales/pricing';
import { byMethod } from '../sales/refunds';

/**
 * Marks the order as collected by a sale, and returns the sale's tenders. If another offline phone has used the deposit
 * meanwhile, the customer had it taken off twice, and owes the second.
 */
export function collectOrder(draft: Draft, order: Order, sale: AlertSubject, tenders: Tender[]): Tender[] {
  const { id: orderId, customerId, heldMinor, status } = order;
  if (order.branchId !== sale.branchId) refuseField('orderId', 'otherBranch');
  const uncoveredMinor = Math.max(tenderedBy(tenders, 'deposit') - heldMinor, 0);
  if (!draft.offline && status !== 'open') refuse('ORDER_CLOSED');
  if (!draft.offline && uncoveredMinor) refuse('EXCEEDS_DEPOSIT', { heldMinor });
  if (status !== 'collected')
    draft.put('orders', { ...order, status: 'collected', saleId: sale.refId, cancelReason: null });
  if (uncoveredMinor || status === 'collected')
    raiseAlert(draft, 'depositUsedTwice', sale, 'high', { orderId, customerId, amountMinor: uncoveredMinor });
  if (!uncoveredMinor) return tenders;
  const moved: Partial<Record<TenderMethod, number>> = { deposit: -uncoveredMinor, credit: uncoveredMinor };
  return byMethod((method) => tenderedBy(tenders, method) + (moved[method] ?? 0));
}

export function reopenOrderOf(draft: Draft, { id, orderId }: Sale): void {
  const order = orderId && draft.get('orders', orderId);
  if (order && order.saleId === id) draft.put('orders', { ...order, status: 'open', saleId: null });
}
