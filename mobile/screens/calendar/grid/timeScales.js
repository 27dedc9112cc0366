import {formatClockTime, formatMinuteOfDay} from '../../../src/utils/dateFormats';
import {getMinuteOfDay, MINUTES_PER_DAY, MS_PER_MINUTE, resolveLocalTime} from '../../../src/utils/dates';
import {formatInstant} from '../schedules/intervals';

/**
 * Converts between instants and minutes from the top of a column.
 *
 * @typedef {object} TimeScale
 * @property {number} minuteCount
 * @property {(epochMs: number) => number} getOffsetMin Outside 0 to minuteCount for an instant on another day.
 * @property {(offsetMin: number) => string} getInstant
 */

/** @returns {TimeScale} Elapsed time, so a day on which the clocks change has 23 or 25 hours. */
export const createElapsedScale = ({dayInterval: {startMs, endMs}}) => ({
  minuteCount: (endMs - startMs) / MS_PER_MINUTE,
  getOffsetMin: epochMs => (epochMs - startMs) / MS_PER_MINUTE,
  getInstant: offsetMin => formatInstant(startMs + offsetMin * MS_PER_MINUTE),
});

/** @returns {TimeScale} Clock time, so that all days of a week line up with the same hour labels. */
export const createClockScale = ({localDate, dayInterval: {startMs, endMs}}, timeZone) => ({
  minuteCount: MINUTES_PER_DAY,
  getOffsetMin(epochMs) {
    if (epochMs >= endMs) {
      return MINUTES_PER_DAY + (epochMs - endMs) / MS_PER_MINUTE;
    }
    return epochMs < startMs ? (epochMs - startMs) / MS_PER_MINUTE : getMinuteOfDay(epochMs, timeZone);
  },
  getInstant: offsetMin => resolveLocalTime(localDate, offsetMin, timeZone),
});

const buildHourLabels = (minuteCount, formatOffset) =>
  Array.from({length: Math.ceil(minuteCount / 60)}, (_, hourIndex) => formatOffset(hourIndex * 60).replace(':00', ''));

const REGULAR_HOUR_LABELS = buildHourLabels(MINUTES_PER_DAY, formatMinuteOfDay);

/** Returns a label such as "9 AM" for each hour of `scale`. */
export const listHourLabels = ({minuteCount, getInstant}, timeZone) =>
  minuteCount === MINUTES_PER_DAY
    ? REGULAR_HOUR_LABELS
    : buildHourLabels(minuteCount, offsetMin => formatClockTime(getInstant(offsetMin), timeZone));
