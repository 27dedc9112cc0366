import {useEffect, useEffectEvent, useState} from 'react';
import {v4 as generateUuid} from 'uuid';

import {getErrorText, isFinalRefusal} from '../../src/api/apiErrors';
import {useCreatePaymentMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {isRefund} from '../payments/paymentTexts';

const DECLINED_TEXT = 'The card was declined. Try another card or another way to pay.';

const findPendingAttempt = ({payments, dueCents}) => {
  const pendingCharge = payments.find(payment => payment.status === 'pending' && !isRefund(payment));
  return pendingCharge && {...pendingCharge, remainingCents: dueCents};
};

/**
 * Sends one payment at a time. `openAttempt` is the payment whose outcome is unknown, whichever device started it.
 * It is only ever resent with its own id, so it cannot be collected twice.
 */
export const usePaymentAttempt = ({appointmentId, checkout, onSucceeded, onFailed}) => {
  const [createPayment] = useCreatePaymentMutation();
  const [localAttempt, setLocalAttempt] = useState(null);
  const openAttempt = localAttempt ?? findPendingAttempt(checkout);

  const [sendAttempt, isSending] = useAsyncAction(async attempt => {
    const {id, amountCents, tipCents, method, cardToken} = attempt;
    setLocalAttempt(attempt);
    const {data: payment, error} = await createPayment({
      paymentCreate: {id, appointmentId, amountCents, tipCents, method, cardToken},
    });
    if (error ? !isFinalRefusal(error) : payment.status === 'pending') {
      return;
    }
    if (payment?.status === 'succeeded') {
      onSucceeded(payment, attempt.remainingCents);
    } else {
      onFailed(error ? getErrorText(error) : DECLINED_TEXT);
    }
    setLocalAttempt(null);
  });
  const retryAttempt = () => sendAttempt(openAttempt);

  // The server's worker can settle the payment first. A retry then returns that result.
  const isSettledOnServer = checkout.payments.some(({id, status}) => id === localAttempt?.id && status !== 'pending');
  const loadResult = useEffectEvent(retryAttempt);
  useEffect(() => {
    if (isSettledOnServer) {
      loadResult();
    }
  }, [isSettledOnServer]);

  return {openAttempt, isSending, retryAttempt, startAttempt: values => sendAttempt({...values, id: generateUuid()})};
};
