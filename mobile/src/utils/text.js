import {parsePhoneNumberFromString} from 'libphonenumber-js';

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
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;

/** Joins the truthy parts: "60 min · $95". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns `e164Phone` in national format when it belongs to `countryCode`, else in international format. */
export const formatPhone = (e164Phone, countryCode) => {
  const phoneNumber = parsePhoneNumberFromString(e164Phone);
  if (!phoneNumber) {
    return e164Phone;
  }
  return phoneNumber.country === countryCode ? phoneNumber.formatNational() : phoneNumber.formatInternational();
};
