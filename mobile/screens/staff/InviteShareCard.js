import {StyleSheet} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import PrimaryButton from '../../components/PrimaryButton';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useCopyText} from '../../src/hooks/useCopyText';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';
import {usePublicUrl} from '../onlineBooking/usePublicUrl';

const InviteShareCard = ({inviteToken}) => {
  const {sharing} = useAdapters();
  const publicUrl = usePublicUrl();
  const copyText = useCopyText();
  const title = `Join ${useSession().business.name} on Effleur`;
  const inviteUrl = `${publicUrl}/invite?code=${inviteToken}`;
  const [shareInvite] = useAsyncAction(() => sharing.shareText({title, text: `${title}: ${inviteUrl}`}));

  return (
    <Card>
      <AppText variant="bodySmall" color="onSurfaceMuted" isCentered>
        Invite code
      </AppText>
      <AppText variant="titleLarge" isCentered selectable style={styles.code}>
        {inviteToken}
      </AppText>
      <Columns>
        <PrimaryButton label="Copy link" isTonal isDisabled={!publicUrl} onPress={() => copyText(inviteUrl, 'Link')} />
        <PrimaryButton label="Share" isTonal isDisabled={!publicUrl} onPress={shareInvite} />
      </Columns>
    </Card>
  );
};

const styles = StyleSheet.create({
  code: {marginTop: -SPACING.xs, marginBottom: SPACING.xs, letterSpacing: 0.5},
});

export default InviteShareCard;
