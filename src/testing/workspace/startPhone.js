import {loadStore} from '../../redux/loadStore';
import {requestSignInCode, signIn} from '../../redux/thunks/accountThunks';
import {retryStorageWrite} from '../../redux/thunks/retryStorageWrite';
import {startSync} from '../../redux/thunks/startSync';
import {createPhonePlatform} from './createPhonePlatform';

const runningPhones = new Set();

afterEach(() => runningPhones.forEach(phone => phone.close()));

/** Returns a copy of `adapter` whose calls never run once `launch.isStopped` is set, as in a killed process. */
function bindToLaunch(adapter, methodNames, launch) {
  const createMethod =
    name =>
    (...args) =>
      launch.isStopped ? new Promise(() => {}) : adapter[name](...args);
  return Object.fromEntries(methodNames.map(name => [name, createMethod(name)]));
}

/** Launches the store of a phone, without screens. `options` are those of createPhonePlatform. */
export async function startPhone(api, options) {
  const {platform, network} = await createPhonePlatform(api, options);
  let launch;

  async function launchApp() {
    launch = {isStopped: false};
    launch.store = await loadStore({
      ...platform,
      storage: bindToLaunch(platform.storage, ['getAllKeys', 'getMany', 'setMany', 'removeMany'], launch),
      tokenStorage: bindToLaunch(platform.tokenStorage, ['readToken', 'writeToken', 'clearToken'], launch),
    });
    launch.stopSync = launch.store.dispatch(startSync());
    await phone.waitUntilIdle();
  }

  const phone = {
    platform,
    network,
    dispatch: action => launch.store.dispatch(action),
    getState: () => launch.store.getState(),
    subscribe: listener => launch.store.subscribe(listener),
    waitUntilIdle: network.waitUntilIdle,
    async dispatchAndWait(action) {
      await phone.dispatch(action);
      await phone.waitUntilIdle();
    },
    async setOnline(isOnline) {
      platform.connectivity.setOnline(isOnline);
      await phone.waitUntilIdle();
    },
    async signIn({email, code}) {
      await phone.dispatch(requestSignInCode(email));
      await phone.dispatchAndWait(signIn({email, code}));
    },
    killApp() {
      launch.isStopped = true;
      launch.stopSync();
      // Clears the timer of a failed write.
      phone.dispatch(retryStorageWrite());
    },
    async restartApp() {
      phone.killApp();
      await phone.waitUntilIdle();
      await launchApp();
    },
    close() {
      phone.killApp();
      network.close();
      runningPhones.delete(phone);
    },
  };

  runningPhones.add(phone);
  await launchApp();
  return phone;
}
