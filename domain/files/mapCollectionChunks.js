import {sumBy} from '../collections.js';
import {FILE_COLLECTION_NAMES} from './jsonFormat.js';
import {mapChunks} from './mapChunks.js';

/**
 * Returns, by collection name, `mapChunk(records, chunkIndex, collectionName)` for each chunk of each collection of
 * `file`. `reportProgress` receives the fraction of all records.
 */
export async function mapCollectionChunks(file, mapChunk, reportProgress) {
  const totalCount = sumBy(FILE_COLLECTION_NAMES, collectionName => file[collectionName].length);
  const resultsByCollection = {};
  let precedingCount = 0;
  for (const collectionName of FILE_COLLECTION_NAMES) {
    const records = file[collectionName];
    resultsByCollection[collectionName] = await mapChunks(
      records,
      (chunk, chunkIndex) => mapChunk(chunk, chunkIndex, collectionName),
      fraction => reportProgress?.((precedingCount + fraction * records.length) / totalCount),
    );
    precedingCount += records.length;
  }
  return resultsByCollection;
}
