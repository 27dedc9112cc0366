import {hasSectionText, isContentEqual} from './noteContent';
import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import PrimaryButton from '../../components/PrimaryButton';
import {useSignSoapNoteMutation} from '../../src/api/generated/endpoints';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useIsOnline} from '../../src/offline/useIsOnline';

/** `draft` is the result of useNoteDraft. */
const SignNoteButton = ({draft, onSigned}) => {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const dialog = useDisclosure();
  const [signSoapNote] = useSignSoapNoteMutation();

  const requestSignature = () => {
    if (hasSectionText(draft.content)) {
      dialog.open();
    } else {
      showSnackbar('Write in at least one section before signing.');
    }
  };

  const signNote = async () => {
    const storedNote = await draft.syncDraft();
    if (!isContentEqual(storedNote, draft.content)) {
      showSnackbar('This note was also changed on another device. Review it, then sign.');
      return;
    }
    onSigned(await signSoapNote({noteId: storedNote.id, signatureRequest: {version: storedNote.version}}).unwrap());
  };

  return (
    <>
      {!isOnline && (
        <AppText variant="bodySmall" color="warning" isCentered>
          You’re offline. Keep writing, and connect to sign.
        </AppText>
      )}
      <PrimaryButton icon="lock-outline" label="Sign note" isDisabled={!isOnline} onPress={requestSignature} />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title="Sign this note?"
        text="A signed note can’t be edited or deleted. You can still add an addendum."
        confirmLabel="Sign and lock"
        cancelLabel="Keep editing"
        onConfirm={signNote}
      />
    </>
  );
};

export default SignNoteButton;
