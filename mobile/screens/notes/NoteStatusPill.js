import Pill from '../../components/Pill';

/** `note` is undefined for a session that has no note yet. */
const NoteStatusPill = ({note}) => {
  if (!note) {
    return <Pill label="Write" icon="pencil-outline" />;
  }
  if (note.status === 'signed') {
    return <Pill label="Signed" tone="success" icon="lock-outline" />;
  }
  return <Pill label={note.isPendingSync ? 'Waiting to sync' : 'Draft'} tone="warning" />;
};

export default NoteStatusPill;
