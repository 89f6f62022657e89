import {readEntries} from './readEntries';
import {getQuarantineKey} from './storageFormat';

/** Copies the text of `key`, which is about to be overwritten, to its quarantine key, if the row can be read. */
export async function quarantineValue(storage, key) {
  const entries = await readEntries(storage, [key]);
  if (entries[key] !== null) {
    await storage.setMany({[getQuarantineKey(key)]: entries[key]});
  }
}
