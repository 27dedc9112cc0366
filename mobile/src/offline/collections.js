import {getSortName, matchesClientQuery} from './clientSearch';

export const APPOINTMENTS_URL = '/appointments';
export const CLIENTS_URL = '/clients';
export const NOTES_URL = '/soap-notes';
export const UNWRITTEN_SESSIONS_URL = '/soap-notes/unwritten';

const RECORD_URL_PATTERN = /^(\/[a-z-]+)\/([0-9a-f-]{36})$/;

const isEarlier = (left, right) => Date.parse(left) < Date.parse(right);

const matchesParams = (record, params, names) => names.every(name => !params[name] || params[name] === record[name]);

/** The lists that queued records appear in, by URL. Each repeats the server's filter and order. */
export const COLLECTIONS = {
  [APPOINTMENTS_URL]: {
    isListed: (appointment, params) =>
      matchesParams(appointment, params, ['clientId', 'memberId', 'seriesId']) &&
      (!params.rangeStart || isEarlier(params.rangeStart, appointment.endsAt)) &&
      (!params.rangeEnd || isEarlier(appointment.startsAt, params.rangeEnd)),
    isBefore: (left, right, {isDescending = false}) => isEarlier(left.startsAt, right.startsAt) !== isDescending,
  },
  [CLIENTS_URL]: {
    isListed: (client, {query, isDeleted}) => !isDeleted && matchesClientQuery(client, query),
    isBefore: (left, right) => getSortName(left) < getSortName(right),
  },
  [NOTES_URL]: {
    isListed: (note, params) => matchesParams(note, params, ['clientId', 'memberId', 'status']),
    isBefore: (left, right) => isEarlier(right.startsAt, left.startsAt),
  },
};

/** Returns `{collectionUrl, recordId}` when `url` is that of one record in COLLECTIONS. */
export const parseRecordUrl = url => {
  const [, collectionUrl, recordId] = url.match(RECORD_URL_PATTERN) ?? [];
  return COLLECTIONS[collectionUrl] ? {collectionUrl, recordId} : undefined;
};
