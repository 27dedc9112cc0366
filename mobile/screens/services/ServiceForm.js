import {useController, useForm} from 'react-hook-form';

import ChoiceRow from '../../components/ChoiceRow';
import Columns from '../../components/Columns';
import FieldFrame from '../../components/forms/FieldFrame';
import FormAmountField from '../../components/forms/FormAmountField';
import FormScreen from '../../components/forms/FormScreen';
import FormSwitchRow from '../../components/forms/FormSwitchRow';
import FormTextField from '../../components/forms/FormTextField';
import InitialsAvatar from '../../components/InitialsAvatar';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import {useUpsertServiceMutation} from '../../src/api/generated/endpoints';
import {useRecordId} from '../../src/hooks/useRecordId';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {toggleItem} from '../../src/utils/arrays';

const NEW_SERVICE = {
  name: '',
  description: '',
  durationMin: 60,
  bufferMin: 15,
  priceCents: null,
  depositCents: null,
  onlineBookable: true,
  archived: false,
};

const buildFormValues = service => ({
  ...service,
  durationMin: String(service.durationMin),
  bufferMin: String(service.bufferMin),
});

const AssignedStaffField = ({control, members}) => {
  const {field} = useController({control, name: 'memberIds'});
  return (
    <FieldFrame hint={field.value.length === 0 && 'Clients can’t book this online until someone offers it.'}>
      <RowGroup>
        {members.map(member => (
          <ChoiceRow
            key={member.id}
            role="checkbox"
            leading={<InitialsAvatar name={member.displayName} color={member.color} />}
            title={member.displayName}
            isSelected={field.value.includes(member.id)}
            onPress={() => field.onChange(toggleItem(field.value, member.id))}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
};

/** `service` is undefined for a new service. */
const ServiceForm = ({title, service, members}) => {
  const showSnackbar = useSnackbar();
  const serviceId = useRecordId(service?.id);
  const [upsertService] = useUpsertServiceMutation();
  const form = useForm({
    defaultValues: buildFormValues(service ?? {...NEW_SERVICE, memberIds: members.map(member => member.id)}),
  });
  const {control} = form;

  const saveService = async values => {
    const serviceUpsert = {...values, durationMin: Number(values.durationMin), bufferMin: Number(values.bufferMin)};
    const {name, archived} = await upsertService({serviceId, serviceUpsert}).unwrap();
    showSnackbar(`${name} ${archived ? 'archived' : 'saved'}`);
  };

  return (
    <FormScreen title={title} form={form} submitLabel="Save service" onSubmit={saveService}>
      <FormTextField control={control} name="name" label="Name" placeholder="Deep tissue" hasNextField />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        type="multiline"
        placeholder="What clients read on your booking page"
      />
      <Columns>
        <FormTextField control={control} name="durationMin" label="Duration" type="integer" suffix="min" />
        <FormAmountField control={control} name="priceCents" label="Price" />
      </Columns>
      <FormTextField
        control={control}
        name="bufferMin"
        label="Buffer"
        type="integer"
        suffix="min"
        hint="Kept free after each appointment, to reset the room."
      />

      <SectionHeading title="Offered by" />
      <AssignedStaffField control={control} members={members} />

      <SectionHeading title="Booking" />
      <RowGroup>
        <FormSwitchRow control={control} name="onlineBookable" icon="web" title="Bookable online" />
        {service && (
          <FormSwitchRow
            control={control}
            name="archived"
            icon="archive-outline"
            title="Archived"
            subtitle="No new bookings. Existing appointments stay."
          />
        )}
      </RowGroup>
      <FormAmountField
        control={control}
        name="depositCents"
        label="Deposit"
        isOptional
        placeholder="20% of the price"
        hint="Charged when your booking page asks for a deposit. Enter 0 for none."
      />
    </FormScreen>
  );
};

export default ServiceForm;
