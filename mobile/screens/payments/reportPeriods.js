import moment from 'moment-timezone';

import {formatCalendarDate} from '../../src/utils/dateFormats';

// A report period is `{period, date}`: "day", "week", "month" or "year", and the local date on which it starts.

const formatLocalDate = utcMoment => utcMoment.format(moment.HTML5_FMT.DATE);

export const resolvePeriod = (period, localDate) => ({
  period,
  date: formatLocalDate(moment.utc(localDate).startOf(period === 'week' ? 'isoWeek' : period)),
});

export const shiftPeriod = ({period, date}, periodCount) => ({
  period,
  date: formatLocalDate(moment.utc(date).add(periodCount, period)),
});

export const getPeriodEnd = ({period, date}) => formatLocalDate(moment.utc(date).add(1, period).subtract(1, 'day'));

/** "Tue, Jan 12", "Jan 4 – 10", "January 2027" or "2027". A day or week outside the year of `today` has its year. */
export const formatReportPeriod = ({period, date}, today) => {
  const endDate = getPeriodEnd({period, date});
  const yearPattern = moment.utc(endDate).isSame(moment.utc(today), 'year') ? '' : ', YYYY';
  if (period !== 'week') {
    return formatCalendarDate(date, {day: `ddd, MMM D${yearPattern}`, month: 'MMMM YYYY', year: 'YYYY'}[period]);
  }
  const endPattern = moment.utc(endDate).isSame(moment.utc(date), 'month') ? 'D' : 'MMM D';
  return `${formatCalendarDate(date, 'MMM D')} – ${formatCalendarDate(endDate, endPattern + yearPattern)}`;
};
