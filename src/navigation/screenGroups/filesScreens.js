export const FILES_SCREENS = {};
