import { closedByItself, type Alert, type AlertGroup, type AnimalType } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlertSentence } from '@/hooks/alerts/useAlertSentence';
import { useRows } from '@/hooks/core/useBooks';
import { useSave, type Saving } from '@/hooks/core/useSave';
import { usePersonName, useShop } from '@/hooks/core/useShop';
import { saveCommand } from '@/services/core/openBooks';
import { space } from '@/styles/tokens';
import { alertLink, alertPeriod } from '@/utils/alertWording';
import { isolate } from '@/utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { Touchable } from '../buttons/Touchable';
import { Fact } from '../data/Fact';
import { RecordCard } from '../data/RecordCard';
import { SideBySide } from '../layout/SideBySide';
import { UsualYieldOffer } from '../slaughter/UsualYieldOffer';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { AlertRecords } from './AlertRecords';

interface AlertCardProps {
  group: AlertGroup;
  onResolve(): void;
  /** While several are being chosen, a tick stands in place of the buttons. */
  tick?: { on: boolean; onPress(): void };
}

/** What the alert said before, and the owner's notes on that. */
function EarlierWords({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const sentenceOf = useAlertSentence();
  const now = sentenceOf(alert);
  const lines = alert.earlier.flatMap(({ facts, note }) => {
    const sentence = sentenceOf({ ...alert, facts });
    const words = [
      sentence !== now && sentence,
      note && note !== alert.note && `${t('common.note')}: ${isolate(note)}`,
    ].filter(Boolean);
    return words.length > 0 ? [t('alerts.earlier', { words: words.join(' ') })] : [];
  });
  return (
    <>
      {lines.map((line, index) => (
        <AppText key={index} size="small" tone="neutral">
          {line}
        </AppText>
      ))}
    </>
  );
}

function ReopenButton({ alert, saving }: { alert: Alert; saving: Saving }): ReactElement {
  const { t } = useTranslation();
  const reopen = (): Promise<boolean> =>
    saving.run(() =>
      saveCommand('alert.resolve', { id: alert.id, status: 'open' }, [{ collection: 'alerts', row: alert }]),
    );
  return <ActionButton grow={1} kind="secondary" label={t('alerts.reopen')} busy={saving.busy} onPress={reopen} />;
}

export function AlertCard({ group: { alerts, stakeMinor, severity }, onResolve, tick }: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const [alert] = alerts;
  const { rule, facts, status } = alert;
  const personName = usePersonName();
  const sentenceOf = useAlertSentence();
  const branches = useRows('branches');
  const branch = branches.length > 1 && branches.find(({ id }) => id === alert.branchId);
  const reopening = useSave();
  const [unfolded, setUnfolded] = useState(false);
  const hasMany = alerts.length > 1 || alert.records.length > 1;
  const title = t(`alerts.rules.${rule}.title`);

  const buttons = (
    <SideBySide>
      <ActionButton
        grow={1}
        kind="quiet"
        label={t(!hasMany ? 'alerts.openRecord' : unfolded ? 'alerts.hideRecords' : 'alerts.openRecords')}
        onPress={() => (hasMany ? setUnfolded(!unfolded) : router.navigate(alertLink(alert, alert.records[0])))}
      />
      {status === 'open' && <ActionButton grow={1} kind="secondary" label={t('alerts.resolve')} onPress={onResolve} />}
      {status !== 'open' && !closedByItself(alert) && <ReopenButton alert={alert} saving={reopening} />}
    </SideBySide>
  );

  return (
    <RecordCard
      title={title}
      figure={stakeMinor > 0 ? formats.amount(stakeMinor) : undefined}
      facts={[
        !!facts.userId && { icon: 'account-outline', text: personName(String(facts.userId)) },
        { icon: 'clock-outline', text: alertPeriod(alerts, formats) },
        branch && { icon: 'storefront-outline', text: branch.name },
      ]}
      pills={[{ label: t(`alerts.severity.${severity}`), tone: severity === 'high' ? 'danger' : 'warning' }]}
    >
      <AppText>{sentenceOf(alert)}</AppText>
      {alerts.length > 1 && (
        <AppText size="small" bold>
          {t('alerts.alike', { alerts: alerts.length })}
        </AppText>
      )}
      {rule === 'lowYield' && status === 'open' && <UsualYieldOffer animalType={facts.animalType as AnimalType} />}
      <EarlierWords alert={alert} />
      <Fact label={t('common.note')} value={closedByItself(alert) ? t('alerts.putRight') : alert.note} />
      <Notice message={reopening.error} />
      {tick ? (
        <Touchable role="checkbox" aria-label={title} aria-checked={tick.on} onPress={tick.onPress} style={styles.tick}>
          <Icon name={tick.on ? 'checkbox-marked' : 'checkbox-blank-outline'} />
          <AppText tone="brand" bold>
            {t('alerts.choose')}
          </AppText>
        </Touchable>
      ) : (
        <View style={styles.actions}>{buttons}</View>
      )}
      {unfolded && hasMany && <AlertRecords alerts={alerts} />}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  actions: { paddingVertical: space.xs },
  tick: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.sm },
});
