import {
  formatPayerName,
  getSignedCents,
  getStatusDisplay,
  isRefund,
  PAYMENT_KIND_LABELS,
  PAYMENT_METHODS,
} from './paymentTexts';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import {useSession} from '../../src/hooks/useSession';
import {formatAmount} from '../../src/utils/money';
import {joinDetails} from '../../src/utils/text';

const describePayment = payment => {
  const methodLabel = PAYMENT_METHODS[payment.method].label;
  if (isRefund(payment)) {
    return joinDetails(PAYMENT_KIND_LABELS.refund, payment.refundReason ?? methodLabel);
  }
  return joinDetails(methodLabel, payment.tipCents === payment.amountCents ? 'Tip' : PAYMENT_KIND_LABELS[payment.kind]);
};

const PaymentRow = ({payment, title = formatPayerName(payment), onPress}) => {
  const {business} = useSession();
  return (
    <ListRow
      icon={isRefund(payment) ? 'undo' : PAYMENT_METHODS[payment.method].icon}
      title={title}
      subtitle={describePayment(payment)}
      hasChevron={false}
      trailing={
        <>
          {payment.status !== 'succeeded' && <Pill {...getStatusDisplay(payment)} />}
          <AppText variant="titleSmall" color={isRefund(payment) ? 'error' : 'onSurface'} isTabular>
            {formatAmount(getSignedCents(payment), business)}
          </AppText>
        </>
      }
      onPress={onPress}
    />
  );
};

export default PaymentRow;
