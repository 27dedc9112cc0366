import {useForm} from 'react-hook-form';

import ContactFields from './ContactFields';
import SubmitButton from '../../components/forms/SubmitButton';
import BottomSheet from '../../components/overlays/BottomSheet';
import {useFormSubmit} from '../../src/hooks/useFormSubmit';
import {useRecordId} from '../../src/hooks/useRecordId';
import {useCreateClient} from '../../src/offline/writeHooks';
import {splitFullName} from '../../src/utils/names';

const EMPTY_CONTACT = {firstName: '', lastName: '', phone: '', email: ''};

const parseSearchText = searchText => {
  if (searchText.includes('@')) {
    return {email: searchText};
  }
  return /\d{3}/.test(searchText) ? {phone: searchText} : splitFullName(searchText);
};

/** Adds a client, starting from the name, phone or email in `searchText`. */
const QuickAddClientSheet = ({searchText, onClose, onCreated}) => {
  const clientId = useRecordId();
  const createClient = useCreateClient();
  const form = useForm({defaultValues: {...EMPTY_CONTACT, ...parseSearchText(searchText)}});
  const [submitForm, isSubmitting] = useFormSubmit(form, async values =>
    onCreated(await createClient(clientId, {...values, version: 0})),
  );

  return (
    <BottomSheet
      title="New client"
      isOpen
      onClose={onClose}
      footer={<SubmitButton control={form.control} label="Add client" isBusy={isSubmitting} onPress={submitForm} />}>
      <ContactFields control={form.control} />
    </BottomSheet>
  );
};

export default QuickAddClientSheet;
