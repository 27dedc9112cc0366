import {useForm} from 'react-hook-form';

import {INVALID_CODE_ERRORS} from './authErrors';
import AuthLayout from './AuthLayout';
import CodeField from './CodeField';
import {useCompleteSignIn} from './useCompleteSignIn';
import {useRequestSignInCodeMutation, useSignInWithCodeMutation} from '../../src/api/generated/endpoints';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';

/** A deep link fills in the code but waits for a press, so that a stranger's link cannot switch accounts unseen. */
const SignInCodeScreen = ({route}) => {
  const {email = '', code = ''} = route.params ?? {};
  const completeSignIn = useCompleteSignIn();
  const [requestCode] = useRequestSignInCodeMutation();
  const [signInWithCode] = useSignInWithCodeMutation();
  const form = useForm({values: {code}});
  const [submitForm, isSubmitting] = useFormSubmit(form, values =>
    completeSignIn(signInWithCode({codeSignInRequest: {...values, email}}), INVALID_CODE_ERRORS),
  );

  return (
    <AuthLayout
      icon="email-check-outline"
      title={code ? 'Welcome back' : 'Check your email'}
      text={code ? `Sign in as ${email}.` : `If ${email} has an account, we’ve sent it a code that lasts 15 minutes.`}
      control={form.control}
      label="Sign in"
      isBusy={isSubmitting}
      onPress={submitForm}>
      <CodeField
        control={form.control}
        onComplete={submitForm}
        onResend={() => requestCode({emailRequest: {email}}).unwrap()}
      />
    </AuthLayout>
  );
};

export default SignInCodeScreen;
