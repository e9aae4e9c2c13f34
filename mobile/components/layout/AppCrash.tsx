import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { color } from '@/styles/tokens';
import { EmptyState } from '../ui/EmptyState';

/** For a crash in the frame around the screens, which would otherwise close the app on a phone. */
export function AppCrash({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        message={t('common.crashed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center', backgroundColor: color.surface } });
