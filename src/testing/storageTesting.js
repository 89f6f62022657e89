import {loadStore} from '../redux/loadStore';
import {initializeStorage} from '../services/storage/initializeStorage';
import {createFakePlatform} from './createFakePlatform';
import {createFakeStorage} from './createFakeStorage';

/** Returns a fake storage with no recorded write. It holds `state`, then the raw `entries` over it. */
export async function createStorageWithState(state, entries) {
  const storage = createFakeStorage();
  await initializeStorage(storage, state);
  return createFakeStorage({...storage.getEntries(), ...entries});
}

export function launchStore(storage) {
  return loadStore(createFakePlatform({storage}));
}

/** Dispatches `actions` in one tick, and resolves when every change so far is in storage. */
export function dispatchAndStore(store, ...actions) {
  actions.forEach(action => store.dispatch(action));
  return store.dispatch((_dispatch, _getState, {waitForStorage}) => waitForStorage());
}
