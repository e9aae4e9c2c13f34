import { useState, type ReactElement } from 'react';
import { PickDialog, type PickDialogProps } from '../dialogs/PickDialog';
import { Labelled, type LabelledProps } from './Labelled';
import { PickerButton } from './PickerButton';

export interface SelectBoxProps extends LabelledProps, Pick<PickDialogProps, 'options' | 'onAdd' | 'emptyMessage'> {
  value: string | null;
  onChange(value: string): void;
}

/** One of many, chosen from a list that can be searched. */
export function SelectBox({
  value,
  onChange,
  options,
  onAdd,
  emptyMessage,
  ...labelled
}: SelectBoxProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Labelled {...labelled}>
      <PickerButton
        {...labelled}
        chosen={chosen?.label}
        icon="chevron-down"
        numberOfLines={1}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickDialog
          title={labelled.label}
          {...{ options, onAdd, emptyMessage }}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}
