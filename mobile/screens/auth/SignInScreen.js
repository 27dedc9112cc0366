import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import BrandMark from '../../components/BrandMark';
import FormTextField from '../../components/forms/FormTextField';
import SubmitButton from '../../components/forms/SubmitButton';
import LinkButton from '../../components/LinkButton';
import ScreenLayout from '../../components/ScreenLayout';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {getErrorText} from '../../src/api/apiErrors';
import {useSignInMutation} from '../../src/api/generated/endpoints';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import {useSession} from '../../src/hooks/useSession';
import {startSession} from '../../src/store/sessionThunks';
import {SPACING} from '../../src/theme/scales';

const SignInScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const {SignInAccessory} = useAdapters();
  const {endCode} = useSession();
  const [signIn] = useSignInMutation();
  const form = useForm({defaultValues: {email: '', password: ''}});
  const [submitForm, isSubmitting] = useFormSubmit(form, async signInRequest => {
    await dispatch(startSession(await signIn({signInRequest}).unwrap()));
  });

  const submitCredentials = credentials => {
    form.reset(credentials);
    submitForm();
  };

  return (
    <ScreenLayout
      footer={
        <>
          <SubmitButton control={form.control} label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
          <LinkButton label="Create a practice" onPress={() => navigation.navigate('SignUp')} />
        </>
      }>
      <View style={styles.introduction}>
        <BrandMark />
        <AppText role="heading" variant="headlineMedium" isCentered>
          Welcome to Effleur
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          Your schedule, clients and notes in one place.
        </AppText>
      </View>
      {endCode && <Banner tone="info" icon="information-outline" text={getErrorText({code: endCode})} />}
      <FormTextField control={form.control} name="email" label="Email" type="email" autoComplete="email" hasNextField />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        type="password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {SignInAccessory && <SignInAccessory onSubmit={submitCredentials} />}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xxl, paddingBottom: SPACING.page},
});

export default SignInScreen;
