import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import {useSession} from '../../../src/hooks/useSession';
import {APPOINTMENT_STATUSES} from '../../../src/utils/appointmentStatuses';
import {formatAmount} from '../../../src/utils/money';
import {joinDetails} from '../../../src/utils/text';
import {formatSessionTime} from '../appointmentTexts';

const FIELD_LABELS = {
  clientId: 'client',
  serviceId: 'service',
  memberId: 'therapist',
  startsAt: 'time',
  priceCents: 'price',
  note: 'note',
};

const formatInvalidFields = errors => {
  const fieldNames = Object.keys(FIELD_LABELS).filter(name => errors[name]);
  return fieldNames.length > 0 && `Check the ${fieldNames.map(name => FIELD_LABELS[name]).join(' and ')}.`;
};

const formatAppointmentSummary = (appointment, business) =>
  joinDetails(
    appointment.clientName,
    formatSessionTime(appointment, business.timeZone),
    `${appointment.serviceName} with ${appointment.memberName}`,
    formatAmount(appointment.priceCents, business),
    APPOINTMENT_STATUSES[appointment.status].label,
  );

/** Says above the save button what blocks a save, because the fields concerned may be scrolled out of view. */
const SubmitNotices = ({errors, conflictSummary, rebasedAppointment}) => {
  const {business} = useSession();
  const errorText = formatInvalidFields(errors) || conflictSummary;

  if (rebasedAppointment && errors.root?.server?.type === 'version_conflict') {
    const text = formatAppointmentSummary(rebasedAppointment, business);
    return <Banner tone="info" icon="update" title="Latest version:" text={text} />;
  }
  return errorText ? (
    <AppText variant="labelLarge" color="error" isCentered>
      {errorText}
    </AppText>
  ) : null;
};

export default SubmitNotices;
