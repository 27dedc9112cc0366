import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useSnackbar} from '../../src/hooks/useSnackbar';

/** Explains notifications before the system asks for permission. */
const NotificationPrompt = ({onAnswered}) => {
  const {notifications} = useAdapters();
  const showSnackbar = useSnackbar();
  const [requestPermission] = useAsyncAction(async () => {
    const isGranted = await notifications.requestPermission();
    showSnackbar(isGranted ? 'Notifications are on' : 'You can allow notifications later in your device’s settings.');
    onAnswered();
  });

  return (
    <RowGroup>
      <ListRow
        icon="bell-ring-outline"
        title="Get notified"
        subtitle="See bookings and changes as they reach this device."
        trailing={<LinkButton label="Turn on" onPress={requestPermission} />}
      />
    </RowGroup>
  );
};

export default NotificationPrompt;
