import {useForm} from 'react-hook-form';
import {useDispatch} from 'react-redux';

import FormScreen from '../../components/forms/FormScreen';
import FormTextField from '../../components/forms/FormTextField';
import RegionFields from '../../components/forms/RegionFields';
import SectionHeading from '../../components/SectionHeading';
import {useAdapters} from '../../src/adapters/adaptersContext';
import {useSignUpMutation} from '../../src/api/generated/endpoints';
import {startSession} from '../../src/store/sessionThunks';
import {suggestRegion} from '../../src/utils/regions';

const SignUpScreen = () => {
  const dispatch = useDispatch();
  const {deviceSettings} = useAdapters();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    defaultValues: {
      displayName: '',
      email: '',
      password: '',
      business: {name: '', ...suggestRegion(deviceSettings.getRegion())},
    },
  });
  const {control} = form;

  const createPractice = async signUpRequest => dispatch(startSession(await signUp({signUpRequest}).unwrap()));

  return (
    <FormScreen title="Create a practice" form={form} submitLabel="Create practice" onSubmit={createPractice}>
      <SectionHeading title="You" />
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        type="name"
        autoComplete="name"
        hasNextField
      />
      <FormTextField control={control} name="email" label="Email" type="email" autoComplete="email" hasNextField />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        type="password"
        autoComplete="new-password"
        hint="At least 8 characters."
        hasNextField
      />
      <SectionHeading title="Your practice" />
      <FormTextField control={control} name="business.name" label="Practice name" type="name" />
      <RegionFields control={control} namePrefix="business." />
    </FormScreen>
  );
};

export default SignUpScreen;
