import {hasScheduleChange} from './formValues';
import Columns from '../../../components/Columns';
import FormAmountField from '../../../components/forms/FormAmountField';
import FormSelectField from '../../../components/forms/FormSelectField';
import FormSwitchRow from '../../../components/forms/FormSwitchRow';
import FormTextField from '../../../components/forms/FormTextField';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import SegmentedControl from '../../../components/SegmentedControl';
import {buildNumberOptions} from '../../../src/utils/options';
import {NOTIFY_CLIENT_PROPS} from '../notifyClientProps';

const STAFF_SOURCE_OPTIONS = [
  {value: 'phone', label: 'Phone'},
  {value: 'walk_in', label: 'Walk-in'},
  {value: 'other', label: 'Other'},
];
// 15 to 240 minutes, in steps of 5.
const DURATIONS_MIN = Array.from({length: 46}, (_, stepIndex) => 15 + stepIndex * 5);

const listDurationOptions = (...extraDurationsMin) =>
  buildNumberOptions([...DURATIONS_MIN, ...extraDurationsMin], durationMin => `${durationMin} min`);

/** Source, duration, price, note, and whether the client is told. */
const BookingDetailFields = ({editor}) => {
  const {form, values, updateValues, appointment, rebasedAppointment, service, canChangeSession} = editor;
  const {control} = form;
  const isClientAffected = hasScheduleChange(values, appointment) || values.clientId !== appointment.clientId;
  const latestNote = rebasedAppointment?.note;

  return (
    <>
      {STAFF_SOURCE_OPTIONS.some(option => option.value === values.source) && (
        <>
          <SectionHeading title="Booked by" />
          <SegmentedControl
            label="Booked by"
            options={STAFF_SOURCE_OPTIONS}
            value={values.source}
            onChange={source => updateValues({source})}
          />
        </>
      )}
      {service && (
        <Columns>
          <FormSelectField
            control={control}
            name="durationMin"
            label="Duration"
            options={listDurationOptions(service.durationMin, values.durationMin)}
            isDisabled={!canChangeSession}
          />
          {/* The key resets the input's text when a new service or version replaces the price. */}
          <FormAmountField
            key={`${service.id}:${appointment?.version}`}
            control={control}
            name="priceCents"
            label="Price"
          />
        </Columns>
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        type="multiline"
        placeholder="Only staff see this"
        hint={latestNote && latestNote !== values.note && `This replaces: ${latestNote}`}
      />
      {isClientAffected && (
        <RowGroup>
          <FormSwitchRow control={control} name="notifyClient" {...NOTIFY_CLIENT_PROPS} />
        </RowGroup>
      )}
    </>
  );
};

export default BookingDetailFields;
