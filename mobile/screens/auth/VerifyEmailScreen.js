import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import AuthLayout from './AuthLayout';
import CodeField from './CodeField';
import {useEmailVerification} from './useEmailVerification';
import VerificationSignIn from './VerificationSignIn';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import {useRequestVerificationCodeMutation} from '../../src/api/generated/endpoints';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import {useSession} from '../../src/hooks/useSession';

const VerificationForm = ({email, code}) => {
  const navigation = useNavigation();
  const verifyCode = useEmailVerification();
  const [requestCode] = useRequestVerificationCodeMutation();
  const form = useForm({values: {code}});
  const [submitForm, isSubmitting] = useFormSubmit(form, async values => {
    await verifyCode(values.code);
    navigation.goBack();
  });

  return (
    <AuthLayout
      icon="email-check-outline"
      title="Verify your email"
      text={`Enter the code we sent to ${email}, so you can always get back into your account.`}
      control={form.control}
      label="Verify email"
      isBusy={isSubmitting}
      onPress={submitForm}>
      <CodeField control={form.control} onComplete={submitForm} onResend={() => requestCode().unwrap()} />
      <RowGroup>
        <ListRow
          icon="email-edit-outline"
          title="Wrong address?"
          subtitle="Correct it and get a new code."
          onPress={() => navigation.navigate('EmailForm')}
        />
      </RowGroup>
    </AuthLayout>
  );
};

const VerifyEmailScreen = ({route}) => {
  const {email = '', code = ''} = route.params ?? {};
  const {member} = useSession();

  return member ? (
    <VerificationForm email={member.email} code={code} />
  ) : (
    <VerificationSignIn email={email} code={code} />
  );
};

export default VerifyEmailScreen;
