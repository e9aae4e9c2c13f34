import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinEntry } from '@/components/auth/PinEntry';
import { ActionButton } from '@/components/buttons/ActionButton';
import { MenuRow } from '@/components/buttons/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SideBySide } from '@/components/layout/SideBySide';
import { Notice } from '@/components/ui/Notice';
import { unlockPhone } from '@/services/core/session';
import { isSignedIn, useSessionStore } from '@/stores/sessionStore';

const signInAnother = (): void => useSessionStore.setState({ adding: true, ending: null });

export default function People(): ReactElement {
  const { t } = useTranslation();
  const { people, successor, ending } = useSessionStore();
  const [chosenId, setChosenId] = useState(successor?.userId);
  const chosen = people.find(({ userId }) => userId === chosenId);
  if (chosen)
    return (
      <Screen root title={t('people.who')}>
        <PinEntry person={chosen} onTry={(pin) => unlockPhone(chosen.userId, pin)} />
        <SideBySide>
          <ActionButton grow={1} kind="quiet" label={t('people.someoneElse')} onPress={() => setChosenId(undefined)} />
          <ActionButton grow={1} kind="quiet" label={t('people.forgot')} onPress={signInAnother} />
        </SideBySide>
      </Screen>
    );
  return (
    <Screen
      root
      title={t('people.who')}
      footer={
        <ActionButton kind="secondary" icon="account-plus-outline" label={t('people.add')} onPress={signInAnother} />
      }
    >
      <Notice tone="warning" message={ending && t(`failures.${ending}`)} />
      <Section>
        {people.filter(isSignedIn).map(({ userId, name, role }) => (
          <MenuRow
            key={userId}
            icon="account-circle-outline"
            label={name || t('people.unnamed')}
            pill={role ? { label: t(`common.roles.${role}`), tone: 'brand' } : undefined}
            onPress={() => setChosenId(userId)}
          />
        ))}
      </Section>
    </Screen>
  );
}
