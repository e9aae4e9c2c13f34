import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { color, font, radius, tones } from './tokens';

// Imported as MD3LightTheme, the same theme is unknown to Paper's Babel plugin and brings in all of Paper.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  roundness: radius.card,
  // Letter spacing would break the joins of Arabic.
  fonts: configureFonts({ config: { fontFamily: font.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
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
      ...DefaultTheme.colors.elevation,
      level1: color.surface,
      level2: color.surface,
      level3: color.surface,
    },
  },
};
