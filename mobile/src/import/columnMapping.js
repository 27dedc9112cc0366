/** @typedef {Record<string, number[]>} ColumnMapping The column indexes of each field, in order of preference. */

// These match a whole normalized header, so "Emergency Contact Phone", "Home Fax" and "E-mail Type" match nothing.
// A field's patterns are in order of preference.
const HEADER_PATTERNS = {
  firstName: [/^(first(name)?|givenname|forename|fname|vorname|prenom|nombre)$/],
  lastName: [/^(last(name)?|familyname|surname|lname|nachname|nom|apellidos?)$/],
  fullName: [/^(full|display)?name$/, /^(client|customer|patient)$/],
  email: [/^(primary)?e?mail(address)?\d?(value|address)?$/, /^(home|personal|work|other)email(address)?$/],
  phone: [
    /^(mobile|cell|cellular)(phone)?(number|no)?$|^phone(mobile|cell)$/,
    /^(primary|main|contact)?(phone|telephone|tel|telefono?)(number|no)?\d?(value)?$|^contact(number|no)$/,
    /^(home|day|daytime|night|evening|work|business|other)(phone|telephone)(number)?\d?$|^phone(home|work)$/,
  ],
  notes: [/^(general)?(notes?|memo|comments?)$/],
  medicalAlerts: [/^(medicalalerts?|allergies)$/],
};
const SINGLE_COLUMN_FIELDS = ['firstName', 'lastName', 'fullName'];
const EMAIL_PATTERN = /^[^\s@,;|]+@[^\s@,;|]+\.\w+$/;
const PHONE_PATTERN = /^\+?(?:[\s().-]*\d){9,15}$/;

/** "Client E-mail 1 - Value" gives "email1value". */
const normalizeHeader = header =>
  header
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace(/^(client|customer|patient)(?=.)/, '');

const findColumnIndexes = (normalizedHeaders, fieldName) => {
  const indexes = HEADER_PATTERNS[fieldName].flatMap(pattern =>
    normalizedHeaders.flatMap((header, index) => (pattern.test(header) ? [index] : [])),
  );
  return SINGLE_COLUMN_FIELDS.includes(fieldName) ? indexes.slice(0, 1) : indexes;
};

/** @returns {ColumnMapping} */
export const suggestMapping = headers => {
  const normalizedHeaders = headers.map(normalizeHeader);
  return Object.fromEntries(
    Object.keys(HEADER_PATTERNS).map(name => [name, findColumnIndexes(normalizedHeaders, name)]),
  );
};

export const countRecognizedFields = headers =>
  Object.values(suggestMapping(headers)).filter(indexes => indexes.length > 0).length;

export const isContactValue = cell => EMAIL_PATTERN.test(cell) || PHONE_PATTERN.test(cell);

export const isMappingComplete = ({firstName, fullName, email, phone}) =>
  firstName.length + fullName.length > 0 && email.length + phone.length > 0;
