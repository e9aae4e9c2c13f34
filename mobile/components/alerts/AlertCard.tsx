import { closedByItself, type Alert } from '@butcher/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRow, useRows } from '@/hooks/core/useBooks';
import { useSave } from '@/hooks/core/useSave';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { saveCommand } from '@/services/core/openBooks';
import { space } from '@/styles/tokens';
import { alertLink, alertSentence } from '@/utils/alertWording';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { RecordCard } from '../data/RecordCard';
import { SideBySide } from '../layout/SideBySide';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

export function AlertCard({ alert, onResolve }: { alert: Alert; onResolve(): void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { rule, facts, severity, status } = alert;
  const personName = usePersonName();
  const product = useRow('products', facts.productId?.toString());
  const branches = useRows('branches');
  const branch = branches.length > 1 && branches.find(({ id }) => id === alert.branchId);
  const reopening = useSave();
  const reopen = (): Promise<boolean> =>
    reopening.run(() =>
      saveCommand('alert.resolve', { id: alert.id, status: 'open' }, [{ collection: 'alerts', row: alert }]),
    );
  return (
    <RecordCard
      title={t(`alerts.rules.${rule}.title`)}
      facts={[
        { icon: 'clock-outline', text: formats.dateTime(alert.createdAt) },
        { icon: 'account-outline', text: personName(facts.userId?.toString()) },
        branch && { icon: 'storefront-outline', text: branch.name },
      ]}
      pills={[{ label: t(`alerts.severity.${severity}`), tone: severity === 'high' ? 'danger' : 'warning' }]}
    >
      <AppText>{alertSentence(alert, formats, product, personName)}</AppText>
      <Fact label={t('common.note')} value={closedByItself(alert) ? t('alerts.putRight') : alert.note} />
      <Notice message={reopening.error} />
      <View style={styles.actions}>
        <SideBySide>
          <ActionButton
            grow={1}
            kind="quiet"
            label={t('alerts.openRecord')}
            onPress={() => router.navigate(alertLink(alert))}
          />
          {status === 'open' && (
            <ActionButton grow={1} kind="secondary" label={t('alerts.resolve')} onPress={onResolve} />
          )}
          {status !== 'open' && !closedByItself(alert) && (
            <ActionButton grow={1} kind="secondary" label={t('alerts.reopen')} busy={reopening.busy} onPress={reopen} />
          )}
        </SideBySide>
      </View>
    </RecordCard>
  );
}

const styles = StyleSheet.create({ actions: { paddingVertical: space.xs } });
