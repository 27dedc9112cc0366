import {buildPartitionRequest} from './clientSearch';
import {APPOINTMENTS_URL, NOTES_URL, UNWRITTEN_SESSIONS_URL} from './collections';
import {FULL_PAGE} from '../hooks/practiceQueries';
import {PAGE_SIZE} from '../hooks/usePagedQuery';
import {addDays, getToday, getWeekRange} from '../utils/dates';

// The parameters here equal those of the screens' queries, because a cache key is the URL with its parameters.

const WEEK_OFFSETS = [0, 1, -1, 2, 3, 4, 5, 6, 7, 8];

/** Returns the requests whose responses depend on `changedResources`. */
export const listResourceRequests = (changedResources, {memberId, business: {timeZone}}) => {
  const weekRanges = WEEK_OFFSETS.map(offset => getWeekRange(addDays(getToday(timeZone), 7 * offset), timeZone));
  const listWeekRequests = url => weekRanges.map(range => ({url, params: {...range, ...FULL_PAGE}}));
  const groups = [
    {resources: ['account', 'businesses', 'members'], requests: [{url: '/auth/session'}]},
    {resources: ['members'], requests: [{url: '/members', params: FULL_PAGE}]},
    {resources: ['services'], requests: [{url: '/services', params: FULL_PAGE}]},
    {resources: ['appointments', 'clients', 'members', 'services'], requests: listWeekRequests(APPOINTMENTS_URL)},
    {resources: ['availability'], requests: [{url: '/availability'}, ...listWeekRequests('/time-off')]},
    {resources: ['clients'], requests: [{url: '/clients/counts'}]},
    {resources: ['appointments', 'clients', 'members'], requests: [{url: '/booking-blocks', params: FULL_PAGE}]},
    {
      resources: ['appointments', 'soap_notes'],
      requests: [
        {url: UNWRITTEN_SESSIONS_URL, params: {memberId, limit: PAGE_SIZE}},
        {url: NOTES_URL, params: {memberId, status: 'draft', limit: PAGE_SIZE}},
      ],
    },
  ];
  return groups
    .filter(({resources}) => resources.some(resource => changedResources.includes(resource)))
    .flatMap(({requests}) => requests);
};

const listChangedKeys = (revisionsByKey, previousRevisionsByKey = {}) =>
  Object.keys(revisionsByKey).filter(key => revisionsByKey[key] !== previousRevisionsByKey[key]);

/** Returns the requests for the parts of the client list, and the upcoming clients, whose revisions have changed. */
export const listRevisionRequests = (revisions, previousRevisions) => [
  ...listChangedKeys(revisions.clientPartitions, previousRevisions?.clientPartitions).map(buildPartitionRequest),
  ...listChangedKeys(revisions.upcomingClients, previousRevisions?.upcomingClients).flatMap(clientId => [
    {url: NOTES_URL, params: {clientId, ...FULL_PAGE}},
    {url: APPOINTMENTS_URL, params: {clientId, isDescending: true, ...FULL_PAGE}},
  ]),
  ...listChangedKeys(revisions.intakeForms, previousRevisions?.intakeForms).map(clientId => ({
    url: '/intake-forms',
    params: {clientId, ...FULL_PAGE},
  })),
];
