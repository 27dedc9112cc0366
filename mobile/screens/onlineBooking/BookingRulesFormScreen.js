import {useForm} from 'react-hook-form';

import {buildRuleOptions} from './bookingRules';
import FormScreen from '../../components/forms/FormScreen';
import FormSelectField from '../../components/forms/FormSelectField';
import FormTextField from '../../components/forms/FormTextField';
import {useSaveBusiness} from '../../src/hooks/useSaveBusiness';
import {useSession} from '../../src/hooks/useSession';
import {restrictScreen} from '../staff/restrictScreen';

const TITLE = 'Booking rules';
const RULE_FIELDS = [
  {name: 'leadTimeMin', label: 'Lead time', hint: 'The least notice you need for an online booking.'},
  {name: 'windowDays', label: 'Booking window', hint: 'You can always book further ahead yourself.'},
  {
    name: 'cancelCutoffHours',
    label: 'Cancellation cutoff',
    hint: 'Until then, clients can reschedule or cancel online, and a prepayment is refunded.',
  },
];

const BookingRulesFormScreen = () => {
  const {business} = useSession();
  const saveBusiness = useSaveBusiness();
  const {leadTimeMin, windowDays, cancelCutoffHours, contactMessage} = business;
  const form = useForm({defaultValues: {leadTimeMin, windowDays, cancelCutoffHours, contactMessage}});
  const optionsByName = buildRuleOptions(business);

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save rules"
      onSubmit={values => saveBusiness(values, 'Booking rules saved')}>
      {RULE_FIELDS.map(field => (
        <FormSelectField key={field.name} control={form.control} options={optionsByName[field.name]} {...field} />
      ))}
      <FormTextField
        control={form.control}
        name="contactMessage"
        label="Contact message"
        type="multiline"
        placeholder="Please call us and we’ll do our best to help."
        hint="Shown after the cutoff, and when you’re fully booked."
      />
    </FormScreen>
  );
};

export default restrictScreen(BookingRulesFormScreen, {title: TITLE, variant: 'modal'});
