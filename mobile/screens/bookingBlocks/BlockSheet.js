import {View} from 'react-native';

import {formatBlockScope} from './blockTexts';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import PrimaryButton from '../../components/PrimaryButton';
import {useDeleteBookingBlockMutation} from '../../src/api/generated/endpoints';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {formatShortDate} from '../../src/utils/dateFormats';
import {formatContactDetails} from '../clients/clientText';

/** The details of `block`, and the action that lifts it. It is open while mounted. */
const BlockSheet = ({block, onClose}) => {
  const {countryCode, timeZone} = useSession().business;
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const liftDialog = useDisclosure();
  const [deleteBookingBlock] = useDeleteBookingBlockMutation();

  const liftBlock = async () => {
    await deleteBookingBlock({blockId: block.id}).unwrap();
    showSnackbar('Block lifted');
  };

  if (liftDialog.isOpen) {
    return (
      <ConfirmDialog
        isOpen
        onClose={onClose}
        title={`Lift the block on ${block.clientName}?`}
        text={`It will no longer stop them from booking ${block.memberName ?? 'your practice'} online.`}
        confirmLabel="Yes, lift it"
        cancelLabel="Keep the block"
        isDestructive
        onConfirm={liftBlock}
      />
    );
  }

  const liftButton = (
    <PrimaryButton
      label={isOnline ? 'Lift block' : 'Connect to lift this block'}
      isTonal
      isDisabled={!isOnline}
      onPress={liftDialog.open}
    />
  );
  return (
    <BottomSheet title={block.clientName} isOpen onClose={onClose} footer={block.canLift && liftButton}>
      <View>
        <ListRow
          icon="account-cancel-outline"
          tone="neutral"
          title={formatBlockScope(block)}
          subtitle={`Blocked by ${block.authorName} on ${formatShortDate(block.createdAt, timeZone)}`}
        />
        <ListRow
          icon="card-account-details-outline"
          tone="neutral"
          title="Matches their email or phone"
          subtitle={formatContactDetails(block, countryCode) || 'Neither was on file when they were blocked'}
        />
      </View>
      {block.reason ? (
        <Card>
          <AppText selectable>{block.reason}</AppText>
        </Card>
      ) : null}
    </BottomSheet>
  );
};

export default BlockSheet;
