import {useClientNotesQuery} from './noteQueries';
import SessionNotes from './SessionNotes';
import QueryScreen from '../../components/QueryScreen';
import {isConnectionError} from '../../src/api/apiErrors';
import {useGetAppointmentQuery, useGetSoapNoteQuery} from '../../src/api/generated/endpoints';

/** The optional `noteId` selects the author, and still resolves after the appointment is reassigned to a colleague. */
const SoapNoteScreen = ({route}) => {
  const {appointmentId, noteId} = route.params;
  const appointmentQuery = useGetAppointmentQuery({appointmentId}, {skip: Boolean(noteId)});
  const noteQuery = useGetSoapNoteQuery({noteId}, {skip: !noteId});
  const sessionQuery = noteId ? noteQuery : appointmentQuery;
  const notesQuery = useClientNotesQuery(sessionQuery.currentData?.clientId);
  // Without the client's notes the editor opens blank, and the server later merges it with any existing draft.
  const queries = isConnectionError(notesQuery.error) ? [sessionQuery] : [sessionQuery, notesQuery];

  return (
    <QueryScreen title="SOAP note" queries={queries}>
      {session => (
        <SessionNotes
          key={`${session.id}/${session.clientId}`}
          appointmentId={appointmentId}
          session={session}
          clientNotes={notesQuery.currentData?.items ?? (noteId ? [session] : [])}
        />
      )}
    </QueryScreen>
  );
};

export default SoapNoteScreen;
