import Papa from 'papaparse';
import {FileError} from '../files/FileError.js';
import {countKnownHeadings, findHeaderRowIndex, HEADER_SEARCH_ROW_COUNT} from './findHeader.js';

// The comma is last, so that a one-column list of "Last, First" names is not split.
const DELIMITERS = ['\t', ';', '|', ','];

/**
 * Returns the delimiter that yields the best header row. Papa Parse's own guess needs rows of equal length, which
 * title rows defeat, so it decides only for text with no known header.
 */
function chooseDelimiter(text) {
  const [bestCandidate] = DELIMITERS.map(delimiter => {
    const rows = Papa.parse(text, {delimiter, preview: HEADER_SEARCH_ROW_COUNT}).data;
    const headerCells = rows[findHeaderRowIndex(rows)] ?? [];
    return {delimiter, headingCount: countKnownHeadings(headerCells), cellCount: headerCells.length};
  }).sort((first, second) => second.headingCount - first.headingCount || second.cellCount - first.cellCount);

  return bestCandidate.headingCount > 0
    ? bestCandidate.delimiter
    : Papa.parse(text, {delimitersToGuess: DELIMITERS, skipEmptyLines: 'greedy', preview: 1}).meta.delimiter;
}

export function splitLines(text) {
  return text.split(/\r{0,2}\n|\r/);
}

/** Returns the cells of each row of `text`. Blank rows are kept, so that an index gives the row number. */
export function readDelimitedRows(text) {
  const normalizedText = splitLines(text).join('\n');
  const {data: rows, errors} = Papa.parse(normalizedText, {delimiter: chooseDelimiter(normalizedText)});
  if (errors.length > 0) {
    const rowNumber = errors[0].row + 1;
    throw new FileError('unbalancedQuote', `row ${rowNumber}: ${errors[0].message}`, {rowNumber});
  }
  return rows;
}
