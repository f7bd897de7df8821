import type { TextStyle } from 'react-native';

export const SPACING = { gutter: 20, gap: 12, card: 16 };
export const RADII = { field: 14, banner: 16, card: 20, sheet: 28, pill: 999 };
export const SIZES = {
  button: 54,
  compactButton: 44,
  field: 52,
  touchTarget: 48,
  maxContentWidth: 640,
};

/** One family for each weight, because Android does not select a bundled font by `fontWeight`. */
export const FONTS = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  semibold: 'NotoSans-SemiBold',
  bold: 'NotoSans-Bold',
};
export type FontWeight = keyof typeof FONTS;

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontFamily: FONTS.bold, letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontFamily: FONTS.bold, letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 23, fontFamily: FONTS.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  secondary: { fontSize: 14, lineHeight: 19, fontFamily: FONTS.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.medium },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;
