import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSpoken } from '@/hooks/core/useSpoken';
import { color, radius, size, space, tones } from '@/styles/tokens';
import { AppText } from '../ui/AppText';

export interface LabelledProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
  /** Shares a `Row` with other fields. */
  grow?: boolean;
  /** The label is then for screen readers alone. */
  hideLabel?: boolean;
}

/** A label above an input, and its error or hint under it. */
export function Labelled({
  label,
  required,
  hint,
  error,
  grow,
  hideLabel,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  useSpoken(error && `${label}: ${error}`);
  return (
    <View style={[styles.field, grow && styles.grow]}>
      {!hideLabel && (
        <AppText size="small" bold>
          {label}
          {required && (
            <AppText size="small" tone="danger">
              {' '}
              *
            </AppText>
          )}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText role="alert" size="small" tone="danger">
          {error}
        </AppText>
      ) : hint ? (
        <AppText size="caption" tone="neutral">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs }, grow: { flex: 1, alignSelf: 'flex-start' } });

/** Paper's outlined input, for what looks like one and is not typed in. */
export const inputBox = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.card,
    backgroundColor: color.input,
  },
  faulty: { borderColor: tones.danger.ink, borderWidth: 2 },
});
