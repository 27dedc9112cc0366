import AddendumSheet from './AddendumSheet';
import NoteRecord from './NoteRecord';
import NoteStatusPill from './NoteStatusPill';
import SessionHeading from './SessionHeading';
import Banner from '../../components/Banner';
import PrimaryButton from '../../components/PrimaryButton';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {formatRelativeDateTime} from '../../src/utils/dateFormats';
import {formatCount, joinDetails} from '../../src/utils/text';

/** A signed note or a colleague's draft. `children` go under the heading. */
const NoteViewer = ({note, children}) => {
  const {timeZone} = useSession().business;
  const addendumSheet = useDisclosure();
  const isSigned = note.status === 'signed';
  const addendaText = note.addenda.length > 0 && `${formatCount(note.addenda.length, 'addendum', 'addenda')} below`;

  return (
    <ScreenLayout
      header={<ScreenHeader title="SOAP note" />}
      footer={isSigned && <PrimaryButton icon="plus" label="Add addendum" isTonal onPress={addendumSheet.open} />}
      offlineSubject="this note as last synced">
      <SessionHeading session={note}>
        <NoteStatusPill note={note} />
      </SessionHeading>
      {children}
      {isSigned ? (
        <Banner
          tone="success"
          icon="check-decagram-outline"
          title={`Signed by ${note.memberName}.`}
          text={joinDetails(formatRelativeDateTime(note.signedAt, timeZone), addendaText)}
        />
      ) : (
        <Banner tone="info" icon="eye-outline" text={`Only ${note.memberName} can edit and sign this draft.`} />
      )}
      <NoteRecord note={note} />
      <AddendumSheet noteId={note.id} isOpen={addendumSheet.isOpen} onClose={addendumSheet.close} />
    </ScreenLayout>
  );
};

export default NoteViewer;
