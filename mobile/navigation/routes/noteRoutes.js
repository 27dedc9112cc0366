import NotesScreen from '../../screens/notes/NotesScreen';
import SoapNoteScreen from '../../screens/notes/SoapNoteScreen';
import UnfinishedNotesBadge from '../../screens/notes/UnfinishedNotesBadge';

export const NOTE_ROUTES = [
  {kind: 'tab', name: 'Notes', component: NotesScreen, path: 'notes', icon: 'note-text', Badge: UnfinishedNotesBadge},
  {kind: 'detail', name: 'SoapNote', component: SoapNoteScreen, path: 'soap-note/:appointmentId', isFullWidth: true},
];
