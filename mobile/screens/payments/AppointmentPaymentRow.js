import {useNavigation} from '@react-navigation/native';

import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import {useSession} from '../../src/hooks/useSession';
import {formatAmount} from '../../src/utils/money';

const describeDueBalance = ({balanceCents, paidCents, status}, business) => {
  const paidText = formatAmount(paidCents, business);
  const paidSubtitle = status === 'completed' ? `${paidText} paid` : `Deposit of ${paidText} paid`;
  return {title: `${formatAmount(balanceCents, business)} due`, subtitle: paidCents > 0 ? paidSubtitle : 'Unpaid'};
};

const describeClosedBalance = ({balanceCents, paidCents, paymentState, status}, business) => {
  if (paymentState === 'unpaid') {
    return {tone: 'neutral', title: 'Nothing to pay'};
  }
  if (paymentState === 'refunded') {
    return {tone: 'neutral', title: 'Refunded', subtitle: 'All payments were returned'};
  }
  const subtitle = `${formatAmount(paidCents, business)} paid`;
  if (status === 'cancelled') {
    return {tone: 'warning', title: 'Prepayment not returned', subtitle};
  }
  if (balanceCents < 0) {
    return {tone: 'warning', title: `Overpaid by ${formatAmount(-balanceCents, business)}`, subtitle};
  }
  return {tone: 'success', title: 'Paid in full', subtitle};
};

/** The balance of `appointment`. It opens the checkout, which also leads to the receipt and each payment. */
const AppointmentPaymentRow = ({appointment}) => {
  const navigation = useNavigation();
  const {business} = useSession();
  const openCheckout = () => navigation.navigate('Checkout', {appointmentId: appointment.id});

  if (!appointment.allowedActions.includes('collect_payment')) {
    const onPress = appointment.paymentState === 'unpaid' ? undefined : openCheckout;
    return <ListRow icon="credit-card-outline" onPress={onPress} {...describeClosedBalance(appointment, business)} />;
  }
  const {title, subtitle} = describeDueBalance(appointment, business);
  return (
    <ListRow
      aria-label={`Collect payment. ${title}. ${subtitle}`}
      icon="credit-card-outline"
      title={title}
      subtitle={subtitle}
      hasChevron={false}
      trailing={
        <AppText variant="labelLarge" color="primary" maxFontSizeMultiplier={1.3}>
          Collect payment
        </AppText>
      }
      onPress={openCheckout}
    />
  );
};

export default AppointmentPaymentRow;
