import {StyleSheet, View} from 'react-native';

import Row from './Row';
import RowGroup from './RowGroup';
import SkeletonBlock from './SkeletonBlock';
import {CONTENT_COLUMN, SIZE, SPACING} from '../src/theme/scales';

const TITLE_WIDTHS = ['55%', '70%', '45%'];

/** The loading state of a RowGroup. `isPadded` adds the page margin, in place of a GroupedList. */
const SkeletonList = ({rowCount = 5, isPadded}) => (
  <View accessible role="progressbar" aria-label="Loading" style={isPadded && styles.padded}>
    <RowGroup>
      {Array.from({length: rowCount}, (_, rowIndex) => (
        <Row key={rowIndex} gap="lg" style={styles.row}>
          <SkeletonBlock width={34} height={34} />
          <View style={styles.lines}>
            <SkeletonBlock width={TITLE_WIDTHS[rowIndex % TITLE_WIDTHS.length]} />
            <SkeletonBlock width="30%" height={10} />
          </View>
        </Row>
      ))}
    </RowGroup>
  </View>
);

const styles = StyleSheet.create({
  padded: {...CONTENT_COLUMN, paddingVertical: SPACING.page},
  row: {minHeight: SIZE.row},
  lines: {flex: 1, gap: SPACING.sm},
});

export default SkeletonList;
