import {useForm} from 'react-hook-form';

import AuthLayout from './AuthLayout';
import {useCompleteSignIn} from './useCompleteSignIn';
import DiscardGuard from '../../components/forms/DiscardGuard';
import EmailField from '../../components/forms/EmailField';
import FormTextField from '../../components/forms/FormTextField';
import PasswordField from '../../components/forms/PasswordField';
import RegionFields from '../../components/forms/RegionFields';
import SectionHeading from '../../components/SectionHeading';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useSignUpMutation} from '../../src/api/generated/endpoints';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import {useSession} from '../../src/hooks/useSession';
import {suggestRegion} from '../../src/utils/regions';

const REFUSAL_ERRORS = {password: 'Already use Effleur with this email? Enter that account’s password.'};

/** Creates an account with its practice, or adds a practice to the signed-in account. */
const SignUpScreen = () => {
  const {deviceSettings} = useAdapters();
  const {member} = useSession();
  const completeSignIn = useCompleteSignIn();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    defaultValues: {
      displayName: member?.displayName ?? '',
      email: member?.email ?? '',
      password: '',
      business: {name: '', ...suggestRegion(deviceSettings.getRegion())},
    },
  });
  const {control, formState} = form;
  const [submitForm, isSubmitting] = useFormSubmit(form, signUpRequest =>
    completeSignIn(signUp({signUpRequest}), REFUSAL_ERRORS),
  );

  return (
    <AuthLayout
      icon="storefront-outline"
      title="Create a practice"
      text="Nothing is public until you publish it."
      control={control}
      label="Create practice"
      isBusy={isSubmitting}
      onPress={submitForm}>
      <SectionHeading title="You" />
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        type="name"
        autoComplete="name"
        hasNextField
      />
      <EmailField control={control} hasNextField />
      <PasswordField control={control} isNew={!member} hasNextField />
      <SectionHeading title="Your practice" />
      <FormTextField control={control} name="business.name" label="Practice name" type="name" />
      <RegionFields control={control} namePrefix="business." />
      <DiscardGuard hasChanges={formState.isDirty} />
    </AuthLayout>
  );
};

export default SignUpScreen;
