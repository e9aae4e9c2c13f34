import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from 'react-native-paper';
import { color, radius } from '@/styles/tokens';

export function OutlinedCard({ children }: { children: ReactElement }): ReactElement {
  return (
    <Card mode="outlined" style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderColor: color.border, borderRadius: radius.card } });
