import {useFormState} from 'react-hook-form';

import Banner from '../../../components/Banner';
import SubmitButton from '../../../components/forms/SubmitButton';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import {useDisclosure} from '../../../src/hooks/useDisclosure';
import {useSession} from '../../../src/hooks/useSession';
import {formatCount} from '../../../src/utils/text';
import ConflictActions from '../ConflictActions';
import {formatConflicts} from '../conflictTexts';

const describeSeriesConflicts = ({conflictingVisits, adjustVisits}, appointment) => {
  const countText = formatCount(conflictingVisits.length, 'visit');
  return {
    text: `${countText} will overlap other bookings, time off or off-hours.`,
    resolution: {
      label: appointment ? `Leave ${conflictingVisits.length} as is` : `Skip ${countText}`,
      onPress: () => adjustVisits(conflictingVisits, null),
    },
  };
};

/** Returns `{text, resolution}` for what stands in the way of a save, or null. */
const findBlockingConflict = ({appointment, values, memberName, slotCheck, seriesPlan}, timeZone) => {
  if (seriesPlan?.conflictingVisits.length > 0) {
    return describeSeriesConflicts(seriesPlan, appointment);
  }
  if (slotCheck.conflicts.length === 0) {
    return null;
  }
  const text = formatConflicts(slotCheck.conflicts, {memberName, startsAt: values.startsAt}, timeZone);
  return {text, resolution: appointment?.status === 'checked_in' ? null : slotCheck.resolution};
};

/** FormScreen's SubmitButton, which a conflict replaces with an override and a resolution. */
const AppointmentSubmitButton = ({editor, ...buttonProps}) => {
  const {form, appointment} = editor;
  const {timeZone} = useSession().business;
  const serverError = useFormState({control: form.control}).errors.root?.server;
  const overrideDialog = useDisclosure();
  const conflict = findBlockingConflict(editor, timeZone);

  const submitWithOverride = async () => {
    form.setValue('overrideConflict', true);
    await buttonProps.onPress();
    form.setValue('overrideConflict', false);
  };

  if (!conflict || buttonProps.isDisabled) {
    return <SubmitButton {...buttonProps} />;
  }
  return (
    <>
      {serverError && <Banner tone="error" icon="alert-circle-outline" text={serverError.message} />}
      <ConflictActions
        overrideLabel={appointment ? 'Save anyway' : 'Book anyway'}
        onOverride={overrideDialog.open}
        resolution={conflict.resolution}
        isBusy={buttonProps.isBusy}
      />
      {/* The explanation in the form may be scrolled out of view, so the dialog repeats it. */}
      <ConfirmDialog
        isOpen={overrideDialog.isOpen}
        onClose={overrideDialog.close}
        title="Book despite the conflict?"
        text={conflict.text}
        confirmLabel="Confirm booking"
        cancelLabel="Go back"
        onConfirm={submitWithOverride}
      />
    </>
  );
};

export default AppointmentSubmitButton;
