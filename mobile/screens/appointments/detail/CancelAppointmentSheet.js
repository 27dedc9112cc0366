import {useState} from 'react';

import DestructiveSheet from './DestructiveSheet';
import PrepaymentField from './PrepaymentField';
import {usePrepaymentChoice} from './usePrepaymentChoice';
import ChoiceChip from '../../../components/ChoiceChip';
import FieldFrame from '../../../components/forms/FieldFrame';
import TextField from '../../../components/forms/TextField';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import {getErrorText} from '../../../src/api/apiErrors';
import {useCancelFollowingVisitsMutation, useGetFollowingVisitsQuery} from '../../../src/api/generated/endpoints';
import {useSnackbar} from '../../../src/hooks/useSnackbar';
import {useIsOnline} from '../../../src/offline/useIsOnline';
import {formatCount} from '../../../src/utils/text';
import SeriesScopeControl from '../SeriesScopeControl';
import {useLiveQueryArguments} from '../useLiveQueryArguments';

const COMMON_REASONS = ['Client asked', 'Therapist away', 'Mistake'];
const MAX_REASON_LENGTH = 200;

const getConfirmLabel = (followingVisits, {isRefunded, amountText}) => {
  const action = followingVisits ? `Cancel ${formatCount(followingVisits.visitCount, 'visit')}` : 'Cancel visit';
  return isRefunded ? `${action} and refund ${amountText}` : action;
};

const getScopeErrorText = (isOnline, followingQuery) => {
  if (!isOnline) {
    return 'Cancelling several visits needs a connection.';
  }
  return followingQuery.isError && getErrorText(followingQuery.error);
};

const CancelAppointmentSheet = ({appointment, onChangeStatus, onClose}) => {
  const {id: appointmentId, version} = appointment;
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const [cancelFollowingVisits] = useCancelFollowingVisitsMutation();
  const [cancelReason, setCancelReason] = useState('');
  const [notifyClient, setNotifyClient] = useState(true);
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const followingQuery = useGetFollowingVisitsQuery(...useLiveQueryArguments(includesFollowing && {appointmentId}));
  const followingVisits = followingQuery.currentData;
  const prepayment = usePrepaymentChoice((followingVisits ?? appointment).paidCents, true);

  const cancelVisits = async () => {
    const statusOptions = {version, cancelReason, notifyClient, refundPrepayment: prepayment.isRefunded};
    if (includesFollowing) {
      await cancelFollowingVisits({appointmentId, statusOptions}).unwrap();
      showSnackbar(`${formatCount(followingVisits.visitCount, 'visit')} cancelled`);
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
      <TextField
        label="Reason"
        placeholder="Only staff see this"
        maxLength={MAX_REASON_LENGTH}
        enterKeyHint="done"
        value={cancelReason}
        onChangeText={setCancelReason}
      />
      <Row role="radiogroup" aria-label="Common reasons" isWrapping>
        {COMMON_REASONS.map(reason => (
          <ChoiceChip
            key={reason}
            label={reason}
            isSelected={reason === cancelReason}
            onPress={() => setCancelReason(reason)}
          />
        ))}
      </Row>
      <PrepaymentField choice={prepayment} />
      <RowGroup>
        <SwitchRow icon="email-outline" title="Tell the client" value={notifyClient} onChange={setNotifyClient} />
      </RowGroup>
    </DestructiveSheet>
  );
};

export default CancelAppointmentSheet;
