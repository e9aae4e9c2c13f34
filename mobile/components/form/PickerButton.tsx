import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { color } from '@/styles/tokens';
import type { IconName } from '@/utils/screenParts';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { inputBox, type LabelledProps } from './Labelled';

interface PickerButtonProps extends Pick<LabelledProps, 'label' | 'error'> {
  /** What is chosen, in words. */
  chosen: string | undefined;
  icon: IconName;
  numberOfLines?: number;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, error, chosen, icon, numberOfLines, onPress }: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const shown = chosen ?? t('common.choose');
  return (
    <Touchable aria-label={`${label}: ${shown}`} onPress={onPress} style={[inputBox.box, !!error && inputBox.faulty]}>
      <AppText
        typed
        tone={chosen === undefined ? 'neutral' : undefined}
        numberOfLines={numberOfLines}
        style={styles.shown}
      >
        {shown}
      </AppText>
      <Icon name={icon} color={color.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 } });
