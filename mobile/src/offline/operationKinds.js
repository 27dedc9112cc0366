import {APPOINTMENTS_URL, CLIENTS_URL, NOTES_URL} from './collections';

/** The request of each kind of queued write, and the cache tags that it invalidates. */
export const OPERATION_KINDS = {
  appointment: {collectionUrl: APPOINTMENTS_URL, method: 'PUT', urlSuffix: '', tags: ['appointments']},
  status: {collectionUrl: APPOINTMENTS_URL, method: 'POST', urlSuffix: '/status', tags: ['appointments', 'payments']},
  client: {collectionUrl: CLIENTS_URL, method: 'PUT', urlSuffix: '', tags: ['clients']},
  note: {collectionUrl: NOTES_URL, method: 'PUT', urlSuffix: '', tags: ['soap_notes']},
};
