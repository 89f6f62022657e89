import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.facetwise.app.session';
const USERNAME = 'session';

async function readToken() {
  const credentials = await getGenericPassword({service: SERVICE});
  return credentials ? credentials.password : null;
}

async function writeToken(token) {
  const result = await setGenericPassword(USERNAME, token, {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // The other current Android ciphers need the biometric permission.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`keychain did not store the token for service "${SERVICE}"`);
  }
}

async function clearToken() {
  await resetGenericPassword({service: SERVICE});
}

export const tokenStorage = {readToken, writeToken, clearToken};
