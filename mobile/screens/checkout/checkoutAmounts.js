import {formatShortDate} from '../../src/utils/dateFormats';
import {formatTaxRate, isRefund, PAYMENT_METHODS} from '../payments/paymentTexts';

/** Returns the payment that the checkout form's `values` describe. `tipChoice` is null, a percentage or "custom". */
export const calculateAmounts = ({dueCents, tipOptions}, {tipChoice, customTipCents, isSplit, splitCents}) => {
  const presetTipCents = tipOptions.find(option => option.percent === tipChoice)?.tipCents;
  const tipCents = (tipChoice === 'custom' ? customTipCents : presetTipCents) || 0;
  const balancePartCents = isSplit ? splitCents || 0 : dueCents;
  return {tipCents, amountCents: balancePartCents + tipCents, remainingCents: dueCents - balancePartCents};
};

const buildPaymentLine = (payment, timeZone) => {
  const dateText = formatShortDate(payment.createdAt, timeZone);
  const amountCents = payment.amountCents - payment.tipCents;
  if (isRefund(payment)) {
    return {label: `Refunded ${dateText}`, amountCents};
  }
  const name = payment.kind === 'deposit' ? 'Deposit' : PAYMENT_METHODS[payment.method].label;
  return {label: `${name} paid ${dateText}`, amountCents: -amountCents};
};

/** Returns the AmountCard lines that lead from the price to `checkout.dueCents`. */
export const listBalanceLines = (appointment, checkout, timeZone) => [
  {label: `${appointment.serviceName}, ${appointment.durationMin} min`, amountCents: checkout.priceCents},
  {label: 'Discount', amountCents: -checkout.discountCents},
  {label: `Tax (${formatTaxRate(checkout.taxRatePpm)})`, amountCents: checkout.taxCents},
  ...checkout.payments
    .filter(payment => payment.status === 'succeeded')
    .filter(payment => !isRefund(payment) || checkout.reopeningRefundIds.includes(payment.id))
    .map(payment => buildPaymentLine(payment, timeZone)),
];
