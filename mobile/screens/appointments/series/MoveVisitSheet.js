import {useState} from 'react';

import BottomSheet from '../../../components/overlays/BottomSheet';
import PrimaryButton from '../../../components/PrimaryButton';
import {useSession} from '../../../src/hooks/useSession';
import {formatRelativeDateTime} from '../../../src/utils/dateFormats';
import StartTimePicker from '../StartTimePicker';

/** Chooses another start for one `visit` of a series preview. */
const MoveVisitSheet = ({visit, serviceId, onClose, onMove}) => {
  const {timeZone} = useSession().business;
  const {appointmentId, memberId, durationMin} = visit;
  const [startsAt, setStartsAt] = useState(visit.startsAt);

  const moveButton = (
    <PrimaryButton
      label={
        startsAt === visit.startsAt ? 'Choose a new time' : `Move to ${formatRelativeDateTime(startsAt, timeZone)}`
      }
      isDisabled={startsAt === visit.startsAt}
      onPress={() => {
        onClose();
        onMove(startsAt);
      }}
    />
  );

  return (
    <BottomSheet title="Move this appointment" isOpen onClose={onClose} footer={moveButton}>
      <StartTimePicker
        session={{appointmentId, serviceId, memberId, durationMin}}
        value={startsAt}
        onChange={setStartsAt}
      />
    </BottomSheet>
  );
};

export default MoveVisitSheet;
