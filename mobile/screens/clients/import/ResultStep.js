import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import RowProblems from './RowProblems';
import StepLayout from './StepLayout';
import EmptyState from '../../../components/EmptyState';
import PrimaryButton from '../../../components/PrimaryButton';
import StatSummary from '../../../components/StatSummary';
import {formatCount} from '../../../src/utils/text';

const ResultStep = ({rows, report}) => {
  const navigation = useNavigation();
  const failedCount = report.failedRows.length;

  return (
    <StepLayout stepName="Result" footer={<PrimaryButton label="Done" onPress={() => navigation.goBack()} />}>
      <View>
        <EmptyState
          icon="check"
          tone="success"
          title={`${formatCount(report.createdCount + report.mergedCount, 'client')} imported`}
          text={
            failedCount > 0
              ? `${formatCount(failedCount, 'row')} failed. Fix the file and import it again: nobody is added twice.`
              : 'They’re in your client list and ready to book.'
          }
        />
      </View>
      <StatSummary
        stats={[
          {label: 'Created', value: report.createdCount},
          {label: 'Merged', value: report.mergedCount},
          {label: 'Skipped', value: report.skippedCount},
          {label: 'Failed', value: failedCount},
        ]}
      />
      <RowProblems rows={rows} report={report} failureTitle="Not imported" />
    </StepLayout>
  );
};

export default ResultStep;
