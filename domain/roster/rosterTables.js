// A table is `{sheetName, rows, headerRowIndex, hasHeader, isHeaderCertain}`. `sheetName` is null for text.
import {detectFileFormat} from '../files/detectFileFormat.js';
import {FileError} from '../files/FileError.js';
import {assertByteCount, assertPersonCount} from '../files/fileLimits.js';
import {MAX_ROSTER_FILE_BYTES} from '../limits.js';
import {isFilled} from './cellValues.js';
import {decodeText} from './decodeText.js';
import {findHeader} from './findHeader.js';
import {readDelimitedRows, readPastedRows} from './readDelimitedRows.js';
import {readWorkbookSheets} from './readWorkbookSheets.js';

/** Returns `{rowNumber, cells}` for each non-blank row below the header. */
export function getDataRows({rows, headerRowIndex, hasHeader}) {
  return rows
    .map((cells, index) => ({rowNumber: index + 1, cells}))
    .slice(hasHeader ? headerRowIndex + 1 : 0)
    .filter(({cells}) => cells.some(isFilled));
}

function createTables(sheets) {
  const filledSheets = sheets.filter(({rows}) => rows.some(cells => cells.some(isFilled)));
  if (filledSheets.length === 0) {
    throw new FileError('empty', 'roster has no non-blank cell');
  }
  const tables = filledSheets
    .map(sheet => ({...sheet, ...findHeader(sheet.rows)}))
    .filter(table => getDataRows(table).length > 0);
  if (tables.length === 0) {
    throw new FileError('headerOnly', 'roster has no row below its header');
  }
  tables.forEach(table => assertPersonCount(getDataRows(table).length));
  return [
    ...tables.filter(table => table.isHeaderCertain),
    ...tables.filter(table => !table.isHeaderCertain),
  ];
}

/** Returns the tables of a roster file, those with a name heading first. Throws a FileError if it has none. */
export function readRosterTables(bytes) {
  assertByteCount(bytes.length, MAX_ROSTER_FILE_BYTES);
  const fileFormat = detectFileFormat(bytes);
  if (fileFormat === 'workbook') {
    return createTables(readWorkbookSheets(bytes));
  }
  if (fileFormat === 'text') {
    return createTables([{sheetName: null, rows: readDelimitedRows(decodeText(bytes))}]);
  }
  const code = fileFormat === 'legacyWorkbook' ? 'legacyWorkbook' : 'unsupported';
  throw new FileError(code, `fileFormat must be workbook or text, received ${fileFormat}`);
}

export function readPastedTables(text) {
  assertByteCount(text.length, MAX_ROSTER_FILE_BYTES);
  return createTables([{sheetName: null, rows: readPastedRows(text)}]);
}
