// One family per weight and no `fontWeight`: Android resolves a font by file name and iOS by PostScript name.
const POPPINS_SEMIBOLD = 'Poppins-SemiBold';
const POPPINS_MEDIUM = 'Poppins-Medium';
const NUNITO_REGULAR = 'Nunito-Regular';
const NUNITO_BOLD = 'Nunito-Bold';

export const TEXT_VARIANTS = {
  display: {fontFamily: POPPINS_SEMIBOLD, fontSize: 44, lineHeight: 56},
  number: {fontFamily: POPPINS_SEMIBOLD, fontSize: 28, lineHeight: 38},
  headline: {fontFamily: POPPINS_SEMIBOLD, fontSize: 24, lineHeight: 33},
  title: {fontFamily: POPPINS_SEMIBOLD, fontSize: 20, lineHeight: 28},
  subtitle: {fontFamily: POPPINS_SEMIBOLD, fontSize: 17, lineHeight: 24},
  heading: {fontFamily: POPPINS_SEMIBOLD, fontSize: 15, lineHeight: 21},
  labelStrong: {fontFamily: POPPINS_SEMIBOLD, fontSize: 14, lineHeight: 20},
  label: {fontFamily: POPPINS_MEDIUM, fontSize: 14, lineHeight: 20},
  link: {fontFamily: POPPINS_SEMIBOLD, fontSize: 13, lineHeight: 19},
  control: {fontFamily: POPPINS_MEDIUM, fontSize: 13, lineHeight: 19},
  chip: {fontFamily: POPPINS_SEMIBOLD, fontSize: 12, lineHeight: 18},
  tab: {fontFamily: POPPINS_MEDIUM, fontSize: 12, lineHeight: 18},
  body: {fontFamily: NUNITO_REGULAR, fontSize: 15, lineHeight: 22},
  bodyStrong: {fontFamily: NUNITO_BOLD, fontSize: 15, lineHeight: 22},
  caption: {fontFamily: NUNITO_REGULAR, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: NUNITO_BOLD, fontSize: 13, lineHeight: 18},
  axis: {fontFamily: NUNITO_REGULAR, fontSize: 11, lineHeight: 16},
};

/** Has no `lineHeight`, which misaligns a single-line TextInput on iOS. */
export const INPUT_FONT = {fontFamily: NUNITO_REGULAR, fontSize: 15};

/** `maxFontSizeMultiplier` for text in a container of fixed size, such as an avatar or a tab. */
export const COMPACT_MAX_FONT_SCALE = 1.15;

/** `maxFontSizeMultiplier` for text that does not scroll, such as a header, and so takes height from the content. */
export const BAR_MAX_FONT_SCALE = 1.25;
