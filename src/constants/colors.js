const COMMON_COLORS = {
  primary: '#006EC2',
  danger: '#C9372C',
  onPrimary: '#FFFFFF',
  onAccent: '#1B1A1F',
  blue: '#579DFF',
  green: '#4BCE97',
  purple: '#9F8FEF',
  yellow: '#F5CD47',
  orange: '#FEA362',
  pink: '#F4769D',
  shadow: '#00000040',
  transparent: 'transparent',
};

/** Accents are fills under `onAccent` text. Each has a tint, such as `blueTint`, for use under `textPrimary`. */
export const ACCENT_NAMES = ['blue', 'green', 'purple', 'yellow', 'orange', 'pink'];

export const LIGHT_COLORS = {
  ...COMMON_COLORS,
  canvas: '#F1F2F3',
  surface: '#FFFFFF',
  border: '#E3E3ED',
  textPrimary: '#2E2929',
  textSecondary: '#5E5E5E',
  primaryText: '#006EC2',
  primaryTint: '#E6F1FA',
  input: '#F5F6FA',
  track: '#D7DCE0',
  successText: '#0B7A45',
  warningText: '#6B4E00',
  warningTint: '#FCF1CE',
  errorText: '#C9372C',
  errorTint: '#FFF1F0',
  purpleText: '#4B3AA8',
  backdrop: '#00000080',
  blueTint: '#D3E5FF',
  greenTint: '#D0F2E3',
  purpleTint: '#E6E2FB',
  yellowTint: '#FCF1CE',
  orangeTint: '#FFE6D5',
  pinkTint: '#FCDAE5',
};

export const DARK_COLORS = {
  ...COMMON_COLORS,
  canvas: '#040B11',
  surface: '#0D1B2A',
  border: '#35383F',
  textPrimary: '#EBEBF0',
  textSecondary: '#A4A4AD',
  primaryText: '#62B0F5',
  primaryTint: '#12304C',
  input: '#13263A',
  track: '#35465A',
  successText: '#4BCE97',
  warningText: '#F5CD47',
  warningTint: '#332910',
  errorText: '#F87168',
  errorTint: '#3A1D24',
  purpleText: '#C9C0FA',
  backdrop: '#000000B3',
  blueTint: '#213E64',
  greenTint: '#1E4B47',
  purpleTint: '#343A60',
  yellowTint: '#4C4B32',
  orangeTint: '#4E4039',
  pinkTint: '#4B3449',
};

export function getAccentName(index) {
  return ACCENT_NAMES[index % ACCENT_NAMES.length];
}

const SERIES_COLORS = ['primaryText', 'orange', 'green', 'purple', 'pink', 'yellow'];

/** Returns the color of the series `index` in a chart that compares evaluations. */
export function getSeriesColor(index) {
  return SERIES_COLORS[index % SERIES_COLORS.length];
}
