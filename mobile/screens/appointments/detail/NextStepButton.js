import {useNavigation} from '@react-navigation/native';

import PrimaryButton from '../../../components/PrimaryButton';
import {useAsyncAction} from '../../../src/hooks/useAsyncAction';
import {useSession} from '../../../src/hooks/useSession';
import {formatAmount} from '../../../src/utils/money';

/** The primary action, which follows the status: check in, complete, check out, then book again. */
const NextStepButton = ({appointment, client, onChangeStatus}) => {
  const navigation = useNavigation();
  const {business} = useSession();
  const [changeStatus, isBusy] = useAsyncAction(onChangeStatus);
  const {id: appointmentId, allowedActions, status, balanceCents, serviceId, memberId} = appointment;

  if (allowedActions.includes('check_in')) {
    const checkIn = () => changeStatus({status: 'checked_in'});
    return <PrimaryButton icon="account-check-outline" label="Check in" isBusy={isBusy} onPress={checkIn} />;
  }
  if (allowedActions.includes('complete')) {
    const completeVisit = () => changeStatus({status: 'completed'});
    return <PrimaryButton icon="check-circle-outline" label="Complete" isBusy={isBusy} onPress={completeVisit} />;
  }
  if (status === 'completed' && allowedActions.includes('collect_payment')) {
    return (
      <PrimaryButton
        icon="credit-card-outline"
        label={`Check out ${formatAmount(balanceCents, business)}`}
        onPress={() => navigation.navigate('Checkout', {appointmentId})}
      />
    );
  }
  return (
    <PrimaryButton
      icon="calendar-plus"
      label={status === 'completed' ? 'Book next visit' : 'Book again'}
      onPress={() => navigation.navigate('AppointmentForm', {clientId: client?.id, serviceId, memberId})}
    />
  );
};

export default NextStepButton;
