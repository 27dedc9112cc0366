import {StyleSheet, View} from 'react-native';

import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import PrimaryButton from '../../components/PrimaryButton';
import SkeletonBlock from '../../components/SkeletonBlock';
import SkeletonList from '../../components/SkeletonList';
import {isConnectionError} from '../../src/api/apiErrors';
import {SPACING} from '../../src/theme/scales';

const SKELETON_BLOCK_HEIGHTS = [
  [20, 80, 120, 80],
  [20, 120, 80, 60],
  [20, 60, 80, 120],
];

const GridSkeleton = () => (
  <View accessible role="progressbar" aria-label="Loading" style={styles.grid}>
    {SKELETON_BLOCK_HEIGHTS.map((heights, columnIndex) => (
      <View key={columnIndex} style={styles.column}>
        {heights.map((height, blockIndex) => (
          <SkeletonBlock key={blockIndex} height={height} />
        ))}
      </View>
    ))}
  </View>
);

/** Replaces the views while one of `queries` has no data, so that an unknown week never looks free. */
const CalendarFallback = ({queries, isList}) => {
  const failedQueries = queries.filter(query => query.isError && !query.currentData);
  if (failedQueries.length === 0) {
    return isList ? <SkeletonList isPadded /> : <GridSkeleton />;
  }

  const {error} = failedQueries[0];
  const retryQueries = () => failedQueries.forEach(query => query.refetch());
  if (!isConnectionError(error)) {
    return <ErrorState error={error} onRetry={retryQueries} />;
  }
  return (
    <EmptyState
      icon="calendar-question-outline"
      tone="warning"
      title="This week isn’t on this device"
      text="It may have appointments. Connect to the internet to see them.">
      <PrimaryButton label="Try again" isTonal onPress={retryQueries} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', gap: SPACING.sm, padding: SPACING.page, paddingLeft: SPACING.xl * 2},
  column: {flex: 1, gap: SPACING.xl},
});

export default CalendarFallback;
