import {useNavigation} from '@react-navigation/native';

import LinkButton from '../../components/LinkButton';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import {useDeleteClosureMutation, useDeleteTimeOffMutation} from '../../src/api/generated/endpoints';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {formatPeriod, getTimeOffTitle} from '../../src/utils/timeOff';

/** Deletes `timeOff`, for all members when it is part of a closure, and closes `form`. */
const RemoveTimeOffButton = ({timeOff, form}) => {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const {timeZone} = useSession().business;
  const isOnline = useIsOnline();
  const dialog = useDisclosure();
  const [deleteTimeOff] = useDeleteTimeOffMutation();
  const [deleteClosure] = useDeleteClosureMutation();
  const {id: timeOffId, closureId} = timeOff;

  const removeTimeOff = async () => {
    // Unsaved edits would make the screen ask before it closes.
    form.reset();
    await (closureId ? deleteClosure({closureId}) : deleteTimeOff({timeOffId})).unwrap();
    showSnackbar(closureId ? 'The practice is open again' : 'Time off removed');
    navigation.goBack();
  };

  return (
    <>
      <LinkButton
        icon="trash-can-outline"
        label={closureId ? 'Remove closure' : 'Remove time off'}
        color="error"
        isDisabled={!isOnline}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={`Remove “${getTimeOffTitle(timeOff)}”?`}
        text={`${formatPeriod(timeOff, timeZone)}. Clients will be able to book this time again.`}
        confirmLabel="Remove"
        isDestructive
        onConfirm={removeTimeOff}
      />
    </>
  );
};

export default RemoveTimeOffButton;
