import {useState} from 'react';

import StepLayout from './StepLayout';
import Banner from '../../../components/Banner';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import PrimaryButton from '../../../components/PrimaryButton';
import RowGroup from '../../../components/RowGroup';
import {useAdapters} from '../../../src/adapters/adaptersContext';
import {useAsyncAction} from '../../../src/hooks/useAsyncAction';
import {readContactFile} from '../../../src/import/contactFile';

const UNREADABLE_FILE_TEXT = 'This file couldn’t be opened. Save a copy on this device and try again.';
const ENCODING_ADVICE = 'If a letter is wrong, save the file as “CSV UTF-8” and choose it again.';

const FileStep = ({onRead}) => {
  const {filePicker} = useAdapters();
  const [errorText, setErrorText] = useState(null);
  const [unconfirmedFile, setUnconfirmedFile] = useState(null);
  const handleRead = file => (file.table.uncertainWords.length > 0 ? setUnconfirmedFile(file) : onRead(file));

  const [chooseFile, isReading] = useAsyncAction(async () => {
    setErrorText(null);
    try {
      const file = await filePicker.pickFile();
      if (file) {
        handleRead({name: file.name, table: await readContactFile(file)});
      }
    } catch (error) {
      setErrorText(error.userText ?? UNREADABLE_FILE_TEXT);
    }
  });

  return (
    <StepLayout
      stepName="File"
      footer={
        <>
          {errorText && <Banner tone="error" icon="alert-circle-outline" text={errorText} />}
          <PrimaryButton icon="file-upload-outline" label="Choose a CSV file" isBusy={isReading} onPress={chooseFile} />
        </>
      }>
      <EmptyState
        icon="account-arrow-down-outline"
        title="Bring your client list"
        text="Export a CSV file from your old booking app, your contacts or a spreadsheet."
      />
      <RowGroup>
        <ListRow
          icon="table-large"
          title="Up to 5,000 clients a file"
          subtitle="Each needs a first name, and an email or phone."
        />
        <ListRow icon="eye-outline" title="You see a preview first" subtitle="Nothing is saved until you confirm." />
        <ListRow icon="bell-off-outline" title="Nobody is notified" subtitle="Importing sends no emails or texts." />
      </RowGroup>
      {unconfirmedFile && (
        <ConfirmDialog
          isOpen
          onClose={() => setUnconfirmedFile(null)}
          title="Are these spelled right?"
          text={`${unconfirmedFile.table.uncertainWords.join(', ')}\n\n${ENCODING_ADVICE}`}
          confirmLabel="Yes, continue"
          cancelLabel="No, choose another file"
          onConfirm={() => onRead(unconfirmedFile)}
        />
      )}
    </StepLayout>
  );
};

export default FileStep;
