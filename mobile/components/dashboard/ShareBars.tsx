import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, space, tones, type Tone } from '@/styles/tokens';
import { Fact } from '../data/Fact';
import { AppText } from '../ui/AppText';

export interface Bar {
  key: string;
  label: string;
  value: number;
  /** The value in words. */
  text: string;
  /** A small line under the bar. */
  detail?: string;
  tone?: Tone;
  onPress?(): void;
}

/** Labelled bars, each as long as its share of `whole`, which is the largest value unless given. */
export function ShareBars({
  bars,
  whole = Math.max(...bars.map((bar) => bar.value)),
}: {
  bars: Bar[];
  whole?: number;
}): ReactElement {
  return (
    <>
      {bars.map(({ key, label, value, text, detail, tone = 'brand', onPress }) => (
        <View key={key} style={styles.item}>
          <Fact label={label} value={text} onPress={onPress} />
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${whole > 0 ? (Math.max(value, 0) / whole) * 100 : 0}%`, backgroundColor: tones[tone].fill },
              ]}
            />
          </View>
          {detail && (
            <AppText size="caption" tone="neutral">
              {detail}
            </AppText>
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.xs },
  track: { height: space.sm, overflow: 'hidden', borderRadius: radius.full, backgroundColor: color.brandTint },
  bar: { height: '100%', borderRadius: radius.full },
});
