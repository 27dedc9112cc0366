import {useDispatch} from 'react-redux';

import PracticeRows from './PracticeRows';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';
import {api, useGetAccountQuery} from '../../src/api/generated/endpoints';
import BookingPageCard from '../onlineBooking/BookingPageCard';
import SupportRow from '../support/SupportRow';

const DISPLAYED_RESOURCES = ['account', 'businesses', 'members', 'services', 'support'];

const PracticeScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const account = useGetAccountQuery().currentData;

  const refreshScreen = () => {
    dispatch(api.util.invalidateTags(DISPLAYED_RESOURCES));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };

  return (
    <ScreenLayout
      header={<ScreenHeader variant="tab" title="Practice" />}
      offlineSubject="your practice"
      onRefresh={refreshScreen}>
      <BookingPageCard />
      {account?.isEmailVerified === false && (
        <Banner
          tone="info"
          icon="email-alert-outline"
          title="Verify your email."
          text={`We sent a code to ${account.email}.`}
          onPress={() => navigation.navigate('VerifyEmail')}
        />
      )}
      <SectionHeading title="Your practice" />
      <PracticeRows />
      <SectionHeading title="You" />
      <RowGroup>
        <ListRow
          icon="shield-account-outline"
          title="Account and devices"
          onPress={() => navigation.navigate('Account')}
        />
        <SupportRow />
      </RowGroup>
    </ScreenLayout>
  );
};

export default PracticeScreen;
