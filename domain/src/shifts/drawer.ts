import type { Draft } from '../books/draft';
import { refuse } from '../books/refusal';
import { enterRecord } from '../ledger/records';
import { STANDING, type DrawerMove, type Stamp } from '../models';
import type { Drawer } from './shiftAccess';

/** Cash that is added to a shift after its close went through that drawer all the same, so it belongs to its day. */
export function stampIn(draft: Draft, drawer: Drawer | null): Stamp {
  const shift = drawer && draft.get('shifts', drawer.shiftId);
  const isTillsOwn = draft.offline && drawer?.cashierId === draft.actor.userId;
  // A till's late cash cannot be refused, so with the shift's day closed it keeps its own.
  if (isTillsOwn && shift && shift.day <= (draft.settings.closedThroughDay ?? '')) return draft.stamp;
  if (!shift?.closedAt || draft.stamp.createdAt < shift.closedAt) return draft.stamp;
  return { ...draft.stamp, createdAt: shift.closedAt, day: shift.day };
}

export function postDrawerMove(
  draft: Draft,
  drawer: Drawer,
  cash: Pick<DrawerMove, 'id' | 'kind' | 'amountMinor' | 'reason'> & Partial<Pick<DrawerMove, 'destination'>>,
): void {
  if (draft.get('drawerMoves', cash.id)) refuse('ALREADY_EXISTS');
  enterRecord(draft, {
    collection: 'drawerMoves',
    row: { destination: null, ...cash, ...drawer, ...STANDING, ...stampIn(draft, drawer) },
  });
}
