import {TextEncoder} from '@exodus/bytes/encoding-lite.js';
import {MAX_JSON_FILE_BYTES} from '../limits.js';
import {assertByteCount} from './fileLimits.js';
import {FILE_COLLECTION_NAMES} from './jsonFormat.js';
import {mapCollectionChunks} from './mapCollectionChunks.js';

/**
 * Resolves to the text chunks of `file`, with one record per line. Rejects with a FileError if the result would be
 * too large to import.
 */
export async function serializeJsonFile(file, reportProgress) {
  const textEncoder = new TextEncoder();
  let byteCount = 0;

  function serializeRecords(records, chunkIndex) {
    const text =
      (chunkIndex === 0 ? '\n' : ',\n') + records.map(record => JSON.stringify(record)).join(',\n');
    byteCount += textEncoder.encode(text).length;
    assertByteCount(byteCount, MAX_JSON_FILE_BYTES);
    return text;
  }

  const chunksByCollection = await mapCollectionChunks(file, serializeRecords, reportProgress);
  const headerEntries = Object.entries(file).filter(([name]) => !FILE_COLLECTION_NAMES.includes(name));
  return [
    `{${headerEntries.map(([name, value]) => `"${name}":${JSON.stringify(value)}`).join(',')}`,
    ...FILE_COLLECTION_NAMES.flatMap(name => [`,\n"${name}":[`, ...chunksByCollection[name], '\n]']),
    '}\n',
  ];
}
