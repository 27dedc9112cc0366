import {formatClockRange, formatRelativeDate, formatRelativeDateTime} from './dateFormats';
import {addMinutes, getLocalDate} from './dates';

const isDayStart = (instant, timeZone) =>
  getLocalDate(instant, timeZone) !== getLocalDate(addMinutes(instant, -1), timeZone);

export const getTimeOffTitle = ({reason, closureId}) => reason || (closureId ? 'Closed' : 'Time off');

export const isWholeDays = ({startsAt, endsAt}, timeZone) =>
  isDayStart(startsAt, timeZone) && isDayStart(endsAt, timeZone);

/** `endsAt` is excluded, so a period that ends at midnight has its last minute on the day before. */
export const getLastMinute = ({endsAt}) => addMinutes(endsAt, -1);

/** "Today, all day", "Fri, Jan 15, 1:00 – 5:00 PM" or "Mon, Jan 18 – Fri, Jan 22" */
export const formatPeriod = (period, timeZone) => {
  const {startsAt, endsAt} = period;
  const firstDay = formatRelativeDate(startsAt, timeZone);
  const lastDay = formatRelativeDate(getLastMinute(period), timeZone);
  if (isWholeDays(period, timeZone)) {
    return firstDay === lastDay ? `${firstDay}, all day` : `${firstDay} – ${lastDay}`;
  }
  return firstDay === lastDay
    ? `${firstDay}, ${formatClockRange(startsAt, endsAt, timeZone)}`
    : `${formatRelativeDateTime(startsAt, timeZone)} – ${formatRelativeDateTime(endsAt, timeZone)}`;
};
