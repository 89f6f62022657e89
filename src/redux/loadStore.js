import {createSeedRecords} from '@facetwise/domain/catalog/createSeedRecords.js';
import {splitIntoChunks} from '@facetwise/domain/collections.js';
import {resolveLanguage} from '@facetwise/domain/languages.js';
import {STANDARD_COLLECTION_NAMES} from '@facetwise/domain/standards/standardItems.js';
import {createId} from '../services/createId';
import {addPlaceholderRecords} from '../services/storage/addPlaceholderRecords';
import {initializeStorage} from '../services/storage/initializeStorage';
import {readStoredState} from '../services/storage/readStoredState';
import {MAX_KEYS_PER_CALL, parseRecordKey} from '../services/storage/storageFormat';
import {createStore} from './createStore';
import {INITIAL_STATE} from './initialState';
import {selectLanguage} from './selectors/settingsSelectors';

async function seedStorage(storage) {
  const storedState = createSeedRecords({createId, timestamp: new Date().toISOString()});
  await initializeStorage(storage, storedState);
  return {storedState, unreadableKeys: new Set(), obsoleteKeys: []};
}

async function removeObsoleteKeys(storage, obsoleteKeys) {
  for (const chunkKeys of splitIntoChunks(obsoleteKeys, MAX_KEYS_PER_CALL)) {
    // Keys that remain after a failure are removed at a later launch.
    await storage.removeMany(chunkKeys).catch(() => {});
  }
}

/** An incremental pull would never send an unreadable standard again, so the next pull is a full one. */
function recoverUnreadableRecords(state, unreadableKeys) {
  const {workspace} = state.connection;
  const needsFullPull =
    workspace !== null &&
    [...unreadableKeys].some(key => STANDARD_COLLECTION_NAMES.includes(parseRecordKey(key).collectionName));
  return {
    ...addPlaceholderRecords(state, selectLanguage(state)),
    connection: {
      ...state.connection,
      workspace: needsFullPull ? {...workspace, lastPullAt: null} : workspace,
    },
  };
}

/** Resolves to a store with every stored record loaded. Rejects without writing if storage cannot be read. */
export async function loadStore(platform) {
  const {storage, locale} = platform;
  const {storedState, unreadableKeys, obsoleteKeys} =
    (await readStoredState(storage)) ?? (await seedStorage(storage));
  await removeObsoleteKeys(storage, obsoleteKeys);

  const state = {
    ...INITIAL_STATE,
    ...storedState,
    settings: {...INITIAL_STATE.settings, ...storedState.settings},
    connection: {...INITIAL_STATE.connection, ...storedState.connection},
    device: {...INITIAL_STATE.device, language: resolveLanguage(locale.getLanguageTags())},
    storageStatus: {...INITIAL_STATE.storageStatus, unreadableRecordCount: unreadableKeys.size},
  };
  const preloadedState = unreadableKeys.size > 0 ? recoverUnreadableRecords(state, unreadableKeys) : state;
  return createStore({platform, preloadedState, unreadableKeys});
}
