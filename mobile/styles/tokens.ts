export const color = {
  brand: '#0a7ea4',
  brandLight: '#88c8d8',
  brandDark: '#065d7a',
  brandWash: '#F3F9FA',
  brandTint: '#E6F2F6',
  text: '#11181C',
  secondary: '#5F676D',
  border: '#E1E3E5',
  outline: '#8B9297',
  input: '#F9F9F9',
  surface: '#FFFFFF',
  scrim: 'rgba(17, 24, 28, 0.5)',
} as const;

/** `fill` is for shapes. Text takes `ink`, which reads at 4.5:1 or more on white and on `tint`. */
export const tones = {
  brand: { fill: color.brand, tint: color.brandTint, ink: color.brandDark },
  neutral: { fill: color.outline, tint: '#EEF0F1', ink: color.secondary },
  success: { fill: '#4CAF50', tint: '#E8F5E9', ink: '#1F6B24' },
  warning: { fill: '#FFC107', tint: '#FFF4D1', ink: '#7A5200' },
  danger: { fill: '#F44336', tint: '#FDECEA', ink: '#B3261E' },
  info: { fill: '#2196F3', tint: '#E3F2FD', ink: '#0B5CAD' },
} as const;
export type Tone = keyof typeof tones;

/** Far apart, in the order of the listed product categories. Each ink reads at 4.5:1 or more on its tint. */
export const categoryColors = [
  { tint: '#E3F4E4', ink: '#1F6B24' },
  { tint: '#F1E9E0', ink: '#6B4A2B' },
  { tint: '#FDE7E5', ink: '#A8231B' },
  { tint: '#FFE9D2', ink: '#8F4300' },
  { tint: '#FFF6C7', ink: '#6B5600' },
  { tint: '#F3E5F7', ink: '#7B2C91' },
  { tint: '#FCE4F0', ink: '#A11B5C' },
  { tint: '#E3EEFD', ink: '#0B53A8' },
  { tint: '#E9EDEF', ink: '#3F4F58' },
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { card: 8, full: 999 } as const;
export const fontSize = { caption: 12, small: 14, body: 16, large: 18, section: 20, title: 24, display: 32 } as const;
export const font = { regular: 'Cairo_400Regular', bold: 'Cairo_700Bold' } as const;
export const size = { target: 48, icon: 24, smallIcon: 16, largeIcon: 48, dialog: 420, page: 720 } as const;
