import {useState} from 'react';

import OnlineActionRow from '../../components/OnlineActionRow';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import RowGroup from '../../components/RowGroup';

const FeedActions = ({onReplace, onTurnOff}) => {
  const [dialogProps, setDialogProps] = useState(null);

  return (
    <>
      <RowGroup>
        <OnlineActionRow
          icon="refresh"
          title="Get a new address"
          onPress={() => setDialogProps({title: 'Replace the address?', confirmLabel: 'Replace', onConfirm: onReplace})}
        />
        <OnlineActionRow
          icon="calendar-remove-outline"
          tone="error"
          title="Turn off feed"
          onPress={() => setDialogProps({title: 'Turn off your feed?', confirmLabel: 'Turn off', onConfirm: onTurnOff})}
        />
      </RowGroup>
      <ConfirmDialog
        isOpen={dialogProps !== null}
        onClose={() => setDialogProps(null)}
        text="Calendars that use the current address stop updating."
        isDestructive
        {...dialogProps}
      />
    </>
  );
};

export default FeedActions;
