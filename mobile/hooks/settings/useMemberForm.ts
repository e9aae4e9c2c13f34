import { fields, linesOf, searchKey, STAFF_ROLES, type Branch, type Member } from '@butcher/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { saveCommand } from '@/services/core/openBooks';
import { freshRow } from '@/services/entities/freshRow';
import { blankOr } from '@/utils/formFields';
import { useRows } from '../core/useBooks';
import { useNewId } from '../core/useSave';
import { editedOnly, useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

type StaffRole = (typeof STAFF_ROLES)[number];

interface MemberEntry {
  form: SavingForm<{ name: string; email: string; role: StaffRole; branchIds: string[] }>;
  /** Those in use, and any archived one that the member still has. */
  branches: Branch[];
}

/** Adds someone, changes them, or brings them back: one command does all three. */
export function useMemberForm(member: Member | undefined, onSaved: (needsCodeId: string | null) => void): MemberEntry {
  const { t } = useTranslation();
  const activeId = useShop().branch.id;
  const newId = useNewId();
  const members = useRows('members');
  const branches = useRows('branches').filter(({ id, archived }) => !archived || member?.branchIds.includes(id));
  // An invitation whose e-mail failed is already in the team, and must not stop the form from sending it again.
  const [savedId, setSavedId] = useState(member?.id);
  const [opened] = useState(member);
  const others = members.filter(({ id }) => id !== savedId);

  const form = useSavingForm({
    schema: z.object({
      name: fields.name.refine(
        (name) => !others.some((other) => searchKey(other.name) === searchKey(name) && other.status !== 'removed'),
        t('team.nameTaken'),
      ),
      email: blankOr(fields.email).refine(
        (email) => !others.some((other) => other.email === email && other.status !== 'removed'),
        t('team.alreadyIn'),
      ),
      role: z.enum(STAFF_ROLES),
      branchIds: linesOf(z.string()),
    }),
    defaults: {
      name: member?.name ?? '',
      role: (member?.role ?? 'cashier') as StaffRole,
      email: member?.email ?? '',
      branchIds: member?.branchIds ?? [activeId],
    },
    async save({ name, role, ...invitation }, _ask, wasEdited) {
      // Inviting someone who was removed brings them back, rather than listing them twice.
      const known = member ?? members.find(({ email }) => email === invitation.email);
      const id = known?.id ?? newId;
      setSavedId(id);
      const post = member ? editedOnly({ name, role }, wasEdited) : { name, role };
      const held = opened ? (await freshRow('members', opened)).branchIds : [];
      const wasTicked = (branchId: string): boolean => !!opened?.branchIds.includes(branchId);
      const branchIds = [
        ...held.filter((branchId) => invitation.branchIds.includes(branchId) || !wasTicked(branchId)),
        ...invitation.branchIds.filter((branchId) => !wasTicked(branchId)),
      ];
      return saveCommand('member.invite', { id, ...post, email: invitation.email, branchIds });
    },
    onSaved: ({ email }) => onSaved(email || member?.status === 'active' ? null : (member?.id ?? newId)),
  });
  return { form, branches };
}

export function useOwnNameForm({ id, name }: Member, onSaved: () => void): SavingForm<{ name: string }> {
  return useSavingForm({
    schema: z.object({ name: fields.name }),
    defaults: { name },
    save: (values) => saveCommand('member.rename', { id, ...values }),
    onSaved,
  });
}
