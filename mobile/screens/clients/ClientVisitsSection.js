import {useNavigation} from '@react-navigation/native';

import {useClientAppointmentsQuery} from './clientQueries';
import ExpandableRows from './ExpandableRows';
import AppointmentStatusPill from '../../components/AppointmentStatusPill';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import {useSession} from '../../src/hooks/useSession';
import {formatRelativeDate, formatRelativeDateTime} from '../../src/utils/dateFormats';
import {joinDetails} from '../../src/utils/text';
import {useClientNotesQuery} from '../notes/noteQueries';
import {useShortenMemberName} from '../staff/useShortenMemberName';

const NOTE_TEXT_BY_STATUS = {draft: 'Draft note', signed: 'Note signed'};

const formatSubtitle = (serviceName, memberName, note) =>
  note ? joinDetails(serviceName, NOTE_TEXT_BY_STATUS[note.status]) : `${serviceName} with ${memberName}`;

const ClientVisitsSection = ({client}) => {
  const navigation = useNavigation();
  const {timeZone} = useSession().business;
  const shortenMemberName = useShortenMemberName();
  const appointmentsQuery = useClientAppointmentsQuery(client.id);
  const notes = useClientNotesQuery(client.id).currentData?.items;

  const renderVisit = appointment => {
    const formatStart = appointment.status === 'booked' ? formatRelativeDateTime : formatRelativeDate;
    const note = notes?.find(({appointmentId}) => appointmentId === appointment.id);
    return (
      <ListRow
        key={appointment.id}
        title={formatStart(appointment.startsAt, timeZone)}
        subtitle={formatSubtitle(appointment.serviceName, shortenMemberName(appointment.memberName), note)}
        trailing={<AppointmentStatusPill appointment={appointment} />}
        hasChevron={false}
        onPress={() => navigation.navigate('AppointmentDetail', {appointmentId: appointment.id})}
      />
    );
  };

  return (
    <QueryContent queries={[appointmentsQuery]}>
      {({items: appointments}) =>
        appointments.length === 0 ? (
          <EmptyState
            icon="calendar-blank-outline"
            title="No visits yet"
            text="Appointments you book will be listed here."
          />
        ) : (
          <ExpandableRows items={appointments} renderRow={renderVisit} />
        )
      }
    </QueryContent>
  );
};

export default ClientVisitsSection;
