import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useAsyncAction} from '../../../src/hooks/useAsyncAction';
import {useSession} from '../../../src/hooks/useSession';
import {useSnackbar} from '../../../src/hooks/useSnackbar';
import {useSaveAppointmentStatus} from '../../../src/offline/writeHooks';
import {formatConflicts} from '../conflictTexts';

const SAVED_TEXTS_BY_STATUS = {
  checked_in: 'Client checked in',
  completed: 'Appointment completed',
  no_show: 'Marked as a no-show',
  cancelled: 'Appointment cancelled',
};

/** Changes the status of `appointment`, and undoes that. `undoDialogProps` asks before an undo that conflicts. */
export const useStatusChange = appointment => {
  const navigation = useNavigation();
  const {timeZone} = useSession().business;
  const showSnackbar = useSnackbar();
  const saveStatus = useSaveAppointmentStatus();
  const [blockedUndo, setBlockedUndo] = useState(null);

  const sendUndo = async statusUpdate => {
    await saveStatus(appointment.id, statusUpdate);
    showSnackbar('Change undone');
  };

  const [undoChange] = useAsyncAction(async ({previousStatus, version}, notifyClient) => {
    const statusUpdate = {status: previousStatus, version, notifyClient};
    try {
      await sendUndo(statusUpdate);
    } catch (error) {
      // The snackbar's Undo outlives this screen, and with it the dialog.
      if (!error.conflicts || !navigation.isFocused()) {
        throw error;
      }
      setBlockedUndo({statusUpdate, conflicts: error.conflicts});
    }
  });

  const changeStatus = async statusUpdate => {
    const savedAppointment = await saveStatus(appointment.id, {...statusUpdate, version: appointment.version});
    const undoAction = {label: 'Undo', onPress: () => undoChange(savedAppointment, statusUpdate.notifyClient)};
    const canUndo = savedAppointment.allowedActions.includes('undo');
    showSnackbar(SAVED_TEXTS_BY_STATUS[statusUpdate.status], canUndo ? undoAction : undefined);
  };

  const undoDialogProps = {
    isOpen: blockedUndo !== null,
    onClose: () => setBlockedUndo(null),
    title: 'That time is no longer free',
    text: blockedUndo && formatConflicts(blockedUndo.conflicts, appointment, timeZone),
    confirmLabel: 'Restore anyway',
    cancelLabel: 'Keep it cancelled',
    onConfirm: () => sendUndo({...blockedUndo.statusUpdate, overrideConflict: true}),
  };

  return {changeStatus, undoChange: () => undoChange(appointment), undoDialogProps};
};
