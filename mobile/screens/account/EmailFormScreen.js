import {useForm} from 'react-hook-form';

import EmailField from '../../components/forms/EmailField';
import FormScreen from '../../components/forms/FormScreen';
import PasswordField from '../../components/forms/PasswordField';
import {useCorrectEmailMutation} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const EmailFormScreen = () => {
  const showSnackbar = useSnackbar();
  const {email} = useSession().member;
  const [correctEmail] = useCorrectEmailMutation();
  const form = useForm({defaultValues: {email, currentPassword: ''}});

  const saveEmail = async emailCorrection => {
    await correctEmail({emailCorrection}).unwrap();
    showSnackbar(`Code sent to ${emailCorrection.email}`);
  };

  return (
    <FormScreen title="Correct your email" form={form} submitLabel="Save and send code" onSubmit={saveEmail}>
      <EmailField control={form.control} hint="You’ll sign in with this address from now on." hasNextField />
      <PasswordField control={form.control} name="currentPassword" />
    </FormScreen>
  );
};

export default EmailFormScreen;
