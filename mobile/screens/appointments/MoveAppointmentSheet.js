import {useState} from 'react';

import {formatSessionTime} from './appointmentTexts';
import ConflictActions from './ConflictActions';
import ConflictBanner from './ConflictBanner';
import {NOTIFY_CLIENT_PROPS} from './notifyClientProps';
import {useSaveCheckedAppointment} from './useSaveCheckedAppointment';
import {useSlotCheck} from './useSlotCheck';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import PrimaryButton from '../../components/PrimaryButton';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import {useMembersQuery} from '../../src/hooks/practiceQueries';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {formatRelativeDateTime} from '../../src/utils/dateFormats';
import {addMinutes} from '../../src/utils/dates';

const OpenMoveAppointmentSheet = ({move, onClose}) => {
  const {appointment, memberId} = move;
  const {id: appointmentId, clientId, clientName, serviceId, durationMin, bufferMin, source, version} = appointment;
  const {timeZone} = useSession().business;
  const showSnackbar = useSnackbar();
  const saveAppointment = useSaveCheckedAppointment();
  const [startsAt, setStartsAt] = useState(move.startsAt);
  const [notifyClient, setNotifyClient] = useState(true);
  const slotCheck = useSlotCheck({appointmentId, memberId, serviceId, startsAt, durationMin, bufferMin}, setStartsAt);
  const memberName = useMembersQuery().data?.items.find(member => member.id === memberId)?.displayName ?? '';

  const [saveMove, isSaving] = useAsyncAction(async overrideConflict => {
    const upsert = {clientId, serviceId, memberId, startsAt, source, version, notifyClient, overrideConflict};
    try {
      await saveAppointment(appointmentId, upsert);
    } catch (error) {
      // `move` holds the stale version, so saving it again cannot succeed.
      if (error.code === 'version_conflict') {
        onClose();
      }
      throw error;
    }
    onClose();
    showSnackbar(`${clientName} moved to ${formatRelativeDateTime(startsAt, timeZone)}`);
  });

  const footer =
    slotCheck.conflicts.length > 0 ? (
      <ConflictActions
        overrideLabel="Move anyway"
        onOverride={() => saveMove(true)}
        resolution={slotCheck.resolution}
        isBusy={isSaving}
      />
    ) : (
      <PrimaryButton label="Move appointment" isBusy={isSaving} onPress={() => saveMove(false)} />
    );

  return (
    <BottomSheet title={`Move ${clientName}?`} isOpen onClose={onClose} footer={footer}>
      <RowGroup>
        <ListRow
          icon="clock-outline"
          title={formatSessionTime({startsAt, endsAt: addMinutes(startsAt, durationMin)}, timeZone)}
          subtitle={`Was: ${formatSessionTime(appointment, timeZone)}`}
        />
        {memberId !== appointment.memberId && (
          <ListRow icon="account-switch-outline" title={memberName} subtitle={`Was: ${appointment.memberName}`} />
        )}
        <SwitchRow {...NOTIFY_CLIENT_PROPS} value={notifyClient} onChange={setNotifyClient} />
      </RowGroup>
      <ConflictBanner slotCheck={slotCheck} memberName={memberName} startsAt={startsAt} />
    </BottomSheet>
  );
};

/** Confirms a drag in the calendar. `move` is `{appointment, startsAt, memberId}`, or null while it is closed. */
const MoveAppointmentSheet = ({move, onClose}) =>
  move ? <OpenMoveAppointmentSheet move={move} onClose={onClose} /> : null;

export default MoveAppointmentSheet;
