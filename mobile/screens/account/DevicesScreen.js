import AppText from '../../components/AppText';
import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import Pill from '../../components/Pill';
import QueryContent from '../../components/QueryContent';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SkeletonList from '../../components/SkeletonList';
import {useListDevicesQuery, useSignOutDeviceMutation} from '../../src/api/generated/endpoints';
import {FULL_PAGE} from '../../src/hooks/practiceQueries';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {formatRelativeDateTime} from '../../src/utils/dateFormats';

const sortCurrentFirst = devices => [...devices].sort((left, right) => right.isCurrent - left.isCurrent);

const RemoteSignOutButton = ({device}) => {
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const dialog = useDisclosure();
  const [signOutDevice] = useSignOutDeviceMutation();

  const handleConfirm = async () => {
    await signOutDevice({deviceId: device.id}).unwrap();
    showSnackbar(`${device.name} signed out`);
  };

  return (
    <>
      <LinkButton
        label="Sign out"
        aria-label={`Sign out ${device.name}`}
        color="error"
        isDisabled={!isOnline}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={`Sign out ${device.name}?`}
        text="It loses access at once. When it next connects, it erases its saved records and any work that hasn’t synced."
        confirmLabel="Sign out device"
        isDestructive
        onConfirm={handleConfirm}
      />
    </>
  );
};

const DevicesScreen = () => {
  const {timeZone} = useSession().business;
  const isOnline = useIsOnline();
  const devicesQuery = useListDevicesQuery(FULL_PAGE, {refetchOnMountOrArgChange: true});

  const renderDevice = device => (
    <ListRow
      key={device.id}
      icon={device.isBrowser ? 'monitor' : 'cellphone'}
      title={device.name}
      subtitle={device.isCurrent ? 'In use now' : `Opened: ${formatRelativeDateTime(device.lastUsedAt, timeZone)}`}
      trailing={
        device.isCurrent ? <Pill label="This device" tone="success" /> : <RemoteSignOutButton device={device} />
      }
    />
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Signed-in devices" />}
      offlineSubject="your devices"
      onRefresh={devicesQuery.refetch}>
      <QueryContent queries={[devicesQuery]} skeleton={<SkeletonList rowCount={2} />}>
        {({items: devices}) => (
          <>
            <RowGroup>{sortCurrentFirst(devices).map(renderDevice)}</RowGroup>
            <AppText variant="bodySmall" color="onSurfaceMuted" isCentered>
              {isOnline
                ? 'Lost a phone? Sign it out here first, then change your password.'
                : 'Connect to sign out another device.'}
            </AppText>
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
};

export default DevicesScreen;
