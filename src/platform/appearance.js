import {Appearance} from 'react-native';

/** Applies `system`, `light` or `dark` to what the system draws: the keyboard, share sheet and pickers. */
function setOverride(appearanceSetting) {
  Appearance.setColorScheme(appearanceSetting === 'system' ? 'unspecified' : appearanceSetting);
}

export const appearance = {setOverride};
