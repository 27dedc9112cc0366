import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';

import StepLayout from './StepLayout';
import EmptyState from '../../../components/EmptyState';
import {RADIUS, SPACING} from '../../../src/theme/scales';
import {formatCount} from '../../../src/utils/text';

/** The bar is indeterminate because the import is one transaction, which has no partial count. */
const ImportProgress = ({clientCount}) => (
  <StepLayout stepName="Result">
    <EmptyState
      icon="account-arrow-down-outline"
      title={`Importing ${formatCount(clientCount, 'client')}…`}
      text="This takes a few seconds. They’re saved together, so nothing is left half done.">
      <View style={styles.track}>
        <ProgressBar indeterminate aria-label="Importing clients" style={styles.track} />
      </View>
    </EmptyState>
  </StepLayout>
);

const styles = StyleSheet.create({
  track: {height: SPACING.sm, overflow: 'hidden', borderRadius: RADIUS.full},
});

export default ImportProgress;
