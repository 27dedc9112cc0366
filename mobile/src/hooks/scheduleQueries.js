import {FULL_PAGE} from './practiceQueries';
import {useSession} from './useSession';
import {useListTimeOffQuery} from '../api/generated/endpoints';
import {getWeekRange} from '../utils/dates';

/** All visible time off that overlaps the week of `localDate`. */
export const useWeekTimeOffQuery = localDate =>
  useListTimeOffQuery({...getWeekRange(localDate, useSession().business.timeZone), ...FULL_PAGE});
