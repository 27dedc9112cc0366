import {getLocalDate, getMinuteOfDay, getToday, isSameYear, MINUTES_PER_DAY, parseUtc} from './dates';

const DAY_NAMES_BY_OFFSET = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

/** 780 gives "1:00 PM". */
export const formatMinuteOfDay = minuteOfDay => {
  const hour = Math.floor((minuteOfDay % MINUTES_PER_DAY) / 60);
  return `${hour % 12 || 12}:${String(minuteOfDay % 60).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
};

/** "1:00 PM" */
export const formatClockTime = (instant, timeZone) => formatMinuteOfDay(getMinuteOfDay(instant, timeZone));

/** "1:00 – 2:00 PM", or "11:30 AM – 12:30 PM" */
export const formatClockRange = (startsAt, endsAt, timeZone) => {
  const [startText, endText] = [startsAt, endsAt].map(instant => formatClockTime(instant, timeZone));
  const [startDigits, startMeridiem] = startText.split(' ');
  return `${endText.endsWith(startMeridiem) ? startDigits : startText} – ${endText}`;
};

/** Formats `localDate` with a moment pattern; by default "Tue, Jan 12". */
export const formatCalendarDate = (localDate, pattern = 'ddd, MMM D') => parseUtc(localDate).format(pattern);

/** "Dec 15" in the current year, else "Dec 15, 2026". `currentYearPattern` replaces the first form. */
export const formatShortDate = (instant, timeZone, currentYearPattern = 'MMM D') => {
  const localDate = getLocalDate(instant, timeZone);
  return formatCalendarDate(localDate, isSameYear(localDate, getToday(timeZone)) ? currentYearPattern : 'MMM D, YYYY');
};

/** "Today", "Tomorrow", "Yesterday", "Fri, Jan 15" or "Dec 15, 2026" */
export const formatRelativeDate = (instant, timeZone) => {
  const dayOffset = parseUtc(getLocalDate(instant, timeZone)).diff(parseUtc(getToday(timeZone)), 'days');
  return DAY_NAMES_BY_OFFSET[dayOffset] ?? formatShortDate(instant, timeZone, 'ddd, MMM D');
};

/** "Today, 1:00 PM" */
export const formatRelativeDateTime = (instant, timeZone) =>
  `${formatRelativeDate(instant, timeZone)}, ${formatClockTime(instant, timeZone)}`;

/** "4:15 PM" on the local date of `referenceInstant`, else "Jun 8, 9:00 AM". */
export const formatNearbyTime = (instant, referenceInstant, timeZone) => {
  const clockTime = formatClockTime(instant, timeZone);
  const isSameDate = getLocalDate(instant, timeZone) === getLocalDate(referenceInstant, timeZone);
  return isSameDate ? clockTime : `${formatShortDate(instant, timeZone)}, ${clockTime}`;
};
