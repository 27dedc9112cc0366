import moment from 'moment-timezone';

import {isOverlapping, MS_PER_MINUTE, parseInterval, subtractIntervals} from './intervals';
import {MINUTES_PER_DAY, resolveLocalTime} from '../../../src/utils/dates';
import {getMemberRules, listDayRules} from '../../availability/workHours';

/**
 * One member's day.
 *
 * @typedef {object} DaySchedule
 * @property {string} localDate
 * @property {object} member
 * @property {{startMs: number, endMs: number}} dayInterval
 * @property {object[]} appointments Those that overlap the day, including one that started the day before.
 * @property {object[]} timeOff
 * @property {{startMs: number, endMs: number}[]} openIntervals The work hours that are not time off.
 */

export const SLOT_STEP_MIN = 15;

export const isCancelled = appointment => appointment.status === 'cancelled';

export const omitCancelled = appointments => appointments.filter(appointment => !isCancelled(appointment));

/** Returns a function from a clock minute of `localDate` to epoch milliseconds. */
const createMinuteResolver = (localDate, timeZone) => {
  const resolveInZone = minuteOfDay => Date.parse(resolveLocalTime(localDate, minuteOfDay, timeZone));
  const startMs = resolveInZone(0);
  const addToStart = minuteOfDay => startMs + minuteOfDay * MS_PER_MINUTE;
  // Only a day with a clock change needs the slower time zone lookup for each minute.
  return addToStart(MINUTES_PER_DAY) === resolveInZone(MINUTES_PER_DAY) ? addToStart : resolveInZone;
};

/** Returns the active members, and any other member who still has one of `appointments`. */
export const listCalendarMembers = (members, appointments) => {
  const bookedMemberIds = new Set(omitCancelled(appointments).map(appointment => appointment.memberId));
  return members.filter(member => member.status === 'active' || bookedMemberIds.has(member.id));
};

/** @returns {DaySchedule[]} One for each of `members`. */
export const buildDaySchedules = ({members, appointments, timeOff, availability, timeZone}, localDate) => {
  const resolveMinute = createMinuteResolver(localDate, timeZone);
  const resolveRange = ({startMin, endMin}) => ({startMs: resolveMinute(startMin), endMs: resolveMinute(endMin)});
  const dayInterval = resolveRange({startMin: 0, endMin: MINUTES_PER_DAY});
  const weekday = moment.utc(localDate).day();

  return members.map(member => {
    const isInSchedule = record => record.memberId === member.id && isOverlapping(parseInterval(record), dayInterval);
    const rules = member.status === 'active' ? listDayRules(getMemberRules(availability, member.id), weekday) : [];
    const offHours = subtractIntervals([dayInterval], rules.map(resolveRange));
    const memberTimeOff = timeOff.filter(isInSchedule);
    return {
      localDate,
      member,
      dayInterval,
      appointments: appointments
        .filter(isInSchedule)
        .sort((left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt)),
      timeOff: memberTimeOff,
      openIntervals: subtractIntervals([dayInterval], [...offHours, ...memberTimeOff.map(parseInterval)]),
    };
  });
};
