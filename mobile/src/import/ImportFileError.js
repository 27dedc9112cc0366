const TEXT_BY_CODE = {
  empty: 'There are no clients in this file. Check that you chose the right one.',
  spreadsheet:
    'This is an Excel or Numbers spreadsheet, not a CSV file. Open it, choose Save As or Export, pick “CSV UTF-8”, and import that file.',
  vcard:
    'This is a vCard (.vcf) file, not a CSV file. Import it at contacts.google.com, export from there as “Google CSV”, and import that file.',
  binary: 'This isn’t a CSV file. Export your client list as CSV, and import that file.',
  encoding: 'The text encoding of this file isn’t supported. Save it as “CSV UTF-8” and try again.',
  quotes: 'A quotation mark (") isn’t closed, so the rows from there on can’t be read. Fix it and try again.',
  too_large: 'This file is over 10 MB. Remove the columns you don’t need, or split it into several files.',
  too_many_rows: 'This file has more than 5,000 rows. Split it into smaller files and import each one.',
};

/** A file that cannot be imported. `userText` names the cause and the fix. */
export class ImportFileError extends Error {
  constructor(code, lineNumber) {
    super(`file was refused with code=${code}`);
    this.code = code;
    this.userText = lineNumber ? `Line ${lineNumber}: ${TEXT_BY_CODE[code]}` : TEXT_BY_CODE[code];
  }
}
