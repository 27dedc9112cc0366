import {useForm, useFormState} from 'react-hook-form';
import {v5 as deriveUuid} from 'uuid';

import DiscardGuard from '../../components/forms/DiscardGuard';
import FormTextField from '../../components/forms/FormTextField';
import SubmitButton from '../../components/forms/SubmitButton';
import BottomSheet from '../../components/overlays/BottomSheet';
import {useAddSoapNoteAddendumMutation} from '../../src/api/generated/endpoints';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import {useRecordId} from '../../src/hooks/useRecordId';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useIsOnline} from '../../src/offline/useIsOnline';

/** Closing the sheet keeps the typed text until the screen is left. */
const AddendumSheet = ({noteId, isOpen, onClose}) => {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const idNamespace = useRecordId();
  const [addAddendum] = useAddSoapNoteAddendumMutation();
  const form = useForm({defaultValues: {text: ''}});
  const {control} = form;
  const {isDirty} = useFormState({control});

  const [submitForm, isSubmitting] = useFormSubmit(form, async ({text}) => {
    // Retrying the same text after a lost response repeats the id, so it is appended once.
    await addAddendum({noteId, addendumRequest: {id: deriveUuid(text, idNamespace), text}}).unwrap();
    form.reset();
    onClose();
    showSnackbar('Addendum added');
  });

  return (
    <>
      <BottomSheet
        title="Add an addendum"
        isOpen={isOpen}
        onClose={onClose}
        footer={
          <SubmitButton
            control={control}
            label="Save addendum"
            isBusy={isSubmitting}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        }>
        <FormTextField
          control={control}
          name="text"
          label="Addendum"
          type="multiline"
          autoFocus
          placeholder="A correction, or something you learned later"
          hint={isOnline ? 'Saved for good, with your name and the time.' : 'You’re offline. Connect to save this.'}
        />
      </BottomSheet>
      <DiscardGuard hasChanges={isDirty} />
    </>
  );
};

export default AddendumSheet;
