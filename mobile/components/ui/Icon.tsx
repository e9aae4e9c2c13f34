import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { I18nManager, StyleSheet, Text, type TextStyle } from 'react-native';
import { color as colors, size as sizes } from '@/styles/tokens';
import type { IconName } from '@/utils/screenParts';

const POINTING = /^(chevron|arrow)-(left|right)$|^logout$/;

// The library's own component makes its styles at every draw, which a browser then compiles again.
const looks = new Map<string, TextStyle>();

function lookOf(fontSize: number, color: string): TextStyle {
  const key = fontSize + color;
  const fontFamily = MaterialCommunityIcons.getFontFamily();
  const look = looks.get(key) ?? StyleSheet.create({ glyph: { fontFamily, fontSize, color } }).glyph;
  looks.set(key, look);
  return look;
}

/** Decoration beside a label. An icon that points along the line is mirrored in Arabic. */
export function Icon({
  name,
  size = sizes.icon,
  color = colors.brand,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[lookOf(size, color), I18nManager.isRTL && POINTING.test(name) && styles.mirrored]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
