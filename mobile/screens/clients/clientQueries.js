import {useListAppointmentsQuery} from '../../src/api/generated/endpoints';
import {FULL_PAGE} from '../../src/hooks/practiceQueries';
import {usePagedQuery} from '../../src/hooks/usePagedQuery';

/** The clients that match `searchText`, or all of them when it is empty. */
export const useClientSearchQuery = (searchText, {isDeleted} = {}) =>
  usePagedQuery({
    url: '/clients',
    tags: ['clients', 'appointments', 'payments'],
    params: {query: searchText.trim(), isDeleted},
    keepsPreviousItems: true,
  });

/** The client's appointments, latest first. */
export const useClientAppointmentsQuery = clientId =>
  useListAppointmentsQuery({clientId, isDescending: true, ...FULL_PAGE});
