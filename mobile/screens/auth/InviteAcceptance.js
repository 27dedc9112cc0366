import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import {INVALID_INVITE_ERRORS} from './authErrors';
import AuthLayout from './AuthLayout';
import {useCompleteSignIn} from './useCompleteSignIn';
import Banner from '../../components/Banner';
import FormTextField from '../../components/forms/FormTextField';
import PasswordField from '../../components/forms/PasswordField';
import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {useAcceptInviteMutation, useAcceptInviteWithSessionMutation} from '../../src/api/generated/endpoints';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import {useSession} from '../../src/hooks/useSession';
import {ROLES} from '../staff/roles';

const REFUSAL_ERRORS = {password: 'That didn’t work. If you already use Effleur, enter your existing password.'};

const InviteAcceptance = ({invite}) => {
  const {inviteToken, businessName, email, displayName, role} = invite;
  const navigation = useNavigation();
  const {member} = useSession();
  const isInviteeSignedIn = member?.email === email;
  const completeSignIn = useCompleteSignIn();
  const [acceptWithPassword] = useAcceptInviteMutation();
  const [acceptWithSession] = useAcceptInviteWithSessionMutation();
  const form = useForm({defaultValues: {displayName, password: ''}});
  const [submitForm, isSubmitting] = useFormSubmit(form, values =>
    isInviteeSignedIn
      ? completeSignIn(acceptWithSession({inviteRequest: {inviteToken}}), INVALID_INVITE_ERRORS)
      : completeSignIn(acceptWithPassword({inviteAcceptRequest: {...values, inviteToken}}), REFUSAL_ERRORS),
  );

  return (
    <AuthLayout
      icon="account-group-outline"
      title={`Join ${businessName}`}
      text={`You’ll sign in as ${email}.`}
      control={form.control}
      label="Join practice"
      isBusy={isSubmitting}
      onPress={submitForm}>
      <RowGroup>
        <ListRow {...ROLES[role]} />
      </RowGroup>
      {!isInviteeSignedIn && (
        <>
          {member && (
            <Banner tone="info" icon="account-switch-outline" text={`This signs you out of ${member.email}.`} />
          )}
          <FormTextField control={form.control} name="displayName" label="Your name" type="name" hasNextField />
          <PasswordField
            control={form.control}
            isNew
            hint="Choose one of at least 8 characters. If you already use Effleur, enter your existing password."
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
          <LinkButton
            label="Forgot password?"
            isLeading
            onPress={() => navigation.navigate('PasswordResetRequest', {email})}
          />
        </>
      )}
    </AuthLayout>
  );
};

export default InviteAcceptance;
