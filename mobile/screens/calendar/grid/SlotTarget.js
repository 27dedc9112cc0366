import {useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {floorToSlotStep, getSpanFrame} from './columnLayout';
import {useGridPress} from './useGridPress';
import AppIcon from '../../../components/AppIcon';
import {RADIUS, SPACING} from '../../../src/theme/scales';
import {useThemedStyles} from '../../../src/theme/useThemedStyles';
import {useCalendarActions} from '../calendarActionsContext';
import {describeBookingTarget} from '../schedules/labels';

const HIGHLIGHT_DURATION_MIN = 30;
// A touch that starts a scroll within this time shows no highlight.
const PRESS_DELAY_MS = 80;

/** One pressable behind a whole column. A press from a keyboard or screen reader has no position, and books no time. */
const SlotTarget = ({column, minuteHeight}) => {
  const styles = useThemedStyles(createStyles);
  const {bookSlot} = useCalendarActions();
  const [highlightSpan, setHighlightSpan] = useState(null);
  const pressedMinRef = useRef(null);

  const pressProps = useGridPress(column.localDate, () => {
    const startsAt = pressedMinRef.current === null ? undefined : column.scale.getInstant(pressedMinRef.current);
    pressedMinRef.current = null;
    bookSlot({memberId: column.member.id, date: column.localDate, startsAt});
  });

  const handlePressIn = ({nativeEvent: {locationY}}) => {
    pressProps.onPressIn();
    if (Number.isFinite(locationY)) {
      const startMin = floorToSlotStep(locationY / minuteHeight);
      pressedMinRef.current = startMin;
      setHighlightSpan({startMin, endMin: startMin + HIGHLIGHT_DURATION_MIN});
    }
  };

  return (
    <Pressable
      {...pressProps}
      role="button"
      aria-label={describeBookingTarget(column)}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={handlePressIn}
      onPressOut={() => setHighlightSpan(null)}
      style={StyleSheet.absoluteFill}>
      {highlightSpan && (
        <View style={[styles.highlight, getSpanFrame(highlightSpan, minuteHeight)]}>
          <AppIcon name="plus" color="primary" />
        </View>
      )}
    </Pressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    highlight: {
      alignItems: 'center',
      justifyContent: 'center',
      marginHorizontal: SPACING.xxs,
      borderWidth: 1,
      borderColor: colors.primary,
      borderRadius: RADIUS.small,
      backgroundColor: colors.primaryContainer,
      pointerEvents: 'none',
    },
  });

export default SlotTarget;
