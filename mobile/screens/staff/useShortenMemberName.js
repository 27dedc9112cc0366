import {useMembersQuery} from '../../src/hooks/practiceQueries';
import {getFirstName} from '../../src/utils/text';

/** Returns `shortenMemberName(displayName)`, which gives the first name unless several members have that first name. */
export const useShortenMemberName = () => {
  const members = useMembersQuery().data?.items ?? [];
  return displayName => {
    const firstName = getFirstName(displayName);
    const matchCount = members.filter(member => getFirstName(member.displayName) === firstName).length;
    return matchCount > 1 ? displayName : firstName;
  };
};
