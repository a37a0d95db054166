import type { TextStyle } from 'react-native';

export const fontFamilies = {
  serif: 'Fraunces_600SemiBold',
  serifItalic: 'Fraunces_400Regular_Italic',
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
};

export type FontName = keyof typeof fontFamilies;

function createTextStyle(font: FontName, fontSize: number, lineHeight: number, letterSpacing = 0) {
  return { fontFamily: fontFamilies[font], fontSize, lineHeight, letterSpacing };
}

export const typography = {
  display: createTextStyle('serif', 32, 38, -0.6),
  title: createTextStyle('serif', 26, 32, -0.4),
  heading: createTextStyle('serif', 20, 26, -0.2),
  cardTitle: createTextStyle('serif', 16, 20, -0.2),
  quote: createTextStyle('serifItalic', 17, 22),
  cookStep: createTextStyle('medium', 32, 40, -0.6),
  timer: { ...createTextStyle('semibold', 26, 32, -1.2), fontVariant: ['tabular-nums'] },
  code: createTextStyle('bold', 36, 44, 5),
  body: createTextStyle('regular', 16, 22),
  label: createTextStyle('semibold', 16, 22),
  small: createTextStyle('regular', 14, 20),
  caption: createTextStyle('regular', 13, 18),
  micro: createTextStyle('semibold', 12, 16),
  overline: { ...createTextStyle('bold', 11, 16, 1.1), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
