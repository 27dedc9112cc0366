import {StyleSheet, View} from 'react-native';

import {RADIUS} from '../../../src/theme/scales';
import {useThemedStyles} from '../../../src/theme/useThemedStyles';

const LINE_HEIGHT = 2;
const DOT_SIZE = 10;

/** The current time, across the columns of today. */
const NowLine = ({layout: {columns, columnWidth, minuteHeight}, clock}) => {
  const styles = useThemedStyles(createStyles);
  const todayColumns = columns.filter(column => column.localDate === clock.today);
  if (todayColumns.length === 0) {
    return null;
  }
  const frame = {
    top: todayColumns[0].scale.getOffsetMin(clock.nowMs) * minuteHeight - LINE_HEIGHT / 2,
    left: columns.indexOf(todayColumns[0]) * columnWidth,
    width: todayColumns.length * columnWidth,
  };
  return (
    <View testID="now-line" style={[styles.line, frame]}>
      <View style={styles.dot} />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    line: {position: 'absolute', height: LINE_HEIGHT, backgroundColor: colors.error, pointerEvents: 'none'},
    dot: {
      top: (LINE_HEIGHT - DOT_SIZE) / 2,
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: RADIUS.full,
      backgroundColor: colors.error,
    },
  });

export default NowLine;
