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

/** Resolves to the readable records of `collectionName` by id, and adds its other keys to `result`. */
async function readCollection({storage, keys, result}, collectionName) {
  const keyPrefix = getRecordKey(collectionName, '');
  const recordKeys = keys.filter(key => key.startsWith(keyPrefix));
  const records = {};
  for (const chunkKeys of splitIntoChunks(recordKeys, MAX_KEYS_PER_CALL)) {
    const entries = await readEntries(storage, chunkKeys);
    for (const key of chunkKeys) {
      const record = parseStoredValue(entries[key], collectionName, key.slice(keyPrefix.length));
      if (record !== null) {
        records[record.id] = record;
      } else if (entries[key] === TOMBSTONE) {
        result.obsoleteKeys.push(key);
      } else {
        result.unreadableKeys.add(key);
      }
    }
  }
  return records;
}

/** Resolves to the value of the singleton `key`, or to null if it is absent or unreadable. */
async function readSingleton({storage, keys, result}, key) {
  if (!keys.includes(key)) {
    return null;
  }
  const entries = await readEntries(storage, [key]);
  const value = parseStoredValue(entries[key], key);
  if (value === null) {
    result.unreadableKeys.add(key);
  }
  return value;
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

  const result = {storedState: {}, unreadableKeys: new Set(), obsoleteKeys: []};
  for (const name of COLLECTION_NAMES) {
    result.storedState[name] = await readCollection({storage, keys, result}, name);
  }
  for (const name of SINGLETON_NAMES) {
    result.storedState[name] = await readSingleton({storage, keys, result}, name);
  }
  result.obsoleteKeys.push(...listErasedQuarantineKeys(keys, result.storedState.people));
  return result;
}
