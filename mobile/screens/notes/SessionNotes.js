import {useState} from 'react';

import NoteEditor from './NoteEditor';
import {findPreviousNote} from './noteQueries';
import NoteViewer from './NoteViewer';
import SegmentedControl from '../../components/SegmentedControl';
import {useSession} from '../../src/hooks/useSession';
import {useShortenMemberName} from '../staff/useShortenMemberName';

/** Shows one author's note on the appointment at a time. `session` is the appointment, or a note on it. */
const SessionNotes = ({appointmentId, session, clientNotes}) => {
  const {member} = useSession();
  const shortenMemberName = useShortenMemberName();
  const notes = clientNotes.filter(note => note.appointmentId === appointmentId);
  const findNote = memberId => notes.find(note => note.memberId === memberId);
  const [authorId, setAuthorId] = useState(findNote(session.memberId) ? session.memberId : member.id);
  // The signature's response locks the editor before the list has been refetched.
  const [signedNote, setSignedNote] = useState(null);

  const isOwnNote = authorId === member.id;
  const listedNote = findNote(authorId);
  const note = isOwnNote && signedNote && listedNote?.status !== 'signed' ? signedNote : listedNote;

  const colleagueOptions = notes
    .filter(({memberId}) => memberId !== member.id)
    .map(({memberId, memberName}) => ({value: memberId, label: `${shortenMemberName(memberName)}’s note`}));
  const authorSelector = colleagueOptions.length > 0 && (
    <SegmentedControl
      label="Author"
      options={[...colleagueOptions, {value: member.id, label: 'My note'}]}
      value={authorId}
      onChange={setAuthorId}
    />
  );

  // A colleague can delete their draft while it is shown.
  if (!isOwnNote && !note) {
    setAuthorId(member.id);
    return null;
  }
  if (!isOwnNote || note?.status === 'signed') {
    return (
      <NoteViewer key={note.id} note={note}>
        {authorSelector}
      </NoteViewer>
    );
  }
  return (
    <NoteEditor
      appointmentId={appointmentId}
      session={session}
      note={note}
      previousNote={findPreviousNote(clientNotes, session.startsAt)}
      onSigned={setSignedNote}>
      {authorSelector}
    </NoteEditor>
  );
};

export default SessionNotes;
