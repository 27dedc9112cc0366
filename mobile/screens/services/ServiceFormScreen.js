import ServiceForm from './ServiceForm';
import QueryScreen from '../../components/QueryScreen';
import {useMembersQuery, useServicesQuery} from '../../src/hooks/practiceQueries';
import {restrictScreen} from '../staff/restrictScreen';

const ServiceFormScreen = ({route}) => {
  const serviceId = route.params?.serviceId;
  const title = serviceId ? 'Edit service' : 'New service';
  const servicesQuery = useServicesQuery();
  const membersQuery = useMembersQuery();

  return (
    <QueryScreen title={title} variant="modal" queries={[servicesQuery, membersQuery]}>
      {(servicePage, memberPage) => (
        <ServiceForm
          title={title}
          service={servicePage.items.find(service => service.id === serviceId)}
          members={memberPage.items.filter(member => member.status !== 'deactivated')}
        />
      )}
    </QueryScreen>
  );
};

export default restrictScreen(ServiceFormScreen, {title: 'Service', variant: 'modal'});
