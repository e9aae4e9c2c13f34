import { z } from 'zod';
import { fields } from '../books/fields';
import { refuse } from '../books/refusal';
import { defineRule } from '../books/rule';

/** Only checks the request. Running a kept command again as its author is the server's work. */
export const resolveRejection = defineRule({
  schema: z.object({
    rejectedClientId: fields.id,
    action: z.enum(['retry', 'discard']),
    note: fields.note.nullish(),
    /** Decides alike on every open item of the same author, or on those of them in the same shift. */
    scope: z.enum(['shift', 'queue']).optional(),
  }),
  needs: 'review',
  connectedOnly: true,
  apply(draft, { rejectedClientId, action, note }) {
    const { status } = draft.require('rejections', rejectedClientId);
    if (status !== 'open') refuse(status === 'discarded' ? 'DISCARDED' : 'ALREADY_EXISTS');
    if (action === 'discard' && !note) refuse('NOTE_REQUIRED');
  },
});
