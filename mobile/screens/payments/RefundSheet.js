import {useForm, useWatch} from 'react-hook-form';

import {formatPayerName, PAYMENT_METHODS} from './paymentTexts';
import AppText from '../../components/AppText';
import FormAmountField from '../../components/forms/FormAmountField';
import FormTextField from '../../components/forms/FormTextField';
import FormSheet from '../../components/overlays/FormSheet';
import {useRefundPaymentMutation} from '../../src/api/generated/endpoints';
import {useRecordId} from '../../src/hooks/useRecordId';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {formatAmount} from '../../src/utils/money';

const OUTCOME_TEXT_BY_STATUS = {
  succeeded: 'refunded',
  pending: 'will be refunded as soon as the card processor answers',
  failed: 'wasn’t refunded. The card processor refused it.',
};

const RefundSheet = ({payment, onClose}) => {
  const {business} = useSession();
  const showSnackbar = useSnackbar();
  const refundId = useRecordId();
  const [refundPayment] = useRefundPaymentMutation();
  const form = useForm({defaultValues: {amountCents: payment.refundableCents, reason: ''}});
  const {control} = form;
  const amountCents = useWatch({control, name: 'amountCents'});

  const submitRefund = async values => {
    const refund = await refundPayment({paymentId: payment.id, refundCreate: {...values, id: refundId}}).unwrap();
    showSnackbar(`${formatAmount(refund.amountCents, business)} ${OUTCOME_TEXT_BY_STATUS[refund.status]}`);
  };

  return (
    <FormSheet
      title={`Refund ${formatPayerName(payment)}`}
      form={form}
      submitLabel={`Refund ${formatAmount(amountCents || 0, business)}`}
      submitTone="error"
      onSubmit={submitRefund}
      onClose={onClose}>
      <AppText color="onSurfaceVariant">
        {PAYMENT_METHODS[payment.method].isCard
          ? 'The money goes back to the same card. This can’t be undone.'
          : 'Return the money yourself; this only records it. It can’t be undone.'}
      </AppText>
      <FormAmountField
        control={control}
        name="amountCents"
        label="Amount"
        hint={`Up to ${formatAmount(payment.refundableCents, business)}`}
      />
      <FormTextField control={control} name="reason" label="Reason" placeholder="Optional" />
    </FormSheet>
  );
};

export default RefundSheet;
