import {
  addFigures,
  basketTallySchema,
  NO_BASKETS,
  tallyOfRemoval,
  type BasketTally,
  type ReadLine,
} from '@butcher/domain';
import { useMemo } from 'react';
import { saveCommand } from '@/services/core/openBooks';
import { useBooksStore } from '@/stores/booksStore';
import { useDraftStore } from '@/stores/draftStore';
import { openShiftOf } from '@/utils/openShift';
import { useShop } from '../core/useShop';

const draftName = (shiftId: string): string => `takenOff/${shiftId}`;

/** What was taken off the till while the server was out of reach. It goes with the next tally, or with the close. */
export const unsentBaskets = (shiftId: string): BasketTally | undefined =>
  basketTallySchema.safeParse(useDraftStore.getState()[draftName(shiftId)]).data;

export function keepUnsentBaskets(shiftId: string, baskets: BasketTally | null): void {
  useDraftStore.setState({ [draftName(shiftId)]: baskets });
}

/** Counts emptied baskets and removed lines for the shift. Offline they stay out of the queue, which is for money. */
export function useBasketWatch(): { noteRemoved(lines: ReadLine[], emptied: boolean): void } {
  const { actor, branch } = useShop();
  return useMemo(
    () => ({
      // The books are read at the tap, so that the till is not redrawn for this.
      noteRemoved(lines, emptied) {
        const { books } = useBooksStore.getState();
        const shift = openShiftOf(books?.tables.shifts.rows.values() ?? [], actor.userId, branch.id);
        const tally = tallyOfRemoval(lines, emptied);
        if (!shift || !tally) return;
        const baskets = addFigures(unsentBaskets(shift.id) ?? NO_BASKETS, tally);
        const sendNow = books?.reachable;
        keepUnsentBaskets(shift.id, sendNow ? null : baskets);
        if (sendNow) void saveCommand('shift.noteBaskets', { shiftId: shift.id, baskets });
      },
    }),
    [actor.userId, branch.id],
  );
}
