export const PAYMENT_METHODS = {
  in_person_card: {label: 'Card', icon: 'credit-card-outline', isCard: true},
  reader: {label: 'Reader', icon: 'contactless-payment', isCard: true},
  cash: {label: 'Cash', icon: 'cash'},
  external: {label: 'Other', icon: 'bank-outline'},
  online_card: {label: 'Online', icon: 'web', isCard: true},
};

export const PAYMENT_KIND_LABELS = {deposit: 'Deposit', full: 'In full', balance: 'Balance', refund: 'Refund'};

const CHARGE_STATUSES = {
  succeeded: {label: 'Paid', tone: 'success'},
  pending: {label: 'Pending', tone: 'warning'},
  failed: {label: 'Declined', tone: 'error'},
};
const REFUND_STATUSES = {
  succeeded: {label: 'Refunded', tone: 'neutral'},
  pending: CHARGE_STATUSES.pending,
  failed: {label: 'Failed', tone: 'error'},
};

export const PPM_PER_PERCENT = 10_000;

export const isRefund = payment => payment.kind === 'refund';

export const getStatusDisplay = payment => (isRefund(payment) ? REFUND_STATUSES : CHARGE_STATUSES)[payment.status];

/** Like getStatusDisplay, for a payment with its `refunds`. */
export const getDetailStatusDisplay = payment => {
  const refundedCents = payment.refunds
    .filter(refund => refund.status === 'succeeded')
    .reduce((sum, refund) => sum + refund.amountCents, 0);
  if (refundedCents === 0) {
    return getStatusDisplay(payment);
  }
  return {label: refundedCents < payment.amountCents ? 'Partly refunded' : 'Refunded in full', tone: 'neutral'};
};

export const getSignedCents = payment => (isRefund(payment) ? -payment.amountCents : payment.amountCents);

/** An online payment has no client until it has produced an appointment. */
export const formatPayerName = payment => payment.clientName ?? 'Online booking';

/** 88750 gives "8.875%". */
export const formatTaxRate = taxRatePpm => `${taxRatePpm / PPM_PER_PERCENT}%`;
