import {useMemo, useState} from 'react';

import StepLayout from './StepLayout';
import {useImportRequest} from './useImportRequest';
import Banner from '../../../components/Banner';
import ListRow from '../../../components/ListRow';
import OptionSheet from '../../../components/overlays/OptionSheet';
import PrimaryButton from '../../../components/PrimaryButton';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import {buildClientRows} from '../../../src/import/clientRows';
import {isMappingComplete} from '../../../src/import/columnMapping';
import {formatCount} from '../../../src/utils/text';

const FIELD_LABELS = {
  firstName: 'First name',
  lastName: 'Last name',
  fullName: 'Full name',
  email: 'Email',
  phone: 'Phone',
  notes: 'Notes',
  medicalAlerts: 'Medical alerts',
};
const NO_COLUMN_OPTION = {value: null, label: 'No column'};

/** Each option has the column's first value as its subtitle. */
const listColumnOptions = ({headers, rows}) =>
  headers.map((header, index) => ({
    value: index,
    label: header || `Column ${index + 1}`,
    subtitle: rows.find(row => row.cells[index])?.cells[index],
  }));

const ColumnsStep = ({file: {name: fileName, table}, mapping, onChange, onBack, onPreviewed}) => {
  const [editedField, setEditedField] = useState(null);
  const [previewImport, isPreviewing] = useImportRequest({isDryRun: true, onReport: onPreviewed});
  const columnOptions = useMemo(() => listColumnOptions(table), [table]);
  const isComplete = isMappingComplete(mapping);

  const renderField = ([fieldName, label]) => {
    const columns = mapping[fieldName].map(index => columnOptions[index]);
    const extraColumnText = columns.length > 1 ? ` and ${columns.length - 1} more` : '';
    return (
      <ListRow
        key={fieldName}
        title={label}
        subtitle={columns.find(column => column.subtitle)?.subtitle}
        value={(columns[0] ?? NO_COLUMN_OPTION).label + extraColumnText}
        onPress={() => setEditedField(fieldName)}
      />
    );
  };

  return (
    <StepLayout
      stepName="Columns"
      onBack={onBack}
      footer={
        <>
          {!isComplete && <Banner text="Choose a column for the name, and one for the email or phone." />}
          <PrimaryButton
            label="Preview import"
            isDisabled={!isComplete}
            isBusy={isPreviewing}
            onPress={() => previewImport({rows: buildClientRows(table, mapping), duplicateStrategy: 'skip'})}
          />
        </>
      }>
      <RowGroup>
        <ListRow icon="file-delimited-outline" title={fileName} subtitle={formatCount(table.rows.length, 'row')} />
      </RowGroup>
      <SectionHeading title="Check the columns" />
      <RowGroup>{Object.entries(FIELD_LABELS).map(renderField)}</RowGroup>
      {editedField && (
        <OptionSheet
          title={`Column for ${FIELD_LABELS[editedField].toLowerCase()}`}
          isOpen
          onClose={() => setEditedField(null)}
          options={[NO_COLUMN_OPTION, ...columnOptions]}
          value={mapping[editedField][0] ?? null}
          onChange={index => onChange({...mapping, [editedField]: index === null ? [] : [index]})}
        />
      )}
    </StepLayout>
  );
};

export default ColumnsStep;
