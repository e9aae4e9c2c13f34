import type { Member } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useDismissal } from '@/hooks/core/useDismissal';
import { useMemberForm } from '@/hooks/settings/useMemberForm';
import { useOpenShiftWords } from '@/hooks/settings/useOpenShiftWords';
import { t } from '@/locales';
import { saveCommand } from '@/services/core/openBooks';
import { isolate } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, TextField } from '../form/fields';
import { AppText } from '../ui/AppText';

export function MemberDialog({ member, onClose }: { member?: Member; onClose(): void }): ReactElement {
  const { form, branches } = useMemberForm(member, onClose);
  const [removing, setRemoving] = useState(false);
  const { dismissal, dismiss } = useDismissal();
  const openShifts = useOpenShiftWords(({ cashierId }) => cashierId === member?.userId);
  const purpose = !member ? 'invite' : member.status === 'removed' ? 'bringBack' : 'change';

  if (member && removing)
    return (
      <ConfirmDialog
        danger
        icon="account-remove-outline"
        message={[
          t('team.removeQuestion', { email: isolate(member.email) }),
          openShifts && `${t('team.leftOpen')}\n${openShifts}`,
        ]
          .filter(Boolean)
          .join('\n\n')}
        confirmLabel={t('common.remove')}
        onConfirm={() => saveCommand('member.remove', { id: member.id })}
        onClose={onClose}
      />
    );

  return (
    <FormDialog
      form={form}
      dismissal={dismissal}
      title={t(`team.${purpose}`)}
      saveLabel={purpose === 'change' ? undefined : t(`team.${purpose}`)}
      onClose={onClose}
    >
      {member?.userId ? (
        <AppText>{member.email}</AppText>
      ) : (
        <TextField
          required
          control={form.control}
          name="email"
          label={t('auth.email')}
          hint={t('team.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <ChoiceField
        required
        control={form.control}
        name="branchIds"
        label={t('branches.title')}
        choices={branches.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {purpose === 'change' && (
        <ActionButton
          kind="danger"
          icon="account-remove-outline"
          label={t('team.remove')}
          onPress={() => dismiss().then(() => setRemoving(true))}
        />
      )}
    </FormDialog>
  );
}
