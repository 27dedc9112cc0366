import {useForm} from 'react-hook-form';

import ColorField from './ColorField';
import {listDailyLimitOptions} from './dailyLimits';
import MemberQueryScreen from './MemberQueryScreen';
import RoleField from './RoleField';
import EmailField from '../../components/forms/EmailField';
import FormScreen from '../../components/forms/FormScreen';
import FormSelectField from '../../components/forms/FormSelectField';
import FormTextField from '../../components/forms/FormTextField';
import {useUpsertMemberMutation} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {pickChangedFields} from '../../src/utils/objects';

const TITLE = 'Edit profile';

const MemberForm = ({member}) => {
  const showSnackbar = useSnackbar();
  const isOwnProfile = useSession().memberId === member.id;
  const [upsertMember] = useUpsertMemberMutation();
  const form = useForm({defaultValues: member});
  const {control} = form;

  const saveMember = async values => {
    // Sending only the edited fields keeps a role or status that a colleague changed meanwhile.
    const memberUpsert = pickChangedFields(form.formState.defaultValues, values);
    await upsertMember({memberId: member.id, memberUpsert}).unwrap();
    showSnackbar('Profile saved');
  };

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save profile" onSubmit={saveMember}>
      <FormTextField control={control} name="displayName" label="Name" type="name" />
      {member.status === 'invited' && (
        <EmailField control={control} autoComplete="off" hint="Changing it sends a new invite." />
      )}
      {!isOwnProfile && <RoleField control={control} />}
      <ColorField control={control} />
      <FormTextField
        control={control}
        name="biography"
        label="Biography"
        type="multiline"
        placeholder="A sentence or two for the booking page"
      />
      <FormTextField
        control={control}
        name="licenseNumber"
        label="License number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormSelectField
        control={control}
        name="maxDailyBookedMin"
        label="Daily treatment limit"
        hint="Online booking never takes a day past this much hands-on time."
        options={listDailyLimitOptions(member.maxDailyBookedMin)}
      />
    </FormScreen>
  );
};

const MemberFormScreen = ({route}) => (
  <MemberQueryScreen title={TITLE} variant="modal" memberId={route.params.memberId}>
    {member => <MemberForm member={member} />}
  </MemberQueryScreen>
);

export default MemberFormScreen;
