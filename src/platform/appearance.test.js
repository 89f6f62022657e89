import {Appearance} from 'react-native';
import {appearance} from './appearance';

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('the setting "%s" sets the color scheme "%s"', (appearanceSetting, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setOverride(appearanceSetting);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
