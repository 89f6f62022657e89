import {splitIntoChunks} from '@facetwise/domain/collections.js';
import {listChanges, serializeChanges} from './listChanges';
import {FORMAT_VERSION, FORMAT_VERSION_KEY, MAX_KEYS_PER_CALL} from './storageFormat';

/** Writes the format version and the persisted parts of `state` to an empty `storage`. */
export async function initializeStorage(storage, state) {
  const changes = [{key: FORMAT_VERSION_KEY, value: FORMAT_VERSION}, ...listChanges({}, state)];
  for (const chunk of splitIntoChunks(changes, MAX_KEYS_PER_CALL)) {
    await storage.setMany(serializeChanges(chunk));
  }
}
