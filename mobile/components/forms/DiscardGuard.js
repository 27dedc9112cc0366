import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import ConfirmDialog from '../overlays/ConfirmDialog';

/** Asks for confirmation before the screen closes while `hasChanges` is true. */
const DiscardGuard = ({hasChanges}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Discard your changes?"
      text="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
};

export default DiscardGuard;
