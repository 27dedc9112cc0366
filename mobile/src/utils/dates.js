import moment from 'moment-timezone';

// An instant is an ISO 8601 string with an offset. A local date is "YYYY-MM-DD" in the business's time zone.
const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export const MINUTES_PER_DAY = 1440;

export const getCurrentInstant = () => moment().toISOString();

/** Returns a UTC moment for an instant or a local date. Date parses it, because moment's ISO 8601 parser is slow. */
export const parseUtc = value => moment.utc(new Date(value));

export const getLocalTime = (instant, timeZone) => parseUtc(instant).tz(timeZone);

export const getLocalDate = (instant, timeZone) => getLocalTime(instant, timeZone).format(LOCAL_DATE_FORMAT);

export const getToday = timeZone => moment.tz(timeZone).format(LOCAL_DATE_FORMAT);

/** Returns the local clock time of `instant` in minutes after 00:00. */
export const getMinuteOfDay = (instant, timeZone) => {
  const localTime = getLocalTime(instant, timeZone);
  return localTime.hours() * 60 + localTime.minutes();
};

/** Returns the instant at which the clock in `timeZone` reads `minuteOfDay` (0 to 1440) on `localDate`. */
export const resolveLocalTime = (localDate, minuteOfDay, timeZone) => {
  const clockReading = parseUtc(localDate).add(minuteOfDay, 'minutes').toArray();
  return moment.tz(clockReading, timeZone).toISOString();
};

export const addMinutes = (instant, minuteCount) => parseUtc(instant).add(minuteCount, 'minutes').toISOString();

export const addDays = (localDate, dayCount) => parseUtc(localDate).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);

export const addMonths = (localDate, monthCount) =>
  parseUtc(localDate).add(monthCount, 'months').format(LOCAL_DATE_FORMAT);

/** Returns the Monday on or before `localDate`. */
export const getWeekStart = localDate => parseUtc(localDate).startOf('isoWeek').format(LOCAL_DATE_FORMAT);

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
