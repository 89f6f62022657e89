export const CSV_MIME_TYPE = 'text/csv';

export const CSV_FORMATS = {
  comma: {key: 'comma', delimiter: ',', decimalSeparator: '.'},
  semicolon: {key: 'semicolon', delimiter: ';', decimalSeparator: ','},
};

/** Returns the format that Excel expects in a region with `decimalSeparator`. */
export function getDefaultCsvFormat(decimalSeparator) {
  return decimalSeparator === ',' ? CSV_FORMATS.semicolon : CSV_FORMATS.comma;
}
