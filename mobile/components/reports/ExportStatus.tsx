import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { Period } from '@/hooks/core/usePeriod';
import type { Exporting } from '@/hooks/reports/useExport';
import { color, radius, space } from '@/styles/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { Notice } from '../ui/Notice';

/** How far the file has come, or why there is none. */
export function ExportStatus({ exporting, period }: { exporting: Exporting; period: Period }): ReactElement {
  const { t } = useTranslation();
  const { making, progress, error, fitting } = exporting;
  return (
    <>
      {making && (
        // On the web, Paper's bar fills its parent's height.
        <View style={styles.track}>
          <ProgressBar
            aria-label={t('monthEnd.progress')}
            progress={progress ?? 0}
            indeterminate={progress === null}
            color={color.brand}
            style={styles.track}
          />
        </View>
      )}
      <Notice message={error} />
      {fitting && <ActionButton kind="quiet" label={t('monthEnd.shorten')} onPress={() => period.choose(fitting)} />}
    </>
  );
}

const styles = StyleSheet.create({ track: { height: space.sm, borderRadius: radius.full } });
