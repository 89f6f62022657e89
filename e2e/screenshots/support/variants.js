const REGULAR_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 320, height: 568};

const VARIANTS = {
  light: {locale: 'en-US', colorScheme: 'light', viewport: REGULAR_VIEWPORT, hasLongNames: false},
  dark: {locale: 'en-US', colorScheme: 'dark', viewport: REGULAR_VIEWPORT, hasLongNames: false},
  small: {locale: 'pt-BR', colorScheme: 'light', viewport: SMALL_VIEWPORT, hasLongNames: true},
};

module.exports = {VARIANTS};
