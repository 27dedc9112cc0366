import {StyleSheet} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withSequence, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const VERTICAL_TOLERANCE = 12;
const MIN_SWIPE_DISTANCE = 64;
// A short, fast swipe counts with the distance that it would cover in this time.
const VELOCITY_PROJECTION_SECONDS = 0.1;
const FOLLOW_RATIO = 0.4;
const ENTRANCE_OFFSET = 48;
const SETTLE_ANIMATION = {duration: 180};

/** Calls `onSwipe(1)` for a swipe toward the next page and `onSwipe(-1)` toward the previous one. */
const SwipeArea = ({testID = 'calendar-swipe', isEnabled = true, onSwipe, style = styles.fill, children}) => {
  const translateX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({transform: [{translateX: translateX.get()}]}));

  const gesture = usePanGesture({
    testID,
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE],
    onUpdate: event => translateX.set(event.translationX * FOLLOW_RATIO),
    onDeactivate: event => {
      const distance = event.translationX + event.velocityX * VELOCITY_PROJECTION_SECONDS;
      if (event.canceled || Math.abs(distance) < MIN_SWIPE_DISTANCE) {
        translateX.set(withTiming(0, SETTLE_ANIMATION));
        return;
      }
      const direction = -Math.sign(distance);
      scheduleOnRN(onSwipe, direction);
      translateX.set(
        withSequence(withTiming(direction * ENTRANCE_OFFSET, {duration: 0}), withTiming(0, SETTLE_ANIMATION)),
      );
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default SwipeArea;
