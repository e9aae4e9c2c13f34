import { z } from 'zod';
import { fields, linesOf } from '../books/fields';
import { refuse, refuseField, required } from '../books/refusal';
import { defineRule } from '../books/rule';
import { STAFF_ROLES, type Member } from '../models';
import { nameFromEmail } from './memberName';

/** The branches that the member has left, once they work in `branchIds`. */
function formerBranchesOf(member: Member | undefined, branchIds: string[], now: string): Member['formerBranches'] {
  if (!member?.userId) return [];
  const leaving = member.branchIds.map((branchId) => ({ branchId, until: member.removedAt ?? now }));
  return [...member.formerBranches, ...leaving].filter(({ branchId }) => !branchIds.includes(branchId));
}

export const inviteMember = defineRule({
  schema: z.object({
    id: fields.id,
    name: fields.name.optional(),
    email: fields.email.nullish(),
    role: z.enum(STAFF_ROLES).optional(),
    branchIds: linesOf(fields.id),
  }),
  needs: 'manageBusiness',
  connectedOnly: true,
  apply(draft, { id, ...given }) {
    const before = draft.get('members', id);
    const now = draft.circumstances.arrivedAt;
    const email = given.email === undefined ? (before?.email ?? '') : (given.email ?? '');
    const role = given.role ?? before?.role ?? 'cashier';
    const branchIds = [...new Set(given.branchIds)];
    // A member keeps a branch that a restore removed, since it may come back.
    for (const branchId of branchIds) if (!before?.branchIds.includes(branchId)) draft.require('branches', branchId);
    if (before?.role === 'owner') refuseField('id', 'lastingOwner');
    if (before?.name === '') refuse('NOT_FOUND', { collection: 'members', id });
    if (before?.userId && before.email !== email) refuseField('email', 'onlyWhenCreating');
    const stepsDown = before?.role === 'manager' && role !== 'manager';
    const post = {
      name: required('name', given.name ?? before?.name ?? (email ? nameFromEmail(email) : undefined)),
      role,
      branchIds,
      formerBranches: formerBranchesOf(before, branchIds, now),
      managerUntil: stepsDown ? (before.removedAt ?? now) : (before?.managerUntil ?? null),
    };
    if (before?.status === 'active') return draft.put('members', { ...before, ...post });

    if (email && draft.books.isEmailInUse(email)) refuse('EMAIL_IN_USE', { email });
    const { userId = null, joinedAt = null } = before ?? {};
    draft.put('members', { id, userId, email, ...post, status: 'invited', invitedAt: now, joinedAt, removedAt: null });

    const superseded = draft.books
      .members()
      .find((member) => email && member.id !== id && member.email === email && member.status === 'invited');
    if (superseded) draft.put('members', { ...superseded, status: 'removed', removedAt: now });
  },
});

/** The one change that the owner's own row takes. */
export const renameMember = defineRule({
  schema: z.object({ id: fields.id, name: fields.name }),
  needs: 'manageBusiness',
  connectedOnly: true,
  apply(draft, { id, name }) {
    const member = draft.require('members', id);
    if (member.name === '') refuse('NOT_FOUND', { collection: 'members', id });
    draft.put('members', { ...member, name });
  },
});

export const removeMember = defineRule({
  schema: z.object({ id: fields.id }),
  needs: 'manageBusiness',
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
