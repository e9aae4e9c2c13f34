import { fields, linesOf, type Branch, type Member } from '@butcher/domain';
import { useState } from 'react';
import { z } from 'zod';
import { t } from '@/locales';
import { saveCommand } from '@/services/core/openBooks';
import { freshRow } from '@/services/entities/freshRow';
import { useRows } from '../core/useBooks';
import { useNewId } from '../core/useSave';
import { useSavingForm, type SavingForm } from '../core/useSavingForm';
import { useShop } from '../core/useShop';

interface MemberEntry {
  form: SavingForm<{ email: string; branchIds: string[] }>;
  /** Those in use, and any archived one that the member still has. */
  branches: Branch[];
}

/** Invites a cashier, changes their branches, or brings them back: one command does all three. */
export function useMemberForm(member: Member | undefined, onSaved: () => void): MemberEntry {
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
      email: fields.email.refine(
        (email) => !others.some((other) => other.email === email && other.status !== 'removed'),
        t('team.alreadyIn'),
      ),
      branchIds: linesOf(z.string()),
    }),
    defaults: { email: member?.email ?? '', branchIds: member?.branchIds ?? [activeId] },
    async save(invitation) {
      // Inviting someone who was removed brings them back, rather than listing them twice.
      const known = member ?? members.find(({ email }) => email === invitation.email);
      const id = known?.id ?? newId;
      setSavedId(id);
      const held = opened ? (await freshRow('members', opened)).branchIds : [];
      const wasTicked = (branchId: string): boolean => !!opened?.branchIds.includes(branchId);
      const branchIds = [
        ...held.filter((branchId) => invitation.branchIds.includes(branchId) || !wasTicked(branchId)),
        ...invitation.branchIds.filter((branchId) => !wasTicked(branchId)),
      ];
      return saveCommand('member.invite', { id, email: invitation.email, branchIds });
    },
    onSaved,
  });
  return { form, branches };
}
