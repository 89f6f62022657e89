export const ROSTER_SCREENS = {};
