import { z } from 'zod';
import { fields, linesOf } from '../books/fields';
import { refuse, refuseField } from '../books/refusal';
import { defineRule } from '../books/rule';
import type { Member } from '../models';

/** The branches that the member has left, once they work in `branchIds`. */
function formerBranchesOf(member: Member | undefined, branchIds: string[], now: string): Member['formerBranches'] {
  if (!member?.userId) return [];
  const leaving = member.branchIds.map((branchId) => ({ branchId, until: member.removedAt ?? now }));
  return [...member.formerBranches, ...leaving].filter(({ branchId }) => !branchIds.includes(branchId));
}

export const inviteMember = defineRule({
  schema: z.object({ id: fields.id, email: fields.email, branchIds: linesOf(fields.id) }),
  connectedOnly: true,
  apply(draft, { id, email, branchIds: chosen }) {
    const before = draft.get('members', id);
    const branchIds = [...new Set(chosen)];
    // A member keeps a branch that a restore removed, since it may come back.
    for (const branchId of branchIds) if (!before?.branchIds.includes(branchId)) draft.require('branches', branchId);
    const formerBranches = formerBranchesOf(before, branchIds, draft.circumstances.arrivedAt);
    if (before?.role === 'owner') refuseField('id', 'lastingOwner');
    if (before?.userId && before.email !== email) refuseField('email', 'onlyWhenCreating');
    if (before?.status === 'active') return draft.put('members', { ...before, branchIds, formerBranches });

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
      joinedAt: before?.joinedAt ?? null,
      removedAt: null,
      formerBranches,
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
