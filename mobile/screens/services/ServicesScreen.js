import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/GroupedList';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import PrimaryButton from '../../components/PrimaryButton';
import QueryContent from '../../components/QueryContent';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SkeletonList from '../../components/SkeletonList';
import {useServicesQuery} from '../../src/hooks/practiceQueries';
import {useSession} from '../../src/hooks/useSession';
import {formatCompactAmount} from '../../src/utils/money';
import {joinDetails} from '../../src/utils/text';
import {restrictScreen} from '../staff/restrictScreen';

const getGroupTitle = service => (service.archived ? 'Archived' : '');

const sortArchivedLast = services => [...services].sort((left, right) => left.archived - right.archived);

const ServicesScreen = ({navigation}) => {
  const {business} = useSession();
  const servicesQuery = useServicesQuery();

  const renderService = service => (
    <ListRow
      icon="spa-outline"
      tone={service.archived ? 'neutral' : 'primary'}
      title={service.name}
      subtitle={joinDetails(`${service.durationMin} min`, formatCompactAmount(service.priceCents, business))}
      trailing={!service.archived && !service.onlineBookable && <Pill label="Not online" tone="neutral" />}
      onPress={() => navigation.navigate('ServiceForm', {serviceId: service.id})}
    />
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Services" />}
      footer={<PrimaryButton icon="plus" label="Add service" onPress={() => navigation.navigate('ServiceForm')} />}
      offlineSubject="your services"
      isScrollable={false}>
      <QueryContent queries={[servicesQuery]} skeleton={<SkeletonList isPadded />}>
        {({items: services}) =>
          services.length === 0 ? (
            <EmptyState
              icon="spa-outline"
              title="No services yet"
              text="Add the treatments you offer, each with its length and price."
            />
          ) : (
            <GroupedList
              items={sortArchivedLast(services)}
              getGroupTitle={getGroupTitle}
              renderRow={renderService}
              onRefresh={servicesQuery.refetch}
            />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
};

export default restrictScreen(ServicesScreen, {title: 'Services'});
