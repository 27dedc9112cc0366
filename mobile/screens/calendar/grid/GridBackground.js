import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {getSpanFrame} from './columnLayout';
import {useThemedStyles} from '../../../src/theme/useThemedStyles';

const HourLines = memo(({hourCount, hourHeight}) => {
  const styles = useThemedStyles(createStyles);
  return Array.from({length: hourCount - 1}, (_, lineIndex) => (
    <View key={lineIndex} style={[styles.hourLine, {top: (lineIndex + 1) * hourHeight}]} />
  ));
});

const OpenSpan = memo(frame => <View style={[useThemedStyles(createStyles).openSpan, frame]} />);

/** Covers the hatch pattern during work hours, and draws the hour lines. */
const GridBackground = ({layout: {columns, columnWidth, minuteHeight}}) => (
  <View style={StyleSheet.absoluteFill}>
    {columns.flatMap((column, columnIndex) =>
      column.openSpans.map((span, spanIndex) => (
        <OpenSpan
          key={`${columnIndex}:${spanIndex}`}
          left={columnIndex * columnWidth}
          width={columnWidth}
          {...getSpanFrame(span, minuteHeight)}
        />
      )),
    )}
    <HourLines hourCount={Math.ceil(columns[0].scale.minuteCount / 60)} hourHeight={minuteHeight * 60} />
  </View>
);

const createStyles = colors =>
  StyleSheet.create({
    openSpan: {position: 'absolute', backgroundColor: colors.surface},
    hourLine: {position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.outlineVariant},
  });

export default memo(GridBackground);
