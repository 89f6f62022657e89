import {View} from 'react-native';
import {createFakeStorage} from './createFakeStorage';

function createFakeTokenStorage(initialToken) {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

function createFakeConnectivity(isInitiallyOnline) {
  const listeners = new Set();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    isOnline: () => isCurrentlyOnline,
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

function createFakeSharing() {
  const sharedFiles = [];
  const sharedPdfs = [];
  const sharedTexts = [];
  return {
    sharedFiles,
    sharedPdfs,
    sharedTexts,
    shareFiles: jest.fn(async ({files, subject}) => {
      for (const {name, mimeType, textChunks} of files) {
        sharedFiles.push({name, mimeType, text: textChunks.join(''), subject});
      }
      return {isCancelled: false};
    }),
    sharePdf: jest.fn(async ({name, html, subject}) => {
      sharedPdfs.push({name, html, subject});
      return {isCancelled: false};
    }),
    shareText: jest.fn(async message => {
      sharedTexts.push(message);
    }),
    deleteOldFiles: jest.fn(async () => {}),
  };
}

function createFakeFilePicker() {
  let nextFile = null;
  return {
    /** `content` is a string (stored as UTF-8) or bytes. Without a next file, pickFile is cancelled. */
    setNextFile({name, content = '', byteCount}) {
      const bytes = Uint8Array.from(Buffer.from(content));
      nextFile = {name, bytes, byteCount: byteCount ?? bytes.length};
    },
    pickFile: jest.fn(async ({maxByteCount}) => {
      const file = nextFile;
      nextFile = null;
      return file?.byteCount > maxByteCount ? {...file, bytes: null} : file;
    }),
  };
}

function createFakeLinks() {
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: jest.fn(async url => {
      openedUrls.push(url);
    }),
  };
}

/** A test picks a date with `fireEvent(screen.getByTestId('date-picker'), 'dateChange', date)`. */
function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/**
 * The whole `platform` object, in memory. The functions of `sharing`, `filePicker` and `links` are Jest mocks,
 * so `mockResolvedValueOnce` and `mockRejectedValueOnce` simulate a cancellation or a failure.
 */
export function createFakePlatform({
  isOnline = true,
  token = null,
  languageTags = ['en-US'],
  decimalSeparator = '.',
  apiUrl = 'https://api.facetwise.example',
  ...overrides
} = {}) {
  return {
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(token),
    connectivity: createFakeConnectivity(isOnline),
    sharing: createFakeSharing(),
    filePicker: createFakeFilePicker(),
    deviceInfo: {
      appVersion: '1.2.3',
      buildNumber: '45',
      model: 'Pixel 8',
      systemName: 'Android',
      systemVersion: '15',
    },
    locale: {getLanguageTags: () => languageTags, getDecimalSeparator: () => decimalSeparator},
    links: createFakeLinks(),
    appearance: {setOverride: jest.fn()},
    DatePicker: FakeDatePicker,
    settings: {apiUrl, supportEmail: 'support@facetwise.example', websiteUrl: 'https://facetwise.example'},
    ...overrides,
  };
}
