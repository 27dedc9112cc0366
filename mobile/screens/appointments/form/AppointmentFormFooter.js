import {useFormState} from 'react-hook-form';

import SubmitNotices from './SubmitNotices';
import Banner from '../../../components/Banner';
import SubmitButton from '../../../components/forms/SubmitButton';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import {useDisclosure} from '../../../src/hooks/useDisclosure';
import {useSession} from '../../../src/hooks/useSession';
import {formatClockTime} from '../../../src/utils/dateFormats';
import {formatCount, getFirstName} from '../../../src/utils/text';
import ConflictActions from '../ConflictActions';
import {formatConflicts} from '../conflictTexts';

const describeSeriesConflict = ({appointment, seriesPlan: {conflictingVisits, adjustVisits}}) => {
  const countText = formatCount(conflictingVisits.length, 'date');
  return {
    summary: `${countText} won’t fit the schedule.`,
    text: `${countText} will overlap other bookings, time off or off-hours.`,
    resolution: {
      label: appointment ? `Leave ${conflictingVisits.length} as is` : `Skip ${countText}`,
      onPress: () => adjustVisits(conflictingVisits, null),
    },
  };
};

const describeSlotConflict = ({values: {startsAt}, memberName, slotCheck, canReschedule}, timeZone) => ({
  summary: `${formatClockTime(startsAt, timeZone)} doesn’t fit ${getFirstName(memberName)}’s schedule.`,
  text: formatConflicts(slotCheck.conflicts, {memberName, startsAt}, timeZone),
  resolution: canReschedule ? slotCheck.resolution : null,
});

const findBlockingConflict = (editor, timeZone) => {
  if (editor.seriesPlan?.conflictingVisits.length > 0) {
    return describeSeriesConflict(editor);
  }
  return editor.slotCheck.conflicts.length > 0 ? describeSlotConflict(editor, timeZone) : null;
};

/** FormScreen's SubmitButton, which a conflict replaces with an override and a resolution. */
const AppointmentFormFooter = ({editor, ...buttonProps}) => {
  const {form, appointment, rebasedAppointment} = editor;
  const {timeZone} = useSession().business;
  const {errors} = useFormState({control: form.control});
  const overrideDialog = useDisclosure();
  const conflict = buttonProps.isDisabled ? null : findBlockingConflict(editor, timeZone);

  const submitWithOverride = async () => {
    form.setValue('overrideConflict', true);
    await buttonProps.onPress();
    form.setValue('overrideConflict', false);
  };

  return (
    <>
      <SubmitNotices errors={errors} conflictSummary={conflict?.summary} rebasedAppointment={rebasedAppointment} />
      {conflict ? (
        <>
          {errors.root?.server && <Banner tone="error" icon="alert-circle-outline" text={errors.root.server.message} />}
          <ConflictActions
            overrideLabel={appointment ? 'Save anyway' : 'Book anyway'}
            onOverride={overrideDialog.open}
            resolution={conflict.resolution}
            isBusy={buttonProps.isBusy}
          />
        </>
      ) : (
        <SubmitButton {...buttonProps} />
      )}
      <ConfirmDialog
        isOpen={overrideDialog.isOpen}
        onClose={overrideDialog.close}
        title="Book despite the conflict?"
        text={conflict?.text}
        confirmLabel="Confirm booking"
        cancelLabel="Go back"
        onConfirm={submitWithOverride}
      />
    </>
  );
};

export default AppointmentFormFooter;
