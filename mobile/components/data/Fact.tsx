import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space, type Tone } from '@/styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface FactProps {
  label: string;
  /** Without a value the line is left out. */
  value: string | null | undefined;
  bold?: boolean;
  tone?: Tone;
  onPress?(): void;
}

/** A label and its value on one line of a `Section`. */
export function Fact({ label, value, bold, tone, onPress }: FactProps): ReactElement | null {
  if (!value) return null;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={styles.fact}
    >
      <View style={styles.words}>
        <AppText tone={bold ? undefined : 'neutral'} bold={bold} style={styles.label}>
          {label}
        </AppText>
        <AppText bold={bold} tone={tone} style={styles.value}>
          {value}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-right" color={color.outline} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // The value takes a line of its own when the two do not fit on one.
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
});
