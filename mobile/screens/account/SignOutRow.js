import {useDispatch} from 'react-redux';

import ListRow from '../../components/ListRow';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useUnsyncedCount} from '../../src/offline/useUnsyncedCount';
import {signOut} from '../../src/store/sessionThunks';
import {formatCount} from '../../src/utils/text';

const SYNCED_DIALOG_PROPS = {
  title: 'Sign out of this device?',
  text: 'This practice is synced. Its calendar and clients are removed from this device until you sign in again.',
  confirmLabel: 'Sign out now',
};

const buildUnsyncedDialogProps = unsyncedCount => ({
  title: `Lose ${formatCount(unsyncedCount, 'unsynced change')}?`,
  text: 'Signing out erases work that exists only on this device. To keep it, connect and let it sync first.',
  confirmLabel: 'Erase and sign out',
  cancelLabel: 'Stay signed in',
  isDestructive: true,
});

const SignOutRow = () => {
  const dispatch = useDispatch();
  const dialog = useDisclosure();
  const unsyncedCount = useUnsyncedCount();

  return (
    <>
      <ListRow icon="logout" title="Sign out" hasChevron={false} onPress={dialog.open} />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        onConfirm={() => dispatch(signOut())}
        {...(unsyncedCount > 0 ? buildUnsyncedDialogProps(unsyncedCount) : SYNCED_DIALOG_PROPS)}
      />
    </>
  );
};

export default SignOutRow;
