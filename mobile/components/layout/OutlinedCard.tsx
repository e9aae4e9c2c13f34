import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius } from '@/styles/tokens';

/** Paper's own Card copies the whole theme for each card of a list. */
export function OutlinedCard({ children }: { children: ReactElement }): ReactElement {
  return <View style={styles.card}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: color.border, borderRadius: radius.card, backgroundColor: color.surface },
});
