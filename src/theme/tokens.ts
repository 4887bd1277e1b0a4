import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radius = { small: 8, button: 12, card: 16, sheet: 24, pill: 999 } as const;

export const durationMs = { fast: 150, medium: 250 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Weight is chosen by family: `fontWeight` on a custom font selects the system font on Android. */
export const fontFamily = {
  serif: 'PlayfairDisplay_600SemiBold',
  sans: 'SourceSans3_400Regular',
  sansStrong: 'SourceSans3_600SemiBold',
} as const;

const serif = { fontFamily: fontFamily.serif, fontVariant: ['lining-nums'] } satisfies TextStyle;

export const typography = {
  display: { ...serif, fontSize: 34, lineHeight: 42, letterSpacing: -0.3 },
  title: { ...serif, fontSize: 26, lineHeight: 33 },
  heading: { ...serif, fontSize: 21, lineHeight: 27 },
  bodyLarge: { fontFamily: fontFamily.sans, fontSize: 17, lineHeight: 24 },
  bodyLargeStrong: { fontFamily: fontFamily.sansStrong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamily.sans, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamily.sansStrong, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamily.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.sansStrong, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamily.sansStrong,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
