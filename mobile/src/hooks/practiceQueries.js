import {useSession} from './useSession';
import {
  useListAppointmentsQuery,
  useListMembersQuery,
  useListServicesQuery,
  useListTimeOffQuery,
} from '../api/generated/endpoints';
import {getWeekRange} from '../utils/dates';

// Screens share these hooks so that they share cache entries with each other and with the offline prefetch.

/** The largest page that the server returns. */
export const FULL_PAGE = {limit: 2000};

export const useMembersQuery = () => useListMembersQuery(FULL_PAGE);

export const useServicesQuery = () => useListServicesQuery(FULL_PAGE);

const useWeekArguments = localDate => ({...getWeekRange(localDate, useSession().business.timeZone), ...FULL_PAGE});

/** All visible appointments in the week of `localDate`. */
export const useWeekAppointmentsQuery = localDate => useListAppointmentsQuery(useWeekArguments(localDate));

/** All visible time off that overlaps the week of `localDate`. */
export const useWeekTimeOffQuery = localDate => useListTimeOffQuery(useWeekArguments(localDate));
