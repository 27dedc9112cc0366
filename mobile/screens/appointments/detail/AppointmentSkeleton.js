import {StyleSheet, View} from 'react-native';

import Columns from '../../../components/Columns';
import Row from '../../../components/Row';
import SkeletonBlock from '../../../components/SkeletonBlock';
import SkeletonList from '../../../components/SkeletonList';
import {RADIUS, SIZE, SPACING} from '../../../src/theme/scales';

const TILE_COUNT = 4;

const AppointmentSkeleton = () => (
  <>
    <Row gap="lg">
      <SkeletonBlock width={SIZE.row} height={SIZE.row} borderRadius={RADIUS.full} />
      <View style={styles.name}>
        <SkeletonBlock width="55%" height={20} />
        <SkeletonBlock width="40%" />
      </View>
    </Row>
    <Columns>
      {Array.from({length: TILE_COUNT}, (_, tileIndex) => (
        <SkeletonBlock key={tileIndex} height={SIZE.row} borderRadius={RADIUS.button} />
      ))}
    </Columns>
    <SkeletonList rowCount={3} />
  </>
);

const styles = StyleSheet.create({
  name: {flex: 1, gap: SPACING.sm},
});

export default AppointmentSkeleton;
