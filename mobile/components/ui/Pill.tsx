import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/styles/tokens';
import { AppText } from './AppText';

export interface PillProps {
  label: string;
  tone: Tone;
}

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
