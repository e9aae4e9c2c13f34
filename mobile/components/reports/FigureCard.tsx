import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WordedGroup } from '@/utils/reportWording';
import { Fact } from '../data/Fact';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';

export function FigureCard({ title, lines, note }: WordedGroup): ReactElement {
  return (
    <Section card title={title}>
      {lines.map(({ label, amount, total, negative, change }) => (
        <View key={label}>
          <Fact label={label} value={amount} bold={total} tone={negative ? 'danger' : undefined} />
          {change && (
            <AppText size="caption" tone={change.tone} style={styles.change}>
              {change.text}
            </AppText>
          )}
        </View>
      ))}
      {note && (
        <AppText size="caption" tone="neutral">
          {note}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ change: { textAlign: 'right' } });
