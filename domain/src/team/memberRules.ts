import { z } from 'zod';
import { fields, linesOf } from '../books/fields';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';

export const inviteMember = defineRule({
  schema: z.object({ id: fields.id, email: fields.email, branchIds: linesOf(fields.id) }),
  connectedOnly: true,
  apply(draft, { id, email, branchIds: chosen }) {
    const branchIds = [...new Set(chosen)].map((branchId) => draft.require('branches', branchId).id);
    const before = draft.get('members', id);
    if (before?.role === 'owner') refuseField('id', 'lastingOwner');
    if (before?.userId && before.email !== email) refuseField('email', 'onlyWhenCreating');
    if (before?.status === 'active') return draft.put('members', { ...before, branchIds });

    if (draft.books.isEmailInUse(email)) refuse('EMAIL_IN_USE', { email });
    const invitedAt = draft.circumstances.arrivedAt;
    const userId = before?.userId ?? null;
    draft.put('members', {
      id,
      userId,
      email,
      role: 'cashier',
      branchIds,
      status: 'invited',
      invitedAt,
      removedAt: null,
    });

    const superseded = draft.books
      .members()
      .find((member) => member.id !== id && member.email === email && member.status === 'invited');
    if (superseded) draft.put('members', { ...superseded, status: 'removed', removedAt: invitedAt });
  },
});

export const removeMember = defineRule({
  schema: z.object({ id: fields.id }),
  connectedOnly: true,
  apply(draft, { id }) {
    const member = draft.require('members', id);
    if (member.role === 'owner') refuseField('id', 'lastingOwner');
    draft.put('members', {
      ...member,
      status: 'removed',
      removedAt: member.removedAt ?? draft.circumstances.arrivedAt,
    });
  },
});
