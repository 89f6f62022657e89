import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {analyse} from 'chardet';

const MAX_ASCII_BYTE = 0x7f;
// chardet needs over 10 seconds per megabyte in an interpreter, so it reads a sample.
const SAMPLE_BYTE_COUNT = 2048;
// chardet's confidence in UTF-8 for bytes that hold no multi-byte sequence.
const NO_EVIDENCE_CONFIDENCE = 10;

/**
 * Decodes UTF-16 with a byte order mark, UTF-8 or Windows-1252. chardet's best match is not used: it ranks
 * ISO-8859-1 above UTF-8 for a UTF-8 list with up to three accented letters.
 */
export function decodeText(bytes) {
  const sample = bytes
    .subarray(bytes.findIndex(byte => byte > MAX_ASCII_BYTE))
    .subarray(0, SAMPLE_BYTE_COUNT);
  const isUtf8 = analyse(sample).some(
    match => match.name === 'UTF-8' && match.confidence > NO_EVIDENCE_CONFIDENCE,
  );
  return legacyHookDecode(bytes, isUtf8 ? 'utf-8' : 'windows-1252');
}
