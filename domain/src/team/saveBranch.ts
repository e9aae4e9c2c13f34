import { z } from 'zod';
import { fields } from '../books/fields';
import { defineRule } from '../books/rule';

export const saveBranch = defineRule({
  schema: z.object({ id: fields.id, name: fields.name, archived: z.boolean().optional() }),
  apply(draft, { id, name, archived }) {
    draft.put('branches', { id, name, archived: archived ?? draft.get('branches', id)?.archived ?? false });
    if (!draft.get('saleCounters', id)) draft.put('saleCounters', { id, lastNumber: 0 });
  },
});
