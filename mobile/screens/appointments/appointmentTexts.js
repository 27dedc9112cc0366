import {formatClockRange, formatClockTime, formatRelativeDate, formatShortDate} from '../../src/utils/dateFormats';
import {getLocalDate} from '../../src/utils/dates';

/** "Today, 1:00 – 2:00 PM" */
export const formatSessionTime = ({startsAt, endsAt}, timeZone) =>
  `${formatRelativeDate(startsAt, timeZone)}, ${formatClockRange(startsAt, endsAt, timeZone)}`;

/** "4:15 PM" on the local date of `referenceInstant`, else "Jun 8, 9:00 AM". */
export const formatNearbyTime = (instant, referenceInstant, timeZone) => {
  const clockTime = formatClockTime(instant, timeZone);
  const isSameDate = getLocalDate(instant, timeZone) === getLocalDate(referenceInstant, timeZone);
  return isSameDate ? clockTime : `${formatShortDate(instant, timeZone)}, ${clockTime}`;
};

/** "Every week", or "Every 4 weeks" */
export const formatInterval = intervalWeeks => (intervalWeeks === 1 ? 'Every week' : `Every ${intervalWeeks} weeks`);
