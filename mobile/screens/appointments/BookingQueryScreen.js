import {useNavigation} from '@react-navigation/native';

import EmptyState from '../../components/EmptyState';
import PrimaryButton from '../../components/PrimaryButton';
import QueryScreen from '../../components/QueryScreen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useMembersQuery, useServicesQuery} from '../../src/hooks/practiceQueries';
import {useSession} from '../../src/hooks/useSession';

const NoServicesScreen = ({title}) => {
  const navigation = useNavigation();
  const {hasFullAccess} = useSession().member;
  return (
    <ScreenLayout header={<ScreenHeader variant="modal" title={title} />}>
      <EmptyState
        icon="spa-outline"
        title="Nothing to book yet"
        text={`${hasFullAccess ? 'Add' : 'Ask the practice owner to add'} a service, with its length and price.`}>
        {hasFullAccess && (
          <PrimaryButton icon="plus" label="Add service" onPress={() => navigation.navigate('ServiceForm')} />
        )}
      </EmptyState>
    </ScreenLayout>
  );
};

/**
 * A modal QueryScreen that calls `children` with the services and members that can be booked. Those of `appointment`
 * are included even when they are archived or deactivated.
 */
const BookingQueryScreen = ({title, queries = [], appointment, children}) => {
  const servicesQuery = useServicesQuery();
  const membersQuery = useMembersQuery();

  const renderContent = (servicePage, memberPage) => {
    const services = servicePage.items.filter(({id, archived}) => !archived || id === appointment?.serviceId);
    const members = memberPage.items.filter(({id, status}) => status === 'active' || id === appointment?.memberId);
    return services.length > 0 ? children({services, members}) : <NoServicesScreen title={title} />;
  };

  return (
    <QueryScreen title={title} variant="modal" queries={[servicesQuery, membersQuery, ...queries]}>
      {renderContent}
    </QueryScreen>
  );
};

export default BookingQueryScreen;
