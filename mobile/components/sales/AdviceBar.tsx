import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSpoken } from '@/hooks/core/useSpoken';
import type { Advice } from '@/hooks/sales/useLineAdvice';
import { radius, space, tones } from '@/styles/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { Row } from '../layout/Row';
import { AppText } from '../ui/AppText';

/** Tighter than a `Notice`, since it takes its room from the tiles. */
export function AdviceBar({ advice, compact }: { advice: Advice | null; compact?: boolean }): ReactElement | null {
  useSpoken(advice?.message);
  if (!advice) return null;
  const { message, tone, action } = advice;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.bar, compact && styles.compact, { backgroundColor: tones[tone].tint }]}
    >
      <AppText size={compact ? 'caption' : 'small'} bold tone={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <ActionButton {...action} small />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.xs, borderRadius: radius.card },
  compact: { gap: 0, padding: 0 },
  message: { flex: 1, paddingHorizontal: space.sm },
});
