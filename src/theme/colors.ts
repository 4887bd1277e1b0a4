export type ColorScheme = 'dark' | 'light';

/** Roles that sit on pictures and QR codes, which look the same in both themes. */
const FIXED_COLORS = {
  accent: '#E8845C',
  onAccent: '#1C1410',
  modelBackdrop: '#EFE6D8',
  onModelBackdrop: '#3A2518',
  onModelBackdropSecondary: '#6B5740',
  qrBackground: '#FFFFFF',
  qrForeground: '#1C1410',
  /** Behind controls over a camera feed or a picture, under the dark theme's text colors. */
  overlay: 'rgba(28, 20, 16, 0.78)',
};

const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#1C1410',
  surface: '#2A1F19',
  surfaceRaised: '#352A22',
  textPrimary: '#F5F0EB',
  textSecondary: '#B8A99A',
  accentText: '#E8845C',
  info: '#8DB8CC',
  success: '#86BF96',
  warning: '#F0C87A',
  danger: '#F59B93',
  infoSurface: '#252D30',
  successSurface: '#253023',
  warningSurface: '#3A2D17',
  dangerSurface: '#3F221E',
  border: 'rgba(245, 240, 235, 0.1)',
  borderStrong: 'rgba(245, 240, 235, 0.26)',
  glass: 'rgba(36, 26, 21, 0.9)',
  scrim: 'rgba(10, 6, 4, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export type Colors = typeof DARK_COLORS;
export type ColorRole = keyof Colors;

const LIGHT_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceRaised: '#F2E8D5',
  textPrimary: '#3A2518',
  textSecondary: '#6B5740',
  accentText: '#9C4523',
  info: '#355F73',
  success: '#386447',
  warning: '#7A5600',
  danger: '#A3312A',
  infoSurface: '#E4EDF0',
  successSurface: '#E3EEE0',
  warningSurface: '#FAECC8',
  dangerSurface: '#FAE4DF',
  border: 'rgba(58, 37, 24, 0.11)',
  borderStrong: 'rgba(58, 37, 24, 0.3)',
  glass: 'rgba(255, 253, 250, 0.88)',
  scrim: 'rgba(40, 26, 17, 0.5)',
  shadow: 'rgba(58, 37, 24, 0.16)',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };
