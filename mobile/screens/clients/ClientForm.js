import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {buildFormValues, listConflicts} from './clientFormValues';
import ContactFields from './ContactFields';
import Banner from '../../components/Banner';
import FormScreen from '../../components/forms/FormScreen';
import FormSelectField from '../../components/forms/FormSelectField';
import FormSwitchRow from '../../components/forms/FormSwitchRow';
import FormTextField from '../../components/forms/FormTextField';
import {buildMemberOption} from '../../components/memberOptions';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import {useUpsertClientMutation} from '../../src/api/generated/endpoints';
import {useMembersQuery} from '../../src/hooks/practiceQueries';
import {useOpenDetail} from '../../src/hooks/useOpenDetail';
import {useRecordId} from '../../src/hooks/useRecordId';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useCreateClient} from '../../src/offline/writeHooks';
import {pickChangedFields} from '../../src/utils/objects';

const AssignedMemberField = ({control, assignedMemberId}) => {
  const members = useMembersQuery().data?.items ?? [];
  const memberOptions = members
    .filter(member => member.status !== 'deactivated' || member.id === assignedMemberId)
    .map(buildMemberOption);

  return members.length > 1 ? (
    <FormSelectField
      control={control}
      name="ownerMemberId"
      label="Assigned to"
      hint="Staff with partial access see the clients assigned to them."
      options={[{value: null, label: 'No one', icon: 'account-off-outline'}, ...memberOptions]}
    />
  ) : null;
};

/** `client` and `refetchClient` are undefined for a new client. */
const ClientForm = ({title, client, refetchClient}) => {
  const {member, business} = useSession();
  const showSnackbar = useSnackbar();
  const openDetail = useOpenDetail();
  const clientId = useRecordId(client?.id);
  const createClient = useCreateClient();
  const [upsertClient] = useUpsertClientMutation();
  const [conflicts, setConflicts] = useState([]);
  const form = useForm({defaultValues: buildFormValues(client, business.countryCode)});
  const {control} = form;

  const rebaseEdits = async values => {
    const originalValues = form.formState.defaultValues;
    const latestValues = buildFormValues(await refetchClient(), business.countryCode);
    setConflicts(listConflicts(originalValues, values, latestValues));
    form.reset(latestValues);
    form.reset({...latestValues, ...pickChangedFields(originalValues, values)}, {keepDefaultValues: true});
  };

  const updateClient = async values => {
    const {error} = await upsertClient({clientId, clientUpsert: values});
    if (error?.code === 'version_conflict') {
      await rebaseEdits(values);
    }
    if (error) {
      throw error;
    }
  };

  const saveClient = async values => {
    await (client ? updateClient(values) : createClient(clientId, values));
    showSnackbar(client ? 'Client saved' : 'Client added');
  };

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Save client"
      canSaveOffline={!client}
      onSubmit={saveClient}
      onSaved={client ? undefined : () => openDetail('ClientDetail', {clientId})}>
      {conflicts.map(({label, value}) => (
        <Banner key={label} icon="swap-horizontal" title={`${label} on the other device:`} text={value || '(empty)'} />
      ))}
      <ContactFields control={control} />
      <FormTextField
        control={control}
        name="medicalAlerts"
        label="Medical alerts"
        type="multiline"
        placeholder="Allergies, conditions, areas to avoid"
        hint="Shown on each of their appointments."
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        type="multiline"
        placeholder="Preferences, and anything else to remember"
      />
      {member.hasFullAccess && <AssignedMemberField control={control} assignedMemberId={client?.ownerMemberId} />}
      <SectionHeading title="Reminders" />
      <RowGroup>
        <FormSwitchRow control={control} name="emailOptIn" icon="email-outline" title="Email reminders" />
        <FormSwitchRow
          control={control}
          name="smsOptIn"
          icon="message-outline"
          title="Text reminders"
          subtitle="Only if they’ve agreed to texts."
        />
      </RowGroup>
    </FormScreen>
  );
};

export default ClientForm;
