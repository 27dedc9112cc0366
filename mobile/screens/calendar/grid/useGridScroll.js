import {useEffect, useRef} from 'react';
import {clamp, useAnimatedScrollHandler, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';

const EDGE_SIZE = 40;
const EDGE_SCROLL_STEP = 8;

const calculateEdgeOffset = (offset, pointerPosition, viewportLength, contentLength) => {
  const direction = Number(pointerPosition > viewportLength - EDGE_SIZE) - Number(pointerPosition < EDGE_SIZE);
  return clamp(offset + direction * EDGE_SCROLL_STEP, 0, Math.max(0, contentLength - viewportLength));
};

/** Connects the grid's two scroll views and its header. `viewportSize` is the visible part of `contentSize`. */
export const useGridScroll = (viewportSize, contentSize) => {
  const verticalRef = useRef(null);
  const horizontalRef = useRef(null);
  const offsetYRef = useRef(0);
  const offsetX = useSharedValue(0);

  const handleHorizontalScroll = useAnimatedScrollHandler(event => offsetX.set(event.contentOffset.x));
  const handleVerticalScroll = event => {
    offsetYRef.current = event.nativeEvent.contentOffset.y;
  };
  const headerStyle = useAnimatedStyle(() => ({transform: [{translateX: -offsetX.get()}]}));

  // A scroll view can keep its offset when its content shrinks, and scrolling is then disabled.
  const isOverflowing = contentSize.width > viewportSize.width + 1;
  useEffect(() => {
    if (!isOverflowing) {
      horizontalRef.current?.scrollTo({x: 0, animated: false});
    }
  }, [isOverflowing]);

  const getOffset = () => ({x: offsetX.get(), y: offsetYRef.current});

  const scrollToY = y => verticalRef.current?.scrollTo({y, animated: false});

  /** Scrolls one step when `pointer`, in viewport coordinates, is at an edge. */
  const scrollTowardEdge = pointer => {
    const offset = getOffset();
    const x = calculateEdgeOffset(offset.x, pointer.x, viewportSize.width, contentSize.width);
    horizontalRef.current?.scrollTo({x, animated: false});
    scrollToY(calculateEdgeOffset(offset.y, pointer.y, viewportSize.height, contentSize.height));
  };

  return {
    isOverflowing,
    verticalProps: {ref: verticalRef, onScroll: handleVerticalScroll, scrollEventThrottle: 16},
    horizontalProps: {ref: horizontalRef, onScroll: handleHorizontalScroll, scrollEventThrottle: 16},
    headerStyle,
    getOffset,
    scrollToY,
    scrollTowardEdge,
  };
};
