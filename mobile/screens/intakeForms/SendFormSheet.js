import {View} from 'react-native';

import AppText from '../../components/AppText';
import OnlineActionRow from '../../components/OnlineActionRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useCreateIntakeLinkMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useWaitForSync} from '../../src/offline/useWaitForSync';

/** With `appointmentId`, the email is listed among that appointment's messages. */
const SendFormSheet = ({client, appointmentId, isOpen, onClose}) => {
  const {business} = useSession();
  const {sharing} = useAdapters();
  const showSnackbar = useSnackbar();
  const waitForSync = useWaitForSync();
  const [createIntakeLink] = useCreateIntakeLinkMutation();

  const requestLink = async options => {
    try {
      await Promise.all([client.id, appointmentId].filter(Boolean).map(waitForSync));
      return await createIntakeLink({intakeLinkRequest: {clientId: client.id, appointmentId, ...options}}).unwrap();
    } finally {
      onClose();
    }
  };
  const [emailLink, isEmailing] = useAsyncAction(async () => {
    await requestLink({sendsEmail: true});
    showSnackbar(`Health form sent to ${client.email}`);
  });
  const [shareLink, isSharing] = useAsyncAction(async () => {
    const {url} = await requestLink({sendsEmail: false});
    const text = `Hi ${client.firstName}, please fill in your health form for ${business.name}: ${url}`;
    await sharing.shareText({title: 'Your health form', text});
  });

  return (
    <BottomSheet title="Send the health form" isOpen={isOpen} onClose={onClose}>
      <AppText color="onSurfaceVariant">
        {`The link is for ${client.firstName} only. It opens a blank form, and never shows earlier answers.`}
      </AppText>
      <View>
        <OnlineActionRow
          icon="email-outline"
          title={isEmailing ? 'Sending…' : 'Send by email'}
          subtitle={client.email || 'No email on file'}
          isDisabled={!client.email}
          onPress={emailLink}
        />
        <OnlineActionRow
          icon="export-variant"
          title={isSharing ? 'Creating the link…' : 'Share the link'}
          subtitle="By text or any other app"
          onPress={shareLink}
        />
      </View>
    </BottomSheet>
  );
};

export default SendFormSheet;
