import moment from 'moment-timezone';

// An instant is an ISO 8601 string with an offset. A local date is "YYYY-MM-DD" in the business's time zone.
const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;

const formatUtcDate = date => date.toISOString().slice(0, LOCAL_DATE_FORMAT.length);

export const getCurrentInstant = () => moment().toISOString();

/** Returns a UTC moment for an instant or a local date. Date parses it, because moment's ISO 8601 parser is slow. */
export const parseUtc = value => moment.utc(new Date(value));

/** Returns a Date whose UTC fields are the clock reading in `timeZone`. moment's tz() is much slower. */
const shiftToZone = (instant, timeZone) => {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs - moment.tz.zone(timeZone).utcOffset(epochMs) * MS_PER_MINUTE);
};

export const getLocalDate = (instant, timeZone) => formatUtcDate(shiftToZone(instant, timeZone));

export const getToday = timeZone => getLocalDate(moment.now(), timeZone);

/** Returns the local clock time of `instant` in minutes after 00:00. */
export const getMinuteOfDay = (instant, timeZone) => {
  const clockReading = shiftToZone(instant, timeZone);
  return clockReading.getUTCHours() * 60 + clockReading.getUTCMinutes();
};

export const addMinutes = (instant, minuteCount) =>
  new Date(new Date(instant).getTime() + minuteCount * MS_PER_MINUTE).toISOString();

/** Returns the epoch milliseconds at which the clock in `timeZone` reads `minuteOfDay` (0 to 1440) on `localDate`. */
export const resolveLocalTimeMs = (localDate, minuteOfDay, timeZone) => {
  const clockReadingMs = Date.parse(localDate) + minuteOfDay * MS_PER_MINUTE;
  return clockReadingMs + moment.tz.zone(timeZone).parse(clockReadingMs) * MS_PER_MINUTE;
};

/** Like resolveLocalTimeMs, as an instant. */
export const resolveLocalTime = (localDate, minuteOfDay, timeZone) =>
  new Date(resolveLocalTimeMs(localDate, minuteOfDay, timeZone)).toISOString();

export const addDays = (localDate, dayCount) =>
  formatUtcDate(new Date(Date.parse(localDate) + dayCount * MINUTES_PER_DAY * MS_PER_MINUTE));

export const addMonths = (localDate, monthCount) =>
  parseUtc(localDate).add(monthCount, 'months').format(LOCAL_DATE_FORMAT);

export const isSameYear = (leftDate, rightDate) => leftDate.slice(0, 4) === rightDate.slice(0, 4);

/** Sunday is 0. */
export const getWeekday = localDate => new Date(localDate).getUTCDay();

/** Returns the Monday on or before `localDate`. */
export const getWeekStart = localDate => addDays(localDate, -((getWeekday(localDate) + 6) % 7));

export const getMonthStart = localDate => parseUtc(localDate).startOf('month').format(LOCAL_DATE_FORMAT);

export const listWeekDates = localDate => {
  const weekStart = getWeekStart(localDate);
  return Array.from({length: 7}, (_, dayIndex) => addDays(weekStart, dayIndex));
};

/** Returns the query arguments for the week of `localDate`. Ranges are whole weeks, so that cache keys are stable. */
export const getWeekRange = (localDate, timeZone) => {
  const weekStart = getWeekStart(localDate);
  return {
    rangeStart: resolveLocalTime(weekStart, 0, timeZone),
    rangeEnd: resolveLocalTime(addDays(weekStart, 7), 0, timeZone),
  };
};
