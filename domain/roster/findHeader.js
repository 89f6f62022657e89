import {isFilled, parseKind} from './cellValues.js';
import {findHeading, isNameHeading} from './headings.js';

export const HEADER_SEARCH_ROW_COUNT = 50;

export function countKnownHeadings(cells) {
  return cells.filter(cell => findHeading(cell) !== null).length;
}

/** "Employee" can head a name column, but where it repeats down a column it is a value of the kind column. */
function isKindValue(cell, columnIndex, rows) {
  return parseKind(cell) !== null && rows.filter(cells => parseKind(cells[columnIndex] ?? '')).length > 1;
}

/** Returns the index of the row with a name heading and the most known headings, or -1 if there is none. */
export function findHeaderRowIndex(rows) {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headingCounts = topRows.map(cells => {
    const hasNameHeading = cells.some(
      (cell, index) => isNameHeading(cell) && !isKindValue(cell, index, topRows),
    );
    return hasNameHeading ? countKnownHeadings(cells) : 0;
  });
  return headingCounts.indexOf(Math.max(1, ...headingCounts));
}

/**
 * Returns `{headerRowIndex, hasHeader, isHeaderCertain}` for `rows` that are not all blank. Without a name heading,
 * `headerRowIndex` is the first row of the table proper, and the user decides whether it is a header.
 */
export function findHeader(rows) {
  const knownRowIndex = findHeaderRowIndex(rows);
  if (knownRowIndex !== -1) {
    return {headerRowIndex: knownRowIndex, hasHeader: true, isHeaderCertain: true};
  }
  const wideRowIndex = rows.findIndex(cells => cells.filter(isFilled).length > 1);
  const headerRowIndex = wideRowIndex === -1 ? rows.findIndex(cells => cells.some(isFilled)) : wideRowIndex;
  const headerCells = rows[headerRowIndex].filter(cell => parseKind(cell) === null);
  return {headerRowIndex, hasHeader: countKnownHeadings(headerCells) > 0, isHeaderCertain: false};
}
