import { stakeOf, type Alert, type AlertRecord } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlertSentence } from '@/hooks/alerts/useAlertSentence';
import { useShop } from '@/hooks/core/useShop';
import { color, space } from '@/styles/tokens';
import { alertLink } from '@/utils/alertWording';
import { ActionButton } from '../buttons/ActionButton';
import { Fact } from '../data/Fact';
import { AppText } from '../ui/AppText';

const SHOWN_AT_ONCE = 10;

/** The records behind a card, the largest first. Each opens its own screen. */
export function AlertRecords({ alerts }: { alerts: Alert[] }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useShop();
  const sentenceOf = useAlertSentence();
  const [room, setRoom] = useState(SHOWN_AT_ONCE);
  const lines = alerts
    .flatMap((alert): { alert: Alert; record?: AlertRecord; minor: number }[] =>
      alert.records.length > 0
        ? alert.records.map((record) => ({ alert, record, minor: record.amountMinor }))
        : [{ alert, minor: stakeOf(alert) }],
    )
    .sort((a, b) => b.minor - a.minor);
  return (
    <View>
      {lines.slice(0, room).map(({ alert, record, minor }) => (
        <View key={alert.id + record?.refId} style={styles.line}>
          <Fact
            label={formats.dateTime((record ?? alert).createdAt)}
            value={minor === 0 ? t('alerts.openRecord') : formats.amount(minor)}
            onPress={() => router.navigate(alertLink(alert, record))}
          />
          {!record && (
            <AppText size="small" tone="neutral" style={styles.sentence}>
              {[sentenceOf(alert), alert.note].filter(Boolean).join('\n')}
            </AppText>
          )}
        </View>
      ))}
      {lines.length > room && (
        <ActionButton
          kind="quiet"
          label={t('alerts.showMore', { records: lines.length - room })}
          onPress={() => setRoom(room + SHOWN_AT_ONCE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { borderTopWidth: 1, borderTopColor: color.border },
  sentence: { paddingBottom: space.sm },
});
