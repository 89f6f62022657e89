export const SPACING = {none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADIUS = {chip: 6, control: 10, card: 12, sheet: 24, round: 999};

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const DISC_SIZE = 40;
export const ADD_BUTTON_SIZE = 56;
export const HEADER_BORDER_WIDTH = 1;
