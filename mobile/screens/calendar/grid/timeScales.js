import {formatClockTime} from '../../../src/utils/dateFormats';
import {getMinuteOfDay, MINUTES_PER_DAY, resolveLocalTime} from '../../../src/utils/dates';
import {formatInstant, MS_PER_MINUTE} from '../schedules/intervals';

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

/** Returns a label such as "9 AM" for each hour of `scale`. */
export const listHourLabels = (scale, timeZone) =>
  Array.from({length: Math.ceil(scale.minuteCount / 60)}, (_, hourIndex) =>
    formatClockTime(Date.parse(scale.getInstant(hourIndex * 60)), timeZone).replace(':00', ''),
  );
