import { z } from 'zod';
import { fields, keptUnlessGiven } from '../books/fields';
import { required } from '../books/refusal';
import { defineRule } from '../books/rule';

export const saveBranch = defineRule({
  schema: z.object({
    id: fields.id,
    name: fields.name.optional(),
    address: fields.note.nullish(),
    phone: fields.phone.nullish(),
    archived: z.boolean().optional(),
  }),
  needs: 'manageBusiness',
  saves: 'branches',
  apply(draft, { id, name, address, phone, archived }) {
    const before = draft.get('branches', id);
    draft.put('branches', {
      id,
      name: required('name', name ?? before?.name),
      address: keptUnlessGiven(address, before?.address) || null,
      phone: keptUnlessGiven(phone, before?.phone) || null,
      archived: archived ?? before?.archived ?? false,
    });
    if (!draft.get('saleCounters', id)) draft.put('saleCounters', { id, lastNumber: 0 });
  },
});
