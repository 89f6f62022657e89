import Papa from 'papaparse';
import {FileError} from '../files/FileError.js';
import {countKnownHeadings, findHeaderRowIndex, HEADER_SEARCH_ROW_COUNT} from './findHeader.js';

// The comma is last, so that a one-column list of "Last, First" names is not split.
const DELIMITERS = ['\t', ';', '|', ','];

/** Returns the delimiter that yields the best header row, or null if none yields one. */
function findHeaderDelimiter(text) {
  const [bestCandidate] = DELIMITERS.map(delimiter => {
    const rows = Papa.parse(text, {delimiter, preview: HEADER_SEARCH_ROW_COUNT}).data;
    const headerCells = rows[findHeaderRowIndex(rows)] ?? [];
    return {delimiter, headingCount: countKnownHeadings(headerCells), cellCount: headerCells.length};
  }).sort((first, second) => second.headingCount - first.headingCount || second.cellCount - first.cellCount);
  return bestCandidate.headingCount > 0 ? bestCandidate.delimiter : null;
}

/** Papa Parse's guess needs rows of equal length, which title rows defeat, so the header decides first. */
function chooseDelimiter(text) {
  const guessOptions = {delimitersToGuess: DELIMITERS, skipEmptyLines: 'greedy', preview: 1};
  return findHeaderDelimiter(text) ?? Papa.parse(text, guessOptions).meta.delimiter;
}

function normalizeLineEnds(text) {
  return text.replace(/\r{1,2}\n|\r/g, '\n');
}

/** Blank rows are kept, so that an index gives the row number. */
function parseRows(text, delimiter) {
  const {data: rows, errors} = Papa.parse(text, {delimiter});
  if (errors.length > 0) {
    const rowNumber = errors[0].row + 1;
    throw new FileError('unbalancedQuote', `row ${rowNumber}: ${errors[0].message}`, {rowNumber});
  }
  return rows;
}

export function readDelimitedRows(fileText) {
  const text = normalizeLineEnds(fileText);
  return parseRows(text, chooseDelimiter(text));
}

/** Without a header only tabs separate columns, so that a line such as "Kim, Grace" is one name. */
export function readPastedRows(pastedText) {
  const text = normalizeLineEnds(pastedText);
  return parseRows(text, findHeaderDelimiter(text) ?? '\t');
}
