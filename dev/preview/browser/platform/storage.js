import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** In a browser, AsyncStorage keeps one IndexedDB database per name. */
export function createStorage(phoneName) {
  return createAsyncStorage(`facetwise:${phoneName}`);
}

export function createTokenStorage(phoneName) {
  const key = `facetwise:${phoneName}:token`;
  return {
    readToken: async () => localStorage.getItem(key),
    writeToken: async token => localStorage.setItem(key, token),
    clearToken: async () => localStorage.removeItem(key),
  };
}
