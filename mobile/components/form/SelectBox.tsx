import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/locales';
import { color } from '@/styles/tokens';
import { Touchable } from '../buttons/Touchable';
import { PickDialog, type PickDialogProps } from '../dialogs/PickDialog';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { inputBox, Labelled, type LabelledProps } from './Labelled';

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
  const shown = chosen?.label ?? t('common.choose');
  return (
    <Labelled {...labelled}>
      <Touchable
        aria-label={`${labelled.label}: ${shown}`}
        onPress={() => setPicking(true)}
        style={[inputBox.box, !!labelled.error && inputBox.faulty]}
      >
        <AppText tone={chosen ? undefined : 'neutral'} numberOfLines={1} style={styles.shown}>
          {shown}
        </AppText>
        <Icon name="chevron-down" color={color.secondary} />
      </Touchable>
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

const styles = StyleSheet.create({ shown: { flex: 1 } });
