import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';

const PREFIX_BYTE_COUNT = 1024;
const XLSX_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const DOCUMENT_PATTERN = /^\s*(%PDF|\{\\rtf|<(\?xml|!doctype|html|table|svg))/i;
const JSON_PATTERN = /^\s*(\[\s*)?\{|"formatVersion"/;

function hasSignature(bytes, signature) {
  return signature.every((byte, index) => bytes[index] === byte);
}

/**
 * Returns `workbook`, `legacyWorkbook` (.xls, or an encrypted .xlsx), `json`, `text` or `unsupported`. It reads
 * the content, because the names and MIME types that file providers report are unreliable.
 */
export function detectFileFormat(bytes) {
  if (hasSignature(bytes, XLSX_SIGNATURE)) {
    return 'workbook';
  }
  if (hasSignature(bytes, XLS_SIGNATURE)) {
    return 'legacyWorkbook';
  }
  const prefix = legacyHookDecode(bytes.subarray(0, PREFIX_BYTE_COUNT));
  if (prefix.includes('\0') || DOCUMENT_PATTERN.test(prefix)) {
    return 'unsupported';
  }
  return JSON_PATTERN.test(prefix) ? 'json' : 'text';
}
