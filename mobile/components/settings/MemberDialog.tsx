import { STAFF_ROLES, type Member } from '@butcher/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDismissal } from '@/hooks/core/useDismissal';
import { useMemberForm, useOwnNameForm } from '@/hooks/settings/useMemberForm';
import { useOpenShiftWords } from '@/hooks/settings/useOpenShiftWords';
import { saveCommand } from '@/services/core/openBooks';
import { isolate } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { FormDialog } from '../dialogs/FormDialog';
import { ChoiceField, TextField } from '../form/fields';
import { JoiningCodeDialog } from './JoiningCodeDialog';

export function MemberDialog({ member, onClose }: { member?: Member; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [removing, setRemoving] = useState(false);
  const { dismissal, dismiss } = useDismissal();
  const [codeForId, setCodeForId] = useState<string | null>(null);
  const showCode = (id: string): void => void dismiss().then(() => setCodeForId(id));
  const { form, branches } = useMemberForm(member, (needsCodeId) => (needsCodeId ? showCode(needsCodeId) : onClose()));
  const role = useWatch({ control: form.control, name: 'role' });
  const openShifts = useOpenShiftWords(({ cashierId }) => cashierId === member?.userId);
  const purpose = !member ? 'invite' : member.status === 'removed' ? 'bringBack' : 'change';

  if (codeForId) return <JoiningCodeDialog memberId={codeForId} onClose={onClose} />;
  if (member && removing)
    return (
      <ConfirmDialog
        danger
        icon="account-remove-outline"
        message={[
          t('team.removeQuestion', { name: isolate(member.name) }),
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
      <TextField required control={form.control} name="name" label={t('common.name')} hint={t('team.nameHint')} />
      {member?.userId ? (
        <Fact label={t('auth.email')} value={member.email} />
      ) : (
        <TextField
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
        control={form.control}
        name="role"
        label={t('team.role')}
        hint={t(`team.roleHints.${role}`)}
        choices={STAFF_ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      <ChoiceField
        required
        control={form.control}
        name="branchIds"
        label={t('branches.title')}
        choices={branches.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {purpose === 'change' && member && !member.email && (
        <ActionButton kind="secondary" icon="numeric" label={t('team.showCode')} onPress={() => showCode(member.id)} />
      )}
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

export function OwnNameDialog({ member, onClose }: { member: Member; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useOwnNameForm(member, onClose);
  return (
    <FormDialog form={form} title={t('auth.yourName')} onClose={onClose}>
      <TextField
        required
        autoFocus
        control={form.control}
        name="name"
        label={t('common.name')}
        hint={t('team.nameHint')}
      />
    </FormDialog>
  );
}
