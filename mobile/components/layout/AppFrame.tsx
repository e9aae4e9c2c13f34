import { parseCommand } from '@butcher/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTakingTurns } from '@/hooks/auth/useTakingTurns';
import { StageContext } from '@/hooks/core/useShop';
import { useStage } from '@/hooks/core/useStage';
import { historyCache } from '@/services/core/historyCache';
import { noteUse } from '@/services/core/idleLock';
import { paperTheme } from '@/styles/paperTheme';
import { color } from '@/styles/tokens';
import { direction } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { BannerForVoiceOver } from './SyncBanner';

const TOASTS: ToastConfig = {
  notice: ({ text1, isVisible }) => <Notice tone="success" message={isVisible && text1} />,
  refusal: ({ text1, isVisible }) => <Notice message={isVisible && text1} />,
};

const LOAD_RULES_AFTER_MS = 200;

/** The rules load on first use. That is best after the first screen is up, and before the first sale. */
function useRulesLoadedSoon(inShop: boolean): void {
  useEffect(() => {
    if (!inShop) return;
    const timer = setTimeout(() => parseCommand('sale.record', {}), LOAD_RULES_AFTER_MS);
    return () => clearTimeout(timer);
  }, [inShop]);
}

export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const stage = useStage();
  useRulesLoadedSoon(stage.name === 'ready');
  useTakingTurns(stage);
  // The frame turns with the language.
  useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <StageContext value={stage}>
      <QueryClientProvider client={historyCache}>
        <View style={styles.root} onStartShouldSetResponderCapture={noteUse} {...direction()}>
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
          <View style={styles.toasts}>
            {/* Over the title, the one place that never holds a figure. */}
            <Toast config={TOASTS} position="top" topOffset={top + 2} swipeable={false} />
          </View>
        </View>
        <StatusBar style="dark" />
        <BannerForVoiceOver />
      </QueryClientProvider>
    </StageContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: color.surface },
  toasts: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
