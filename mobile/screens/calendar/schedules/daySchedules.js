import {isOverlapping, parseInterval, subtractIntervals} from './intervals';
import {getWeekday, MINUTES_PER_DAY, resolveLocalTimeMs} from '../../../src/utils/dates';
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

/** Returns the active members, and any other member who still has one of `appointments`. */
export const listCalendarMembers = (members, appointments) => {
  const bookedMemberIds = new Set(omitCancelled(appointments).map(appointment => appointment.memberId));
  return members.filter(member => member.status === 'active' || bookedMemberIds.has(member.id));
};

/** @returns {DaySchedule[]} One for each of `members`. */
export const buildDaySchedules = ({members, appointments, timeOff, availability, timeZone}, localDate) => {
  const resolveMinute = minuteOfDay => resolveLocalTimeMs(localDate, minuteOfDay, timeZone);
  const resolveRange = ({startMin, endMin}) => ({startMs: resolveMinute(startMin), endMs: resolveMinute(endMin)});
  const dayInterval = resolveRange({startMin: 0, endMin: MINUTES_PER_DAY});
  const weekday = getWeekday(localDate);
  const isOnDay = record => isOverlapping(parseInterval(record), dayInterval);
  const [dayAppointments, dayTimeOff] = [appointments.filter(isOnDay), timeOff.filter(isOnDay)];

  return members.map(member => {
    const isInSchedule = record => record.memberId === member.id;
    const rules = member.status === 'active' ? listDayRules(getMemberRules(availability, member.id), weekday) : [];
    const offHours = subtractIntervals([dayInterval], rules.map(resolveRange));
    const memberTimeOff = dayTimeOff.filter(isInSchedule);
    return {
      localDate,
      member,
      dayInterval,
      appointments: dayAppointments
        .filter(isInSchedule)
        .sort((left, right) => parseInterval(left).startMs - parseInterval(right).startMs),
      timeOff: memberTimeOff,
      openIntervals: subtractIntervals([dayInterval], [...offHours, ...memberTimeOff.map(parseInterval)]),
    };
  });
};
