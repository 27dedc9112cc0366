import DestructiveSheet from './DestructiveSheet';
import PrepaymentField from './PrepaymentField';
import {usePrepaymentChoice} from './usePrepaymentChoice';

const NoShowSheet = ({appointment, onChangeStatus, onClose}) => {
  const prepayment = usePrepaymentChoice(appointment.paidCents, false);
  return (
    <DestructiveSheet
      appointment={appointment}
      title="Mark as a no-show?"
      confirmLabel={prepayment.isRefunded ? `Mark and refund ${prepayment.amountText}` : 'Confirm no-show'}
      onConfirm={() => onChangeStatus({status: 'no_show', refundPrepayment: prepayment.isRefunded})}
      onClose={onClose}>
      <PrepaymentField choice={prepayment} />
    </DestructiveSheet>
  );
};

export default NoShowSheet;
