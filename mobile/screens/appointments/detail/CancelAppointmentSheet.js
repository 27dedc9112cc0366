import {useState} from 'react';
import {useForm} from 'react-hook-form';

import DestructiveSheet from './DestructiveSheet';
import PrepaymentField from './PrepaymentField';
import {usePrepaymentChoice} from './usePrepaymentChoice';
import FieldFrame from '../../../components/forms/FieldFrame';
import FormSwitchRow from '../../../components/forms/FormSwitchRow';
import ReasonField from '../../../components/forms/ReasonField';
import RowGroup from '../../../components/RowGroup';
import {getErrorText} from '../../../src/api/apiErrors';
import {useCancelFollowingVisitsMutation, useGetFollowingVisitsQuery} from '../../../src/api/generated/endpoints';
import {useSnackbar} from '../../../src/hooks/useSnackbar';
import {useIsOnline} from '../../../src/offline/useIsOnline';
import {formatCount} from '../../../src/utils/text';
import {NOTIFY_CLIENT_PROPS} from '../notifyClientProps';
import SeriesScopeControl from '../SeriesScopeControl';
import {useLiveQueryArguments} from '../useLiveQueryArguments';

const COMMON_REASONS = ['Client asked', 'Therapist away', 'Mistake'];
const MAX_REASON_LENGTH = 200;

const getConfirmLabel = (followingVisits, {isRefunded, amountText}) => {
  const action = followingVisits
    ? `Cancel ${formatCount(followingVisits.visitCount, 'appointment')}`
    : 'Cancel appointment';
  return isRefunded ? `${action} and refund ${amountText}` : action;
};

const getScopeErrorText = (isOnline, followingQuery) => {
  if (!isOnline) {
    return 'Cancelling several appointments needs a connection.';
  }
  return followingQuery.isError && getErrorText(followingQuery.error);
};

const CancelAppointmentSheet = ({appointment, onChangeStatus, onClose}) => {
  const {id: appointmentId, version} = appointment;
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const [cancelFollowingVisits] = useCancelFollowingVisitsMutation();
  const {control, getValues} = useForm({defaultValues: {cancelReason: '', notifyClient: true}});
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const followingQuery = useGetFollowingVisitsQuery(...useLiveQueryArguments(includesFollowing && {appointmentId}));
  const followingVisits = followingQuery.currentData;
  const prepayment = usePrepaymentChoice((followingVisits ?? appointment).paidCents, true);

  const cancelVisits = async () => {
    const statusOptions = {...getValues(), version, refundPrepayment: prepayment.isRefunded};
    if (includesFollowing) {
      await cancelFollowingVisits({appointmentId, statusOptions}).unwrap();
      showSnackbar(`${formatCount(followingVisits.visitCount, 'appointment')} cancelled`);
    } else {
      await onChangeStatus({...statusOptions, status: 'cancelled'});
    }
  };

  return (
    <DestructiveSheet
      appointment={appointment}
      title="Cancel this appointment?"
      confirmLabel={getConfirmLabel(followingVisits, prepayment)}
      isDisabled={includesFollowing && !followingVisits}
      onConfirm={cancelVisits}
      onClose={onClose}>
      {appointment.seriesId && (
        <FieldFrame errorText={includesFollowing && getScopeErrorText(isOnline, followingQuery)}>
          <SeriesScopeControl value={includesFollowing} onChange={setIncludesFollowing} />
        </FieldFrame>
      )}
      <ReasonField
        control={control}
        name="cancelReason"
        suggestions={COMMON_REASONS}
        placeholder="Only staff see this"
        maxLength={MAX_REASON_LENGTH}
      />
      <PrepaymentField choice={prepayment} />
      <RowGroup>
        <FormSwitchRow control={control} name="notifyClient" {...NOTIFY_CLIENT_PROPS} />
      </RowGroup>
    </DestructiveSheet>
  );
};

export default CancelAppointmentSheet;
