import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {useCompleteSignIn} from './useCompleteSignIn';
import WelcomeCard from './WelcomeCard';
import Banner from '../../components/Banner';
import Columns from '../../components/Columns';
import EmailField from '../../components/forms/EmailField';
import PasswordField from '../../components/forms/PasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import LinkButton from '../../components/LinkButton';
import Row from '../../components/Row';
import ScreenLayout from '../../components/ScreenLayout';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {getErrorText} from '../../src/api/apiErrors';
import {useSignInMutation} from '../../src/api/generated/endpoints';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';

const SignInScreen = ({navigation}) => {
  const {SignInAccessory} = useAdapters();
  const {endCode} = useSession();
  const completeSignIn = useCompleteSignIn();
  const [signIn] = useSignInMutation();
  const form = useForm({defaultValues: {email: '', password: ''}});
  const [submitForm, isSubmitting] = useFormSubmit(form, signInRequest => completeSignIn(signIn({signInRequest})));

  const openWithEmail = routeName => navigation.navigate(routeName, {email: form.getValues('email')});

  const submitCredentials = credentials => {
    form.reset(credentials);
    submitForm();
  };

  return (
    <ScreenLayout
      footer={
        <>
          <SubmitButton control={form.control} label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
          <Columns>
            <LinkButton label="Create a practice" onPress={() => navigation.navigate('SignUp')} />
            <LinkButton label="Join with an invite" onPress={() => navigation.navigate('Invite')} />
          </Columns>
        </>
      }>
      <WelcomeCard />
      {endCode && <Banner tone="info" icon="information-outline" text={getErrorText({code: endCode})} />}
      <EmailField control={form.control} hasNextField />
      <PasswordField control={form.control} enterKeyHint="go" onSubmitEditing={submitForm} />
      <Row isWrapping style={styles.recoveryLinks}>
        <LinkButton label="Email me a code" isLeading onPress={() => openWithEmail('SignInCodeRequest')} />
        <LinkButton label="Forgot password?" isLeading onPress={() => openWithEmail('PasswordResetRequest')} />
      </Row>
      {SignInAccessory && <SignInAccessory onSubmit={submitCredentials} />}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  recoveryLinks: {justifyContent: 'space-between', marginVertical: -SPACING.sm},
});

export default SignInScreen;
