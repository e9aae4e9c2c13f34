import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinChoice } from '@/components/auth/PinEntry';
import { ActionButton } from '@/components/buttons/ActionButton';
import { MenuRow } from '@/components/buttons/MenuRow';
import { RecordCard } from '@/components/data/RecordCard';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Popup } from '@/components/dialogs/Popup';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { announceSaved } from '@/components/ui/Notice';
import { useShop } from '@/hooks/core/useShop';
import { withdrawOwnKeys } from '@/services/core/approvers';
import { forgetPerson, personWith } from '@/services/core/people';
import { chooseOwnPin, lockPhone } from '@/services/core/session';
import { useIsShared, useSessionStore } from '@/stores/sessionStore';

export default function ThisPhone(): ReactElement {
  const { t } = useTranslation();
  const { actor, can } = useShop();
  const people = useSessionStore((state) => state.people);
  const shared = useIsShared();
  const [dialog, setDialog] = useState<'pinBeforeAdding' | 'newPin' | 'withdraw' | null>(null);
  const close = (): void => setDialog(null);
  const addPerson = (): void => void lockPhone({ adding: true });
  return (
    <Screen title={t('menu.phone')}>
      <AppText tone="neutral">{t('people.intro')}</AppText>
      <Section>
        {people.map(({ userId, name, role, session, approver }) => (
          <RecordCard
            key={userId}
            title={name || t('people.unnamed')}
            pills={[role && { label: t(`common.roles.${role}`), tone: 'brand' }]}
            facts={[
              session && { icon: 'cellphone-check', text: t('people.signedIn') },
              approver && { icon: 'check-decagram-outline', text: t('people.approves') },
            ]}
          >
            {!session && (
              <ActionButton kind="quiet" label={t('common.remove')} onPress={() => void forgetPerson(userId)} />
            )}
          </RecordCard>
        ))}
      </Section>
      <Section>
        <MenuRow
          icon="account-plus-outline"
          label={t('people.add')}
          onPress={() => (shared && personWith(actor.userId)?.pin ? addPerson() : setDialog('pinBeforeAdding'))}
        />
        {shared && (
          <MenuRow icon="form-textbox-password" label={t('people.changePin')} onPress={() => setDialog('newPin')} />
        )}
        {can('approve') ? (
          <MenuRow icon="key-remove" label={t('people.withdraw')} onPress={() => setDialog('withdraw')} />
        ) : (
          <MenuRow
            icon="check-decagram-outline"
            label={t('people.addApprover')}
            onPress={() => router.navigate('/settings/approver')}
          />
        )}
      </Section>
      {dialog === 'withdraw' && (
        <ConfirmDialog
          danger
          icon="key-remove"
          message={t('people.withdrawQuestion')}
          confirmLabel={t('people.withdraw')}
          onConfirm={withdrawOwnKeys}
          onClose={close}
        />
      )}
      {(dialog === 'pinBeforeAdding' || dialog === 'newPin') && (
        <Popup
          title={t('people.yourPin')}
          onClose={close}
          footer={<ActionButton kind="quiet" label={t('common.cancel')} onPress={close} />}
        >
          <AppText tone="neutral">{t('people.pinWhy')}</AppText>
          <PinChoice
            onChosen={(pin) => {
              chooseOwnPin(pin);
              close();
              if (dialog === 'pinBeforeAdding') addPerson();
              else announceSaved();
            }}
          />
        </Popup>
      )}
    </Screen>
  );
}
