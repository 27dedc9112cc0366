import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import InviteShareCard from './InviteShareCard';
import AppText from '../../components/AppText';
import OnlineActionRow from '../../components/OnlineActionRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import RowGroup from '../../components/RowGroup';
import {useResendInviteMutation, useRevokeInviteMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const InviteActions = ({member}) => {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const revokeDialog = useDisclosure();
  const [inviteToken, setInviteToken] = useState(null);
  const [resendInvite] = useResendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();

  const [handleResend, isResending] = useAsyncAction(async () => {
    setInviteToken((await resendInvite({memberId: member.id}).unwrap()).inviteToken);
  });

  const handleRevoke = async () => {
    await revokeInvite({memberId: member.id}).unwrap();
    showSnackbar('Invite revoked');
    navigation.goBack();
  };

  return (
    <>
      <RowGroup>
        <OnlineActionRow
          icon="email-sync-outline"
          title="Resend invite"
          subtitle="Emails a new code, which you can also share."
          isDisabled={isResending}
          onPress={handleResend}
        />
        <OnlineActionRow icon="email-remove-outline" tone="error" title="Revoke invite" onPress={revokeDialog.open} />
      </RowGroup>
      <BottomSheet title="New invite sent" isOpen={inviteToken !== null} onClose={() => setInviteToken(null)}>
        <AppText color="onSurfaceVariant">We’ve emailed {member.email}. The earlier code no longer works.</AppText>
        <InviteShareCard inviteToken={inviteToken} />
      </BottomSheet>
      <ConfirmDialog
        isOpen={revokeDialog.isOpen}
        onClose={revokeDialog.close}
        title={`Revoke the invite for ${member.displayName}?`}
        text="Their link and code stop working. You can invite them again later."
        confirmLabel="Revoke"
        isDestructive
        onConfirm={handleRevoke}
      />
    </>
  );
};

export default InviteActions;
