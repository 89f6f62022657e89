import crc32 from 'crc-32';
import {unzipSync, zipSync} from 'fflate/browser';
import {FileError} from '../files/FileError.js';
import {BYTES_PER_MEGABYTE} from '../limits.js';

const MAX_UNCOMPRESSED_MEGABYTES = 100;
const DIRECTORY_ENTRY_SIGNATURE = 0x02014b50;
const SIGNATURE_FIRST_BYTE = 0x50;
const CHECKSUM_OFFSET = 16;
const MIN_DIRECTORY_ENTRY_LENGTH = 46;

/** Returns the CRC-32 values in the archive's central directory, which fflate neither checks nor exposes. */
function readDeclaredChecksums(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const checksums = new Set();
  let offset = bytes.indexOf(SIGNATURE_FIRST_BYTE);
  while (offset !== -1 && offset + MIN_DIRECTORY_ENTRY_LENGTH <= bytes.length) {
    if (view.getUint32(offset, true) === DIRECTORY_ENTRY_SIGNATURE) {
      checksums.add(view.getInt32(offset + CHECKSUM_OFFSET, true));
    }
    offset = bytes.indexOf(SIGNATURE_FIRST_BYTE, offset + 1);
  }
  return checksums;
}

/** Returns the archive without compression. SheetJS's own decompressor never returns on some damaged input. */
export function decompressArchive(bytes) {
  let totalByteCount = 0;
  function acceptEntry({originalSize}) {
    totalByteCount += originalSize;
    if (totalByteCount > MAX_UNCOMPRESSED_MEGABYTES * BYTES_PER_MEGABYTE) {
      const message = `workbook expands to over ${MAX_UNCOMPRESSED_MEGABYTES} MB`;
      throw new FileError('workbookTooLarge', message, {limit: MAX_UNCOMPRESSED_MEGABYTES});
    }
    return true;
  }

  const contentsByName = unzipSync(bytes, {filter: acceptEntry});
  const declaredChecksums = readDeclaredChecksums(bytes);
  for (const [name, content] of Object.entries(contentsByName)) {
    if (!declaredChecksums.has(crc32.buf(content))) {
      throw new FileError('unreadableWorkbook', `archive entry "${name}" does not match its checksum`);
    }
  }
  return zipSync(contentsByName, {level: 0});
}
