import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import RowGroup from '../../components/RowGroup';
import {useMembersQuery, useServicesQuery} from '../../src/hooks/practiceQueries';
import {useSession} from '../../src/hooks/useSession';

const PARTIAL_ACCESS_ROUTE_NAMES = ['Availability', 'Waitlist', 'BookingBlocks', 'PaymentSettings'];

const PracticeRows = () => {
  const navigation = useNavigation();
  const {hasFullAccess} = useSession().member;
  const serviceCount = useServicesQuery().currentData?.items.filter(service => !service.archived).length;
  const invitedCount = useMembersQuery().currentData?.items.filter(member => member.status === 'invited').length;
  const invitedPill = invitedCount > 0 && <Pill label={`${invitedCount} invited`} tone="warning" />;

  const rows = [
    {routeName: 'Services', icon: 'spa-outline', title: 'Services', value: serviceCount?.toString()},
    {routeName: 'Staff', icon: 'account-group-outline', title: 'Staff', trailing: invitedPill},
    {routeName: 'Availability', icon: 'clock-outline', title: 'Availability'},
    {routeName: 'BookingPageSettings', icon: 'web', title: 'Booking page'},
    {routeName: 'Waitlist', icon: 'account-clock-outline', title: 'Waitlist'},
    {routeName: 'BookingBlocks', icon: 'account-cancel-outline', title: 'Blocked clients'},
    {routeName: 'ConsentText', icon: 'clipboard-text-outline', title: 'Health form and consent'},
    {routeName: 'ReminderSettings', icon: 'bell-ring-outline', title: 'Reminders and notifications'},
    {routeName: 'PaymentSettings', icon: 'credit-card-outline', title: 'Payment settings'},
    {routeName: 'PracticeDetails', icon: 'storefront-outline', title: 'Practice details'},
  ];

  return (
    <RowGroup>
      {rows
        .filter(({routeName}) => hasFullAccess || PARTIAL_ACCESS_ROUTE_NAMES.includes(routeName))
        .map(({routeName, ...rowProps}) => (
          <ListRow key={routeName} onPress={() => navigation.navigate(routeName)} {...rowProps} />
        ))}
    </RowGroup>
  );
};

export default PracticeRows;
