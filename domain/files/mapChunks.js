import {splitIntoChunks} from '../collections.js';

const CHUNK_SIZE = 200;

/**
 * Returns `mapChunk(chunk, chunkIndex)` for each chunk of `items`. After each chunk it awaits
 * `reportProgress(fraction)`, in which the caller can yield to the event loop.
 */
export async function mapChunks(items, mapChunk, reportProgress) {
  const chunks = splitIntoChunks(items, CHUNK_SIZE);
  const results = [];
  for (const [chunkIndex, chunk] of chunks.entries()) {
    results.push(mapChunk(chunk, chunkIndex));
    await reportProgress?.(results.length / chunks.length);
  }
  return results;
}
