import {useState} from 'react';

import FeedActions from './FeedActions';
import FeedUrlCard from './FeedUrlCard';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import PrimaryButton from '../../components/PrimaryButton';
import QueryContent from '../../components/QueryContent';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {
  useCreateCalendarFeedMutation,
  useDeleteCalendarFeedMutation,
  useGetCalendarFeedQuery,
} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useIsOnline} from '../../src/offline/useIsOnline';

const CalendarFeedScreen = () => {
  const isOnline = useIsOnline();
  const feedQuery = useGetCalendarFeedQuery();
  const [createFeed] = useCreateCalendarFeedMutation();
  const [deleteFeed] = useDeleteCalendarFeedMutation();
  const [url, setUrl] = useState(null);

  const createUrl = async () => setUrl((await createFeed().unwrap()).url);
  const [turnOnFeed, isTurningOn] = useAsyncAction(createUrl);

  return (
    <ScreenLayout header={<ScreenHeader title="Calendar feed" />} offlineSubject="your feed">
      <QueryContent queries={[feedQuery]}>
        {({createdAt}) =>
          createdAt ? (
            <>
              <Banner
                tone="success"
                icon="check-circle-outline"
                title="Your feed is on."
                text="Anyone with its address can see your appointment times and clients’ initials."
              />
              {url && <FeedUrlCard url={url} />}
              <FeedActions onReplace={createUrl} onTurnOff={() => deleteFeed().unwrap()} />
            </>
          ) : (
            <EmptyState
              icon="calendar-sync-outline"
              title="See work in your own calendar"
              text="Show your appointments in Apple Calendar, Google Calendar or Outlook. Only times and clients’ initials are shared.">
              <PrimaryButton
                label="Turn on feed"
                isBusy={isTurningOn || feedQuery.isFetching}
                isDisabled={!isOnline}
                onPress={turnOnFeed}
              />
            </EmptyState>
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
};

export default CalendarFeedScreen;
