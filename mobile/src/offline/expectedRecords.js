import {APPOINTMENTS_URL, CLIENTS_URL} from './collections';
import {FULL_PAGE} from '../hooks/practiceQueries';
import {addMinutes, getCurrentInstant} from '../utils/dates';
import {joinFullName} from '../utils/names';

// Each function predicts the server's response to a write, for screens to show until it has synced. `previous` is the
// record before the write, and `readData(request)` reads the cache and the queue.

const ACTIONS_BY_STATUS = {
  booked: ['check_in', 'no_show', 'cancel', 'reschedule', 'edit'],
  checked_in: ['complete', 'edit'],
  completed: ['edit'],
  no_show: ['edit'],
  cancelled: [],
};

const NEW_APPOINTMENT = {
  status: 'booked',
  previousStatus: null,
  cancelReason: null,
  note: '',
  durationMin: 0,
  bufferMin: 0,
  priceCents: 0,
  discountCents: 0,
  taxCents: 0,
  paidCents: 0,
  balanceCents: 0,
  paymentState: 'unpaid',
  manageToken: null,
  seriesId: null,
  seriesIntervalWeeks: null,
  clientName: 'Client',
  serviceName: 'Service',
  memberName: 'Therapist',
  hasMedicalAlerts: false,
  needsReassignment: false,
  allowedActions: ACTIONS_BY_STATUS.booked,
};

const NEW_CLIENT = {
  lastName: '',
  notes: '',
  medicalAlerts: '',
  reportedAlerts: '',
  intakeSubmittedAt: null,
  smsOptIn: false,
  emailOptIn: true,
  ownerMemberId: null,
  deletedAt: null,
  visitCount: 0,
  noShowCount: 0,
  paidCents: 0,
  dueCents: 0,
  lastVisitAt: null,
  nextVisitAt: null,
  lastServiceId: null,
  lastMemberId: null,
};

const NEW_NOTE = {
  subjective: '',
  objective: '',
  assessment: '',
  plan: '',
  bodyAreas: [],
  pressure: null,
  status: 'draft',
  signedAt: null,
  addenda: [],
};

const findListItem = async (readData, url, id) =>
  (await readData({url, params: FULL_PAGE}))?.items.find(item => item.id === id);

const buildAppointment = async ({body, previous = NEW_APPOINTMENT, readData}) => {
  const {clientId, serviceId, memberId, startsAt, source} = body;
  const client = await readData({url: `${CLIENTS_URL}/${clientId}`});
  const service = await findListItem(readData, '/services', serviceId);
  const member = await findListItem(readData, '/members', memberId);
  // An appointment keeps the duration, buffer and price that it was booked with, until its service changes.
  const terms = service && serviceId !== previous.serviceId ? service : previous;
  const durationMin = body.durationMin ?? terms.durationMin;
  const priceCents = body.priceCents ?? terms.priceCents;
  return {
    ...previous,
    clientId,
    serviceId,
    memberId,
    source,
    startsAt,
    endsAt: addMinutes(startsAt, durationMin),
    durationMin,
    bufferMin: terms.bufferMin,
    priceCents,
    balanceCents: previous.balanceCents + priceCents - previous.priceCents,
    note: body.note ?? previous.note,
    clientName: client?.fullName ?? previous.clientName,
    hasMedicalAlerts: client ? Boolean(client.medicalAlerts || client.reportedAlerts) : previous.hasMedicalAlerts,
    serviceName: service?.name ?? previous.serviceName,
    memberName: member?.displayName ?? previous.memberName,
    updatedAt: getCurrentInstant(),
  };
};

const buildStatusChange = ({body: {status, cancelReason = null}, previous = NEW_APPOINTMENT, member}) => {
  const isUndo = status === previous.previousStatus;
  return {
    ...previous,
    status,
    cancelReason,
    needsReassignment: previous.needsReassignment && status === 'booked',
    previousStatus: isUndo ? null : previous.status,
    allowedActions: [
      ...ACTIONS_BY_STATUS[status],
      status !== 'cancelled' && previous.balanceCents > 0 && 'collect_payment',
      !isUndo && member.hasFullAccess && 'undo',
    ].filter(Boolean),
  };
};

const buildClient = ({body, previous = NEW_CLIENT}) => {
  const client = {createdAt: getCurrentInstant(), ...previous, ...body};
  return {...client, fullName: joinFullName(client), email: client.email || null, phone: client.phone || null};
};

const buildNote = async ({body, previous = NEW_NOTE, member, readData}) => {
  const appointment = await readData({url: `${APPOINTMENTS_URL}/${body.appointmentId}`});
  const {clientId, clientName, serviceName, startsAt} = appointment ?? previous;
  return {
    ...previous,
    ...body,
    baseContent: undefined,
    clientId,
    clientName,
    serviceName,
    startsAt,
    memberId: member.id,
    memberName: member.displayName,
    updatedAt: getCurrentInstant(),
  };
};

export const RECORD_BUILDERS_BY_KIND = {
  appointment: buildAppointment,
  status: buildStatusChange,
  client: buildClient,
  note: buildNote,
};
