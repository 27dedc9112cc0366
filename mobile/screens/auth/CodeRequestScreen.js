import {useForm} from 'react-hook-form';

import AuthLayout from './AuthLayout';
import EmailField from '../../components/forms/EmailField';
import {api} from '../../src/api/generated/endpoints';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';

const VARIANTS_BY_ROUTE_NAME = {
  SignInCodeRequest: {
    heading: {
      icon: 'email-fast-outline',
      title: 'Sign in with a code',
      text: 'No password needed. We’ll email you a six-digit code and a link.',
    },
    endpoint: api.endpoints.requestSignInCode,
    nextRouteName: 'SignInCode',
  },
  PasswordResetRequest: {
    heading: {
      icon: 'lock-reset',
      title: 'Forgot your password?',
      text: 'We’ll email you a code, so you can choose a new one.',
    },
    endpoint: api.endpoints.requestPasswordReset,
    nextRouteName: 'PasswordReset',
  },
};

const CodeRequestScreen = ({navigation, route}) => {
  const {heading, endpoint, nextRouteName} = VARIANTS_BY_ROUTE_NAME[route.name];
  const [requestCode] = endpoint.useMutation();
  const form = useForm({defaultValues: {email: route.params?.email ?? ''}});
  const [submitForm, isSubmitting] = useFormSubmit(form, async emailRequest => {
    await requestCode({emailRequest}).unwrap();
    navigation.navigate(nextRouteName, {email: emailRequest.email.trim()});
  });

  return (
    <AuthLayout {...heading} control={form.control} label="Send code" isBusy={isSubmitting} onPress={submitForm}>
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submitForm} />
    </AuthLayout>
  );
};

export default CodeRequestScreen;
