import {read} from '@e965/xlsx';
import {FileError} from '../files/FileError.js';
import {decompressArchive} from './decompressArchive.js';

// A stray value in Excel's last column would otherwise pad its row to 16,384 cells.
const MAX_COLUMN_COUNT = 500;

/** Returns the text that Excel shows, such as `007`, except that a long number keeps all of its digits. */
function getCellText(cell) {
  if (!cell || cell.t === 'e') {
    return '';
  }
  const isScientificNotation = cell.t === 'n' && cell.w?.includes('E+');
  return String(isScientificNotation ? cell.v : (cell.w ?? cell.v ?? ''));
}

function readRows(sheet) {
  const rows = Array.from(sheet['!data'] ?? [], cells =>
    Array.from(cells?.slice(0, MAX_COLUMN_COUNT) ?? [], getCellText),
  );
  // A cell that is merged down a column, such as one position for several people, applies to each of its rows.
  for (const {s: start, e: end} of sheet['!merges'] ?? []) {
    const [firstRow, ...otherRows] = rows.slice(start.r, end.r + 1);
    for (const cells of otherRows.filter(row => row.length > 0)) {
      while (cells.length < start.c) {
        cells.push('');
      }
      cells[start.c] = firstRow[start.c] ?? '';
    }
  }
  return rows;
}

function readWorkbook(bytes) {
  try {
    // `nodim` ignores the range that a sheet declares, which exporters get wrong.
    return read(decompressArchive(bytes), {type: 'array', dense: true, nodim: true, cellHTML: false});
  } catch (error) {
    throw error instanceof FileError
      ? error
      : new FileError('unreadableWorkbook', `bytes are not a readable workbook: ${error.message}`);
  }
}

/** Returns `{sheetName, rows}` for each visible sheet. */
export function readWorkbookSheets(bytes) {
  const workbook = readWorkbook(bytes);
  const sheetNames = workbook.SheetNames.filter((_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden);
  return sheetNames.map(sheetName => {
    const sheet = workbook.Sheets[sheetName];
    if (!sheet) {
      throw new FileError('unreadableWorkbook', `sheet "${sheetName}" could not be parsed`);
    }
    return {sheetName, rows: readRows(sheet)};
  });
}
