import PrimaryButton from '../../components/PrimaryButton';
import {useRestoreClientMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const RestoreClientButton = ({client}) => {
  const showSnackbar = useSnackbar();
  const [restoreClient] = useRestoreClientMutation();
  const [handlePress, isRestoring] = useAsyncAction(async () => {
    await restoreClient({clientId: client.id}).unwrap();
    showSnackbar(`${client.fullName} restored`);
  });

  return <PrimaryButton icon="delete-restore" label="Restore client" isBusy={isRestoring} onPress={handlePress} />;
};

export default RestoreClientButton;
