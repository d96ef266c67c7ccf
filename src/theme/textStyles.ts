import type { TextStyle } from 'react-native';

export const FONT_NAME_BY_WEIGHT = {
  regular: 'PretendardStd-Regular',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
} as const;

export const TEXT_STYLES = {
  figure: { fontFamily: FONT_NAME_BY_WEIGHT.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  display: {
    fontFamily: FONT_NAME_BY_WEIGHT.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: FONT_NAME_BY_WEIGHT.bold,
    fontSize: 19,
    lineHeight: 25,
    letterSpacing: -0.2,
  },
  heading: { fontFamily: FONT_NAME_BY_WEIGHT.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_NAME_BY_WEIGHT.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_NAME_BY_WEIGHT.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_NAME_BY_WEIGHT.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_NAME_BY_WEIGHT.semibold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT_NAME_BY_WEIGHT.semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text follows the system size up to this factor. */
export const MAX_FONT_SCALE = 2;

/** The limit for text in a row of fixed cells, such as the seven days of a week. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
