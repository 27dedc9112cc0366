import {useNavigation} from '@react-navigation/native';

import {formatDailyLimit} from './dailyLimits';
import {ROLES} from './roles';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {useServicesQuery} from '../../src/hooks/practiceQueries';
import {useSession} from '../../src/hooks/useSession';

const formatServiceNames = (services, memberId) =>
  services
    .filter(service => !service.archived && service.memberIds.includes(memberId))
    .map(service => service.name)
    .join(', ') || 'None yet, so clients can’t book them online.';

/** `onEdit` is undefined when the profile is read-only. */
const MemberDetailRows = ({member, onEdit}) => {
  const navigation = useNavigation();
  const {hasFullAccess} = useSession().member;
  const services = useServicesQuery().currentData?.items;

  return (
    <>
      <RowGroup>
        <ListRow {...ROLES[member.role]} onPress={onEdit} />
        <ListRow icon="certificate-outline" title="License" value={member.licenseNumber || 'None'} onPress={onEdit} />
      </RowGroup>
      {member.status !== 'deactivated' && (
        <RowGroup>
          <ListRow
            icon="clock-outline"
            title="Availability"
            subtitle="Work hours and time off"
            onPress={() => navigation.navigate('Availability', {memberId: member.id})}
          />
          <ListRow
            icon="spa-outline"
            title="Services"
            subtitle={services && formatServiceNames(services, member.id)}
            onPress={hasFullAccess ? () => navigation.navigate('Services') : undefined}
          />
          <ListRow
            icon="timer-sand"
            title="Daily limit"
            value={formatDailyLimit(member.maxDailyBookedMin)}
            onPress={onEdit}
          />
        </RowGroup>
      )}
    </>
  );
};

export default MemberDetailRows;
