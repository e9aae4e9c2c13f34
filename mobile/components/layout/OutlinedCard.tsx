import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { color, radius } from '@/styles/tokens';

/** Paper's own Card copies the whole theme for each card of a list. */
export function OutlinedCard({ children }: { children: ReactElement }): ReactElement {
  return (
    <Surface mode="flat" style={styles.card}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 1, borderColor: color.border, borderRadius: radius.card } });
