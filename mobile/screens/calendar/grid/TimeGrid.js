import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated from 'react-native-reanimated';

import DragLayer from './DragLayer';
import GridBackground from './GridBackground';
import GridColumn from './GridColumn';
import HatchPattern from './HatchPattern';
import HourGutter from './HourGutter';
import NowLine from './NowLine';
import {useGridScroll} from './useGridScroll';
import {SIZE, SPACING} from '../../../src/theme/scales';
import {useThemedStyles} from '../../../src/theme/useThemedStyles';
import {MAX_GRID_FONT_SCALE} from '../GridText';
import SwipeArea from '../SwipeArea';

const GUTTER_WIDTH = 46;
// The visible part of one more column, which shows that the grid scrolls sideways.
const OVERFLOW_COLUMN_FRACTION = 0.25;
const DEFAULT_FIRST_MIN = 480;
const FIRST_MIN_MARGIN = 20;
const NOW_LINE_VIEWPORT_FRACTION = 0.36;

const calculateColumnWidth = (availableWidth, columnCount, minColumnWidth) => {
  const fittingCount = Math.max(1, Math.floor(availableWidth / minColumnWidth));
  return availableWidth / (columnCount <= fittingCount ? columnCount : fittingCount + OVERFLOW_COLUMN_FRACTION);
};

const findFirstUsedMin = columns => {
  const spans = columns.flatMap(column => [...column.openSpans, ...column.blocks]);
  return spans.length > 0 ? Math.min(...spans.map(span => span.startMin)) : DEFAULT_FIRST_MIN;
};

/**
 * `columns` side by side on one time axis, under `renderHeader(columnWidth)`. It opens at the current time when it shows
 * today, else at the start of work. A sideways swipe calls `onSwipe` unless the columns overflow, when it scrolls them.
 */
const TimeGrid = ({columns, hourHeight, minColumnWidth, renderHeader, clock, refreshProps, onSwipe}) => {
  const styles = useThemedStyles(createStyles);
  const windowDimensions = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState(null);
  const {width, height} = measuredSize ?? windowDimensions;

  const fontScale = Math.min(Math.max(windowDimensions.fontScale, 1), MAX_GRID_FONT_SCALE);
  const minuteHeight = (hourHeight * fontScale) / 60;
  const gutterWidth = GUTTER_WIDTH * fontScale;
  const viewportSize = {width: width - gutterWidth, height};
  const columnWidth = calculateColumnWidth(viewportSize.width, columns.length, minColumnWidth);
  const contentSize = {width: columnWidth * columns.length, height: columns[0].scale.minuteCount * minuteHeight};
  const isOverflowing = contentSize.width > viewportSize.width + 1;
  const layout = useMemo(
    () => ({columns, columnWidth, minuteHeight, fontScale}),
    [columns, columnWidth, minuteHeight, fontScale],
  );
  const scroll = useGridScroll(viewportSize, contentSize);

  const todayColumn = columns.find(column => column.localDate === clock.today);
  const firstUsedMin = todayColumn ? null : findFirstUsedMin(columns);
  const scrollToStart = useEffectEvent(() => {
    const offsetY = todayColumn
      ? todayColumn.scale.getOffsetMin(clock.nowMs) * minuteHeight - height * NOW_LINE_VIEWPORT_FRACTION
      : (firstUsedMin - FIRST_MIN_MARGIN) * minuteHeight;
    scroll.scrollToY(Math.max(0, offsetY));
  });
  // Days that start at the same time keep the scroll position, so that they can be compared.
  const isMeasured = measuredSize !== null;
  useEffect(() => scrollToStart(), [firstUsedMin, isMeasured]);

  // A hidden screen reports an empty layout.
  const handleLayout = ({nativeEvent}) => nativeEvent.layout.width > 0 && setMeasuredSize(nativeEvent.layout);
  const isDayBoundary = columnIndex =>
    columnIndex > 0 && columns[columnIndex].member === columns[0].member && columns[1].member !== columns[0].member;

  return (
    <SwipeArea isEnabled={!isOverflowing} onSwipe={onSwipe}>
      <View style={[styles.header, {paddingLeft: gutterWidth}]}>
        <View style={styles.headerViewport}>
          <Animated.View style={[styles.row, {width: contentSize.width}, scroll.headerStyle]}>
            {renderHeader(columnWidth)}
          </Animated.View>
        </View>
      </View>
      <View style={styles.body} onLayout={handleLayout}>
        <HatchPattern width={width} height={height} />
        <ScrollView
          {...scroll.verticalProps}
          refreshControl={<RefreshControl {...refreshProps} />}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}>
          <HourGutter scale={columns[0].scale} minuteHeight={minuteHeight} width={gutterWidth} />
          <Animated.ScrollView
            {...scroll.horizontalProps}
            horizontal
            bounces={false}
            scrollEnabled={isOverflowing}
            showsHorizontalScrollIndicator={false}>
            <DragLayer layout={layout} scroll={scroll} size={contentSize}>
              <GridBackground layout={layout} />
              {columns.map((column, columnIndex) => (
                <GridColumn
                  key={columnIndex}
                  column={column}
                  layout={layout}
                  hasStrongBorder={isDayBoundary(columnIndex)}
                />
              ))}
              <NowLine layout={layout} clock={clock} />
            </DragLayer>
          </Animated.ScrollView>
        </ScrollView>
      </View>
    </SwipeArea>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    header: {borderBottomWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface},
    headerViewport: {overflow: 'hidden'},
    row: {flexDirection: 'row'},
    body: {flex: 1, overflow: 'hidden'},
    content: {flexDirection: 'row', paddingBottom: SIZE.floatingButton + SPACING.xl},
  });

export default TimeGrid;
