import type {TextStyle} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {small: 8, tile: 16, card: 24, pill: 999} as const;

export const sizes = {touchTarget: 44, button: 48, largeButton: 60} as const;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

/** Each weight is its own family, because Android does not map `fontWeight` to font files. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
} as const;

export const typography = {
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
  captionStrong: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 18},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 21},
  heading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24},
  title: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26},
  figure: {fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 30},
  display: {fontFamily: fonts.semiBold, fontSize: 42, lineHeight: 52},
  hero: {fontFamily: fonts.semiBold, fontSize: 72, lineHeight: 86},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
