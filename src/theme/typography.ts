import type { TextStyle } from 'react-native';

export const fontAssets = {
  Cairo_400Regular: require('../../assets/fonts/Cairo-Regular.ttf'),
  Cairo_600SemiBold: require('../../assets/fonts/Cairo-SemiBold.ttf'),
  Cairo_700Bold: require('../../assets/fonts/Cairo-Bold.ttf'),
};

export const fontFamilies = {
  regular: 'Cairo_400Regular',
  semibold: 'Cairo_600SemiBold',
  bold: 'Cairo_700Bold',
} as const;

// iOS clips text whose line height is below the font's own 1.2 em.
export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 96, lineHeight: 116 },
  amount: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 30 },
  section: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 26 },
  cardTitle: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
