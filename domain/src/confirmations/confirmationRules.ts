import { z } from 'zod';
import type { RowKey } from '../books/collections';
import type { Draft } from '../books/draft';
import { fields, linesOf } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { searchIn, searchKey } from '../catalog/searchKey';
import { ledgerEntry } from '../ledger/accountEntries';
import { enterRecord } from '../ledger/records';
import type { Confirmation, Party } from '../models';
import { addDays } from '../time/businessDay';
import { EVIDENCE_DAYS } from '../watch/evidence';
import { confirmationId } from './listForOwner';

function requireStanding(draft: Draft, id: string): Confirmation {
  const confirmation = draft.require('confirmations', id);
  if (confirmation.status === 'withdrawn') refuse('ALREADY_VOIDED');
  return confirmation;
}

/** It changes no figure. `open` takes an answer back. */
export const answerConfirmations = defineRule({
  schema: z.object({ ids: linesOf(fields.name), status: z.enum(['confirmed', 'missing', 'open']) }),
  needs: 'review',
  apply(draft, { ids, status }) {
    draft.books.willRead(ids.map((id): RowKey => ['confirmations', id]));
    const answeredAt = status === 'open' ? null : draft.stamp.createdAt;
    for (const id of ids) draft.put('confirmations', { ...requireStanding(draft, id), status, answeredAt });
  },
});

/** The payment shares the pay-out's id, as one made from a drawer does, so the two are undone together. */
export const bookPayOut = defineRule({
  schema: z.object({ refId: fields.id, supplierId: fields.id }),
  needs: 'manageAccounts',
  apply(draft, { refId, supplierId }) {
    const payOut = requireStanding(draft, confirmationId(refId, 'drawerMove'));
    if (payOut.supplierId || draft.get('supplierEntries', refId)) refuse('ALREADY_EXISTS');
    draft.require('suppliers', supplierId);
    const { amountMinor, shiftId, createdAt, day } = payOut;
    const stamp = day > (draft.settings.closedThroughDay ?? '') ? { ...draft.stamp, createdAt, day } : draft.stamp;
    const entry = ledgerEntry(refId, -amountMinor, { ...stamp, method: 'cash', shiftId });
    enterRecord(draft, { collection: 'supplierEntries', row: { ...entry, supplierId, kind: 'payment' } });
    draft.put('confirmations', { ...payOut, status: 'confirmed', answeredAt: draft.stamp.createdAt, supplierId });
  },
});

/** The one supplier whose name fits what the cashier typed, if there is just one. */
export function supplierNamedIn(reason: string, suppliers: Party[]): Party | undefined {
  const active = suppliers.filter(({ archived }) => !archived);
  const named = active.filter(({ name }) => searchKey(reason).includes(searchKey(name)));
  const fitting = named.length > 0 ? named : searchIn(active, reason, ({ name }) => name);
  return fitting.length === 1 ? fitting[0] : undefined;
}

/** An owner who never answers must not be left with a list that only grows. A supplier's payment waits until it is booked. */
export function hasLapsed({ kind, status, day }: Confirmation, today: string): boolean {
  return day < oldestAskedDay(today) && !(kind === 'supplier' && status === 'open');
}

export const oldestAskedDay = (today: string): string => addDays(today.slice(0, 10), -EVIDENCE_DAYS);
