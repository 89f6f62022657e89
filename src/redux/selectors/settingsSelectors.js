export function selectSettings(state) {
  return state.settings;
}

/** Returns the language in effect: the user's choice, or the phone's while the setting is `system`. */
export function selectLanguage(state) {
  return state.settings.language === 'system' ? state.device.language : state.settings.language;
}
