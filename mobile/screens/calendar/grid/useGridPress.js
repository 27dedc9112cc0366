import {useRef} from 'react';

import {DRAG_DELAY_MS} from './useGridDrag';

const LONG_PRESS_DELAY_MS = DRAG_DELAY_MS - 50;

/**
 * Returns Pressable props that call `onPress` only for a tap. A browser also sends a click at the end of a mouse drag
 * or swipe, so a press is ignored when it was long, or when `contentId` changed while it lasted.
 */
export const useGridPress = (contentId, onPress) => {
  const pressedIdRef = useRef(null);
  return {
    delayLongPress: LONG_PRESS_DELAY_MS,
    onLongPress() {
      pressedIdRef.current = null;
    },
    onPressIn() {
      pressedIdRef.current = contentId;
    },
    onPress() {
      // A screen reader calls onPress without onPressIn.
      const pressedId = pressedIdRef.current ?? contentId;
      pressedIdRef.current = null;
      if (pressedId === contentId) {
        onPress();
      }
    },
  };
};
