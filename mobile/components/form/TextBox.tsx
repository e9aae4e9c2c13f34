import { getLocales } from 'expo-localization';
import {
  createContext,
  memo,
  useContext,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextInputSubmitEditingEvent,
  type ViewStyle,
} from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';
import { noteUse } from '@/services/core/idleLock';
import { laidOutAlone } from '@/styles/longForm';
import { color, font, fontSize, radius, size, space, tones } from '@/styles/tokens';
import type { IconName } from '@/utils/screenParts';
import { AppText, direction, TEXT_GROWTH } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Labelled, type LabelledProps } from './Labelled';

export type TextBoxProps = LabelledProps &
  Omit<TextInputProps, 'selectionColor' | 'cursorColor'> & { suffix?: string; icon?: IconName; ref?: Ref<TextInput> };

type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A bottom sheet needs its own kind of input to stay above the keyboard. */
export const InputKind = createContext<InputComponent>(TextInput);

/** Where the comma is the decimal mark, iOS's keypad has no point, and 1,255 kg would be refused as ambiguous. */
function withPoint(typed: string): string {
  return /^[^.,]*,[^.,]*$/.test(typed) && getLocales()[0].decimalSeparator === ',' ? typed.replace(',', '.') : typed;
}

// Paper would animate a floating label on every key, though the label stands above the field.
const STILL = { animation: { scale: 0 } };

type PartsProps = Pick<TextBoxProps, 'suffix' | 'icon'> & {
  input: ComponentProps<InputComponent>;
  frame?: StyleProp<ViewStyle>;
};

/** The input between its icon and its unit. */
function Parts({ icon, suffix, input, frame }: PartsProps): ReactElement {
  const Input = useContext(InputKind);
  return (
    // In a browser this is a form of its own. Otherwise autofill reads every field on the screen at each key.
    <View role="form" style={[styles.parts, frame]}>
      {icon && <Icon name={icon} color={color.secondary} />}
      <View style={styles.typing}>
        <Input {...input} />
      </View>
      {suffix && <Suffix suffix={suffix} />}
    </View>
  );
}

const Suffix = memo(function Suffix({ suffix }: { suffix: string }): ReactElement {
  return (
    <AppText size="small" tone="neutral">
      {suffix}
    </AppText>
  );
});

type FieldProps = Omit<TextBoxProps, keyof LabelledProps> & { faulty: boolean };

function PaperField({ suffix, icon, faulty, style, ...input }: FieldProps): ReactElement {
  return (
    <PaperInput
      mode="outlined"
      dense
      theme={STILL}
      error={faulty}
      {...input}
      style={styles.box}
      contentStyle={style}
      // Paper's own affix hides while the field is empty, which is when the unit matters most.
      render={({ onLayout: _forFloatingLabel, ...given }) => <Parts {...{ icon, suffix }} input={given} />}
    />
  );
}

/** Looks as Paper's does, at a fraction of the work, for a sheet that may have hundreds. */
function SheetField({ suffix, icon, faulty, style, onFocus, onBlur, ...given }: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const input: PartsProps['input'] = {
    ...given,
    style: [styles.plainText, style],
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
  };
  return (
    <Parts {...{ icon, suffix, input }} frame={[styles.plain, focused && styles.focused, faulty && styles.faulty]} />
  );
}

const Box = memo(function Box({ label, required, hint, error, grow, hideLabel, ...input }: TextBoxProps): ReactElement {
  // A figure without a label of its own is a cell in a row.
  const Field = hideLabel && !input.icon && input.inputMode ? SheetField : PaperField;
  return (
    <Labelled {...{ label, required, hint, error, grow, hideLabel }}>
      <Field
        faulty={!!error}
        aria-label={label}
        maxFontSizeMultiplier={TEXT_GROWTH}
        {...input}
        style={[styles.input, styles[direction().dir], input.multiline && styles.multiline]}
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

/** An outline takes no room, so the rows stay still. */
function thickened(ink: string): ViewStyle {
  return { borderColor: ink, outlineColor: ink, outlineStyle: 'solid', outlineWidth: 1 };
}

const styles = StyleSheet.create({
  box: { backgroundColor: color.input, fontSize: fontSize.body },
  parts: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  plain: { borderWidth: 1, borderColor: color.outline, borderRadius: radius.card, backgroundColor: color.input },
  focused: thickened(color.brand),
  faulty: thickened(tones.danger.ink),
  plainText: {
    fontFamily: font.regular,
    fontSize: fontSize.body,
    color: color.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  typing: { flex: 1, minWidth: 0, ...laidOutAlone.parent },
  input: {
    ...laidOutAlone.input,
    width: '100%',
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
