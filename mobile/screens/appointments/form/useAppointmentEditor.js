import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {
  buildEditValues,
  buildNewValues,
  buildUpsert,
  getSlotFields,
  hasScheduleChange,
  listUnchangedFields,
} from './formValues';
import {useRecordId} from '../../../src/hooks/useRecordId';
import {useSession} from '../../../src/hooks/useSession';
import {useSnackbar} from '../../../src/hooks/useSnackbar';
import {formatRelativeDateTime} from '../../../src/utils/dateFormats';
import {useSeriesPlan} from '../series/useSeriesPlan';
import {useSaveCheckedAppointment} from '../useSaveCheckedAppointment';
import {useSlotCheck} from '../useSlotCheck';

const formatSavedText = ({isPendingSync, clientName, startsAt}, isNew, timeZone) => {
  if (isPendingSync) {
    return 'Saved on this device. It will sync when you’re back online.';
  }
  return isNew ? `${clientName} booked: ${formatRelativeDateTime(startsAt, timeZone)}` : 'Appointment updated';
};

/** The state of the appointment form: its values, their conflicts, and saving them. */
export const useAppointmentEditor = ({appointmentQuery, catalog, prefill}) => {
  const {business, member: currentMember} = useSession();
  const showSnackbar = useSnackbar();
  const saveAppointment = useSaveCheckedAppointment();
  // A background refetch must not advance the version, or a save would overwrite a change that the user never saw.
  const [openedAppointment] = useState(appointmentQuery.currentData);
  const [rebasedAppointment, setRebasedAppointment] = useState(null);
  const appointment = rebasedAppointment ?? openedAppointment;
  const appointmentId = useRecordId(appointment?.id);
  const form = useForm({
    defaultValues: appointment
      ? buildEditValues(appointment, prefill)
      : buildNewValues(prefill, catalog, currentMember.id),
  });
  const values = useWatch({control: form.control});

  const updateValues = changedValues => {
    form.clearErrors(['root', ...Object.keys(changedValues)]);
    Object.entries(changedValues).forEach(([name, value]) => form.setValue(name, value, {shouldDirty: true}));
  };

  const service = catalog.services.find(({id}) => id === values.serviceId);
  const {bufferMin} = (appointment?.serviceId === values.serviceId ? appointment : service) ?? {};
  const slotFields = getSlotFields(values);
  const seriesPlan = useSeriesPlan(values, slotFields, appointment);
  const isSlotChecked = slotFields && !seriesPlan && hasScheduleChange(values, appointment);
  const slotCheck = useSlotCheck(isSlotChecked ? {...slotFields, appointmentId, bufferMin} : null, startsAt =>
    updateValues({startsAt}),
  );

  // Keeps what the user changed, and takes the other fields and the version from the latest record.
  const rebaseForm = async () => {
    const latestAppointment = await appointmentQuery.refetch().unwrap();
    listUnchangedFields(form.getValues(), appointment).forEach(name => form.setValue(name, latestAppointment[name]));
    setRebasedAppointment(latestAppointment);
  };

  const saveValues = async submittedValues => {
    const upsert = buildUpsert(submittedValues, appointment);
    try {
      if (seriesPlan) {
        await seriesPlan.saveVisits(upsert);
      } else {
        showSnackbar(formatSavedText(await saveAppointment(appointmentId, upsert), !appointment, business.timeZone));
      }
    } catch (error) {
      if (error.code === 'version_conflict' && appointment) {
        await rebaseForm();
      }
      throw error;
    }
  };

  const allowsAction = action => !appointment || appointment.allowedActions.includes(action);

  return {
    form,
    values,
    updateValues,
    saveValues,
    appointmentId,
    appointment,
    rebasedAppointment,
    canReschedule: allowsAction('reschedule'),
    canChangeSession: allowsAction('reschedule') || allowsAction('complete'),
    service,
    memberName: catalog.members.find(({id}) => id === values.memberId)?.displayName ?? '',
    slotCheck,
    seriesPlan,
  };
};
