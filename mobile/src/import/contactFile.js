import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {analyse as listEncodingMatches} from 'chardet';

import {parseContactTable} from './contactTable';
import {ImportFileError} from './ImportFileError';

const MAX_BYTE_COUNT = 10 * 1024 * 1024;
const MAX_ROW_COUNT = 5000;
// .xlsx, .ods and .numbers files are ZIP archives, and .xls files are OLE compound documents.
const SPREADSHEET_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
// In order of preference. The confidence of a match rates prose, and misjudges lists of names.
const SUPPORTED_ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8', 'windows-1252', 'ISO-8859-1'];
// A single NUL is a stray character in one cell, which the server removes.
const BINARY_PATTERN = /^%PDF|\0.?\0/;
// A Cyrillic, Greek or Hebrew word in a legacy code page, read as Windows-1252.
const MISREAD_WORD_PATTERN = /[À-ÿ]{5}/;
const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;
const MAX_UNCERTAIN_WORD_COUNT = 6;

const checkByteCount = byteCount => {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new ImportFileError('too_large');
  }
};

const decodeText = bytes => {
  const matchNames = listEncodingMatches(bytes).map(match => match.name);
  const encoding = SUPPORTED_ENCODINGS.find(name => matchNames.includes(name));
  try {
    const decoder = new TextDecoder(encoding, {fatal: true});
    return {text: decoder.decode(bytes), isUnicode: decoder.encoding.startsWith('utf')};
  } catch {
    throw new ImportFileError('encoding');
  }
};

const listNonAsciiWords = text =>
  [...new Set(text.split(/[\s,;"]+/).filter(word => NON_ASCII_PATTERN.test(word)))].slice(0, MAX_UNCERTAIN_WORD_COUNT);

/**
 * Returns the table in a file from `filePicker`, or rejects with an ImportFileError. Every legacy code page is valid
 * Windows-1252, so the table has `uncertainWords` for the user to check.
 */
export const readContactFile = async file => {
  checkByteCount(file.byteCount);
  const bytes = await file.readBytes();
  // Some document providers report no size.
  checkByteCount(bytes.length);
  if (SPREADSHEET_SIGNATURES.some(signature => signature.every((byte, index) => bytes[index] === byte))) {
    throw new ImportFileError('spreadsheet');
  }

  const {text, isUnicode} = decodeText(bytes);
  if (/^\s*BEGIN:VCARD/i.test(text)) {
    throw new ImportFileError('vcard');
  }
  if (BINARY_PATTERN.test(text)) {
    throw new ImportFileError('binary');
  }
  if (MISREAD_WORD_PATTERN.test(text)) {
    throw new ImportFileError('encoding');
  }

  const table = parseContactTable(text);
  if (table.rows.length === 0) {
    throw new ImportFileError('empty');
  }
  if (table.rows.length > MAX_ROW_COUNT) {
    throw new ImportFileError('too_many_rows');
  }
  return {...table, uncertainWords: isUnicode ? [] : listNonAsciiWords(text)};
};
