import {View} from 'react-native';

import ReassignmentForm from './ReassignmentForm';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PrimaryButton from '../../components/PrimaryButton';
import QueryScreen from '../../components/QueryScreen';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useListReassignmentProposalsQuery} from '../../src/api/generated/endpoints';
import {useMembersQuery} from '../../src/hooks/practiceQueries';
import {useOpenDetail} from '../../src/hooks/useOpenDetail';
import {useSession} from '../../src/hooks/useSession';
import {formatRelativeDateTime} from '../../src/utils/dateFormats';
import {getFirstName, joinDetails} from '../../src/utils/text';
import {formatPeriod} from '../../src/utils/timeOff';

const TITLE = 'Affected appointments';

const AbsenceHeading = ({member, startsAt, endsAt}) => {
  const {timeZone} = useSession().business;
  return (
    <View>
      <AppText role="heading" aria-level={2} variant="headlineSmall">
        {member ? `${getFirstName(member.displayName)} is out` : 'The practice is closed'}
      </AppText>
      <AppText color="onSurfaceVariant">
        {startsAt && endsAt ? formatPeriod({startsAt, endsAt}, timeZone) : 'All future appointments'}
      </AppText>
    </View>
  );
};

/** For a partial member, who cannot reassign or refund, and handles each appointment on its own screen. */
const AffectedAppointmentList = ({heading, proposals}) => {
  const {timeZone} = useSession().business;
  const openDetail = useOpenDetail();
  return (
    <>
      {heading}
      <Banner
        title="These are still booked."
        text="Open one to reschedule or cancel it, or ask the practice owner to find cover."
      />
      <RowGroup>
        {proposals.map(({appointment}) => (
          <ListRow
            key={appointment.id}
            title={appointment.clientName}
            subtitle={joinDetails(formatRelativeDateTime(appointment.startsAt, timeZone), appointment.serviceName)}
            onPress={() => openDetail('AppointmentDetail', {appointmentId: appointment.id})}
          />
        ))}
      </RowGroup>
    </>
  );
};

/** The plan for an absence of `memberId`, or of everyone without it. Without a period it covers all of the future. */
const ReassignmentScreen = ({navigation, route}) => {
  const {memberId, startsAt, endsAt} = route.params ?? {};
  const {hasFullAccess} = useSession().member;
  const proposalsQuery = useListReassignmentProposalsQuery(
    {memberId, startsAt, endsAt},
    {refetchOnMountOrArgChange: true},
  );
  const membersQuery = useMembersQuery();

  const renderPlan = ({items: proposals}, {items: members}) => {
    const heading = (
      <AbsenceHeading member={members.find(({id}) => id === memberId)} startsAt={startsAt} endsAt={endsAt} />
    );
    if (hasFullAccess && proposals.length > 0) {
      return <ReassignmentForm title={TITLE} heading={heading} proposals={proposals} members={members} />;
    }
    return (
      <ScreenLayout
        header={<ScreenHeader variant="modal" title={TITLE} />}
        footer={<PrimaryButton label="Done" onPress={() => navigation.goBack()} />}>
        {proposals.length > 0 ? (
          <AffectedAppointmentList heading={heading} proposals={proposals} />
        ) : (
          <EmptyState
            icon="check"
            tone="success"
            title="Nothing to sort out"
            text="No upcoming appointments are affected."
          />
        )}
      </ScreenLayout>
    );
  };

  return (
    <QueryScreen title={TITLE} variant="modal" queries={[proposalsQuery, membersQuery]}>
      {renderPlan}
    </QueryScreen>
  );
};

export default ReassignmentScreen;
