import {useMembersQuery} from '../../src/hooks/practiceQueries';
import {getDistinctName} from '../../src/utils/names';

/** Returns `shortenMemberName(displayName)`, which gives the first name unless several members have that first name. */
export const useShortenMemberName = () => {
  const members = useMembersQuery().data?.items ?? [];
  return displayName => getDistinctName(displayName, members);
};
