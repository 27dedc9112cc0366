import AppointmentSubmitButton from './AppointmentSubmitButton';
import BookingDetailFields from './BookingDetailFields';
import SessionFields from './SessionFields';
import StartTimeField from './StartTimeField';
import {useAppointmentForm} from './useAppointmentForm';
import Banner from '../../../components/Banner';
import FormScreen from '../../../components/forms/FormScreen';
import {useSession} from '../../../src/hooks/useSession';
import {useIsOnline} from '../../../src/offline/useIsOnline';
import {APPOINTMENT_STATUSES} from '../../../src/utils/appointmentStatuses';
import {formatAmount} from '../../../src/utils/money';
import {formatCount, joinDetails} from '../../../src/utils/text';
import {formatSessionTime} from '../appointmentTexts';
import SeriesFields from '../series/SeriesFields';

const LatestVersionBanner = ({appointment}) => {
  const {business} = useSession();
  const text = joinDetails(
    appointment.clientName,
    formatSessionTime(appointment, business.timeZone),
    `${appointment.serviceName} with ${appointment.memberName}`,
    formatAmount(appointment.priceCents, business),
    APPOINTMENT_STATUSES[appointment.status].label,
    appointment.note,
  );
  return <Banner tone="info" icon="update" title="Latest version:" text={text} />;
};

const getSubmitLabel = (appointment, seriesPlan) => {
  if (seriesPlan?.includedVisitCount) {
    return `${appointment ? 'Save' : 'Book'} ${formatCount(seriesPlan.includedVisitCount, 'visit')}`;
  }
  return appointment ? 'Save changes' : 'Book appointment';
};

/** `catalog` holds the bookable `services` and `members`. `appointmentQuery` has no data for a new appointment. */
const AppointmentForm = ({title, catalog, prefill, appointmentQuery}) => {
  const isOnline = useIsOnline();
  const editor = useAppointmentForm({appointmentQuery, catalog, prefill});
  const {appointment, rebasedAppointment, seriesPlan} = editor;
  const canReschedule = appointment?.allowedActions.includes('reschedule') ?? true;
  const canChangeSession = canReschedule || appointment.allowedActions.includes('complete');

  return (
    <FormScreen
      title={title}
      form={editor.form}
      submitLabel={getSubmitLabel(appointment, seriesPlan)}
      renderSubmitButton={buttonProps => <AppointmentSubmitButton editor={editor} {...buttonProps} />}
      canSaveOffline={!seriesPlan}
      onSubmit={editor.saveValues}>
      {!isOnline && !seriesPlan && (
        <Banner icon="cloud-off-outline" title="You’re offline." text="This is checked again when it syncs." />
      )}
      {rebasedAppointment && <LatestVersionBanner appointment={rebasedAppointment} />}
      <SessionFields
        editor={editor}
        catalog={catalog}
        prefill={prefill}
        canChangeClient={canReschedule}
        canChangeSession={canChangeSession}
      />
      <StartTimeField editor={editor} initialDate={prefill.date} isReadOnly={!canReschedule} />
      {canReschedule && <SeriesFields editor={editor} members={catalog.members} />}
      <BookingDetailFields editor={editor} canChangeSession={canChangeSession} />
    </FormScreen>
  );
};

export default AppointmentForm;
