import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinChoice } from '@/components/auth/PinEntry';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { admitNewcomer } from '@/services/core/session';
import { useSessionStore } from '@/stores/sessionStore';

export default function NewPin(): ReactElement {
  const { t } = useTranslation();
  const giveUp = (): void => useSessionStore.setState({ newcomer: null, adding: false });
  return (
    <Screen
      root
      title={t('people.yourPin')}
      footer={<ActionButton kind="quiet" label={t('common.cancel')} onPress={giveUp} />}
    >
      <AppText tone="neutral" centred>
        {t('people.pinWhy')}
      </AppText>
      <PinChoice onChosen={(pin) => void admitNewcomer(pin)} />
    </Screen>
  );
}
