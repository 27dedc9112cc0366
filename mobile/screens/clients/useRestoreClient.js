import {useRestoreClientMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useSnackbar} from '../../src/hooks/useSnackbar';

/** Returns `[restoreClient, isRestoring]`. */
export const useRestoreClient = clientId => {
  const showSnackbar = useSnackbar();
  const [restoreClient] = useRestoreClientMutation();
  return useAsyncAction(async () => {
    const {fullName} = await restoreClient({clientId}).unwrap();
    showSnackbar(`${fullName} restored`);
  });
};
