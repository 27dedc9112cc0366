import {useListWaitlistEntriesQuery} from '../../src/api/generated/endpoints';
import {FULL_PAGE, useMembersQuery, useServicesQuery} from '../../src/hooks/practiceQueries';

/** Returns the queries for the entries, the services and the members, in that order. */
export const useWaitlistQueries = () => [useListWaitlistEntriesQuery(FULL_PAGE), useServicesQuery(), useMembersQuery()];
