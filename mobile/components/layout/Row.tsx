import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/styles/tokens';

/** Children side by side, in reading order. */
export function Row({ wrap, style, ...props }: ViewProps & { wrap?: boolean }): ReactElement {
  return <View {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
