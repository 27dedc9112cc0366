import {useForm, useWatch} from 'react-hook-form';

import AppText from '../../components/AppText';
import Columns from '../../components/Columns';
import FormDateField from '../../components/forms/FormDateField';
import FormSheet from '../../components/overlays/FormSheet';
import {useFileShare} from '../../src/hooks/useFileShare';
import {useSession} from '../../src/hooks/useSession';
import {getLocalDate} from '../../src/utils/dates';
import {formatCount} from '../../src/utils/text';

const ExportNotesSheet = ({client, signedNotes, onClose}) => {
  const {timeZone} = useSession().business;
  const shareServerFile = useFileShare();
  const noteDates = signedNotes.map(note => getLocalDate(note.startsAt, timeZone)).sort();
  const form = useForm({defaultValues: {startDate: noteDates[0], endDate: noteDates[noteDates.length - 1]}});
  const {control} = form;
  const {startDate, endDate} = useWatch({control});
  const noteCount = noteDates.filter(localDate => startDate <= localDate && localDate <= endDate).length;

  const shareNotes = dateRange =>
    shareServerFile({
      url: '/soap-notes/export',
      params: {clientId: client.id, ...dateRange},
      fileName: `soap-notes-${startDate}-to-${endDate}.pdf`,
      mimeType: 'application/pdf',
    });

  return (
    <FormSheet
      title="Export as PDF"
      form={form}
      submitLabel={noteCount > 0 ? `Share ${formatCount(noteCount, 'signed note')}` : 'No signed notes in these dates'}
      isDisabled={noteCount === 0}
      onSubmit={shareNotes}
      onClose={onClose}>
      <AppText color="onSurfaceVariant">
        The signed notes and addenda for {client.fullName}, for a doctor or an insurer. Drafts are left out.
      </AppText>
      <Columns>
        <FormDateField control={control} name="startDate" label="From" />
        <FormDateField control={control} name="endDate" label="To" />
      </Columns>
    </FormSheet>
  );
};

export default ExportNotesSheet;
