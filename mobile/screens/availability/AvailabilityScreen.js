import MemberSwitcher from './MemberSwitcher';
import WeeklyHoursCard from './WeeklyHoursCard';
import {getMemberRules} from './workHours';
import ListRow from '../../components/ListRow';
import PrimaryButton from '../../components/PrimaryButton';
import QueryContent from '../../components/QueryContent';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';
import SkeletonList from '../../components/SkeletonList';
import {useListAvailabilityQuery, useListTimeOffQuery} from '../../src/api/generated/endpoints';
import {FULL_PAGE, useMembersQuery} from '../../src/hooks/practiceQueries';
import {useSession} from '../../src/hooks/useSession';
import {getToday, resolveLocalTime} from '../../src/utils/dates';
import {joinDetails} from '../../src/utils/text';
import {formatPeriod, getTimeOffTitle} from '../../src/utils/timeOff';

const TimeOffRows = ({records, onOpen}) => {
  const {timeZone} = useSession().business;
  return (
    <RowGroup>
      {records.length === 0 && (
        <ListRow
          icon="calendar-check-outline"
          tone="neutral"
          title="No time off planned"
          subtitle="Block a break, a course or a vacation."
        />
      )}
      {records.map(timeOff => (
        <ListRow
          key={timeOff.id}
          icon={timeOff.closureId ? 'store-off-outline' : 'calendar-remove-outline'}
          tone="neutral"
          title={getTimeOffTitle(timeOff)}
          subtitle={joinDetails(formatPeriod(timeOff, timeZone), timeOff.closureId && 'Whole practice')}
          onPress={() => onOpen(timeOff)}
        />
      ))}
    </RowGroup>
  );
};

const AvailabilityScreen = ({navigation, route}) => {
  const {member: currentMember, business} = useSession();
  const membersQuery = useMembersQuery();
  const availabilityQuery = useListAvailabilityQuery();
  const rangeStart = resolveLocalTime(getToday(business.timeZone), 0, business.timeZone);
  const timeOffQuery = useListTimeOffQuery({rangeStart, ...FULL_PAGE});

  const members = membersQuery.currentData?.items ?? [];
  const member = members.find(({id}) => id === route.params?.memberId) ?? currentMember;
  const selectableMembers = members.filter(({id, status}) => status !== 'deactivated' || id === member.id);
  const addTimeOff = preset => navigation.navigate('TimeOffForm', {memberId: member.id, preset});

  const renderContent = (_, availabilityPage) => (
    <>
      {selectableMembers.length > 1 && (
        <MemberSwitcher
          members={selectableMembers}
          member={member}
          onChange={memberId => navigation.setParams({memberId})}
        />
      )}
      <SectionHeading title="Weekly hours" />
      <WeeklyHoursCard
        rules={getMemberRules(availabilityPage.items, member.id)}
        onEdit={() => navigation.navigate('WorkHoursForm', {memberId: member.id})}
      />
      <RowGroup>
        <ListRow icon="thermometer" tone="warning" title="Mark out sick today" onPress={() => addTimeOff('sickDay')} />
        {currentMember.hasFullAccess && (
          <ListRow icon="store-off-outline" title="Close for a holiday" onPress={() => addTimeOff('closure')} />
        )}
      </RowGroup>
      <SectionHeading title="Upcoming time off" />
      <QueryContent queries={[timeOffQuery]} skeleton={<SkeletonList rowCount={2} />}>
        {timeOffPage => (
          <TimeOffRows
            records={timeOffPage.items.filter(timeOff => timeOff.memberId === member.id)}
            onOpen={timeOff => navigation.navigate('TimeOffForm', {timeOffId: timeOff.id})}
          />
        )}
      </QueryContent>
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Availability" />}
      footer={<PrimaryButton icon="plus" label="Add time off" onPress={() => addTimeOff()} />}
      offlineSubject="your hours"
      onRefresh={() => Promise.all([availabilityQuery.refetch(), timeOffQuery.refetch()])}>
      <QueryContent queries={[membersQuery, availabilityQuery]} skeleton={<SkeletonList rowCount={7} />}>
        {renderContent}
      </QueryContent>
    </ScreenLayout>
  );
};

export default AvailabilityScreen;
