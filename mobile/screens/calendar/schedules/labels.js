import {omitCancelled} from './daySchedules';
import {parseInterval} from './intervals';
import {APPOINTMENT_STATUSES} from '../../../src/utils/appointmentStatuses';
import {formatCalendarDate, formatClockRange, formatClockTime} from '../../../src/utils/dateFormats';
import {formatCount, joinDetails} from '../../../src/utils/text';

const QUARTER_HOUR_SYMBOLS = ['', '¼', '½', '¾'];

const MARKERS = [
  {field: 'hasMedicalAlerts', icon: 'alert', label: 'Medical alert', tone: 'warning'},
  {field: 'needsReassignment', icon: 'account-alert', label: 'Needs a new therapist', tone: 'error'},
  {field: 'isPendingSync', icon: 'cloud-upload-outline', label: 'Waiting to sync', tone: 'warning'},
  {field: 'seriesId', icon: 'repeat', label: 'Repeats', tone: 'neutral'},
];

export const listMarkers = appointment => MARKERS.filter(({field}) => appointment[field]);

/** "1:00" */
export const formatShortStart = ({startsAt}, timeZone) => formatClockTime(startsAt, timeZone).split(' ')[0];

/** The accessible name of an appointment, which includes everything that its color and icons convey. */
export const describeAppointment = (appointment, timeZone) =>
  [
    formatClockRange(appointment.startsAt, appointment.endsAt, timeZone),
    appointment.clientName,
    `${appointment.serviceName} with ${appointment.memberName}`,
    APPOINTMENT_STATUSES[appointment.status].label,
    ...listMarkers(appointment).map(marker => marker.label),
  ].join(', ');

/** "Book with Maya Okafor on Mon, Jun 7" */
export const describeBookingTarget = ({member, localDate}) =>
  `Book with ${member.displayName} on ${formatCalendarDate(localDate)}`;

/** "4 appointments · 4½ h", without cancelled appointments and to the nearest quarter-hour. */
export const summarizeAppointments = appointments => {
  const sessions = omitCancelled(appointments);
  if (sessions.length === 0) {
    return 'No appointments';
  }
  const quarterHourCount = Math.round(sessions.reduce((sum, {durationMin}) => sum + durationMin, 0) / 15);
  const hours = `${Math.floor(quarterHourCount / 4) || ''}${QUARTER_HOUR_SYMBOLS[quarterHourCount % 4]} h`;
  return joinDetails(formatCount(sessions.length, 'appointment'), hours);
};

/** "All day", or the clock range of the part of `timeOff` within `dayInterval`. */
export const formatTimeOffHours = (timeOff, dayInterval, timeZone) => {
  const {startMs, endMs} = parseInterval(timeOff);
  return startMs <= dayInterval.startMs && endMs >= dayInterval.endMs
    ? 'All day'
    : formatClockRange(Math.max(startMs, dayInterval.startMs), Math.min(endMs, dayInterval.endMs), timeZone);
};
