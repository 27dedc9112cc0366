import {useState} from 'react';
import {useForm} from 'react-hook-form';

import InviteShareCard from './InviteShareCard';
import {restrictScreen} from './restrictScreen';
import RoleField from './RoleField';
import EmptyState from '../../components/EmptyState';
import EmailField from '../../components/forms/EmailField';
import FormScreen from '../../components/forms/FormScreen';
import FormTextField from '../../components/forms/FormTextField';
import PrimaryButton from '../../components/PrimaryButton';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useUpsertMemberMutation} from '../../src/api/generated/endpoints';
import {useRecordId} from '../../src/hooks/useRecordId';

const TITLE = 'Invite staff';

const InviteFormScreen = ({navigation}) => {
  const memberId = useRecordId();
  const [upsertMember] = useUpsertMemberMutation();
  const [invitedMember, setInvitedMember] = useState(null);
  const form = useForm({defaultValues: {displayName: '', email: '', role: 'partial'}});

  if (invitedMember) {
    const {email, inviteToken} = invitedMember;
    return (
      <ScreenLayout
        header={<ScreenHeader variant="modal" title={TITLE} />}
        footer={<PrimaryButton label="Done" onPress={() => navigation.goBack()} />}>
        <EmptyState
          icon="email-check-outline"
          tone="success"
          title="Invite sent"
          text={`We’ve emailed ${email}. The invite lasts 7 days.`}>
          {/* A retry after a lost response finds the invite already sent, and gets no token. */}
          {inviteToken && <InviteShareCard inviteToken={inviteToken} />}
        </EmptyState>
      </ScreenLayout>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Send invite"
      onSubmit={memberUpsert => upsertMember({memberId, memberUpsert}).unwrap()}
      onSaved={setInvitedMember}>
      <FormTextField control={form.control} name="displayName" label="Name" type="name" hasNextField />
      <EmailField control={form.control} autoComplete="off" hint="They’ll get a link and a code to join." />
      <RoleField control={form.control} />
    </FormScreen>
  );
};

export default restrictScreen(InviteFormScreen, {title: TITLE, variant: 'modal'});
