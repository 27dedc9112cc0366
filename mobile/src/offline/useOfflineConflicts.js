import {useWeekAppointmentsQuery} from '../hooks/practiceQueries';
import {useSession} from '../hooks/useSession';
import {addMinutes, getCurrentInstant, getLocalDate} from '../utils/dates';

const buildPeriod = ({startsAt, durationMin, bufferMin = 0}) => ({
  startsAt,
  endsAt: addMinutes(startsAt, durationMin),
  blockedUntil: addMinutes(startsAt, durationMin + bufferMin),
});

const isOverlapping = (left, right, endName) =>
  Date.parse(left.startsAt) < Date.parse(right[endName]) && Date.parse(right.startsAt) < Date.parse(left[endName]);

const findConflicts = (appointments, slot) => {
  const slotPeriod = buildPeriod(slot);
  return appointments
    .filter(
      ({id, memberId, status}) => id !== slot.appointmentId && memberId === slot.memberId && status !== 'cancelled',
    )
    .map(appointment => ({...buildPeriod(appointment), label: appointment.clientName}))
    .filter(period => isOverlapping(slotPeriod, period, 'blockedUntil'))
    .map(period => ({...period, kind: isOverlapping(slotPeriod, period, 'endsAt') ? 'appointment' : 'buffer'}));
};

/**
 * Returns the cached and queued appointments that overlap `slot`, in the shape of the server's ConflictResponse.
 * Returns null when `slot` is null or its week is not on this device, so that nothing was checked.
 *
 * @param {{appointmentId?: string, memberId: string, startsAt: string, durationMin: number, bufferMin: number} | null} slot
 */
export const useOfflineConflicts = slot => {
  const {timeZone} = useSession().business;
  const week = useWeekAppointmentsQuery(getLocalDate(slot?.startsAt ?? getCurrentInstant(), timeZone)).currentData;
  return slot && week ? findConflicts(week.items, slot) : null;
};
