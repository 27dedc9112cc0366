import DistinctClientQuestions from './DistinctClientQuestions';
import ImportProgress from './ImportProgress';
import RowProblems from './RowProblems';
import StepLayout from './StepLayout';
import {useImportRequest} from './useImportRequest';
import ChoiceRow from '../../../components/ChoiceRow';
import InitialsAvatar from '../../../components/InitialsAvatar';
import ListRow from '../../../components/ListRow';
import PrimaryButton from '../../../components/PrimaryButton';
import RowGroup from '../../../components/RowGroup';
import SectionHeading from '../../../components/SectionHeading';
import StatSummary from '../../../components/StatSummary';
import {joinFullName} from '../../../src/utils/names';
import {formatCount, joinDetails} from '../../../src/utils/text';
import ExpandableRows from '../ExpandableRows';

const STRATEGIES = [
  {value: 'skip', title: 'Skip duplicates', subtitle: 'Leave the clients you have as they are.'},
  {value: 'merge', title: 'Merge duplicates', subtitle: 'Fill in empty details and add new notes.'},
];

const listNewRows = ({rows, report}) => {
  const excludedIndexes = new Set([...report.failedRows, ...report.duplicateRows].map(({rowIndex}) => rowIndex));
  return rows.filter((row, rowIndex) => row.isDistinctClient || !excludedIndexes.has(rowIndex));
};

const renderNewRow = row => (
  <ListRow
    key={row.lineNumber}
    leading={<InitialsAvatar name={joinFullName(row)} />}
    title={joinFullName(row)}
    subtitle={joinDetails(row.phone, row.email)}
  />
);

const PreviewStep = ({preview, onChange, onBack, onImported}) => {
  const {rows, duplicateStrategy, report} = preview;
  const [updatePreview, isUpdating] = useImportRequest({isDryRun: true, onReport: onChange});
  const [runImport, isImporting] = useImportRequest({isDryRun: false, onReport: onImported});
  const clientCount = report.createdCount + report.mergedCount;

  if (isImporting) {
    return <ImportProgress clientCount={clientCount} />;
  }
  return (
    <StepLayout
      stepName="Preview"
      onBack={isUpdating ? undefined : onBack}
      footer={
        <PrimaryButton
          label={clientCount > 0 ? `Import ${formatCount(clientCount, 'client')}` : 'Nothing new to import'}
          isDisabled={clientCount === 0}
          isBusy={isUpdating}
          onPress={() => runImport(preview)}
        />
      }>
      <StatSummary
        stats={[
          {label: 'New', value: report.createdCount},
          {label: 'To merge', value: report.mergedCount},
          {label: 'To skip', value: report.skippedCount},
          {label: 'Unusable', value: report.failedRows.length},
        ]}
      />
      {report.duplicateRows.length > 0 && (
        <>
          <SectionHeading title="Same email or phone" />
          <RowGroup>
            {STRATEGIES.map(({value, ...rowProps}) => (
              <ChoiceRow
                key={value}
                isSelected={value === duplicateStrategy}
                isDisabled={isUpdating}
                onPress={() => updatePreview({rows, duplicateStrategy: value})}
                {...rowProps}
              />
            ))}
          </RowGroup>
        </>
      )}
      <DistinctClientQuestions
        rows={rows}
        report={report}
        isDisabled={isUpdating}
        onChange={answeredRows => updatePreview({rows: answeredRows, duplicateStrategy})}
      />
      <RowProblems rows={rows} report={report} failureTitle="Can’t be imported" />
      {report.createdCount > 0 && (
        <>
          <SectionHeading title="New clients" />
          <ExpandableRows items={listNewRows(preview)} renderRow={renderNewRow} />
        </>
      )}
    </StepLayout>
  );
};

export default PreviewStep;
