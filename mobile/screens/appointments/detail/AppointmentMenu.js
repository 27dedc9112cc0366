import {useState} from 'react';

import CancelAppointmentSheet from './CancelAppointmentSheet';
import NoShowSheet from './NoShowSheet';
import IconButton from '../../../components/IconButton';
import ActionSheet from '../../../components/overlays/ActionSheet';
import {useCopyText} from '../../../src/hooks/useCopyText';
import {useIsOnline} from '../../../src/offline/useIsOnline';
import {usePublicUrl} from '../../onlineBooking/usePublicUrl';

const UNDO_TITLES_BY_STATUS = {
  checked_in: 'Undo check-in',
  completed: 'Undo completion',
  no_show: 'Undo no-show',
  cancelled: 'Undo cancellation',
};

/** The header's menu of less frequent actions. It renders nothing when none is allowed. */
const AppointmentMenu = ({appointment, onChangeStatus, onUndo}) => {
  const isOnline = useIsOnline();
  const copyText = useCopyText();
  const [openSheetName, setOpenSheetName] = useState(null);
  const publicUrl = usePublicUrl({skip: openSheetName !== 'menu'});
  const {allowedActions, manageToken} = appointment;
  const closeSheet = () => setOpenSheetName(null);
  const sheetProps = {appointment, onChangeStatus, onClose: closeSheet};

  const actions = [
    allowedActions.includes('undo') && {
      icon: 'undo',
      title: UNDO_TITLES_BY_STATUS[appointment.status],
      subtitle: 'Possible for 24 hours. Payments and refunds stay as they are.',
      onPress: onUndo,
    },
    manageToken &&
      allowedActions.includes('reschedule') && {
        icon: 'link-variant',
        title: 'Copy the client’s link',
        subtitle: publicUrl || isOnline ? 'Lets them reschedule or cancel online' : 'Needs a connection',
        isDisabled: !publicUrl,
        onPress: () => copyText(`${publicUrl}/manage/${manageToken}`, 'Link'),
      },
    allowedActions.includes('no_show') && {
      icon: 'account-off-outline',
      tone: 'warning',
      title: 'Mark as no-show',
      onPress: () => setOpenSheetName('noShow'),
    },
    allowedActions.includes('cancel') && {
      icon: 'calendar-remove-outline',
      tone: 'error',
      title: 'Cancel appointment',
      onPress: () => setOpenSheetName('cancel'),
    },
  ];

  return (
    <>
      {actions.some(Boolean) && (
        <IconButton icon="dots-horizontal" label="More actions" onPress={() => setOpenSheetName('menu')} />
      )}
      <ActionSheet
        title={appointment.clientName}
        isOpen={openSheetName === 'menu'}
        onClose={closeSheet}
        actions={actions}
      />
      {openSheetName === 'cancel' && <CancelAppointmentSheet {...sheetProps} />}
      {openSheetName === 'noShow' && <NoShowSheet {...sheetProps} />}
    </>
  );
};

export default AppointmentMenu;
