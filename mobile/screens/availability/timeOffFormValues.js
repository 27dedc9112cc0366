import {getLocalDate, getMinuteOfDay, MINUTES_PER_DAY, resolveLocalTime} from '../../src/utils/dates';
import {getLastMinute, isWholeDays} from '../../src/utils/timeOff';

const DEFAULT_HOURS = {startMin: 720, endMin: 780};

export const buildAllDayValues = (startDate, endDate) => ({isAllDay: true, startDate, endDate, ...DEFAULT_HOURS});

export const convertPeriodToValues = (period, timeZone) => {
  const startDate = getLocalDate(period.startsAt, timeZone);
  if (isWholeDays(period, timeZone)) {
    return buildAllDayValues(startDate, getLocalDate(getLastMinute(period), timeZone));
  }
  return {
    isAllDay: false,
    startDate,
    endDate: getLocalDate(period.endsAt, timeZone),
    startMin: getMinuteOfDay(period.startsAt, timeZone),
    endMin: getMinuteOfDay(period.endsAt, timeZone),
  };
};

export const convertValuesToPeriod = ({isAllDay, startDate, endDate, startMin, endMin}, timeZone) => ({
  startsAt: resolveLocalTime(startDate, isAllDay ? 0 : startMin, timeZone),
  endsAt: resolveLocalTime(endDate, isAllDay ? MINUTES_PER_DAY : endMin, timeZone),
});
