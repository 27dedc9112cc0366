import {useForm} from 'react-hook-form';

import AuthLayout from './AuthLayout';
import {useCompleteSignIn} from './useCompleteSignIn';
import {useEmailVerification} from './useEmailVerification';
import EmailField from '../../components/forms/EmailField';
import PasswordField from '../../components/forms/PasswordField';
import {useSignInMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';

/** A verification link opened while signed out. The password shows that the reader created the account. */
const VerificationSignIn = ({email, code}) => {
  const completeSignIn = useCompleteSignIn();
  const [signIn] = useSignInMutation();
  // This runs after the screen has closed, so a failure goes to the snackbar.
  const [verifyCode] = useAsyncAction(useEmailVerification());
  const form = useForm({defaultValues: {email, password: ''}});
  const [submitForm, isSubmitting] = useFormSubmit(form, async signInRequest => {
    await completeSignIn(signIn({signInRequest}));
    await verifyCode(code);
  });

  return (
    <AuthLayout
      icon="email-check-outline"
      title="Verify your email"
      text="Sign in to finish."
      control={form.control}
      label="Sign in and verify"
      isBusy={isSubmitting}
      onPress={submitForm}>
      <EmailField control={form.control} hasNextField />
      <PasswordField control={form.control} enterKeyHint="go" onSubmitEditing={submitForm} />
    </AuthLayout>
  );
};

export default VerificationSignIn;
