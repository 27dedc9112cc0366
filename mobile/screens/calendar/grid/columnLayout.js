import {isCancelled, omitCancelled, SLOT_STEP_MIN} from '../schedules/daySchedules';
import {isOverlapping, parseInterval} from '../schedules/intervals';

/** Returns the part of an interval that is on `scale`, in minutes from the top. */
const calculateSpan = (scale, {startMs, endMs}) => ({
  startMin: Math.max(0, scale.getOffsetMin(startMs)),
  endMin: Math.min(scale.minuteCount, scale.getOffsetMin(endMs)),
});

/** Splits `blocks`, which are sorted by start, into runs that are connected by overlaps. */
const groupOverlappingBlocks = blocks => {
  const groups = [];
  let groupEndMin = -Infinity;
  for (const block of blocks) {
    if (block.startMin >= groupEndMin) {
      groups.push([]);
    }
    groups[groups.length - 1].push(block);
    groupEndMin = Math.max(groupEndMin, block.endMin);
  }
  return groups;
};

const assignLanes = group => {
  const laneEnds = [];
  const blocks = group.map(block => {
    const freeLaneIndex = laneEnds.findIndex(endMin => endMin <= block.startMin);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = block.endMin;
    return {...block, laneIndex};
  });
  // A cancelled appointment's slot is free, so one lane stays empty for booking it.
  const laneCount = laneEnds.length + (isCancelled(group[0].appointment) ? 1 : 0);
  return blocks.map(block => ({...block, laneCount}));
};

const omitRebookedCancellations = appointments => {
  const bookedIntervals = omitCancelled(appointments).map(parseInterval);
  const isRebooked = appointment => bookedIntervals.some(booked => isOverlapping(booked, parseInterval(appointment)));
  return appointments.filter(appointment => !isCancelled(appointment) || !isRebooked(appointment));
};

/** Positions the contents of a DaySchedule on a TimeScale. Overlapping appointments get lanes side by side. */
export const buildColumn = (schedule, scale) => {
  const blocks = omitRebookedCancellations(schedule.appointments)
    .map(appointment => {
      const {startMin, endMin} = calculateSpan(scale, parseInterval(appointment));
      return {appointment, startMin, endMin: Math.max(endMin, startMin + SLOT_STEP_MIN)};
    })
    .sort((left, right) => left.startMin - right.startMin);
  return {
    localDate: schedule.localDate,
    member: schedule.member,
    scale,
    blocks: groupOverlappingBlocks(blocks).flatMap(assignLanes),
    openSpans: schedule.openIntervals.map(interval => calculateSpan(scale, interval)),
    timeOffSpans: schedule.timeOff.map(timeOff => ({timeOff, ...calculateSpan(scale, parseInterval(timeOff))})),
  };
};

export const getSpanFrame = ({startMin, endMin}, minuteHeight) => ({
  top: startMin * minuteHeight,
  height: (endMin - startMin) * minuteHeight,
});

export const floorToSlotStep = offsetMin => Math.floor(offsetMin / SLOT_STEP_MIN) * SLOT_STEP_MIN;
