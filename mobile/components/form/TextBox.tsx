import { getLocales } from 'expo-localization';
import { createContext, memo, useContext, type ComponentType, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, type TextInputSubmitEditingEvent } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { noteUse } from '@/services/core/idleLock';
import { color, fontSize, size, space } from '@/styles/tokens';
import type { IconName } from '@/utils/screenParts';
import { Row } from '../layout/Row';
import { AppText, direction, TEXT_GROWTH } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Labelled, type LabelledProps } from './Labelled';

export type TextBoxProps = LabelledProps &
  Omit<TextInputProps, 'selectionColor' | 'cursorColor'> & { suffix?: string; icon?: IconName; ref?: Ref<TextInput> };

/** A bottom sheet needs its own kind of input to stay above the keyboard. */
export const InputKind = createContext<ComponentType<TextInputProps & { ref?: Ref<TextInput> }>>(TextInput);

/** Where the comma is the decimal mark, iOS's keypad has no point, and 1,255 kg would be refused as ambiguous. */
function withPoint(typed: string): string {
  return /^[^.,]*,[^.,]*$/.test(typed) && getLocales()[0].decimalSeparator === ',' ? typed.replace(',', '.') : typed;
}

// Paper would animate a floating label on every key, though the label stands above the field.
const STILL = { animation: { scale: 0 } };

const Box = memo(function Box({
  label,
  required,
  hint,
  error,
  grow,
  hideLabel,
  suffix,
  icon,
  ...input
}: TextBoxProps): ReactElement {
  const Input = useContext(InputKind);
  return (
    <Labelled {...{ label, required, hint, error, grow, hideLabel }}>
      <PaperInput
        mode="outlined"
        dense
        theme={STILL}
        error={!!error}
        aria-label={label}
        maxFontSizeMultiplier={TEXT_GROWTH}
        {...input}
        style={styles.box}
        contentStyle={[styles.input, styles[direction().dir], input.multiline && styles.multiline]}
        // Paper's own affix hides while the field is empty, which is when the unit matters most.
        render={({ onLayout: _forFloatingLabel, ...props }) => (
          // In a browser this is a form of its own. Otherwise autofill reads every field on the screen at each key.
          <Row role="form" style={styles.parts}>
            {icon && <Icon name={icon} color={color.secondary} />}
            <Input {...props} />
            {suffix && (
              <AppText size="small" tone="neutral">
                {suffix}
              </AppText>
            )}
          </Row>
        )}
      />
    </Labelled>
  );
});

/** Its handlers keep their identity, so a key in one field of a form draws no other. */
export function TextBox({ onChangeText, onSubmitEditing, ...box }: TextBoxProps): ReactElement {
  return (
    <Box
      {...box}
      onChangeText={useLatestCallback((text: string) => {
        noteUse();
        onChangeText?.(box.inputMode === 'decimal' ? withPoint(text) : text);
      })}
      onSubmitEditing={useLatestCallback((event: TextInputSubmitEditingEvent) => onSubmitEditing?.(event))}
    />
  );
}

export function SearchBox(props: Pick<TextBoxProps, 'value' | 'onChangeText'> & Partial<TextBoxProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      label={t('common.search')}
      placeholder={t('common.search')}
      hideLabel
      icon="magnify"
      autoCorrect={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: color.input, fontSize: fontSize.body },
  parts: { paddingHorizontal: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    // It grows with the system's text, where Paper's height is fixed.
    height: 'auto',
    minHeight: size.target,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: 0,
  },
  // Unlike text, an input's alignment is not mirrored on phones.
  rtl: { textAlign: process.env.EXPO_OS === 'web' ? 'left' : 'right', writingDirection: 'rtl' },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  multiline: { minHeight: size.target + space.xxl, paddingTop: space.sm, paddingBottom: space.sm },
});
