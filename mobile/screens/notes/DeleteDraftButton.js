import {useNavigation} from '@react-navigation/native';

import LinkButton from '../../components/LinkButton';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import {useDeleteSoapNoteMutation} from '../../src/api/generated/endpoints';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSnackbar} from '../../src/hooks/useSnackbar';

/** `draft` is the result of useNoteDraft. */
const DeleteDraftButton = ({draft, clientName}) => {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const dialog = useDisclosure();
  const [deleteSoapNote] = useDeleteSoapNoteMutation();

  const deleteDraft = async () => {
    // A save that arrived after the deletion would create the draft again.
    const {id: noteId} = await draft.syncDraft();
    await deleteSoapNote({noteId}).unwrap();
    showSnackbar('Draft deleted');
    navigation.goBack();
  };

  return (
    <>
      <LinkButton label="Delete draft" color="error" onPress={dialog.open} />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={`Delete the draft for ${clientName}?`}
        text="What you wrote in it can’t be brought back."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteDraft}
      />
    </>
  );
};

export default DeleteDraftButton;
