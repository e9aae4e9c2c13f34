import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useSave } from '@/hooks/core/useSave';
import { useShop } from '@/hooks/core/useShop';
import type { QueueOverview } from '@/hooks/sync/useQueue';
import { giveUpDamaged } from '@/services/core/openBooks';
import { color, radius, space } from '@/styles/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { TotalsStrip } from '../data/TotalsStrip';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

export function SyncStatus({ queue }: { queue: QueueOverview }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { run, busy } = useSave();
  const { pendingCount, rejectedCount, syncedAt, backlog, reachable, storageFailing, damagedCount } = queue;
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
      {damagedCount > 0 && (
        <>
          <Notice message={t('queue.damaged', { items: damagedCount })} />
          <ActionButton kind="secondary" label={t('queue.damageSeen')} busy={busy} onPress={() => run(giveUpDamaged)} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  bar: { height: space.sm, borderRadius: radius.full, backgroundColor: color.brandTint },
});
