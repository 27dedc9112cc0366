import BookingPageCard from './BookingPageCard';
import {summarizeRules} from './bookingRules';
import CoverPhotoCard from './CoverPhotoCard';
import ShareRows from './ShareRows';
import VisibilityRows from './VisibilityRows';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';
import {useGetBookingPageQuery} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {PAY_AT_BOOKING_OPTIONS} from '../payments/payAtBookingOptions';

const SetupBanner = ({bookingPage, navigation}) => {
  if (!bookingPage.hasBookableService) {
    const text = 'Add a service that is bookable online.';
    return <Banner title="Nothing to book yet." text={text} onPress={() => navigation.navigate('Services')} />;
  }
  if (!bookingPage.hasWorkHours) {
    const text = 'Set your work hours.';
    return <Banner title="No times to book yet." text={text} onPress={() => navigation.navigate('Availability')} />;
  }
  return null;
};

const PageSettingRows = ({business, navigation}) => (
  <RowGroup>
    <ListRow
      icon="text-box-edit-outline"
      title="Link and description"
      subtitle={`/book/${business.slug}`}
      onPress={() => navigation.navigate('BookingPageForm')}
    />
    <ListRow
      icon="map-marker-outline"
      title="Address and contact"
      subtitle={business.streetAddress || 'Tell clients where to find you.'}
      onPress={() => navigation.navigate('PracticeDetails')}
    />
    <ListRow
      icon="calendar-clock-outline"
      title="Booking rules"
      subtitle={summarizeRules(business)}
      onPress={() => navigation.navigate('BookingRulesForm')}
    />
    <ListRow
      icon="credit-card-outline"
      title="Payment at booking"
      value={PAY_AT_BOOKING_OPTIONS.find(option => option.value === business.payAtBooking).title}
      onPress={() => navigation.navigate('PaymentSettings')}
    />
  </RowGroup>
);

const BookingPageSettingsScreen = ({navigation}) => {
  const {business, member} = useSession();
  const bookingPageQuery = useGetBookingPageQuery();

  return (
    <ScreenLayout
      header={<ScreenHeader title="Booking page" />}
      offlineSubject="your booking page settings"
      onRefresh={bookingPageQuery.refetch}>
      <QueryContent queries={[bookingPageQuery]}>
        {bookingPage => (
          <>
            <BookingPageCard />
            {member.hasFullAccess && (
              <>
                <SetupBanner bookingPage={bookingPage} navigation={navigation} />
                <VisibilityRows />
                <SectionHeading title="Your page" />
                <CoverPhotoCard />
                <PageSettingRows business={business} navigation={navigation} />
              </>
            )}
            <SectionHeading title="Get more bookings" />
            <ShareRows bookingPage={bookingPage} />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
};

export default BookingPageSettingsScreen;
