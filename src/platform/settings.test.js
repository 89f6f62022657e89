import appSettings from '../../appSettings.json';
import {getSettings} from './settings';

test('a release build uses appSettings.json unchanged', () => {
  expect(getSettings({isDebugBuild: false})).toEqual(appSettings);
});

test('a debug build uses the dev API', () => {
  expect(getSettings({isDebugBuild: true}).apiUrl).toBe('http://localhost:3000');
});
