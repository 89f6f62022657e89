import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import RNFS from 'react-native-fs';

// Bytes cross to native code as base64 strings, and a 100 MB file in one string would exhaust Android's heap.
export const CHUNK_BYTE_COUNT = 768 * 1024;

export function convertPathToUrl(path) {
  return `file://${encodeURI(path)}`;
}

export function convertUrlToPath(url) {
  return decodeURIComponent(url.replace(/^file:\/\//, ''));
}

export async function writeTextFile(path, textChunks) {
  await RNFS.writeFile(path, '', 'base64');
  for (const text of textChunks) {
    const bytes = utf8fromStringLoose(text);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      await RNFS.appendFile(path, toBase64(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)), 'base64');
    }
  }
}

export async function readFileBytes(path, byteCount) {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  while (offset < byteCount) {
    const length = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
    const chunk = fromBase64(await RNFS.read(path, length, offset, 'base64'));
    if (chunk.length === 0) {
      throw new Error(`file "${path}" ended at offset ${offset}, expected ${byteCount} bytes`);
    }
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Never rejects: the directory may not exist, and the system purges what remains in the cache. */
export async function deleteCacheDirectory(path) {
  await RNFS.unlink(path).catch(() => {});
}
