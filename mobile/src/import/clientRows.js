import {splitFullName} from '../utils/names';

// Google Contacts joins several values in a cell, and describes "Phone 1 - Value" in "Phone 1 - Label" or "- Type".
const VALUE_SEPARATOR = /\s*:::\s*/;
const VALUE_HEADER_SUFFIX = / - Value$/;
const LABEL_HEADER_SUFFIXES = [' - Label', ' - Type'];

const findLabelIndex = (headers, valueIndex) => {
  const labelHeaders = LABEL_HEADER_SUFFIXES.map(suffix => headers[valueIndex].replace(VALUE_HEADER_SUFFIX, suffix));
  return headers.findIndex((header, index) => index !== valueIndex && labelHeaders.includes(header));
};

const getFirstValue = (cell = '') => cell.split(VALUE_SEPARATOR).find(Boolean) ?? '';

const selectPhone = (cells, phoneColumns) => {
  const phones = phoneColumns
    .map(({valueIndex, labelIndex}) => ({value: cells[valueIndex], label: cells[labelIndex] ?? ''}))
    .filter(({value, label}) => value && !/fax/i.test(label));
  return (phones.find(({label}) => /mobile|cell/i.test(label)) ?? phones[0])?.value;
};

const selectName = (firstName, lastName, fullName) => {
  if (firstName || !fullName) {
    return {firstName, lastName};
  }
  // Beside a last name, a "Name" column can hold the first name alone.
  return lastName && !fullName.includes(lastName) ? {firstName: fullName, lastName} : splitFullName(fullName);
};

/**
 * Returns one row of POST /clients/import for each row of `table`.
 *
 * @param {import('./contactTable').ContactTable} table
 * @param {import('./columnMapping').ColumnMapping} mapping
 */
export const buildClientRows = ({headers, rows}, mapping) => {
  const phoneColumns = mapping.phone.map(valueIndex => ({valueIndex, labelIndex: findLabelIndex(headers, valueIndex)}));

  return rows.map(({cells, lineNumber}) => {
    const listValues = fieldName => mapping[fieldName].map(index => cells[index]).filter(Boolean);
    const getValue = fieldName => listValues(fieldName)[0] ?? '';
    return {
      lineNumber,
      ...selectName(getValue('firstName'), getValue('lastName'), getValue('fullName')),
      email: getFirstValue(getValue('email')),
      phone: getFirstValue(selectPhone(cells, phoneColumns)),
      notes: listValues('notes').join('\n'),
      medicalAlerts: listValues('medicalAlerts').join('\n'),
    };
  });
};
