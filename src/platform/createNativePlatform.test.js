import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createFakePlatform} from '../testing/createFakePlatform';
import {createNativePlatform} from './createNativePlatform';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-device-info', () => ({
  getBuildNumber: () => '7',
  getModel: () => 'iPhone 16',
  getSystemName: () => 'iOS',
  getSystemVersion: () => '26.1',
  getVersion: () => '1.4.0',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'pt-BR'}, {languageTag: 'en-US'}],
  getNumberFormatSettings: () => ({decimalSeparator: ',', groupingSeparator: '.'}),
}));

it('has the same members as the fake platform', () => {
  expect(Object.keys(createNativePlatform())).toEqual(Object.keys(createFakePlatform()));
});

it('opens the database that holds the records of earlier versions', () => {
  createNativePlatform();

  expect(createAsyncStorage).toHaveBeenCalledWith('facetwise');
});

it('describes the app version and the device', () => {
  expect(createNativePlatform().deviceInfo).toEqual({
    appVersion: '1.4.0',
    buildNumber: '7',
    model: 'iPhone 16',
    systemName: 'iOS',
    systemVersion: '26.1',
  });
});

it("lists the phone's languages in order of preference", () => {
  expect(createNativePlatform().locale.getLanguageTags()).toEqual(['pt-BR', 'en-US']);
});

it("reads the decimal separator of the phone's region", () => {
  expect(createNativePlatform().locale.getDecimalSeparator()).toBe(',');
});
