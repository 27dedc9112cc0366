import {useForm} from 'react-hook-form';

import {INVALID_CODE_ERRORS} from './authErrors';
import AuthLayout from './AuthLayout';
import CodeField from './CodeField';
import {useCompleteSignIn} from './useCompleteSignIn';
import PasswordField from '../../components/forms/PasswordField';
import {useRequestPasswordResetMutation, useResetPasswordMutation} from '../../src/api/generated/endpoints';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const PasswordResetScreen = ({route}) => {
  const {email = '', code = ''} = route.params ?? {};
  const showSnackbar = useSnackbar();
  const completeSignIn = useCompleteSignIn();
  const [requestCode] = useRequestPasswordResetMutation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({values: {code, password: ''}});
  const [submitForm, isSubmitting] = useFormSubmit(form, async values => {
    const result = await resetPassword({passwordResetRequest: {...values, email}});
    // The password also changes for an account that has no practice to sign in to.
    if (result.data || result.error.reason === 'no_active_membership') {
      showSnackbar('Password changed');
    }
    await completeSignIn(result, INVALID_CODE_ERRORS);
  });

  return (
    <AuthLayout
      icon="lock-reset"
      title="Choose a new password"
      text={code ? `For ${email}.` : `If ${email} has an account, we’ve sent it a code that lasts 15 minutes.`}
      control={form.control}
      label="Save and sign in"
      isBusy={isSubmitting}
      onPress={submitForm}>
      <CodeField
        control={form.control}
        onComplete={() => form.setFocus('password')}
        onResend={() => requestCode({emailRequest: {email}}).unwrap()}
      />
      <PasswordField control={form.control} label="New password" isNew enterKeyHint="go" onSubmitEditing={submitForm} />
    </AuthLayout>
  );
};

export default PasswordResetScreen;
