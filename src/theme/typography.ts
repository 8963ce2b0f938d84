import type { TextStyle } from 'react-native';

/** PostScript names, which select the same bundled font on iOS and Android. */
export const fonts = {
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifSemiBold: 'Literata-SemiBold',
  sans: 'Onest-Regular',
  sansMedium: 'Onest-Medium',
  sansSemiBold: 'Onest-SemiBold',
} as const;

export const typography = {
  // Without the padding, iOS clips the marks of Й and Ё on the first line.
  display: {
    fontFamily: fonts.serifSemiBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.4,
    paddingTop: 3,
  },
  displayItalic: { fontFamily: fonts.serifItalic, fontSize: 28, lineHeight: 36 },
  headline: { fontFamily: fonts.serifSemiBold, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: fonts.serifSemiBold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.serifSemiBold, fontSize: 17, lineHeight: 23 },
  sceneHeading: {
    fontFamily: fonts.serifSemiBold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.4,
  },
  scene: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 28 },
  sceneItalic: { fontFamily: fonts.serifItalic, fontSize: 18, lineHeight: 28 },
  prose: { fontFamily: fonts.serif, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.sansSemiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 19 },
  labelStrong: { fontFamily: fonts.sansSemiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.sans, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.sansSemiBold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
