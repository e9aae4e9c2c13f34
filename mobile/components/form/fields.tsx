import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { Chips, type Choice } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { space } from '@/styles/tokens';
import { DayBox } from './DayBox';
import { Labelled, type LabelledProps } from './Labelled';
import { SelectBox, type SelectBoxProps } from './SelectBox';
import { TextBox, type TextBoxProps } from './TextBox';

/** Ties an input to one field of a `useSavingForm`. */
export interface Bound<Typed extends FieldValues> {
  control: Control<Typed>;
  name: FieldPath<Typed>;
}

export function TextField<Typed extends FieldValues>({
  control,
  name,
  error,
  ...box
}: Bound<Typed> & TextBoxProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      {...box}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}

export function NumberField<Typed extends FieldValues>(props: Bound<Typed> & TextBoxProps): ReactElement {
  return <TextField inputMode="decimal" autoComplete="off" {...props} />;
}

type ChoiceFieldProps<Typed extends FieldValues> = Bound<Typed> &
  LabelledProps & { choices: Choice<string>[]; disabled?: boolean };

/** One of a few. If the field holds an array, any of them. */
export function ChoiceField<Typed extends FieldValues>({
  control,
  name,
  choices,
  disabled,
  ...labelled
}: ChoiceFieldProps<Typed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selected: string | string[] = field.value;
  const toggled = (value: string): string | string[] =>
    !Array.isArray(selected)
      ? value
      : selected.includes(value)
        ? selected.filter((other) => other !== value)
        : [...selected, value];
  return (
    <Labelled {...labelled} error={fieldState.error?.message}>
      <Chips
        choices={choices}
        selected={selected}
        disabled={disabled}
        onPress={(value) => field.onChange(toggled(value))}
      />
    </Labelled>
  );
}

export function SelectField<Typed extends FieldValues>({
  control,
  name,
  ...box
}: Bound<Typed> & Omit<SelectBoxProps, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <SelectBox {...box} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function DayField<Typed extends FieldValues>({
  control,
  name,
  ...labelled
}: Bound<Typed> & LabelledProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <DayBox {...labelled} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function CheckField<Typed extends FieldValues>({
  control,
  name,
  ...labelled
}: Bound<Typed> & LabelledProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Labelled {...labelled} hideLabel>
      <Touchable
        role="checkbox"
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
        style={styles.check}
      >
        <Icon name={field.value ? 'checkbox-marked' : 'checkbox-blank-outline'} />
        <AppText style={styles.checkLabel}>{labelled.label}</AppText>
      </Touchable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  check: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  checkLabel: { flex: 1 },
});
