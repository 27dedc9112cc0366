import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useDispatch} from 'react-redux';

import DeletionWarning from './DeletionWarning';
import EmptyState from '../../components/EmptyState';
import FormScreen from '../../components/forms/FormScreen';
import PasswordField from '../../components/forms/PasswordField';
import PrimaryButton from '../../components/PrimaryButton';
import QueryScreen from '../../components/QueryScreen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useDeleteAccountMutation, useGetAccountQuery} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {endSession} from '../../src/store/sessionThunks';

const TITLE = 'Delete account';
const CONSEQUENCES = [
  {
    icon: 'account-off-outline',
    title: 'You leave every practice',
    text: 'All your devices are signed out, and lose any work that hasn’t synced.',
  },
  {
    icon: 'file-document-outline',
    title: 'Practices keep their records',
    text: 'That includes your appointments and notes, with your name, email and license number.',
  },
];

const OwnerNotice = ({ownerships}) => {
  const navigation = useNavigation();
  const ownsCurrentPractice = useSession().member.role === 'owner';
  const businessNames = ownerships.map(({businessName}) => businessName).join(' and ');
  const nextStep = ownsCurrentPractice
    ? 'Deleting your last practice also deletes your account.'
    : 'Switch to it under Account, then open Practice details.';

  return (
    <ScreenLayout header={<ScreenHeader variant="modal" title={TITLE} />}>
      <EmptyState
        icon="storefront-outline"
        tone="warning"
        title="Delete your practice first"
        text={`You own ${businessNames}, and a practice can’t be left without an owner. ${nextStep}`}>
        {ownsCurrentPractice && (
          <PrimaryButton
            label="Delete practice"
            tone="error"
            isTonal
            onPress={() => navigation.replace('DeletePractice')}
          />
        )}
      </EmptyState>
    </ScreenLayout>
  );
};

const DeletionForm = ({account}) => {
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({defaultValues: {currentPassword: ''}});

  const handleSubmit = async passwordConfirmation => {
    await deleteAccount({passwordConfirmation}).unwrap();
    showSnackbar('Your account was deleted');
  };

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Delete account forever"
      submitTone="error"
      onSubmit={handleSubmit}
      onSaved={() => dispatch(endSession())}>
      <DeletionWarning consequences={CONSEQUENCES} />
      {account.hasPassword && <PasswordField control={form.control} name="currentPassword" />}
    </FormScreen>
  );
};

const renderAccount = account => {
  const ownerships = account.memberships.filter(({role}) => role === 'owner');
  return ownerships.length > 0 ? <OwnerNotice ownerships={ownerships} /> : <DeletionForm account={account} />;
};

const DeleteAccountScreen = () => (
  <QueryScreen title={TITLE} variant="modal" queries={[useGetAccountQuery()]}>
    {renderAccount}
  </QueryScreen>
);

export default DeleteAccountScreen;
