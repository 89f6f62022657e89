import appSettings from '../../appSettings.json';
import {getSettings} from './settings';

it('a release build uses appSettings.json unchanged', () => {
  expect(getSettings({isDebugBuild: false})).toEqual(appSettings);
});

it('a debug build uses the dev API', () => {
  expect(getSettings({isDebugBuild: true}).apiUrl).toBe('http://localhost:3000');
});
