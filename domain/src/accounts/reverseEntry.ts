import { z } from 'zod';
import type { RowKey } from '../books/collections';
import type { Draft } from '../books/draft';
import { fields } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { undoRecord, type BookedRecord } from '../ledger/records';
import type { Deposit, Lot } from '../models';
import { noteOnSale } from '../sales/returnSale';
import { stockLevelOf } from '../stock/levels';
import { isStockRecord } from '../stock/moves';

/** A payment, repayment or expense made from a drawer has a drawer move under the same id, and both are undone. */
const REVERSIBLE = [
  'purchases',
  'conversions',
  'adjustments',
  'lots',
  'takes',
  'vanLoads',
  'deposits',
  'returns',
  'supplierEntries',
  'customerEntries',
  'expenses',
  'drawerMoves',
] as const;

/** An account's other lines only show a record that is kept elsewhere. */
const isOwnRecord = ({ row }: BookedRecord): boolean => !('changeMinor' in row) || row.method !== null;

function requireUntouched(draft: Draft, { id, branchId, headCount, voidReason }: Lot): void {
  if (!voidReason && stockLevelOf(draft, branchId, id).qty !== headCount) refuse('LOT_IN_USE');
}

function requireUnused(draft: Draft, { orderId, kind, amountMinor, overpaidMinor, voidReason }: Deposit): void {
  const { heldMinor } = draft.require('orders', orderId);
  if (!voidReason && kind === 'taken' && amountMinor + overpaidMinor > heldMinor)
    refuse('EXCEEDS_DEPOSIT', { heldMinor });
}

export function reverse(draft: Draft, refId: string, reason: string): void {
  draft.books.willRead(REVERSIBLE.map((collection): RowKey => [collection, refId]));
  const records = REVERSIBLE.map((collection) => ({ collection, row: draft.get(collection, refId) }))
    .filter((record): record is BookedRecord & typeof record => record.row !== undefined)
    .filter(isOwnRecord);
  if (records.length === 0) refuse('NOT_FOUND', { id: refId });
  for (const record of records as BookedRecord[]) {
    if (isStockRecord(record) && record.collection !== 'returns') draft.demandOwn(record.row);
    else draft.demand('correctAnything');
    if (record.collection === 'lots') requireUntouched(draft, record.row);
    if (record.collection === 'deposits') requireUnused(draft, record.row);
    undoRecord(draft, record, reason);
    if (record.collection === 'returns') noteOnSale(draft, record.row, -1);
  }
}

export const reverseEntry = defineRule({
  schema: z.object({ id: fields.id, refId: fields.id, reason: fields.reason }),
  needs: 'handleStock',
  creates: 'reversals',
  apply(draft, { id, refId, reason }) {
    reverse(draft, refId, reason);
    draft.put('reversals', { id, refId, reason, ...draft.stamp });
  },
});
