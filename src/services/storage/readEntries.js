import {splitIntoChunks} from '@facetwise/domain/collections.js';
import {FORMAT_VERSION_KEY} from './storageFormat';

/**
 * Resolves to the stored text of `keys`, with null for a row that cannot be read. One such row, for example over
 * Android's 2 MB limit, rejects a whole `getMany`, so a failed call is bisected. Rejects if `storage` itself fails.
 */
export async function readEntries(storage, keys) {
  try {
    return await storage.getMany(keys);
  } catch {
    // This row is always readable, unless the failure is not specific to `keys`.
    await storage.getMany([FORMAT_VERSION_KEY]);
  }
  if (keys.length === 1) {
    return storage.getMany(keys).catch(() => ({[keys[0]]: null}));
  }
  const [firstKeys, lastKeys] = splitIntoChunks(keys, Math.ceil(keys.length / 2));
  return {...(await readEntries(storage, firstKeys)), ...(await readEntries(storage, lastKeys))};
}
