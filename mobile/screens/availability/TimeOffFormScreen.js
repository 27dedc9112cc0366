import TimeOffForm from './TimeOffForm';
import {buildAllDayValues, convertPeriodToValues} from './timeOffFormValues';
import EmptyState from '../../components/EmptyState';
import QueryScreen from '../../components/QueryScreen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useGetTimeOffQuery} from '../../src/api/generated/endpoints';
import {useMembersQuery} from '../../src/hooks/practiceQueries';
import {useSession} from '../../src/hooks/useSession';
import {getToday} from '../../src/utils/dates';
import {formatPeriod, getTimeOffTitle} from '../../src/utils/timeOff';

const ReadOnlyClosure = ({timeOff, timeZone}) => (
  <ScreenLayout header={<ScreenHeader variant="modal" title="Practice closed" />}>
    <EmptyState
      icon="store-off-outline"
      title={getTimeOffTitle(timeOff)}
      text={`${formatPeriod(timeOff, timeZone)}. Ask the practice owner to change this.`}
    />
  </ScreenLayout>
);

/** Edits `timeOffId`, or adds time off for `memberId` on `date`. `preset` is "sickDay" or "closure". */
const TimeOffFormScreen = ({route}) => {
  const {member, business} = useSession();
  const {timeZone} = business;
  const {timeOffId, memberId = member.id, date = getToday(timeZone), preset} = route.params ?? {};
  const membersQuery = useMembersQuery();
  const timeOffQuery = useGetTimeOffQuery({timeOffId}, {skip: !timeOffId});

  const renderForm = ({items: members}, timeOff) => {
    if (timeOff?.closureId && !member.hasFullAccess) {
      return <ReadOnlyClosure timeOff={timeOff} timeZone={timeZone} />;
    }
    const defaultValues = timeOff
      ? {memberId: timeOff.memberId, reason: timeOff.reason, ...convertPeriodToValues(timeOff, timeZone)}
      : {memberId, reason: preset === 'sickDay' ? 'Sick' : '', ...buildAllDayValues(date, date)};
    const isClosure = Boolean(timeOff?.closureId) || preset === 'closure';
    return <TimeOffForm timeOff={timeOff} isClosure={isClosure} defaultValues={defaultValues} members={members} />;
  };

  return (
    <QueryScreen title="Time off" variant="modal" queries={timeOffId ? [membersQuery, timeOffQuery] : [membersQuery]}>
      {renderForm}
    </QueryScreen>
  );
};

export default TimeOffFormScreen;
