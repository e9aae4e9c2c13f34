import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '@/locales';
import { radius, space, tones, type Tone } from '@/styles/tokens';
import { AppText } from './AppText';

export interface PillProps {
  label: string;
  tone: Tone;
}

/** Marks a record that has not reached the server, in the offline banner's colour. */
export const pendingPill = (): PillProps => ({ label: i18n.t('common.pending'), tone: 'warning' });

export function Pill({ label, tone }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      <AppText size="caption" bold tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.full, paddingHorizontal: space.sm, paddingVertical: space.xs / 2 },
});
