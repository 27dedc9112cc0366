import MemberStatusPill from './MemberStatusPill';
import {ROLES} from './roles';
import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/GroupedList';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListRow from '../../components/ListRow';
import PrimaryButton from '../../components/PrimaryButton';
import QueryContent from '../../components/QueryContent';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SkeletonList from '../../components/SkeletonList';
import {useMembersQuery} from '../../src/hooks/practiceQueries';
import {useSession} from '../../src/hooks/useSession';
import {joinDetails} from '../../src/utils/text';

const GROUP_TITLES_BY_STATUS = {active: 'Your team', invited: 'Waiting to join', deactivated: 'Former staff'};

const getGroupTitle = member => GROUP_TITLES_BY_STATUS[member.status];

const sortByStatus = members =>
  Object.keys(GROUP_TITLES_BY_STATUS).flatMap(status => members.filter(member => member.status === status));

const SoloPracticeHint = () => (
  <EmptyState
    icon="account-group-outline"
    title="Just you so far"
    text="Invite a colleague to share the calendar. You choose how much they see."
  />
);

const StaffScreen = ({navigation}) => {
  const {id: currentMemberId, hasFullAccess} = useSession().member;
  const membersQuery = useMembersQuery();

  const renderMember = member => (
    <ListRow
      leading={<InitialsAvatar name={member.displayName} color={member.color} size={44} />}
      title={member.displayName}
      subtitle={joinDetails(ROLES[member.role].title, member.id === currentMemberId && 'You')}
      trailing={<MemberStatusPill member={member} />}
      onPress={() => navigation.navigate('Member', {memberId: member.id})}
    />
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Staff" />}
      footer={
        hasFullAccess && (
          <PrimaryButton icon="plus" label="Invite staff" onPress={() => navigation.navigate('InviteForm')} />
        )
      }
      offlineSubject="your staff"
      isScrollable={false}>
      <QueryContent queries={[membersQuery]} skeleton={<SkeletonList rowCount={3} isPadded />}>
        {({items: members}) => (
          <GroupedList
            items={sortByStatus(members)}
            getGroupTitle={getGroupTitle}
            renderRow={renderMember}
            onRefresh={membersQuery.refetch}
            ListFooterComponent={hasFullAccess && members.length === 1 ? SoloPracticeHint : null}
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
};

export default StaffScreen;
