import {useNavigation} from '@react-navigation/native';

import Banner from '../../components/Banner';
import Columns from '../../components/Columns';
import LinkButton from '../../components/LinkButton';
import Pill from '../../components/Pill';
import PrimaryButton from '../../components/PrimaryButton';
import RowGroup from '../../components/RowGroup';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';
import {getErrorText} from '../../src/api/apiErrors';
import {useOpenDetail} from '../../src/hooks/useOpenDetail';
import {useSession} from '../../src/hooks/useSession';
import {formatRelativeDateTime} from '../../src/utils/dateFormats';
import {getLocalDate} from '../../src/utils/dates';
import {formatAmount} from '../../src/utils/money';
import {joinDetails} from '../../src/utils/text';
import AmountCard from '../payments/AmountCard';
import PaymentRow from '../payments/PaymentRow';
import {getSignedCents, isRefund} from '../payments/paymentTexts';
import ReceiptActions from '../payments/ReceiptActions';

const UNATTENDED_STATUSES = ['cancelled', 'no_show'];

const getResultPill = (appointment, payments, netCents) => {
  if (netCents === 0) {
    return {tone: 'neutral', label: payments.length > 0 ? 'Refunded' : 'Nothing to pay'};
  }
  if (appointment.balanceCents < 0) {
    return {tone: 'warning', label: 'Overpaid'};
  }
  if (appointment.status === 'cancelled') {
    return {tone: 'warning', label: 'Prepayment not returned'};
  }
  return {
    tone: 'success',
    icon: 'check-circle',
    label: payments.some(isRefund) ? 'Paid, after refunds' : 'Paid in full',
  };
};

const RebookingBanner = ({appointment: {clientId, serviceId, memberId}, rebooking: {startsAt, nextVisit, error}}) => {
  const navigation = useNavigation();
  const {timeZone} = useSession().business;
  const timeText = formatRelativeDateTime(startsAt, timeZone);

  if (error) {
    const date = getLocalDate(startsAt, timeZone);
    return (
      <Banner
        icon="calendar-alert"
        title="The payment went through, but the next visit isn’t booked."
        text={getErrorText(error)}
        onPress={() => navigation.replace('AppointmentForm', {clientId, serviceId, memberId, date})}
      />
    );
  }
  if (!nextVisit || nextVisit.isPendingSync) {
    const title = nextVisit ? 'Next visit is waiting to sync.' : 'Booking the next visit…';
    return <Banner tone="info" icon="calendar-clock" title={title} text={timeText} />;
  }
  return <Banner tone="success" icon="calendar-check" title="Next visit booked." text={timeText} />;
};

/** The checkout once nothing is due. `payments` are the appointment's succeeded payments. */
const CheckoutResult = ({header, appointment, payments, rebooking, onReopen}) => {
  const navigation = useNavigation();
  const openDetail = useOpenDetail();
  const {business} = useSession();
  const netCents = payments.reduce((sum, payment) => sum + getSignedCents(payment), 0);
  const isAttended = !UNATTENDED_STATUSES.includes(appointment.status);

  const footer = (
    <Columns>
      <PrimaryButton label="Done" isTonal onPress={() => navigation.goBack()} />
      {isAttended && (
        <PrimaryButton
          icon="note-edit-outline"
          label="SOAP note"
          onPress={() => openDetail('SoapNote', {appointmentId: appointment.id})}
        />
      )}
    </Columns>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <AmountCard
        heading={<Pill {...getResultPill(appointment, payments, netCents)} />}
        amountText={formatAmount(netCents, business)}
        caption={joinDetails(appointment.clientName, appointment.serviceName)}
        lines={[]}
      />
      {rebooking && <RebookingBanner appointment={appointment} rebooking={rebooking} />}
      {payments.length > 0 && (
        <>
          <ReceiptActions
            payment={payments[0]}
            hint={appointment.status === 'booked' && 'The receipt shows a prepayment until you check the client in.'}
          />
          <SectionHeading title="Payments" />
          <RowGroup>
            {payments.map(payment => (
              <PaymentRow
                key={payment.id}
                payment={payment}
                title={formatRelativeDateTime(payment.createdAt, business.timeZone)}
                onPress={() => openDetail('PaymentDetail', {paymentId: payment.id})}
              />
            ))}
          </RowGroup>
        </>
      )}
      {isAttended && (
        <LinkButton
          label={rebooking?.nextVisit ? 'Add a tip' : 'Add a tip or book the next visit'}
          onPress={onReopen}
        />
      )}
    </ScreenLayout>
  );
};

export default CheckoutResult;
