import {useForm} from 'react-hook-form';

import {PPM_PER_PERCENT} from './paymentTexts';
import FormTextField from '../../components/forms/FormTextField';
import FormSheet from '../../components/overlays/FormSheet';
import {useSaveBusiness} from '../../src/hooks/useSaveBusiness';
import {useSession} from '../../src/hooks/useSession';
import {parseAmount} from '../../src/utils/money';

// One part per million is the fourth decimal digit of a percentage.
const parseRatePpm = text => parseAmount(text.trim() || '0', {currencyPrecision: 4});

const RATE_RULES = {
  validate: text => parseRatePpm(text) <= 100 * PPM_PER_PERCENT || 'Enter a rate from 0 to 100, like 8.875.',
};

const TaxRateSheet = ({onClose}) => {
  const {taxRatePpm} = useSession().business;
  const saveBusiness = useSaveBusiness();
  const form = useForm({defaultValues: {rateText: taxRatePpm > 0 ? String(taxRatePpm / PPM_PER_PERCENT) : ''}});

  return (
    <FormSheet
      title="Tax"
      form={form}
      submitLabel="Save tax rate"
      onSubmit={({rateText}) => saveBusiness({taxRatePpm: parseRatePpm(rateText)}, 'Tax rate saved')}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="rateText"
        rules={RATE_RULES}
        label="Rate"
        type="decimal"
        suffix="%"
        placeholder="0"
        hint="Appointments that are already booked keep their rate."
        autoFocus
      />
    </FormSheet>
  );
};

export default TaxRateSheet;
