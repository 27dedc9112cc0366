import {useNavigation} from '@react-navigation/native';

import ExportNotesSheet from './ExportNotesSheet';
import {useClientNotesQuery} from './noteQueries';
import NoteStatusPill from './NoteStatusPill';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PrimaryButton from '../../components/PrimaryButton';
import QueryContent from '../../components/QueryContent';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {formatRelativeDate} from '../../src/utils/dateFormats';
import {joinDetails} from '../../src/utils/text';
import {useClientAppointmentsQuery} from '../clients/clientQueries';
import ExpandableRows from '../clients/ExpandableRows';

const ATTENDED_STATUSES = ['checked_in', 'completed'];

/** Returns the notes and the attended appointments that have none, latest first. */
const listSessions = (notes, appointments) => {
  const unwrittenSessions = appointments
    .filter(({id, status}) => ATTENDED_STATUSES.includes(status) && !notes.some(note => note.appointmentId === id))
    .map(appointment => ({...appointment, appointmentId: appointment.id}));
  return [...unwrittenSessions, ...notes.map(note => ({...note, note}))].sort(
    (left, right) => Date.parse(right.startsAt) - Date.parse(left.startsAt),
  );
};

const ClientNotesSection = ({client}) => {
  const navigation = useNavigation();
  const {timeZone} = useSession().business;
  const exportSheet = useDisclosure();
  const queries = [useClientNotesQuery(client.id), useClientAppointmentsQuery(client.id)];

  const renderSession = ({id, appointmentId, startsAt, serviceName, memberName, note}) => (
    <ListRow
      key={id}
      title={formatRelativeDate(startsAt, timeZone)}
      subtitle={joinDetails(serviceName, memberName)}
      trailing={<NoteStatusPill note={note} />}
      hasChevron={false}
      onPress={() => navigation.navigate('SoapNote', {appointmentId, noteId: note?.id})}
    />
  );

  const renderContent = ({items: notes}, {items: appointments}) => {
    const sessions = listSessions(notes, appointments);
    const signedNotes = notes.filter(note => note.status === 'signed');
    if (sessions.length === 0) {
      return (
        <EmptyState icon="note-text-outline" title="No SOAP notes yet" text="You can write one for each appointment." />
      );
    }
    return (
      <>
        {signedNotes.length > 0 && (
          <PrimaryButton icon="export-variant" label="Export as PDF" isTonal onPress={exportSheet.open} />
        )}
        <ExpandableRows items={sessions} renderRow={renderSession} />
        {exportSheet.isOpen && (
          <ExportNotesSheet client={client} signedNotes={signedNotes} onClose={exportSheet.close} />
        )}
      </>
    );
  };

  return <QueryContent queries={queries}>{renderContent}</QueryContent>;
};

export default ClientNotesSection;
