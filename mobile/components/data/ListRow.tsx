import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { List } from 'react-native-paper';
import { size, space, type Tone } from '@/styles/tokens';
import { AppText } from '../ui/AppText';

interface ListRowProps {
  label: string;
  /** A second line, which tells two rows of one name apart. */
  note?: string;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** One line of a menu or of a list of choices. */
export function ListRow({ label, note, tone, leading, trailing, onPress, style }: ListRowProps): ReactElement {
  return (
    <List.Item
      role="button"
      title={() => <AppText tone={tone}>{label}</AppText>}
      description={
        note
          ? () => (
              <AppText size="small" tone="neutral">
                {note}
              </AppText>
            )
          : undefined
      }
      left={() => leading}
      right={() => trailing}
      onPress={() => onPress()}
      style={[styles.row, style]}
      containerStyle={styles.parts}
      contentStyle={styles.label}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, justifyContent: 'center', paddingRight: 0, overflow: 'hidden' },
  parts: { alignItems: 'center', gap: space.md, marginVertical: 0 },
  label: { paddingLeft: 0 },
});
