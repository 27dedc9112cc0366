import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {formatAppointmentSummary, formatNoteText} from './changeTexts';
import LabeledText from './LabeledText';
import AppText from '../../components/AppText';
import Columns from '../../components/Columns';
import PrimaryButton from '../../components/PrimaryButton';
import {useAddSoapNoteAddendumMutation, useGetAppointmentQuery} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {discardChange, resubmitChange} from '../../src/offline/review';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {APPOINTMENT_STATUSES} from '../../src/utils/appointmentStatuses';

const CORRECTABLE_KINDS = ['appointment', 'client'];
const CORRECTABLE_CODES = ['access_denied', 'not_found', 'slot_unavailable', 'validation_failed'];

const ResubmitButton = ({change, corrections, ...buttonProps}) => {
  const dispatch = useDispatch();
  const [resubmit] = useAsyncAction(() => dispatch(resubmitChange(change, corrections)));
  return <PrimaryButton onPress={resubmit} {...buttonProps} />;
};

const VersionResolution = ({change}) => {
  const {business} = useSession();
  const {currentData: appointment} = useGetAppointmentQuery({appointmentId: change.record.id});
  const requestedStatus = change.kind === 'status' && change.operations[0].body.status;

  // The server would take a request for the previous status as an undo of the other device's change.
  if (requestedStatus && requestedStatus === appointment?.previousStatus) {
    return <LabeledText label="Now on the calendar" text={APPOINTMENT_STATUSES[appointment.status].label} />;
  }
  return (
    <>
      {appointment && (
        <LabeledText label="Now on the calendar" text={formatAppointmentSummary(appointment, business)} />
      )}
      <ResubmitButton
        label="Use my change"
        change={change}
        corrections={{version: appointment?.version}}
        isDisabled={!appointment}
      />
    </>
  );
};

const AddendumResolution = ({change}) => {
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const [addAddendum] = useAddSoapNoteAddendumMutation();
  const [saveAddendum, isSaving] = useAsyncAction(async () => {
    const addendumRequest = {id: change.id, text: formatNoteText(change)};
    await addAddendum({noteId: change.record.id, addendumRequest}).unwrap();
    dispatch(discardChange(change));
    showSnackbar('Addendum added');
  });
  return (
    <>
      <PrimaryButton label="Add as addendum" isBusy={isSaving} isDisabled={!isOnline} onPress={saveAddendum} />
      {!isOnline && (
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
          Adding an addendum needs a connection.
        </AppText>
      )}
    </>
  );
};

/** The buttons that can get a refused `change` accepted. */
const ChangeResolution = ({change}) => {
  const navigation = useNavigation();
  const {member} = useSession();
  const {kind, error} = change;
  const canCorrect = CORRECTABLE_KINDS.includes(kind) && CORRECTABLE_CODES.includes(error.code);
  const isSlotTaken = error.code === 'slot_unavailable';
  const canOverride = isSlotTaken && member.hasFullAccess;

  if (error.code === 'note_signed') {
    return <AddendumResolution change={change} />;
  }
  if (error.code === 'version_conflict' && ['appointment', 'status'].includes(kind)) {
    return <VersionResolution change={change} />;
  }
  return (
    <Columns>
      {canOverride ? (
        <ResubmitButton label="Book anyway" change={change} corrections={{overrideConflict: true}} isTonal />
      ) : (
        <ResubmitButton label="Retry" change={change} isTonal={canCorrect} />
      )}
      {canCorrect && (
        <PrimaryButton
          label={isSlotTaken ? 'Change time' : 'Fix details'}
          onPress={() => navigation.navigate('SyncCorrection', {changeId: change.id})}
        />
      )}
    </Columns>
  );
};

export default ChangeResolution;
