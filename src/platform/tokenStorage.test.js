import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: jest.fn(async ({service}) => credentialsByService.get(service) ?? false),
    resetGenericPassword: async ({service}) => credentialsByService.delete(service),
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      credentialsByService.set(service, {username, password});
      return {service};
    }),
  };
});

it('reads the token that was written', async () => {
  await tokenStorage.writeToken('token');

  expect(await tokenStorage.readToken()).toBe('token');
});

it('reads null after the token is cleared', async () => {
  await tokenStorage.writeToken('token');
  await tokenStorage.clearToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it('uses a keychain class that no backup moves to another device', async () => {
  await tokenStorage.writeToken('token');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toMatch(/ThisDeviceOnly$/);
});

it('rejects when the keychain resolves a write with false', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStorage.writeToken('token')).rejects.toThrow('did not store the token');
});

it('rejects when the keychain cannot be read', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  await expect(tokenStorage.readToken()).rejects.toThrow('E_CRYPTO_FAILED');
});
