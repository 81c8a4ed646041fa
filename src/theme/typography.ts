import type { TextStyle } from 'react-native';

/** PostScript names. Setting `fontWeight` too makes Android use the system font. */
export const fonts = {
  regular: 'Metropolis-Regular',
  medium: 'Metropolis-Medium',
  semiBold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
  extraBold: 'Metropolis-ExtraBold',
} as const;

export type FontWeightName = keyof typeof fonts;

export const MAX_FONT_SCALE = 1.3;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  textTransform?: TextStyle['textTransform'];
}

function createTypeStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeightName,
  letterSpacing = 0,
): TypeStyle {
  return { fontFamily: fonts[weight], fontSize, lineHeight, letterSpacing };
}

export const typography = {
  score: createTypeStyle(64, 64, 'extraBold', -2),
  display: createTypeStyle(34, 40, 'extraBold', -1),
  title: createTypeStyle(28, 32, 'extraBold', -0.7),
  subtitle: createTypeStyle(22, 28, 'bold', -0.4),
  headline: createTypeStyle(17, 24, 'bold', -0.2),
  button: createTypeStyle(16, 20, 'bold', -0.1),
  reading: createTypeStyle(16, 26, 'regular'),
  body: createTypeStyle(15, 22, 'regular'),
  bodySecondary: createTypeStyle(15, 22, 'medium'),
  bodyStrong: createTypeStyle(15, 20, 'semiBold', -0.1),
  label: createTypeStyle(14, 20, 'semiBold'),
  caption: createTypeStyle(13, 18, 'medium'),
  badge: createTypeStyle(12, 16, 'semiBold'),
  micro: createTypeStyle(11, 14, 'semiBold'),
  overline: {
    ...createTypeStyle(11, 14, 'bold', 0.9),
    textTransform: 'uppercase',
  },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;
