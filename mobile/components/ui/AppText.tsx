import type { ReactElement } from 'react';
import { I18nManager, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { color, font, fontSize, tones, type Tone } from '@/styles/tokens';

export interface AppTextProps extends TextProps {
  size?: keyof typeof fontSize;
  bold?: boolean;
  tone?: Tone;
  centred?: boolean;
  /** It is, or starts with, a name that someone typed, which may be in either language. */
  typed?: boolean;
}

/** How far the system's text size is followed. iOS goes past three times, where one word outgrows the screen. */
export const TEXT_GROWTH = 2;

// Cairo's own line is nearly twice its size. Below one and a half, Arabic marks are clipped.
const sizes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(fontSize).map(([name, px]): [string, TextStyle] => [
      name,
      { fontSize: px, lineHeight: Math.round(px * 1.5) },
    ]),
  ),
);

const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([name, { ink }]): [string, TextStyle] => [name, { color: ink }])),
);

export function AppText({ size = 'body', bold, tone, centred, typed, style, ...props }: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={TEXT_GROWTH}
      {...props}
      style={[
        styles.text,
        styles[direction().dir],
        sizes[size],
        bold && styles.bold,
        tone && inks[tone],
        centred && styles.centred,
        typed && styles.ownDirection,
        style,
      ]}
      {...direction()}
    />
  );
}

/** On the web each text would otherwise guess its own direction, and a Latin name would jump to the wrong side. */
export const direction = (): { dir: 'rtl' | 'ltr' } => ({ dir: I18nManager.isRTL ? 'rtl' : 'ltr' });

const styles = StyleSheet.create({
  // React Native reads `left` as the side where lines start.
  text: {
    color: color.text,
    fontFamily: font.regular,
    textAlign: 'left',
  },
  rtl: { writingDirection: 'rtl' },
  ltr: { writingDirection: 'ltr' },
  bold: { fontFamily: font.bold },
  centred: { textAlign: 'center' },
  ownDirection: process.env.EXPO_OS === 'web' ? ({ unicodeBidi: 'plaintext' } as TextStyle) : {},
});
