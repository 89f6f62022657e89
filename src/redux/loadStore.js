import {createSeedRecords} from '@facetwise/domain/catalog/createSeedRecords.js';
import {resolveLanguage} from '@facetwise/domain/languages.js';
import {createId} from '../services/createId';
import {addPlaceholderRecords} from '../services/storage/addPlaceholderRecords';
import {initializeStorage} from '../services/storage/initializeStorage';
import {readStoredState} from '../services/storage/readStoredState';
import {MAX_KEYS_PER_CALL} from '../services/storage/storageFormat';
import {createStore} from './createStore';
import {INITIAL_STATE} from './initialState';
import {selectLanguage} from './selectors/settingsSelectors';

async function seedStorage(storage) {
  const storedState = createSeedRecords({createId, timestamp: new Date().toISOString()});
  await initializeStorage(storage, storedState);
  return {storedState, unreadableValues: new Map(), tombstoneKeys: []};
}

async function removeTombstones(storage, tombstoneKeys) {
  if (tombstoneKeys.length > 0) {
    // Tombstones that remain, after a failure or beyond one call's limit, are removed at a later launch.
    await storage.removeMany(tombstoneKeys.slice(0, MAX_KEYS_PER_CALL)).catch(() => {});
  }
}

/** Resolves to a store with every stored record loaded. Rejects without writing if storage cannot be read. */
export async function loadStore(platform) {
  const {storage, locale} = platform;
  const {storedState, unreadableValues, tombstoneKeys} =
    (await readStoredState(storage)) ?? (await seedStorage(storage));
  await removeTombstones(storage, tombstoneKeys);

  const state = {
    ...INITIAL_STATE,
    ...storedState,
    settings: {...INITIAL_STATE.settings, ...storedState.settings},
    connection: {...INITIAL_STATE.connection, ...storedState.connection},
    device: {...INITIAL_STATE.device, language: resolveLanguage(locale.getLanguageTags())},
    storageStatus: {...INITIAL_STATE.storageStatus, unreadableRecordCount: unreadableValues.size},
  };
  const preloadedState =
    unreadableValues.size > 0 ? addPlaceholderRecords(state, selectLanguage(state)) : state;
  return createStore({platform, preloadedState, unreadableValues});
}
