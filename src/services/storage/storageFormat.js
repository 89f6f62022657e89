// Phone storage, format 1: one JSON value per key.

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

/** A record refers only to records of the collections listed before its own. */
export const COLLECTION_NAMES = ['facets', 'positions', 'people', 'evaluations', 'syncQueue', 'syncNotices'];
export const SINGLETON_NAMES = ['settings', 'connection'];

/** Value of a removed record. It lets a removal share the `setMany` transaction of the other changes. */
export const TOMBSTONE = 'null';

/** SQLite on older Android versions accepts at most 999 parameters per statement. */
export const MAX_KEYS_PER_CALL = 500;

export function getRecordKey(collectionName, recordId) {
  return `${collectionName}/${recordId}`;
}

export function parseRecordKey(key) {
  const [collectionName, recordId] = key.split('/');
  return {collectionName, recordId};
}

/** Returns the key that preserves the unreadable value of `key` once that key is written again. */
export function getQuarantineKey(key) {
  return `unreadable/${key}`;
}
