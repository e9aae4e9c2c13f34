import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '@/styles/tokens';
import type { Total } from '@/utils/screenParts';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';

export function TotalsStrip({ totals }: { totals: Total[] }): ReactElement {
  return (
    <Row wrap style={styles.strip}>
      {totals.map(({ label, value, tone = 'brand' }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.total}>
          <AppText size="large" bold centred tone={tone}>
            {value}
          </AppText>
          <AppText size="caption" centred tone="neutral">
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: color.brandTint,
  },
  total: { flexGrow: 1, maxWidth: '100%' },
});
