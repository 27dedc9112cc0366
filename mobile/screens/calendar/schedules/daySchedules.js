import moment from 'moment-timezone';

import {isOverlapping, parseInterval, subtractIntervals} from './intervals';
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

const resolveInterval = (localDate, {startMin, endMin}, timeZone) =>
  parseInterval({
    startsAt: resolveLocalTime(localDate, startMin, timeZone),
    endsAt: resolveLocalTime(localDate, endMin, timeZone),
  });

/** Returns the active members, and any other member who still has one of `appointments`. */
export const listCalendarMembers = (members, appointments) => {
  const bookedMemberIds = new Set(omitCancelled(appointments).map(appointment => appointment.memberId));
  return members.filter(member => member.status === 'active' || bookedMemberIds.has(member.id));
};

/** @returns {DaySchedule[]} One for each of `members`. */
export const buildDaySchedules = ({members, appointments, timeOff, availability, timeZone}, localDate) => {
  const dayInterval = resolveInterval(localDate, {startMin: 0, endMin: MINUTES_PER_DAY}, timeZone);
  const weekday = moment.utc(localDate).day();

  return members.map(member => {
    const isInSchedule = record => record.memberId === member.id && isOverlapping(parseInterval(record), dayInterval);
    const rules = listDayRules(getMemberRules(availability, member.id), weekday);
    const workIntervals = rules.map(rule => resolveInterval(localDate, rule, timeZone));
    const offHours = subtractIntervals([dayInterval], workIntervals);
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
