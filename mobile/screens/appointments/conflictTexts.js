import moment from 'moment-timezone';

import {formatClockTime, formatNearbyTime} from '../../src/utils/dateFormats';
import {getFirstName} from '../../src/utils/text';

const describeSessionConflict = (conflict, {firstName, startsAt, timeZone}) => {
  const sessionOwner = conflict.label ? `${conflict.label}’s` : 'another';
  const session = `${sessionOwner} ${formatClockTime(conflict.startsAt, timeZone)} appointment`;
  if (conflict.kind === 'buffer' && moment(conflict.startsAt).isAfter(startsAt)) {
    return {title: `${firstName} has no time for the buffer`, text: `before ${session}.`};
  }
  const bufferMin = moment(conflict.blockedUntil).diff(conflict.endsAt, 'minutes');
  return {
    title: `${firstName} is blocked until ${formatClockTime(conflict.blockedUntil, timeZone)}`,
    text: bufferMin > 0 ? `by ${session} and its ${bufferMin} min buffer.` : `by ${session}.`,
  };
};

const describeTimeOff = (conflict, {firstName, startsAt, timeZone}) => {
  const [from, to] = [conflict.startsAt, conflict.endsAt].map(instant => formatNearbyTime(instant, startsAt, timeZone));
  const reason = conflict.label ? ` (${conflict.label})` : '';
  return {title: `${firstName} has time off`, text: `from ${from} to ${to}${reason}.`};
};

const DESCRIBERS_BY_KIND = {
  appointment: describeSessionConflict,
  buffer: describeSessionConflict,
  time_off: describeTimeOff,
  hold: (conflict, {firstName, timeZone}) => ({
    title: `Someone is booking ${firstName} online`,
    text: `for ${formatClockTime(conflict.startsAt, timeZone)} and is paying right now.`,
  }),
  outside_hours: (conflict, {firstName}) => ({title: `This falls outside ${firstName}’s work hours.`, text: ''}),
};

/** Explains the `conflicts` of a session with `memberName` at `startsAt`. `title` starts the first sentence. */
export const describeConflicts = (conflicts, {memberName, startsAt}, timeZone) => {
  const context = {firstName: getFirstName(memberName), startsAt, timeZone};
  const [title, ...textParts] = conflicts
    .map(conflict => DESCRIBERS_BY_KIND[conflict.kind](conflict, context))
    .flatMap(description => [description.title, description.text])
    .filter(Boolean);
  return {title, text: textParts.join(' ')};
};

/** Like describeConflicts, as one string. */
export const formatConflicts = (conflicts, session, timeZone) => {
  const {title, text} = describeConflicts(conflicts, session, timeZone);
  return `${title} ${text}`.trim();
};

/** "Daniel is free at 3:00 PM." */
export const formatColleagueOpening = (colleagueName, startsAt, requestedStart, timeZone) => {
  const time = formatNearbyTime(startsAt, requestedStart, timeZone);
  const preposition = time === formatClockTime(startsAt, timeZone) ? 'at' : 'on';
  return `${colleagueName} is free ${preposition} ${time}.`;
};
