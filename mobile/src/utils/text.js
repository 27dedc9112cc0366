import {getCountryCallingCode, parsePhoneNumberFromString, PhoneNumber} from 'libphonenumber-js';

const E164_PATTERN = /^\+\d{7,}$/;
const ASCII_PATTERN = /^[ -~]*$/;
const UNDECOMPOSED_CHARACTERS = {ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', '’': "'"};

/** Removes case and accents: "Zoë" gives "zoe". */
export const foldText = text =>
  ASCII_PATTERN.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[øłđıß’]/g, character => UNDECOMPOSED_CHARACTERS[character]);

/** A sort comparator. On Android, localeCompare constructs a Java collator for each comparison. */
export const compareCodeUnits = (left, right) => (left > right) - (left < right);

/** "1204" gives "1,204". */
export const groupDigits = digits => digits.replace(/\B(?=(\d{3})+$)/g, ',');

/** "left_upper_arm" gives "Left upper arm". */
export const formatSnakeCase = name => name[0].toUpperCase() + name.slice(1).replaceAll('_', ' ');

/** "Maya Okafor" gives "MO". */
export const formatInitials = name => {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return (initials.length > 1 ? initials[0] + initials[initials.length - 1] : initials[0]).toUpperCase();
};

export const getFirstName = fullName => fullName.trim().split(/\s+/)[0];

/** "1 visit", or "1,204 visits" */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${groupDigits(String(count))} ${count === 1 ? singular : plural}`;

/** Joins the truthy parts: "60 min · $95". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns `phone` in national format when it has the calling code of `countryCode`, else in international format. */
export const formatPhone = (phone, countryCode) => {
  // A queued client's phone is still as it was typed. The constructor skips the parser's slow search for a country.
  if (E164_PATTERN.test(phone) && phone.startsWith(`+${getCountryCallingCode(countryCode)}`)) {
    return new PhoneNumber(phone).formatNational();
  }
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
};
