import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useBackupProgress } from '@/hooks/safety/useBackups';
import { color, radius, space } from '@/styles/tokens';

/** Asks the server for as long as it shows. */
export function BackupProgress(): ReactElement {
  const { t } = useTranslation();
  const fraction = useBackupProgress();
  return (
    // On the web, Paper's bar fills its parent's height.
    <View style={styles.track}>
      <ProgressBar
        aria-label={t('safety.progress')}
        progress={fraction ?? 0}
        indeterminate={fraction === null}
        color={color.brand}
        style={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: space.sm, borderRadius: radius.full } });
