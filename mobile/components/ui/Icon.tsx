import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { I18nManager, StyleSheet } from 'react-native';
import { color as colors, size as sizes } from '@/styles/tokens';
import type { IconName } from '@/utils/screenParts';

const POINTING = /^(chevron|arrow)-(left|right)$|^logout$/;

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
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color}
      aria-hidden
      style={I18nManager.isRTL && POINTING.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
