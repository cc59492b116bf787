import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { tile: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const SCREEN_MARGIN = spacing.xl;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;

export const fonts = {
  display: 'Fraunces_600SemiBold',
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const typography = {
  verdict: { fontFamily: fonts.display, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fonts.display, fontSize: 30, lineHeight: 37 },
  subtitle: { fontFamily: fonts.display, fontSize: 25, lineHeight: 31 },
  section: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25 },
  button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
