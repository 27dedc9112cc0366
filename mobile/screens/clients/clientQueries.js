import {useListAppointmentsQuery} from '../../src/api/generated/endpoints';
import {FULL_PAGE} from '../../src/hooks/practiceQueries';
import {useDebouncedValue} from '../../src/hooks/useDebouncedValue';
import {usePagedQuery} from '../../src/hooks/usePagedQuery';
import {useCachedClientMatches} from '../../src/offline/useCachedClientMatches';

const SERVER_SEARCH_DELAY_MS = 400;

/**
 * The clients that match `searchText`, or all of them when it is empty. Each keystroke is answered from the offline
 * copy, and the server's current answer replaces that when typing pauses.
 */
export const useClientSearchQuery = (searchText, {isDeleted} = {}) => {
  const query = searchText.trim();
  const cachedMatches = useCachedClientMatches(isDeleted ? '' : query);
  // The copy may lack a client who was just added, so a search without a match goes to the server at once.
  const serverQuery = useDebouncedValue(query, cachedMatches?.length ? SERVER_SEARCH_DELAY_MS : 0);
  const pagedQuery = usePagedQuery({
    url: '/clients',
    tags: ['clients', 'appointments', 'payments'],
    params: {query: serverQuery, isDeleted},
    keepsPreviousItems: !cachedMatches,
  });
  const isAnswered = serverQuery === query && pagedQuery.currentData !== undefined;
  return isAnswered ? pagedQuery : {...pagedQuery, currentData: cachedMatches};
};

/** The client's appointments, latest first. */
export const useClientAppointmentsQuery = clientId =>
  useListAppointmentsQuery({clientId, isDescending: true, ...FULL_PAGE});
