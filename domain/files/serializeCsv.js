import Papa from 'papaparse';
import {mapChunks} from './mapChunks.js';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

// Papa Parse's default pattern misses multi-line cells and the full-width signs.
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

function formatCell(row, {name, formatNumber}, {decimalSeparator}) {
  const value = row[name] ?? null;
  return formatNumber && value !== null ? formatNumber(value).replace('.', decimalSeparator) : value;
}

/**
 * Returns the text chunks of a CSV file with the rows `getRows(item)` of each of `items`. A row is an object keyed by
 * column name. A column without `formatNumber` holds text, which is quoted and never read as a formula.
 */
export async function serializeCsv({columns, items, getRows}, {csvFormat, reportProgress}) {
  const options = {
    delimiter: csvFormat.delimiter,
    newline: LINE_END,
    quotes: columns.map(column => !column.formatNumber),
    escapeFormulae: FORMULA_PATTERN,
  };

  function serializeChunk(chunk) {
    const cells = chunk
      .flatMap(getRows)
      .map(row => columns.map(column => formatCell(row, column, csvFormat)));
    return cells.length === 0 ? '' : Papa.unparse(cells, options) + LINE_END;
  }

  const header = BYTE_ORDER_MARK + columns.map(({name}) => name).join(csvFormat.delimiter) + LINE_END;
  return [header, ...(await mapChunks(items, serializeChunk, reportProgress))];
}
