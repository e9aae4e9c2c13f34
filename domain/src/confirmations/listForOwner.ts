import type { Collection } from '../books/collections';
import type { Draft } from '../books/draft';
import type { AlertRefType, Confirmation, Stamp, Tender } from '../models';
import { tenderedBy } from '../sales/pricing';
import { sentToSafe } from '../shifts/shiftFigures';

type Claim = Pick<Confirmation, 'kind' | 'refType' | 'amountMinor'> & Partial<Confirmation>;
type Claimed = Stamp & { id: string; voidReason?: string | null };

export const confirmationId = (refId: string, refType: AlertRefType): string => `${refId}:${refType}`;

/** Lists a record of the staff's, or brings its line up to date. A changed amount has to be confirmed again. */
function list(draft: Draft, isNew: boolean, record: Claimed, claim: Claim): void {
  const id = confirmationId(record.id, claim.refType);
  const before = isNew ? undefined : draft.get('confirmations', id);
  const stands = !record.voidReason && (claim.amountMinor > 0 || claim.kind === 'newCustomer');
  if (before) {
    if (!stands) draft.put('confirmations', { ...before, status: 'withdrawn' });
    else if (before.status === 'withdrawn' || before.amountMinor !== claim.amountMinor)
      draft.put('confirmations', { ...before, amountMinor: claim.amountMinor, status: 'open' });
    return;
  }
  const branchId = claim.branchId ?? draft.actor.branchIds[0];
  if (!stands || !branchId || draft.can('review')) return;
  const { id: refId, createdBy, createdAt, day } = record;
  const blank = {
    shiftId: null,
    customerId: null,
    reason: '',
    supplierId: null,
    answeredAt: null,
    status: 'open',
  } as const;
  draft.put('confirmations', { ...blank, ...claim, id, refId, branchId, createdBy, createdAt, day });
}

const hasTransfer = ({ tenders }: { tenders: Tender[] }): boolean =>
  tenders.some(({ method }) => method === 'transfer');

/** After any command: transfers, cash that left a drawer, and customers whom staff added. */
export function listForOwner(draft: Draft): void {
  const isNew = (collection: Collection, { id }: { id: string }): boolean => !draft.books.get(collection, id);

  for (const sale of draft.changedRows('sales')) {
    if (!hasTransfer(sale) && !sale.earlierPayments.some(hasTransfer)) continue;
    const { branchId, shiftId, customerId } = sale;
    const amountMinor = tenderedBy(sale.tenders, 'transfer');
    list(draft, isNew('sales', sale), sale, {
      kind: 'transfer',
      refType: 'sale',
      amountMinor,
      branchId,
      shiftId,
      customerId,
    });
  }
  for (const entry of draft.changedRows('customerEntries')) {
    const { kind, method, amountMinor, shiftId, customerId } = entry;
    if (kind !== 'repayment' || method !== 'transfer' || !shiftId) continue;
    const branchId = draft.get('shifts', shiftId)?.branchId;
    list(draft, isNew('customerEntries', entry), entry, {
      kind: 'transfer',
      refType: kind,
      amountMinor,
      branchId,
      shiftId,
      customerId,
    });
  }
  for (const deposit of draft.changedRows('deposits')) {
    const { kind, method, amountMinor, branchId, shiftId, customerId } = deposit;
    if (kind === 'taken' && method === 'transfer')
      list(draft, isNew('deposits', deposit), deposit, {
        kind: method,
        refType: 'deposit',
        amountMinor,
        branchId,
        shiftId,
        customerId,
      });
  }
  for (const move of draft.changedRows('drawerMoves')) {
    const { destination: kind, amountMinor, branchId, shiftId, reason } = move;
    if (kind)
      list(draft, isNew('drawerMoves', move), move, {
        kind,
        refType: 'drawerMove',
        amountMinor,
        branchId,
        shiftId,
        reason,
      });
  }
  for (const shift of draft.changedRows('shifts')) {
    const { id, branchId } = shift;
    const amountMinor = sentToSafe(shift);
    if (amountMinor !== sentToSafe(draft.books.get('shifts', id)))
      list(
        draft,
        false,
        { id, ...draft.stamp },
        { kind: 'safe', refType: 'shift', amountMinor, branchId, shiftId: id },
      );
  }
  for (const { id } of draft.changedRows('customers')) {
    if (isNew('customers', { id }))
      list(
        draft,
        true,
        { id, ...draft.stamp },
        { kind: 'newCustomer', refType: 'customer', amountMinor: 0, customerId: id },
      );
  }
}
