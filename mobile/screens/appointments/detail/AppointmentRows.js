import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import {useSession} from '../../../src/hooks/useSession';
import {formatAmount} from '../../../src/utils/money';
import {joinDetails} from '../../../src/utils/text';
import LatestFormRow from '../../intakeForms/LatestFormRow';
import AppointmentPaymentRow from '../../payments/AppointmentPaymentRow';
import {formatInterval, formatSessionTime} from '../appointmentTexts';

const SOURCE_TEXTS = {
  online: 'Booked online',
  facebook: 'Booked through Facebook',
  website: 'Booked on your website',
  phone: 'Booked by phone',
  walk_in: 'Walk-in',
  other: 'Booked another way',
};

/** Time, source, service, price, payment and health form. `client` is undefined while it loads. */
const AppointmentRows = ({appointment, client}) => {
  const {business} = useSession();
  const {seriesIntervalWeeks, source, serviceName, durationMin, memberName, priceCents, cancelReason} = appointment;

  return (
    <RowGroup>
      <ListRow
        icon="clock-outline"
        title={formatSessionTime(appointment, business.timeZone)}
        subtitle={joinDetails(seriesIntervalWeeks && formatInterval(seriesIntervalWeeks), SOURCE_TEXTS[source])}
      />
      <ListRow
        icon="spa-outline"
        title={`${serviceName}, ${durationMin} min`}
        subtitle={`With ${memberName}`}
        trailing={
          <AppText variant="titleSmall" isTabular>
            {formatAmount(priceCents, business)}
          </AppText>
        }
      />
      <AppointmentPaymentRow appointment={appointment} />
      {client?.intakeSubmittedAt && <LatestFormRow client={client} />}
      {cancelReason ? (
        <ListRow icon="cancel" tone="neutral" title="Reason for cancelling" subtitle={cancelReason} />
      ) : null}
    </RowGroup>
  );
};

export default AppointmentRows;
