import {useForm} from 'react-hook-form';

import ContactFields from './ContactFields';
import FormSheet from '../../components/overlays/FormSheet';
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
  const addClient = async values => onCreated(await createClient(clientId, {...values, version: 0}));

  return (
    <FormSheet title="New client" form={form} submitLabel="Add client" onSubmit={addClient} onClose={onClose}>
      <ContactFields control={form.control} />
    </FormSheet>
  );
};

export default QuickAddClientSheet;
