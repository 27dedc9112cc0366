import {formatMinuteOfDay} from '../../src/utils/dateFormats';
import {MINUTES_PER_DAY} from '../../src/utils/dates';

// A rule is `{weekday, startMin, endMin}`, where weekday 0 is Sunday.

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
/** In the calendar's order. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const DEFAULT_RANGE = {startMin: 540, endMin: 1020};
const BREAK_MIN = 60;
const ADDED_RANGE_MIN = 180;

export const SUGGESTED_RULES = [1, 2, 3, 4, 5].map(weekday => ({weekday, ...DEFAULT_RANGE}));

export const getMemberRules = (availability, memberId) =>
  availability.find(entry => entry.memberId === memberId)?.rules ?? [];

export const listDayRules = (rules, weekday) => rules.filter(rule => rule.weekday === weekday);

/** Returns `rules` with `ranges` as the only hours of each of `weekdays`. */
export const replaceDayRanges = (rules, weekdays, ranges) => [
  ...rules.filter(rule => !weekdays.includes(rule.weekday)),
  ...weekdays.flatMap(weekday => ranges.map(range => ({...range, weekday}))),
];

/** Suggests the range that follows `ranges` after a break, or returns null when the day has no room for one. */
export const suggestNextRange = ranges => {
  if (ranges.length === 0) {
    return DEFAULT_RANGE;
  }
  const startMin = Math.max(...ranges.map(range => range.endMin)) + BREAK_MIN;
  return startMin < MINUTES_PER_DAY ? {startMin, endMin: Math.min(startMin + ADDED_RANGE_MIN, MINUTES_PER_DAY)} : null;
};

export const isReversed = ({startMin, endMin}) => endMin <= startMin;

export const formatRange = ({startMin, endMin}) => `${formatMinuteOfDay(startMin)} – ${formatMinuteOfDay(endMin)}`;
