import type { ColorRole } from '@/theme/colors';

export type Tone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, ColorRole> = {
  neutral: 'textSecondary',
  accent: 'accentText',
  info: 'info',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
};

export const TONE_SURFACES: Record<Tone, ColorRole> = {
  neutral: 'surfaceRaised',
  accent: 'surfaceRaised',
  info: 'infoSurface',
  success: 'successSurface',
  warning: 'warningSurface',
  danger: 'dangerSurface',
};
