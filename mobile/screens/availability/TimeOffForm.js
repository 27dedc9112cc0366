import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import PeriodFields from './PeriodFields';
import RemoveTimeOffButton from './RemoveTimeOffButton';
import {convertValuesToPeriod} from './timeOffFormValues';
import Banner from '../../components/Banner';
import FormScreen from '../../components/forms/FormScreen';
import FormSelectField from '../../components/forms/FormSelectField';
import ReasonField from '../../components/forms/ReasonField';
import {buildMemberOption} from '../../components/memberOptions';
import {useUpsertClosureMutation, useUpsertTimeOffMutation} from '../../src/api/generated/endpoints';
import {useRecordId} from '../../src/hooks/useRecordId';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const TIME_OFF_TEXTS = {
  title: 'Time off',
  submitLabel: 'Save time off',
  savedText: 'Time off saved',
  reasons: ['Lunch', 'Vacation', 'Sick', 'Course'],
};
const CLOSURE_TEXTS = {
  title: 'Close the practice',
  submitLabel: 'Close for everyone',
  savedText: 'The practice is closed for that time',
  reasons: ['Holiday', 'Training', 'Weather'],
};

/** Saves time off for one of `members`, or for all when `isClosure`. `timeOff` is the record being edited, if any. */
const TimeOffForm = ({timeOff, isClosure, defaultValues, members}) => {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const {timeZone} = useSession().business;
  const recordId = useRecordId(timeOff?.closureId ?? timeOff?.id);
  const [upsertTimeOff] = useUpsertTimeOffMutation();
  const [upsertClosure] = useUpsertClosureMutation();
  const form = useForm({defaultValues});
  const {control} = form;
  const {title, submitLabel, savedText, reasons} = isClosure ? CLOSURE_TEXTS : TIME_OFF_TEXTS;
  const memberOptions = members
    .filter(member => member.status !== 'deactivated' || member.id === defaultValues.memberId)
    .map(buildMemberOption);

  const saveTimeOff = ({memberId, reason, ...periodValues}) => {
    const period = {reason, ...convertValuesToPeriod(periodValues, timeZone)};
    const request = isClosure
      ? upsertClosure({closureId: recordId, timeOffPeriod: period})
      : upsertTimeOff({timeOffId: recordId, timeOffUpsert: {memberId, ...period}});
    return request.unwrap();
  };

  const handleSaved = ({affectedAppointments, memberId, startsAt, endsAt}) => {
    if (affectedAppointments.length > 0) {
      navigation.replace('Reassignment', {memberId, startsAt, endsAt});
    } else {
      showSnackbar(savedText);
      navigation.goBack();
    }
  };

  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel} onSubmit={saveTimeOff} onSaved={handleSaved}>
      {!isClosure && memberOptions.length > 1 && (
        <FormSelectField control={control} name="memberId" label="Who" options={memberOptions} />
      )}
      <PeriodFields form={form} />
      <ReasonField
        control={control}
        name="reason"
        suggestions={reasons}
        placeholder="Optional"
        hint="Clients never see this."
      />
      <Banner
        tone="info"
        icon="information-outline"
        text="Online booking stops for this time. If it has appointments, you’ll see them next."
      />
      {timeOff && <RemoveTimeOffButton timeOff={timeOff} form={form} />}
    </FormScreen>
  );
};

export default TimeOffForm;
