import type { TextStyle } from 'react-native';

// Weights are named families: on Android a numeric weight on a custom family selects Roboto.
const regular = 'Inter_400Regular';
const semibold = 'Inter_600SemiBold';
const bold = 'Inter_700Bold';
const extraBold = 'Inter_800ExtraBold';

export const typography = {
  tabTitle: { fontFamily: extraBold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  pageTitle: { fontFamily: bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  section: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  readingWord: { fontFamily: bold, fontSize: 48, lineHeight: 62, letterSpacing: -0.6 },
  readingSentence: { fontFamily: bold, fontSize: 32, lineHeight: 46, letterSpacing: -0.4 },
  readingParagraph: { fontFamily: bold, fontSize: 22, lineHeight: 34 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const semiboldSystemFont = { fontFamily: undefined, fontWeight: '600', letterSpacing: 0 } as const;

/**
 * Returns the style of a variant. Inter has no Chinese glyphs and a fallback font does not inherit
 * the weight of a named family, so weighted Chinese text is set in the system font.
 */
export function getTextStyle(variant: TextVariant, hasChinese: boolean): TextStyle {
  const style = typography[variant];
  return hasChinese && style.fontFamily !== regular ? { ...style, ...semiboldSystemFont } : style;
}
