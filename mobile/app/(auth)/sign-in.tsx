import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LanguageChips } from '@/components/auth/LanguageChips';
import { SignInSteps } from '@/components/auth/SignInSteps';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useHasNetwork } from '@/hooks/auth/useSignIn';
import { admit } from '@/services/core/session';
import { isSignedIn, useSessionStore } from '@/stores/sessionStore';
import { size, space } from '@/styles/tokens';

export default function SignIn(): ReactElement {
  const { t } = useTranslation();
  const adding = useSessionStore(({ people }) => people.some(isSignedIn));
  const ending = useSessionStore((state) => state.ending);
  const hasNetwork = useHasNetwork();
  return (
    <Screen root title={t('auth.signIn')}>
      <View style={styles.welcome}>
        <Icon name="food-steak" size={size.largeIcon} />
        <AppText size="title" bold tone="brand">
          {t('common.appName')}
        </AppText>
        <AppText tone="neutral" centred>
          {t('auth.tagline')}
        </AppText>
        <LanguageChips />
      </View>
      <Notice tone="warning" message={!hasNetwork ? t('auth.connectToSignIn') : ending && t(`failures.${ending}`)} />
      <Notice tone="info" message={adding && t('people.addingHint')} />
      <SignInSteps onSignedIn={admit} />
      {adding && (
        <ActionButton
          kind="quiet"
          label={t('common.goBack')}
          onPress={() => useSessionStore.setState({ adding: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ welcome: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg } });
