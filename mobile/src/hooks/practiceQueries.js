import {useSession} from './useSession';
import {useListAppointmentsQuery, useListMembersQuery, useListServicesQuery} from '../api/generated/endpoints';
import {getWeekRange} from '../utils/dates';

// Screens share these hooks so that they share cache entries with each other and with the offline prefetch.

/** The largest page that the server returns. */
export const FULL_PAGE = {limit: 2000};

export const useMembersQuery = () => useListMembersQuery(FULL_PAGE);

export const useServicesQuery = () => useListServicesQuery(FULL_PAGE);

/** All visible appointments in the week of `localDate`. */
export const useWeekAppointmentsQuery = localDate =>
  useListAppointmentsQuery({...getWeekRange(localDate, useSession().business.timeZone), ...FULL_PAGE});
