import {useEffect, useEffectEvent, useState} from 'react';
import {useForm} from 'react-hook-form';

import {explainRefusal, INVALID_INVITE_ERRORS} from './authErrors';
import AuthLayout from './AuthLayout';
import InviteAcceptance from './InviteAcceptance';
import FormTextField from '../../components/forms/FormTextField';
import {usePreviewInviteMutation} from '../../src/api/generated/endpoints';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';

/** Asks for the code unless a deep link supplied `linkedCode`, then shows the invite. */
const InviteSteps = ({linkedCode = ''}) => {
  const [invite, setInvite] = useState(null);
  const [previewInvite] = usePreviewInviteMutation();
  const form = useForm({defaultValues: {inviteToken: linkedCode}});
  const [submitForm, isSubmitting] = useFormSubmit(form, async inviteRequest => {
    const {data: preview, error} = await previewInvite({inviteRequest});
    if (error) {
      throw explainRefusal(error, INVALID_INVITE_ERRORS);
    }
    setInvite({...preview, ...inviteRequest});
  });

  const submitLinkedCode = useEffectEvent(submitForm);
  useEffect(() => {
    if (linkedCode) {
      submitLinkedCode();
    }
  }, [linkedCode]);

  if (invite) {
    return <InviteAcceptance invite={invite} />;
  }
  return (
    <AuthLayout
      icon="account-group-outline"
      title="Join a practice"
      text="Enter the code from your invite. It’s in the email, or the practice can share it with you."
      control={form.control}
      label="Continue"
      isBusy={isSubmitting}
      onPress={submitForm}>
      <FormTextField
        control={form.control}
        name="inviteToken"
        label="Invite code"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </AuthLayout>
  );
};

const InviteScreen = ({route}) => <InviteSteps key={route.params?.code} linkedCode={route.params?.code} />;

export default InviteScreen;
