import {useMemo, useState} from 'react';
import {RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated from 'react-native-reanimated';

import DragLayer from './DragLayer';
import GridBackground from './GridBackground';
import GridColumns from './GridColumns';
import HatchPattern from './HatchPattern';
import HourGutter from './HourGutter';
import NowLine from './NowLine';
import {useGridScroll} from './useGridScroll';
import {useOpeningScroll} from './useOpeningScroll';
import {SIZE, SPACING} from '../../../src/theme/scales';
import {useThemedStyles} from '../../../src/theme/useThemedStyles';
import {MAX_GRID_FONT_SCALE} from '../GridText';
import SwipeArea from '../SwipeArea';

const GUTTER_WIDTH = 46;
// The visible part of one more column, which shows that the grid scrolls sideways.
const OVERFLOW_COLUMN_FRACTION = 0.25;

const calculateColumnWidth = (availableWidth, columnCount, minColumnWidth) => {
  const fittingCount = Math.max(1, Math.floor(availableWidth / minColumnWidth));
  return availableWidth / (columnCount <= fittingCount ? columnCount : fittingCount + OVERFLOW_COLUMN_FRACTION);
};

/**
 * `columns` side by side on one time axis, under `renderHeader(columnWidth)`. A sideways swipe scrolls the columns when
 * they overflow, and otherwise calls `onSwipe`.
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
  const layout = useMemo(
    () => ({columns, columnWidth, minuteHeight, fontScale}),
    [columns, columnWidth, minuteHeight, fontScale],
  );
  const scroll = useGridScroll(viewportSize, contentSize);
  useOpeningScroll(layout, clock, measuredSize, scroll.scrollToY);

  // A hidden screen reports an empty layout.
  const handleLayout = ({nativeEvent}) => nativeEvent.layout.width > 0 && setMeasuredSize(nativeEvent.layout);

  return (
    <SwipeArea isEnabled={!scroll.isOverflowing} onSwipe={onSwipe}>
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
            scrollEnabled={scroll.isOverflowing}
            showsHorizontalScrollIndicator={false}>
            <DragLayer layout={layout} scroll={scroll} size={contentSize}>
              <GridBackground layout={layout} />
              <GridColumns layout={layout} viewportWidth={viewportSize.width} />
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
