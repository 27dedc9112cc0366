import Papa from 'papaparse';

import {countRecognizedFields, isContactValue} from './columnMapping';
import {ImportFileError} from './ImportFileError';

/**
 * @typedef {{lineNumber: number, cells: string[]}} TableRow `lineNumber` is the row's first line in the file.
 * @typedef {{headers: string[], rows: TableRow[]}} ContactTable A column without a header has an empty one.
 */

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const PLACEHOLDER_PATTERN = /^(-+|[–—]|#?n\/a|\\N)$/i;
const TOTALS_PATTERN = /^((grand |sub)?totals?\b|\d+ (clients|customers|contacts|records|rows)\b)/i;
// Exporters protect text from a spreadsheet with a leading apostrophe, or by writing it as ="text".
const TEXT_PREFIX_PATTERN = /^'(?='*\s*[=+\-@]|[\d(][\d\s().-]*$)/;
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;

const cleanCell = cell => {
  const text = cell.trim().replace(TEXT_FORMULA_PATTERN, '$1');
  return PLACEHOLDER_PATTERN.test(text) ? '' : text.replace(TEXT_PREFIX_PATTERN, '');
};

/** Returns the rows that are not blank. `hasQuoteError` marks a row that may have absorbed the following ones. */
const parseRows = (text, delimiter, maxRowCount = 0) => {
  const rows = [];
  let lineNumber = 1;
  const addRow = ({data, errors}) => {
    const cells = data.map(cleanCell);
    if (cells.some(Boolean)) {
      rows.push({lineNumber, cells, hasQuoteError: errors.length > 0});
    }
    lineNumber += data.join('').split('\n').length;
  };
  Papa.parse(text, {delimiter, newline: '\n', preview: maxRowCount, step: addRow});
  return rows;
};

const findIndexOfMaximum = scores => scores.indexOf(Math.max(...scores));

const hasContact = row => row.cells.some(isContactValue);

// Papa Parse's own detection expects equally long rows, which title rows and totals are not.
const detectDelimiter = text => {
  const scoreRow = ({cells}) =>
    countRecognizedFields(cells) + cells.filter(isContactValue).length + Math.min(cells.length, 2);
  const scores = DELIMITERS.map(delimiter =>
    parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).reduce((sum, row) => sum + scoreRow(row), 0),
  );
  return DELIMITERS[findIndexOfMaximum(scores)];
};

/** Returns the index of the header among the rows above the first contact, or -1 when there is no header. */
const findHeaderIndex = rows => {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const contactIndex = firstRows.findIndex(hasContact);
  const candidates = contactIndex === -1 ? firstRows : firstRows.slice(0, contactIndex);
  const fieldCounts = candidates.map(row => countRecognizedFields(row.cells));
  const cellCounts = candidates.map(row => row.cells.filter(Boolean).length);
  return findIndexOfMaximum(fieldCounts.some(count => count > 1) ? fieldCounts : cellCounts);
};

const isTotalsRow = row => TOTALS_PATTERN.test(row.cells.find(Boolean)) && !hasContact(row);

/** @returns {ContactTable} */
export const parseContactTable = fileText => {
  const text = fileText.replace(/\r*\n|\r/g, '\n');
  const allRows = parseRows(text, detectDelimiter(text));
  const malformedRow = allRows.find(row => row.hasQuoteError);
  if (malformedRow) {
    throw new ImportFileError('quotes', malformedRow.lineNumber);
  }

  const headerIndex = findHeaderIndex(allRows);
  const columnCount = allRows.reduce((maximum, row) => Math.max(maximum, row.cells.length), 0);
  const headers = allRows[headerIndex]?.cells ?? Array(columnCount).fill('');
  const isRepeatedHeader = row => row.cells.every((cell, index) => cell === headers[index]);
  return {headers, rows: allRows.slice(headerIndex + 1).filter(row => !isRepeatedHeader(row) && !isTotalsRow(row))};
};
