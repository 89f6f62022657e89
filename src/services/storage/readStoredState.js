import {splitIntoChunks} from '@facetwise/domain/collections.js';
import {parseStoredValue} from './parseStoredValue';
import {readEntries} from './readEntries';
import {
  COLLECTION_NAMES,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getQuarantineKey,
  getRecordKey,
  MAX_KEYS_PER_CALL,
  parseRecordKey,
  SINGLETON_NAMES,
  TOMBSTONE,
} from './storageFormat';

export class NewerFormatError extends Error {
  constructor(formatVersion) {
    super(`stored formatVersion is ${formatVersion}, and this release reads up to ${FORMAT_VERSION}`);
  }
}

async function assertSupportedFormat(storage) {
  const entries = await storage.getMany([FORMAT_VERSION_KEY]);
  const formatVersion = Number(entries[FORMAT_VERSION_KEY]);
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(formatVersion);
  }
}

function addEntry({storedState, unreadableKeys, obsoleteKeys}, key, json) {
  const {collectionName, recordId} = parseRecordKey(key);
  const isSingleton = SINGLETON_NAMES.includes(key);
  if (!isSingleton && !COLLECTION_NAMES.includes(collectionName)) {
    return;
  }
  if (json === TOMBSTONE) {
    obsoleteKeys.push(key);
    return;
  }
  const value = parseStoredValue(json, collectionName, recordId);
  if (value === null) {
    unreadableKeys.add(key);
  } else if (isSingleton) {
    storedState[key] = value;
  } else {
    storedState[collectionName][recordId] = value;
  }
}

/** Deleting a person erases the name, which a quarantined copy of their record may still contain. */
function listErasedQuarantineKeys(keys, people) {
  const keyPrefix = getQuarantineKey(getRecordKey('people', ''));
  return keys.filter(key => key.startsWith(keyPrefix) && people[key.slice(keyPrefix.length)]?.deleted);
}

/**
 * Reads every record and never writes. Resolves to null if `storage` is empty, and otherwise to the parsed
 * `storedState`, the `unreadableKeys`, and the `obsoleteKeys`, which can be removed.
 */
export async function readStoredState(storage) {
  const keys = await storage.getAllKeys();
  if (keys.length === 0) {
    return null;
  }
  await assertSupportedFormat(storage);

  const result = {
    storedState: Object.fromEntries(COLLECTION_NAMES.map(collectionName => [collectionName, {}])),
    unreadableKeys: new Set(),
    obsoleteKeys: [],
  };
  for (const chunkKeys of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    const entries = await readEntries(storage, chunkKeys);
    chunkKeys.forEach(key => addEntry(result, key, entries[key]));
  }
  result.obsoleteKeys.push(...listErasedQuarantineKeys(keys, result.storedState.people));
  return result;
}
