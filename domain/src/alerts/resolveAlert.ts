import { z } from 'zod';
import type { RowKey } from '../books/collections';
import { fields } from '../books/fields';
import { LIMITS } from '../books/limits';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';
import { withPresentWords } from './raiseAlert';

export const resolveAlert = defineRule({
  schema: z.object({
    id: fields.name,
    /** These get the same status and note. */
    moreIds: z.array(fields.name).max(LIMITS.lines).optional(),
    status: z.enum(['reviewed', 'dismissed', 'open']),
    note: fields.note.nullish(),
  }),
  needs: 'review',
  apply(draft, { id, moreIds = [], status, note }) {
    const ids = [id, ...moreIds];
    draft.books.willRead(ids.map((each): RowKey => ['alerts', each]));
    const alerts = ids.map((each) => draft.require('alerts', each));
    if (status === 'dismissed' && !note) refuse('NOTE_REQUIRED');
    for (const alert of alerts) {
      const losesNote = note && alert.note && note !== alert.note && alert.earlier.at(-1)?.note !== alert.note;
      const earlier = losesNote ? withPresentWords(alert) : alert.earlier;
      draft.put('alerts', { ...alert, status, note: note || alert.note, earlier });
    }
  },
});
