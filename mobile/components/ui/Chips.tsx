import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, size, space } from '@/styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Row';
import { AppText } from './AppText';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipsProps<Value> {
  choices: Choice<NoInfer<Value>>[];
  /** An array lets several be on at once. */
  selected: Value | Value[] | null;
  onPress(value: NoInfer<Value>): void;
  disabled?: boolean;
}

/** Paper's own Chip has one line of text, and does not tell a browser's screen reader which is on. */
export function Chips<Value extends string | number>({
  choices,
  selected,
  onPress,
  disabled,
}: ChipsProps<Value>): ReactElement {
  const several = Array.isArray(selected);
  return (
    <Row wrap role={several ? 'group' : 'radiogroup'}>
      {choices.map(({ value, label }) => {
        const on = several ? selected.includes(value) : selected === value;
        return (
          <Touchable
            key={value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={on}
            disabled={disabled}
            onPress={() => onPress(value)}
            style={[styles.chip, on && styles.on]}
          >
            <AppText size="small" bold={on} style={on && styles.onLabel}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: size.target,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderRadius: size.target / 2,
    backgroundColor: color.brandTint,
  },
  on: { backgroundColor: color.brand },
  onLabel: { color: color.surface },
});
