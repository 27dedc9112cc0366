import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/overlays/BottomSheet';
import PrimaryButton from '../../../components/PrimaryButton';
import {useAsyncAction} from '../../../src/hooks/useAsyncAction';
import {useSession} from '../../../src/hooks/useSession';
import {joinDetails} from '../../../src/utils/text';
import {formatSessionTime} from '../appointmentTexts';

/** A confirmation that names `appointment`. It closes once `onConfirm` resolves, and stays open when that rejects. */
const DestructiveSheet = ({appointment, title, confirmLabel, isDisabled, onConfirm, onClose, children}) => {
  const {timeZone} = useSession().business;
  const [confirmAction, isBusy] = useAsyncAction(() => onConfirm().then(onClose));
  const confirmButton = (
    <PrimaryButton tone="error" label={confirmLabel} isBusy={isBusy} isDisabled={isDisabled} onPress={confirmAction} />
  );

  return (
    <BottomSheet title={title} isOpen onClose={onClose} footer={confirmButton}>
      <AppText color="onSurfaceVariant">
        {joinDetails(appointment.clientName, formatSessionTime(appointment, timeZone))}
      </AppText>
      {children}
    </BottomSheet>
  );
};

export default DestructiveSheet;
