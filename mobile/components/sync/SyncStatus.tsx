import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useShop } from '@/hooks/core/useShop';
import type { QueueOverview } from '@/hooks/sync/useQueue';
import { t } from '@/locales';
import { color, radius, space } from '@/styles/tokens';
import { Fact } from '../data/Fact';
import { TotalsStrip } from '../data/TotalsStrip';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

export function SyncStatus({ queue }: { queue: QueueOverview }): ReactElement {
  const { formats } = useShop();
  const { pendingCount, rejectedCount, syncedAt, backlog, reachable, storageFailing } = queue;
  return (
    <>
      <TotalsStrip
        totals={[
          { label: t('queue.states.pending'), value: String(pendingCount) },
          {
            label: t('queue.states.rejected'),
            value: String(rejectedCount),
            tone: rejectedCount > 0 ? 'danger' : 'brand',
          },
        ]}
      />
      <Fact label={t('queue.lastSync')} value={syncedAt && formats.dateTime(syncedAt)} />
      {backlog && (
        <View style={styles.progress}>
          <AppText size="small">{t('queue.progress', backlog)}</AppText>
          <View>
            <ProgressBar
              aria-label={t('queue.progress', backlog)}
              animatedValue={backlog.sent / backlog.total}
              color={color.brand}
              style={styles.bar}
            />
          </View>
        </View>
      )}
      <Notice tone="warning" message={!reachable && t('queue.offline')} />
      <Notice message={storageFailing && t('queue.storageFailing')} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  bar: { height: space.sm, borderRadius: radius.full, backgroundColor: color.brandTint },
});
