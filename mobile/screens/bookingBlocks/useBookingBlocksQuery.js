import {useListBookingBlocksQuery} from '../../src/api/generated/endpoints';
import {FULL_PAGE} from '../../src/hooks/practiceQueries';

/** All visible blocks, latest first. A practice has few, so screens filter this one cached list. */
export const useBookingBlocksQuery = () => useListBookingBlocksQuery(FULL_PAGE);
