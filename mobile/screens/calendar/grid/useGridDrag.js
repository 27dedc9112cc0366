import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';

import {findDragItem, findDropTarget, isSameTarget} from './dragTargets';
import {useIsOnline} from '../../../src/offline/useIsOnline';

export const DRAG_DELAY_MS = 350;
const EDGE_SCROLL_INTERVAL_MS = 24;

/**
 * One long-press gesture for the whole grid, which is cheaper to render than one for each appointment. It fails when
 * the pointer moves before DRAG_DELAY_MS, which leaves that touch to the scroll views.
 */
export const useGridDrag = (layout, scroll, onDrop) => {
  const isOnline = useIsOnline();
  const [preview, setPreview] = useState(null);
  // `startPointer` and `pointer` are in viewport coordinates, which stay valid while the grid scrolls under them.
  const dragRef = useRef(null);

  const findCurrentTarget = ({item, pointer}) => {
    const offset = scroll.getOffset();
    return findDropTarget(layout, item, {x: pointer.x + offset.x, y: pointer.y + offset.y});
  };

  const updatePreview = drag => {
    const target = findCurrentTarget(drag);
    drag.hasMoved ||= !isSameTarget(target, drag.startTarget);
    setPreview(current => (current && isSameTarget(current.target, target) ? current : {item: drag.item, target}));
  };

  const startDrag = point => {
    const item = findDragItem(layout, point);
    if (item) {
      const offset = scroll.getOffset();
      const pointer = {x: point.x - offset.x, y: point.y - offset.y};
      dragRef.current = {item, pointer, startPointer: pointer, startTarget: findDropTarget(layout, item, point)};
      updatePreview(dragRef.current);
    }
  };

  const moveDrag = ({translationX, translationY}) => {
    const drag = dragRef.current;
    if (drag) {
      drag.pointer = {x: drag.startPointer.x + translationX, y: drag.startPointer.y + translationY};
      updatePreview(drag);
    }
  };

  const endDrag = ({canceled}) => {
    const drag = dragRef.current;
    dragRef.current = null;
    setPreview(null);
    if (!drag || canceled) {
      return;
    }
    const target = findCurrentTarget(drag);
    if (!drag.item.appointment || !isSameTarget(target, drag.startTarget)) {
      onDrop({appointment: drag.item.appointment, memberId: target.memberId, startsAt: target.startsAt});
    }
  };

  const gesture = usePanGesture({
    testID: 'calendar-drag',
    enabled: isOnline,
    runOnJS: true,
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: startDrag,
    onUpdate: moveDrag,
    onDeactivate: endDrag,
  });

  const scrollAtEdge = useEffectEvent(() => {
    if (dragRef.current?.hasMoved) {
      scroll.scrollTowardEdge(dragRef.current.pointer);
      updatePreview(dragRef.current);
    }
  });
  const isDragging = preview !== null;
  useEffect(() => {
    if (isDragging) {
      const intervalId = setInterval(() => scrollAtEdge(), EDGE_SCROLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [isDragging]);

  return {gesture, preview};
};
