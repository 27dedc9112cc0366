import {useForm} from 'react-hook-form';

import {PART_OF_DAY_OPTIONS} from './waitlistTexts';
import Banner from '../../components/Banner';
import Columns from '../../components/Columns';
import FormDateField from '../../components/forms/FormDateField';
import FormScreen from '../../components/forms/FormScreen';
import FormSelectField from '../../components/forms/FormSelectField';
import FormTextField from '../../components/forms/FormTextField';
import {ANY_MEMBER_OPTION, buildMemberOption} from '../../components/memberOptions';
import PrimaryButton from '../../components/PrimaryButton';
import SectionHeading from '../../components/SectionHeading';
import {useUpsertWaitlistEntryMutation} from '../../src/api/generated/endpoints';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useRecordId} from '../../src/hooks/useRecordId';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {addDays, getToday} from '../../src/utils/dates';
import {formatPhone} from '../../src/utils/text';
import ClientPickerSheet from '../clients/ClientPickerSheet';

const EMPTY_CONTACT = {firstName: '', lastName: '', email: '', phone: ''};
const DEFAULT_RANGE_DAYS = 6;

const buildNewEntry = (services, today) => ({
  ...EMPTY_CONTACT,
  serviceId: services.length === 1 ? services[0].id : null,
  memberId: null,
  startDate: today,
  endDate: addDays(today, DEFAULT_RANGE_DAYS),
  partOfDay: null,
});

const buildFormValues = (entry, countryCode) => ({
  ...entry,
  phone: entry.phone ? formatPhone(entry.phone, countryCode) : '',
});

const ContactFields = ({form: {control, setValue}}) => {
  const picker = useDisclosure();

  const copyClient = client => {
    Object.keys(EMPTY_CONTACT).forEach(name => setValue(name, client[name] ?? '', {shouldDirty: true}));
    picker.close();
  };

  return (
    <>
      <PrimaryButton icon="account-search-outline" label="Choose from your clients" isTonal onPress={picker.open} />
      <Columns>
        <FormTextField control={control} name="firstName" label="First name" type="name" hasNextField />
        <FormTextField control={control} name="lastName" label="Last name" type="name" hasNextField />
      </Columns>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        type="email"
        hint="Openings are sent here."
        hasNextField
      />
      <FormTextField control={control} name="phone" label="Phone" type="phone" />
      <ClientPickerSheet isOpen={picker.isOpen} onClose={picker.close} onSelect={copyClient} />
    </>
  );
};

/** `entry` is undefined for a new entry. */
const WaitlistForm = ({title, entry, services, members}) => {
  const {business} = useSession();
  const showSnackbar = useSnackbar();
  const entryId = useRecordId(entry?.id);
  const [upsertEntry] = useUpsertWaitlistEntryMutation();
  const form = useForm({
    defaultValues: buildFormValues(entry ?? buildNewEntry(services, getToday(business.timeZone)), business.countryCode),
  });
  const {control} = form;

  const saveEntry = async waitlistEntryUpsert => {
    const {firstName} = await upsertEntry({entryId, waitlistEntryUpsert}).unwrap();
    showSnackbar(`${firstName} is on the waitlist`);
  };

  return (
    <FormScreen title={title} form={form} submitLabel="Save request" onSubmit={saveEntry}>
      {services.length === 0 && <Banner text="The waitlist needs a service that is bookable online." />}
      <ContactFields form={form} />

      <SectionHeading title="Waiting for" />
      <FormSelectField
        control={control}
        name="serviceId"
        rules={{required: 'Choose a service.'}}
        label="Service"
        options={services.map(({id, name}) => ({value: id, label: name}))}
      />
      {members.length > 1 && (
        <FormSelectField
          control={control}
          name="memberId"
          label="Therapist"
          options={[ANY_MEMBER_OPTION, ...members.map(buildMemberOption)]}
        />
      )}
      <Columns>
        <FormDateField control={control} name="startDate" label="From" />
        <FormDateField control={control} name="endDate" label="Until" />
      </Columns>
      <FormSelectField control={control} name="partOfDay" label="Time of day" options={PART_OF_DAY_OPTIONS} />
    </FormScreen>
  );
};

export default WaitlistForm;
