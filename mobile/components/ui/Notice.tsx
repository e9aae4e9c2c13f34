import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import { useSpoken } from '@/hooks/core/useSpoken';
import { i18n } from '@/locales';
import { radius, space, tones, type Tone } from '@/styles/tokens';
import type { IconName } from '@/utils/screenParts';
import { Row } from '../layout/Row';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

/** A message in the page. It shows nothing without one, so it can be handed an error that may be null. */
export function Notice({
  message,
  tone = 'danger',
}: {
  message: string | null | undefined | false;
  tone?: Tone;
}): ReactElement | null {
  useSpoken((tone === 'danger' || tone === 'success') && message);
  if (!message) return null;
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name={ICONS[tone] ?? 'information-outline'} color={tones[tone].ink} />
      <AppText size="small" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

/** A short notice that passes by itself. It is for good news: errors stay in the page. */
export function announce(message: string): void {
  Toast.show({ type: 'notice', text1: message, visibilityTime: 2000 });
}

export const announceSaved = (): void => announce(i18n.t('common.saved'));

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, padding: space.md },
  message: { flexShrink: 1 },
});
