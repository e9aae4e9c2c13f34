import { z } from 'zod';
import { fields } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';

export const resolveAlert = defineRule({
  schema: z.object({ id: fields.name, status: z.enum(['reviewed', 'dismissed', 'open']), note: fields.note.nullish() }),
  needs: 'review',
  apply(draft, { id, status, note }) {
    const alert = draft.require('alerts', id);
    if (status === 'dismissed' && !note) refuse('NOTE_REQUIRED');
    draft.put('alerts', { ...alert, status, note: note || alert.note });
  },
});
