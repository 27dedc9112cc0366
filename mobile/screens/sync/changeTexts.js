import {getErrorText} from '../../src/api/apiErrors';
import {APPOINTMENT_STATUSES} from '../../src/utils/appointmentStatuses';
import {formatRelativeDateTime} from '../../src/utils/dateFormats';
import {formatCompactAmount} from '../../src/utils/money';
import {joinDetails} from '../../src/utils/text';
import {formatConflicts} from '../appointments/conflictTexts';
import {SECTIONS} from '../notes/noteContent';

export const CHANGE_ICONS = {
  appointment: 'calendar-edit-outline',
  status: 'calendar-check-outline',
  client: 'account-plus-outline',
  note: 'note-text-outline',
};

const MISSING_RECORD_TEXTS = {
  appointment: 'Its client, service or therapist isn’t in your practice.',
  note: 'Its appointment was never booked. Copy the text to keep it.',
};

export const getChangeTitle = ({record}) => record.fullName ?? record.clientName ?? 'Client';

export const getChangeLabel = ({kind, record}) =>
  ({
    appointment: record.version === 0 ? 'New appointment' : 'Edited appointment',
    status: APPOINTMENT_STATUSES[record.status]?.label,
    client: 'New client',
    note: 'SOAP note',
  })[kind];

export const formatChangeSubtitle = (change, timeZone) =>
  joinDetails(
    getChangeLabel(change),
    change.record.startsAt && formatRelativeDateTime(change.record.startsAt, timeZone),
  );

export const formatAppointmentSummary = (appointment, business) =>
  joinDetails(
    formatRelativeDateTime(appointment.startsAt, business.timeZone),
    `${appointment.serviceName}, ${appointment.durationMin} min`,
    formatCompactAmount(appointment.priceCents, business),
    appointment.memberName,
    appointment.status !== 'booked' && APPOINTMENT_STATUSES[appointment.status].label,
    appointment.note && `“${appointment.note}”`,
  );

/** Returns what the user entered, as `[label, text]` pairs without the empty ones. */
export const listEnteredFields = ({kind, record}, business) => {
  if (kind === 'note') {
    const sections = SECTIONS.map(({name, label}) => [label, record[name]]);
    return sections.filter(([, text]) => text.trim());
  }
  if (kind === 'client') {
    const {phone, email, medicalAlerts, notes} = record;
    const fields = {Phone: phone, Email: email, 'Medical alerts': medicalAlerts, Notes: notes};
    return Object.entries(fields).filter(([, text]) => text);
  }
  return [['You entered', formatAppointmentSummary(record, business)]];
};

export const formatNoteText = change =>
  listEnteredFields(change)
    .map(([label, text]) => `${label}: ${text}`)
    .join('\n\n');

export const formatRefusalReason = ({kind, error, record}, timeZone) => {
  if (error.conflicts?.length > 0) {
    return formatConflicts(error.conflicts, record, timeZone);
  }
  const textsByCode = {
    not_found: MISSING_RECORD_TEXTS[kind],
    note_signed: 'This note was signed on another device before your text arrived.',
    version_conflict: 'This was changed on another device before your change arrived.',
  };
  return textsByCode[error.code] ?? getErrorText(error);
};
