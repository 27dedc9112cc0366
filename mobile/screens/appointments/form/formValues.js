import moment from 'moment-timezone';

import {pickFields} from '../../../src/utils/objects';

const SCHEDULING_FIELDS = ['serviceId', 'memberId', 'startsAt', 'durationMin'];
const STORED_FIELDS = [...SCHEDULING_FIELDS, 'clientId', 'source', 'note', 'priceCents'];

const DEFAULT_VALUES = {
  clientId: null,
  serviceId: null,
  memberId: null,
  startsAt: null,
  durationMin: null,
  priceCents: null,
  source: 'phone',
  note: '',
  notifyClient: true,
  overrideConflict: false,
  // Null books a single visit.
  intervalWeeks: null,
  visitCount: 6,
  includesFollowing: false,
};

const omitUndefined = values => Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

export const getServiceValues = ({id, durationMin, priceCents}) => ({serviceId: id, durationMin, priceCents});

/** Returns the service and member of the last visit of `client`, as far as they are still in `catalog`. */
export const findUsualChoices = (client, catalog) => ({
  service: catalog.services.find(service => service.id === client?.lastServiceId),
  member: catalog.members.find(member => member.id === client?.lastMemberId),
});

/** Returns `preferredMemberId`, unless `service` is offered only by others. */
export const suggestMemberId = (service, preferredMemberId, catalog) => {
  const providerIds = catalog.members.map(({id}) => id).filter(id => service?.memberIds.includes(id));
  return providerIds.length === 0 || providerIds.includes(preferredMemberId) ? preferredMemberId : providerIds[0];
};

export const buildNewValues = (prefill, catalog, currentMemberId) => {
  const {services, members} = catalog;
  const usualChoices = findUsualChoices(prefill.client, catalog);
  const soleService = services.length === 1 ? services[0] : undefined;
  const service = services.find(({id}) => id === prefill.serviceId) ?? usualChoices.service ?? soleService;
  const member = members.find(({id}) => id === prefill.memberId) ?? usualChoices.member;
  return {
    ...DEFAULT_VALUES,
    ...omitUndefined(pickFields(prefill, ['clientId', 'startsAt'])),
    ...(service && getServiceValues(service)),
    memberId: member?.id ?? suggestMemberId(service, currentMemberId, catalog),
  };
};

export const buildEditValues = (appointment, prefill) => ({
  ...DEFAULT_VALUES,
  ...pickFields(appointment, STORED_FIELDS),
  ...omitUndefined(pickFields(prefill, ['clientId', 'serviceId', 'memberId', 'startsAt'])),
});

const isFieldUnchanged = (name, values, appointment) =>
  name === 'startsAt' ? moment(values.startsAt).isSame(appointment.startsAt) : values[name] === appointment[name];

export const listUnchangedFields = (values, appointment) =>
  STORED_FIELDS.filter(name => isFieldUnchanged(name, values, appointment));

/** Whether the server will check `values` for conflicts. `appointment` is undefined for a new appointment. */
export const hasScheduleChange = (values, appointment) =>
  !appointment || !SCHEDULING_FIELDS.every(name => isFieldUnchanged(name, values, appointment));

/** Returns the scheduling fields of `values`, or null while one of them is missing. */
export const getSlotFields = values =>
  SCHEDULING_FIELDS.every(name => values[name]) ? pickFields(values, SCHEDULING_FIELDS) : null;

export const buildUpsert = (values, appointment) => ({
  ...pickFields(values, [...STORED_FIELDS, 'notifyClient', 'overrideConflict']),
  version: appointment?.version ?? 0,
});
