import {getFirstName} from './text';

const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|md|phd)\.?$/i;

/** Reads "Elena de la Cruz" and "de la Cruz, Elena" alike. */
export const splitFullName = fullName => {
  const [, familyName, givenName] = fullName.trim().match(/^([^,]+),\s*(.+)$/) ?? [];
  if (givenName && !NAME_SUFFIX_PATTERN.test(givenName)) {
    return {firstName: givenName, lastName: familyName.trim()};
  }
  const [firstName, ...remainingWords] = fullName.trim().split(/\s+/);
  return {firstName, lastName: remainingWords.join(' ')};
};

export const joinFullName = ({firstName, lastName}) => `${firstName} ${lastName}`.trim();

/** Returns the first name in `displayName`, or all of it when several `members` have that first name. */
export const getDistinctName = (displayName, members) => {
  const firstName = getFirstName(displayName);
  return members.filter(member => getFirstName(member.displayName) === firstName).length > 1 ? displayName : firstName;
};
