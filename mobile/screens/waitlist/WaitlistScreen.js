import {useWaitlistQueries} from './useWaitlistQueries';
import WaitlistEntryList from './WaitlistEntryList';
import EmptyState from '../../components/EmptyState';
import PrimaryButton from '../../components/PrimaryButton';
import QueryContent from '../../components/QueryContent';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SkeletonList from '../../components/SkeletonList';

const WaitlistScreen = ({navigation}) => {
  const queries = useWaitlistQueries();
  const [entriesQuery] = queries;

  return (
    <ScreenLayout
      header={<ScreenHeader title="Waitlist" />}
      footer={<PrimaryButton icon="plus" label="Add to waitlist" onPress={() => navigation.navigate('WaitlistForm')} />}
      offlineSubject="your waitlist"
      isScrollable={false}>
      <QueryContent queries={queries} skeleton={<SkeletonList isPadded />}>
        {(entryPage, servicePage, memberPage) =>
          entryPage.items.length === 0 ? (
            <EmptyState
              icon="account-clock-outline"
              title="No one is waiting"
              text="Clients who find no time can join from your booking page, and we email them when one opens."
            />
          ) : (
            <WaitlistEntryList
              entries={entryPage.items}
              services={servicePage.items}
              members={memberPage.items}
              onRefresh={entriesQuery.refetch}
            />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
};

export default WaitlistScreen;
