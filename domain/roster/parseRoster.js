import {normalizeName} from '../names.js';
import {proposeColumnMapping} from './proposeColumnMapping.js';
import {readPeople} from './readPeople.js';
import {getDataRows, readRosterTables} from './rosterTables.js';

/** Returns `{index, heading, sampleValue}` for each column that has a heading or a value. */
function describeColumns(headerCells, dataRows) {
  const sampleValues = headerCells.map(() => '');
  for (const {cells} of dataRows) {
    cells.forEach((cell, index) => {
      sampleValues[index] ||= cell.trim();
    });
  }
  return sampleValues
    .map((sampleValue, index) => ({index, heading: normalizeName(headerCells[index] ?? ''), sampleValue}))
    .filter(({heading, sampleValue}) => heading !== '' || sampleValue !== '');
}

/** In a one-column list a title looks like a name, so the rows above the header are reported as skipped. */
function listRowsAboveHeader({rows, headerRowIndex}) {
  return getDataRows({rows: rows.slice(0, headerRowIndex), hasHeader: false}).map(({rowNumber, cells}) => ({
    rowNumber,
    name: normalizeName(cells.join(' ')),
    reason: 'aboveHeader',
  }));
}

/**
 * Reads the people of `table`. The fields of `options.columnMapping` (a column index, or null for none) override the
 * proposed ones. The user has to choose a column for each of the returned `unresolvedFields`.
 */
export function parseRosterTable(table, options = {}) {
  const {hasHeader = table.hasHeader, defaultKind = 'employee', includesInactive = false} = options;
  const headerCells = hasHeader ? table.rows[table.headerRowIndex] : [];
  const dataRows = getDataRows({...table, hasHeader});
  const columns = describeColumns(headerCells, dataRows);
  const proposal = proposeColumnMapping(columns);
  const columnMapping = {...proposal.columnMapping, ...options.columnMapping};
  if (columnMapping.name === null) {
    return {people: [], skippedRows: [], columns, columnMapping, unresolvedFields: ['name']};
  }

  // In text, a row longer than the header has an unquoted delimiter, which shifts its cells to the wrong columns.
  const maxCellCount = hasHeader && table.sheetName === null ? headerCells.length : Infinity;
  const {people, skippedRows} = readPeople(dataRows, {
    columnMapping,
    maxCellCount,
    defaultKind,
    includesInactive,
  });
  return {
    people,
    skippedRows:
      hasHeader && columns.length === 1 ? [...listRowsAboveHeader(table), ...skippedRows] : skippedRows,
    columns,
    columnMapping,
    unresolvedFields: proposal.ambiguousFields.filter(field => options.columnMapping?.[field] === undefined),
  };
}

/** Reads the people of a CSV, tab-separated or Excel file. Throws a FileError if `bytes` hold no roster. */
export function parseRoster(bytes, columnMapping) {
  return parseRosterTable(readRosterTables(bytes)[0], {columnMapping});
}
