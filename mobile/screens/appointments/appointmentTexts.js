import {formatClockRange, formatRelativeDate} from '../../src/utils/dateFormats';

/** "Today, 1:00 – 2:00 PM" */
export const formatSessionTime = ({startsAt, endsAt}, timeZone) =>
  `${formatRelativeDate(startsAt, timeZone)}, ${formatClockRange(startsAt, endsAt, timeZone)}`;

/** "Every week", or "Every 4 weeks" */
export const formatInterval = intervalWeeks => (intervalWeeks === 1 ? 'Every week' : `Every ${intervalWeeks} weeks`);
