import {useState} from 'react';
import {useForm} from 'react-hook-form';

import FormAmountField from '../../components/forms/FormAmountField';
import FormTextField from '../../components/forms/FormTextField';
import FormSheet from '../../components/overlays/FormSheet';
import SegmentedControl from '../../components/SegmentedControl';
import {useUpdateDiscountMutation} from '../../src/api/generated/endpoints';

const UNIT_OPTIONS = [
  {value: 'amount', label: 'Amount'},
  {value: 'percent', label: 'Percent'},
];
const HINT = 'Leave it empty for no discount.';

const DiscountSheet = ({appointmentId, discountCents, onClose}) => {
  const [updateDiscount] = useUpdateDiscountMutation();
  const [unit, setUnit] = useState('amount');
  const form = useForm({defaultValues: {discountCents: discountCents || null, percent: ''}});
  const {control} = form;

  const saveDiscount = values => {
    const discountUpdate =
      unit === 'amount' ? {discountCents: values.discountCents ?? 0} : {percent: values.percent.trim() || 0};
    return updateDiscount({appointmentId, discountUpdate}).unwrap();
  };

  return (
    <FormSheet title="Discount" form={form} submitLabel="Apply discount" onSubmit={saveDiscount} onClose={onClose}>
      <SegmentedControl label="Kind of discount" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      {unit === 'amount' ? (
        <FormAmountField control={control} name="discountCents" label="Amount off" hint={HINT} isOptional autoFocus />
      ) : (
        <FormTextField
          control={control}
          name="percent"
          label="Percent off"
          hint={HINT}
          type="integer"
          suffix="%"
          autoFocus
        />
      )}
    </FormSheet>
  );
};

export default DiscountSheet;
