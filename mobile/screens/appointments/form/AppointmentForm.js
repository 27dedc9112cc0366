import AppointmentFormFooter from './AppointmentFormFooter';
import BookingDetailFields from './BookingDetailFields';
import SessionFields from './SessionFields';
import StartTimeField from './StartTimeField';
import {useAppointmentEditor} from './useAppointmentEditor';
import FormScreen from '../../../components/forms/FormScreen';
import OfflineNotice from '../../../components/OfflineNotice';
import {useIsOnline} from '../../../src/offline/useIsOnline';
import {formatCount} from '../../../src/utils/text';
import SeriesFields from '../series/SeriesFields';

const getSubmitLabel = ({appointment, seriesPlan}) => {
  if (seriesPlan?.includedVisitCount) {
    return `${appointment ? 'Save' : 'Book'} ${formatCount(seriesPlan.includedVisitCount, 'appointment')}`;
  }
  return appointment ? 'Save changes' : 'Book appointment';
};

/** `catalog` holds the bookable `services` and `members`. `appointmentQuery` has no data for a new appointment. */
const AppointmentForm = ({title, catalog, prefill, appointmentQuery}) => {
  const isOnline = useIsOnline();
  const editor = useAppointmentEditor({appointmentQuery, catalog, prefill});

  return (
    <FormScreen
      title={title}
      form={editor.form}
      submitLabel={getSubmitLabel(editor)}
      renderSubmitButton={buttonProps => <AppointmentFormFooter editor={editor} {...buttonProps} />}
      canSaveOffline={!editor.seriesPlan}
      onSubmit={editor.saveValues}>
      {!isOnline && !editor.seriesPlan && (
        <OfflineNotice text="You can still save. The time is confirmed when you reconnect." />
      )}
      <SessionFields editor={editor} catalog={catalog} prefill={prefill} />
      <StartTimeField editor={editor} initialDate={prefill.date} />
      {editor.canReschedule && <SeriesFields editor={editor} members={catalog.members} />}
      <BookingDetailFields editor={editor} />
    </FormScreen>
  );
};

export default AppointmentForm;
