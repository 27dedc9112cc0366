import {useNavigation} from '@react-navigation/native';

import AmountCard from './AmountCard';
import PaymentRow from './PaymentRow';
import {getDetailStatusDisplay, getSignedCents, isRefund, PAYMENT_METHODS} from './paymentTexts';
import ReceiptActions from './ReceiptActions';
import RefundSheet from './RefundSheet';
import Banner from '../../components/Banner';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import PrimaryButton from '../../components/PrimaryButton';
import QueryScreen from '../../components/QueryScreen';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';
import {useGetPaymentQuery} from '../../src/api/generated/endpoints';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {formatRelativeDateTime} from '../../src/utils/dateFormats';
import {formatAmount} from '../../src/utils/money';
import {joinDetails} from '../../src/utils/text';

const NOTICE_BY_STATUS = {
  pending: {icon: 'clock-outline', text: 'The card processor hasn’t confirmed this yet. We keep checking for you.'},
  failed: {tone: 'error', icon: 'alert-circle-outline', text: 'This didn’t go through, and no money was moved.'},
};

const listAmountLines = ({amountCents, taxCents, tipCents, serviceName}) => [
  {label: serviceName ?? 'Online booking', amountCents: amountCents - taxCents - tipCents},
  {label: 'Tax', amountCents: taxCents},
  {label: 'Tip', amountCents: tipCents},
];

const RelatedRows = ({payment}) => {
  const navigation = useNavigation();
  const {timeZone} = useSession().business;
  const {appointmentId, clientId, originalPaymentId, cardLastDigits} = payment;
  const method = PAYMENT_METHODS[payment.method];

  return (
    <RowGroup>
      {clientId && (
        <ListRow
          leading={<InitialsAvatar name={payment.clientName} />}
          title={payment.clientName}
          onPress={() => navigation.push('ClientDetail', {clientId})}
        />
      )}
      {appointmentId && (
        <ListRow
          icon="calendar-blank-outline"
          title={formatRelativeDateTime(payment.appointmentStartsAt, timeZone)}
          subtitle={`${payment.serviceName} with ${payment.memberName}`}
          onPress={() => navigation.push('AppointmentDetail', {appointmentId})}
        />
      )}
      <ListRow
        icon={method.icon}
        title={joinDetails(method.label, cardLastDigits && `Ending in ${cardLastDigits}`)}
        subtitle={payment.providerRef && `Reference ${payment.providerRef}`}
      />
      {payment.refundReason && <ListRow icon="text" title="Reason" subtitle={payment.refundReason} />}
      {originalPaymentId && (
        <ListRow
          icon="receipt-text-outline"
          title="Original payment"
          onPress={() => navigation.push('PaymentDetail', {paymentId: originalPaymentId})}
        />
      )}
    </RowGroup>
  );
};

const PaymentDetail = ({payment, onRefresh}) => {
  const navigation = useNavigation();
  const {business, member} = useSession();
  const isOnline = useIsOnline();
  const refundSheet = useDisclosure();
  const refundButton = member.hasFullAccess && payment.refundableCents > 0 && (
    <PrimaryButton
      icon="undo"
      label={isOnline ? 'Issue a refund' : 'Refunds need a connection'}
      tone="error"
      isTonal
      isDisabled={!isOnline}
      onPress={refundSheet.open}
    />
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={isRefund(payment) ? 'Refund' : 'Payment'} />}
      footer={refundButton}
      offlineSubject="this payment"
      onRefresh={onRefresh}>
      {payment.status !== 'succeeded' && <Banner {...NOTICE_BY_STATUS[payment.status]} />}
      <AmountCard
        heading={<Pill {...getDetailStatusDisplay(payment)} />}
        amountText={formatAmount(getSignedCents(payment), business)}
        caption={formatRelativeDateTime(payment.createdAt, business.timeZone)}
        lines={listAmountLines(payment)}
      />
      {payment.status === 'succeeded' && payment.receiptNumber !== null && <ReceiptActions payment={payment} />}
      <RelatedRows payment={payment} />
      {payment.refunds.length > 0 && (
        <>
          <SectionHeading title="Refunds" />
          <RowGroup>
            {payment.refunds.map(refund => (
              <PaymentRow
                key={refund.id}
                payment={refund}
                title={formatRelativeDateTime(refund.createdAt, business.timeZone)}
                onPress={() => navigation.push('PaymentDetail', {paymentId: refund.id})}
              />
            ))}
          </RowGroup>
        </>
      )}
      {refundSheet.isOpen && <RefundSheet payment={payment} onClose={refundSheet.close} />}
    </ScreenLayout>
  );
};

const PaymentDetailScreen = ({route}) => {
  const paymentQuery = useGetPaymentQuery({paymentId: route.params.paymentId});
  return (
    <QueryScreen title="Payment" queries={[paymentQuery]}>
      {payment => <PaymentDetail payment={payment} onRefresh={paymentQuery.refetch} />}
    </QueryScreen>
  );
};

export default PaymentDetailScreen;
