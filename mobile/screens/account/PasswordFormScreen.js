import {useForm} from 'react-hook-form';

import Banner from '../../components/Banner';
import FormScreen from '../../components/forms/FormScreen';
import PasswordField from '../../components/forms/PasswordField';
import LinkButton from '../../components/LinkButton';
import QueryScreen from '../../components/QueryScreen';
import {useGetAccountQuery, useUpdatePasswordMutation} from '../../src/api/generated/endpoints';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const TITLE = 'Password';

const PasswordFormScreen = ({navigation}) => {
  const showSnackbar = useSnackbar();
  const accountQuery = useGetAccountQuery();
  const [updatePassword] = useUpdatePasswordMutation();
  const form = useForm({defaultValues: {currentPassword: '', newPassword: ''}});

  const savePassword = async passwordUpdate => {
    await updatePassword({passwordUpdate}).unwrap();
    showSnackbar('Password saved');
  };

  const openPasswordReset = email => {
    // A finished reset closes this form too, which must not ask about discarding it.
    form.reset();
    navigation.navigate('PasswordResetRequest', {email});
  };

  return (
    <QueryScreen title={TITLE} variant="modal" queries={[accountQuery]}>
      {({email, hasPassword}) => (
        <FormScreen title={TITLE} form={form} submitLabel="Save password" onSubmit={savePassword}>
          <Banner tone="info" icon="information-outline" text="Your other devices will need to sign in again." />
          {hasPassword && (
            <PasswordField control={form.control} name="currentPassword" label="Current password" hasNextField />
          )}
          <PasswordField control={form.control} name="newPassword" label="New password" isNew />
          {hasPassword && <LinkButton label="Forgot password?" isLeading onPress={() => openPasswordReset(email)} />}
        </FormScreen>
      )}
    </QueryScreen>
  );
};

export default PasswordFormScreen;
