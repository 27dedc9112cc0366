import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useGridDrag} from './useGridDrag';
import {useSession} from '../../../src/hooks/useSession';
import {RADIUS, SPACING} from '../../../src/theme/scales';
import {useThemedStyles} from '../../../src/theme/useThemedStyles';
import {formatClockTime} from '../../../src/utils/dateFormats';
import {useCalendarActions} from '../calendarActionsContext';
import GridText from '../GridText';

const SNAP_ANIMATION = {duration: 70};
const TIME_LABEL_WIDTH = 84;

const DragPreview = ({item, target, layout: {columnWidth, minuteHeight}}) => {
  const styles = useThemedStyles(createStyles);
  const {timeZone} = useSession().business;
  const left = target.columnIndex * columnWidth;
  const top = target.startMin * minuteHeight;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(left, SNAP_ANIMATION)}, {translateY: withTiming(top, SNAP_ANIMATION)}],
  }));

  return (
    <Animated.View
      style={[styles.preview, {width: columnWidth, height: item.durationMin * minuteHeight}, positionStyle]}>
      <View style={styles.timeLabel}>
        <GridText variant="labelMedium" color="inverseOnSurface" isTabular isCentered>
          {formatClockTime(target.startsAt, timeZone)}
        </GridText>
      </View>
      <GridText variant="bodySmall" color="onPrimary" isBold>
        {item.appointment?.clientName ?? 'New'}
      </GridText>
    </Animated.View>
  );
};

/** The surface that holds the columns. A long press drags an appointment, or a new one from an empty slot. */
const DragLayer = ({layout, scroll, size, children}) => {
  const styles = useThemedStyles(createStyles);
  const {bookSlot, moveAppointment} = useCalendarActions();
  const handleDrop = ({appointment, ...slot}) =>
    appointment ? moveAppointment({appointment, ...slot}) : bookSlot(slot);
  const {gesture, preview} = useGridDrag(layout, scroll, handleDrop);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={[styles.surface, size]}>
        {children}
        {preview && <DragPreview {...preview} layout={layout} />}
      </View>
    </GestureDetector>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    surface: {flexDirection: 'row', overflow: 'hidden'},
    preview: {
      position: 'absolute',
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xxs,
      borderRadius: RADIUS.small,
      backgroundColor: colors.primary,
      boxShadow: `0 6px 14px ${colors.shadow}`,
      pointerEvents: 'none',
    },
    // Above the block, where the finger does not cover it.
    timeLabel: {
      position: 'absolute',
      top: -SPACING.xxl,
      alignSelf: 'center',
      width: TIME_LABEL_WIDTH,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.full,
      backgroundColor: colors.inverseSurface,
    },
  });

export default DragLayer;
