import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import PrimaryButton from '../../../components/PrimaryButton';
import {useAsyncAction} from '../../../src/hooks/useAsyncAction';
import {useSession} from '../../../src/hooks/useSession';
import {formatAmount} from '../../../src/utils/money';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** True just after `status` changes, when the second press of a double tap would trigger the next step. */
const useIsStatusNew = status => {
  const [settledStatus, setSettledStatus] = useState(status);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledStatus(status), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);
  return status !== settledStatus;
};

/** The primary action, which follows the status: check in, complete, check out, then book again. */
const NextStepButton = ({appointment, client, onChangeStatus}) => {
  const {id: appointmentId, allowedActions, status, balanceCents, serviceId, memberId} = appointment;
  const navigation = useNavigation();
  const {business} = useSession();
  const [changeStatus, isBusy] = useAsyncAction(onChangeStatus);
  const isStatusNew = useIsStatusNew(status);

  const getNextStep = () => {
    if (allowedActions.includes('check_in')) {
      return {icon: 'account-check-outline', label: 'Check in', onPress: () => changeStatus({status: 'checked_in'})};
    }
    if (allowedActions.includes('complete')) {
      return {icon: 'check-circle-outline', label: 'Complete', onPress: () => changeStatus({status: 'completed'})};
    }
    if (status === 'completed' && allowedActions.includes('collect_payment')) {
      return {
        icon: 'credit-card-outline',
        label: `Check out ${formatAmount(balanceCents, business)}`,
        onPress: () => navigation.navigate('Checkout', {appointmentId}),
      };
    }
    return {
      icon: 'calendar-plus',
      label: status === 'completed' ? 'Book next visit' : 'Book again',
      onPress: () => navigation.navigate('AppointmentForm', {clientId: client?.id, serviceId, memberId}),
    };
  };

  return <PrimaryButton {...getNextStep()} isBusy={isBusy} isDisabled={isStatusNew} />;
};

export default NextStepButton;
