import {useForm} from 'react-hook-form';
import {useDispatch} from 'react-redux';

import FormScreen from '../../components/forms/FormScreen';
import FormTextField from '../../components/forms/FormTextField';
import {useDeleteBusinessMutation} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {endSession} from '../../src/store/sessionThunks';
import DeletionWarning from '../account/DeletionWarning';
import {restrictScreen} from '../staff/restrictScreen';

const TITLE = 'Delete practice';
const PENDING_PAYMENT_ERRORS = {payments: 'A payment or refund is still in progress. Try again in a few minutes.'};
const CONSEQUENCES = [
  {
    icon: 'file-remove-outline',
    title: 'All records are erased',
    text: 'Clients, appointments, payments and signed notes. Export what the law requires you to keep first.',
  },
  {
    icon: 'web-off',
    title: 'Your booking page closes',
    text: 'Clients aren’t told or refunded. Cancel their upcoming appointments first.',
  },
  {
    icon: 'account-off-outline',
    title: 'Everyone is signed out',
    text: 'Accounts that belong to no other practice are deleted, yours included.',
  },
];

const DeletePracticeScreen = () => {
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const {business} = useSession();
  const [deleteBusiness] = useDeleteBusinessMutation();
  const form = useForm({defaultValues: {name: ''}});

  const deletePractice = async ({name}) => {
    const {error} = await deleteBusiness({businessId: business.id, name});
    if (error) {
      throw error.code === 'invalid_transition' ? {...error, fieldErrors: PENDING_PAYMENT_ERRORS} : error;
    }
    showSnackbar(`${business.name} was deleted`);
  };

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Delete practice forever"
      submitTone="error"
      onSubmit={deletePractice}
      onSaved={() => dispatch(endSession())}>
      <DeletionWarning consequences={CONSEQUENCES} />
      <FormTextField
        control={form.control}
        name="name"
        label="Practice name"
        type="name"
        hint={`Type “${business.name}” to confirm.`}
      />
    </FormScreen>
  );
};

export default restrictScreen(DeletePracticeScreen, {title: TITLE, variant: 'modal', isOwnerOnly: true});
