import { getLocales } from 'expo-localization';
import { createContext, useContext, useState, type ComponentType, type ReactElement, type Ref } from 'react';
import { I18nManager, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { t } from '@/locales';
import { color, font, fontSize, size, space } from '@/styles/tokens';
import { AppText, TEXT_GROWTH } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { inputBox, Labelled, type LabelledProps } from './Labelled';

export type TextBoxProps = LabelledProps & TextInputProps & { suffix?: string; icon?: IconName; ref?: Ref<TextInput> };

/** A bottom sheet needs its own kind of input to stay above the keyboard. */
export const InputKind = createContext<ComponentType<TextInputProps & { ref?: Ref<TextInput> }>>(TextInput);

/** Where the comma is the decimal mark, iOS's keypad has no point, and 1,255 kg would be refused as ambiguous. */
function withPoint(typed: string): string {
  return /^[^.,]*,[^.,]*$/.test(typed) && getLocales()[0].decimalSeparator === ',' ? typed.replace(',', '.') : typed;
}

export function TextBox({
  label,
  required,
  hint,
  error,
  grow,
  hideLabel,
  suffix,
  icon,
  onBlur,
  onFocus,
  ...input
}: TextBoxProps): ReactElement {
  const Input = useContext(InputKind);
  const [focused, setFocused] = useState(false);
  return (
    <Labelled {...{ label, required, hint, error, grow, hideLabel }}>
      <View style={[inputBox.box, focused && inputBox.focused, !!error && inputBox.faulty]}>
        {icon && <Icon name={icon} color={color.secondary} />}
        <Input
          aria-label={label}
          placeholderTextColor={color.secondary}
          maxFontSizeMultiplier={TEXT_GROWTH}
          {...input}
          onChangeText={(text) => input.onChangeText?.(input.inputMode === 'decimal' ? withPoint(text) : text)}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {suffix && (
          <AppText size="small" tone="neutral">
            {suffix}
          </AppText>
        )}
      </View>
    </Labelled>
  );
}

export function SearchBox(props: Pick<TextBoxProps, 'value' | 'onChangeText'> & Partial<TextBoxProps>): ReactElement {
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
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingVertical: 0,
    color: color.text,
    fontFamily: font.regular,
    fontSize: fontSize.body,
    outlineWidth: 0,
    outlineStyle: 'solid',
    // Unlike text, an input's alignment is not mirrored on phones.
    textAlign: process.env.EXPO_OS !== 'web' && I18nManager.isRTL ? 'right' : 'left',
    writingDirection: I18nManager.isRTL ? 'rtl' : 'ltr',
  },
  multiline: { minHeight: size.target + space.xxl, paddingVertical: space.sm, textAlignVertical: 'top' },
});
