import {useEffect, useEffectEvent} from 'react';

const DEFAULT_USED_SPAN = {startMin: 540, endMin: 1020};
const TOP_MARGIN_MIN = 20;
const BOTTOM_MARGIN_MIN = 90;
const NOW_LINE_VIEWPORT_FRACTION = 0.36;

/** Returns the span from the first to the last minute of work hours or appointments. */
const findUsedSpan = columns => {
  const spans = columns.flatMap(column => [...column.openSpans, ...column.blocks]);
  if (spans.length === 0) {
    return DEFAULT_USED_SPAN;
  }
  return {startMin: Math.min(...spans.map(span => span.startMin)), endMin: Math.max(...spans.map(span => span.endMin))};
};

/** Returns the top of a viewport that shows `focusMin`, and as little time outside `usedSpan` as possible. */
const calculateTopMin = (usedSpan, focusMin, viewportMin) => {
  const earliestTopMin = Math.min(usedSpan.startMin, focusMin) - TOP_MARGIN_MIN;
  const latestTopMin = Math.max(usedSpan.endMin, focusMin) + BOTTOM_MARGIN_MIN - viewportMin;
  return Math.max(0, earliestTopMin, Math.min(latestTopMin, focusMin - viewportMin * NOW_LINE_VIEWPORT_FRACTION));
};

/** Scrolls to the current time when the grid shows today, else to the start of work. Waits for `measuredSize`. */
export const useOpeningScroll = ({columns, minuteHeight}, clock, measuredSize, scrollToY) => {
  const usedSpan = findUsedSpan(columns);
  const todayColumn = columns.find(column => column.localDate === clock.today);
  const isTodayVisible = todayColumn !== undefined;
  const isMeasured = measuredSize !== null;

  const scrollToOpeningTime = useEffectEvent(() => {
    const focusMin = todayColumn?.scale.getOffsetMin(clock.nowMs) ?? usedSpan.startMin;
    scrollToY(calculateTopMin(usedSpan, focusMin, measuredSize.height / minuteHeight) * minuteHeight);
  });

  // Days that start at the same time keep the scroll position, so that they can be compared.
  useEffect(() => {
    if (isMeasured) {
      scrollToOpeningTime();
    }
  }, [isMeasured, isTodayVisible, usedSpan.startMin, clock.today]);
};
