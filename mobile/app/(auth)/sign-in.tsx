import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LanguageChips } from '@/components/auth/LanguageChips';
import { CodeStep, EmailStep } from '@/components/auth/SignInSteps';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useHasNetwork, useSignInStep } from '@/hooks/auth/useSignIn';
import { t } from '@/locales';
import { useSessionStore } from '@/stores/sessionStore';
import { size, space } from '@/styles/tokens';

export default function SignIn(): ReactElement {
  const { email, codeSent, noteSent, startOver } = useSignInStep();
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
      {codeSent ? <CodeStep email={email} onBack={startOver} /> : <EmailStep lastEmail={email} onSent={noteSent} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ welcome: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg } });
