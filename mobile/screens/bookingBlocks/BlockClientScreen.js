import {useController, useForm} from 'react-hook-form';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ChoiceRow from '../../components/ChoiceRow';
import FieldFrame from '../../components/forms/FieldFrame';
import FormScreen from '../../components/forms/FormScreen';
import FormTextField from '../../components/forms/FormTextField';
import {buildMemberOption} from '../../components/memberOptions';
import QueryScreen from '../../components/QueryScreen';
import RowGroup from '../../components/RowGroup';
import {useGetClientQuery, useUpsertBookingBlockMutation} from '../../src/api/generated/endpoints';
import {useMembersQuery} from '../../src/hooks/practiceQueries';
import {useRecordId} from '../../src/hooks/useRecordId';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useWaitForSync} from '../../src/offline/useWaitForSync';

const TITLE = 'Block online booking';
const PRACTICE_OPTION = {value: null, label: 'Whole practice', icon: 'storefront-outline'};

const ScopeField = ({control, options}) => {
  const {field, fieldState} = useController({control, name: 'memberId'});
  return (
    <FieldFrame label="Block for" errorText={fieldState.error?.message}>
      <RowGroup>
        {options.map(({value, label, ...rowProps}) => (
          <ChoiceRow
            key={String(value)}
            title={label}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
};

const BlockForm = ({client, members}) => {
  const {member} = useSession();
  const showSnackbar = useSnackbar();
  const waitForSync = useWaitForSync();
  const blockId = useRecordId();
  const [upsertBookingBlock] = useUpsertBookingBlockMutation();
  const memberOptions = members.filter(({status}) => status === 'active').map(buildMemberOption);
  const options = member.hasFullAccess ? [PRACTICE_OPTION, ...memberOptions] : memberOptions;
  const form = useForm({defaultValues: {memberId: options[0].value, reason: ''}});

  const saveBlock = async values => {
    await waitForSync(client.id);
    await upsertBookingBlock({blockId, bookingBlockUpsert: {...values, clientId: client.id}}).unwrap();
    showSnackbar(`${client.fullName} is blocked`);
  };

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Block client" submitTone="error" onSubmit={saveBlock}>
      <AppText color="onSurfaceVariant">
        <AppText isBold>{client.fullName}</AppText> won’t be told. If they try to book online with their email or phone,
        they’ll only be asked to contact you. You can still book them yourself.
      </AppText>
      {!client.email && !client.phone && (
        <Banner title="No email or phone on file." text="Add one so that the booking page can recognize them." />
      )}
      {client.nextVisitAt && (
        <Banner tone="info" icon="calendar-blank-outline" text="Their upcoming appointments stay booked." />
      )}
      <ScopeField control={form.control} options={options} />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        type="multiline"
        hint="Optional. Only staff can see it."
      />
    </FormScreen>
  );
};

const BlockClientScreen = ({route}) => (
  <QueryScreen
    title={TITLE}
    variant="modal"
    queries={[useGetClientQuery({clientId: route.params.clientId}), useMembersQuery()]}>
    {(client, memberPage) => <BlockForm client={client} members={memberPage.items} />}
  </QueryScreen>
);

export default BlockClientScreen;
