import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { color, font, radius, tones } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  // Paper multiplies this by five for buttons.
  roundness: radius.card / 5,
  // Letter spacing would break the joins of Arabic.
  fonts: configureFonts({ config: { fontFamily: font.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: color.brand,
    onPrimary: color.surface,
    primaryContainer: color.brandTint,
    onPrimaryContainer: color.brandDark,
    secondaryContainer: color.brandTint,
    onSecondaryContainer: color.brandDark,
    background: color.surface,
    surface: color.surface,
    onSurface: color.text,
    surfaceVariant: color.input,
    onSurfaceVariant: color.secondary,
    outline: color.outline,
    outlineVariant: color.border,
    error: tones.danger.ink,
    backdrop: color.scrim,
    elevation: {
      ...MD3LightTheme.colors.elevation,
      level1: color.surface,
      level2: color.surface,
      level3: color.surface,
    },
  },
};
