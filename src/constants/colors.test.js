import {BUTTON_VARIANTS} from '../components/buttons/Button';
import {CHIP_TONES} from '../components/chips/Chip';
import {BANNER_TONES} from '../components/feedback/Banner';
import {NOTICE_TONES} from '../components/feedback/Notice';
import {ACCENT_NAMES, DARK_COLORS, LIGHT_COLORS} from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => ({foreground, background})));
}

const TEXT_PAIRS = [
  ...listPairs(
    ['textPrimary', 'textSecondary', 'primaryText', 'successText', 'errorText'],
    ['canvas', 'surface', 'input'],
  ),
  ...listPairs(['textPrimary', 'textSecondary', 'primaryText'], ['primaryTint']),
  ...listPairs(['onAccent'], ACCENT_NAMES),
  ...listPairs(['textPrimary'], [...ACCENT_NAMES.map(name => `${name}Tint`), 'warningTint', 'errorTint']),
  ...[BUTTON_VARIANTS, CHIP_TONES, BANNER_TONES, NOTICE_TONES].flatMap(Object.values),
];

/** The relative luminance of WCAG 2 for a `#RRGGBB` `color`. */
function calculateLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('calculates a contrast ratio of 4.48 for #777777 on white', () => {
  expect(calculateContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

it('defines the same tokens in both palettes', () => {
  expect(Object.keys(DARK_COLORS)).toEqual(Object.keys(LIGHT_COLORS));
});

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('has no text pair under 4.5:1 in the %s palette', (_paletteName, colors) => {
  const lowContrastPairs = TEXT_PAIRS.filter(
    ({foreground, background}) =>
      calculateContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
  );
  expect(lowContrastPairs).toEqual([]);
});
