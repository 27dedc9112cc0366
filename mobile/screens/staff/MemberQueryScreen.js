import QueryScreen from '../../components/QueryScreen';
import {useMembersQuery} from '../../src/hooks/practiceQueries';

/** A QueryScreen that calls `children` with one member of the cached list, so that it works offline too. */
const MemberQueryScreen = ({memberId, ...screenProps}) => {
  const membersQuery = useMembersQuery();
  const member = membersQuery.currentData?.items.find(({id}) => id === memberId);
  const isMissing = membersQuery.isSuccess && !membersQuery.isFetching && !member;
  const memberQuery = isMissing ? {isError: true, error: {code: 'not_found'}} : {...membersQuery, currentData: member};

  return <QueryScreen queries={[memberQuery]} {...screenProps} />;
};

export default MemberQueryScreen;
