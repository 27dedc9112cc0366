import MembershipRows from './MembershipRows';
import SignOutRow from './SignOutRow';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import ProfileHeader from '../../components/ProfileHeader';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';
import SegmentedControl from '../../components/SegmentedControl';
import {useGetAccountQuery} from '../../src/api/generated/endpoints';
import {usePreference} from '../../src/hooks/usePreference';
import {useSession} from '../../src/hooks/useSession';

const APPEARANCE_OPTIONS = [
  {value: 'system', label: 'Automatic'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

/** Renders from the session, so that signing out never depends on a request. */
const AccountScreen = ({navigation}) => {
  const {member} = useSession();
  const accountQuery = useGetAccountQuery();
  const [appearance, setAppearance] = usePreference('appearance', 'system');

  return (
    <ScreenLayout
      header={<ScreenHeader title="Account" />}
      offlineSubject="your account"
      onRefresh={accountQuery.refetch}>
      <ProfileHeader name={member.displayName} color={member.color} subtitle={member.email} />
      <RowGroup>
        <ListRow
          icon="account-edit-outline"
          title="Name and profile"
          onPress={() => navigation.navigate('MemberForm', {memberId: member.id})}
        />
        <ListRow
          icon="lock-outline"
          title="Password"
          trailing={accountQuery.currentData?.hasPassword === false && <Pill label="Not set" tone="warning" />}
          onPress={() => navigation.navigate('PasswordForm')}
        />
        <ListRow icon="cellphone-link" title="Signed-in devices" onPress={() => navigation.navigate('Devices')} />
        <ListRow
          icon="calendar-sync-outline"
          title="Calendar feed"
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      </RowGroup>

      <SectionHeading title="Appearance" />
      <SegmentedControl label="Appearance" options={APPEARANCE_OPTIONS} value={appearance} onChange={setAppearance} />

      <SectionHeading title="Practices" />
      {accountQuery.isError && !accountQuery.currentData && (
        <Banner text="Your list of practices didn’t load. Try again." onPress={() => accountQuery.refetch()} />
      )}
      <MembershipRows memberships={accountQuery.currentData?.memberships} />

      <RowGroup>
        <SignOutRow />
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </ScreenLayout>
  );
};

export default AccountScreen;
