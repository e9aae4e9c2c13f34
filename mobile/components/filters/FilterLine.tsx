import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { color, size, space } from '@/styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** A list's filters. They keep to one line, which scrolls sideways, so that the rows keep their room. */
export function FilterLine({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

interface FilterChipProps {
  label: string;
  /** What is chosen, in words. */
  chosen: string;
  /** In place of `chosen`, where that alone would not say which filter this is. */
  shown?: string;
  /** It is leaving some rows out. */
  narrowing?: boolean;
  onPress(): void;
}

export function FilterChip({ label, chosen, shown = chosen, narrowing, onPress }: FilterChipProps): ReactElement {
  const ink = narrowing ? color.surface : color.brandDark;
  return (
    <Touchable aria-label={`${label}: ${chosen}`} onPress={onPress} style={[styles.chip, narrowing && styles.on]}>
      <AppText size="small" bold typed numberOfLines={1} style={{ color: ink }}>
        {shown}
      </AppText>
      <Icon name="chevron-down" size={size.smallIcon} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // It reaches into the screen's padding, so that a chip cut off by the edge shows that there are more.
  edgeToEdge: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  line: { gap: space.sm, paddingHorizontal: space.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: size.target / 2,
    backgroundColor: color.brandTint,
  },
  on: { backgroundColor: color.brand },
});
