export const RESULT_SCREENS = {};
