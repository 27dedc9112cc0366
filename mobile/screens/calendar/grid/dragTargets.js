import {clamp} from 'react-native-reanimated';

import {floorToSlotStep} from './columnLayout';
import {SLOT_STEP_MIN} from '../schedules/daySchedules';

// `layout` is `{columns, columnWidth, minuteHeight}`, and a point is relative to the top left of the first column.

const NEW_APPOINTMENT_DURATION_MIN = 60;

const getColumnIndex = ({columns, columnWidth}, point) =>
  clamp(Math.floor(point.x / columnWidth), 0, columns.length - 1);

/**
 * Returns what a long press at `point` picks up, or null over an appointment that cannot be rescheduled.
 * Over an empty slot, `appointment` is null.
 */
export const findDragItem = (layout, point) => {
  const columnIndex = getColumnIndex(layout, point);
  const {blocks, scale} = layout.columns[columnIndex];
  const offsetMin = point.y / layout.minuteHeight;
  const columnFraction = point.x / layout.columnWidth - columnIndex;
  const appointment = blocks.find(
    ({startMin, endMin, laneIndex, laneCount}) =>
      startMin <= offsetMin && offsetMin < endMin && laneIndex === Math.floor(columnFraction * laneCount),
  )?.appointment;

  if (!appointment) {
    const grabOffsetMin = offsetMin - floorToSlotStep(offsetMin);
    return {appointment: null, durationMin: NEW_APPOINTMENT_DURATION_MIN, grabOffsetMin};
  }
  if (!appointment.allowedActions.includes('reschedule')) {
    return null;
  }
  const grabOffsetMin = offsetMin - scale.getOffsetMin(Date.parse(appointment.startsAt));
  return {appointment, durationMin: appointment.durationMin, grabOffsetMin};
};

/** Returns the column and the quarter-hour at which `item` starts while it is held at `point`. */
export const findDropTarget = (layout, item, point) => {
  const columnIndex = getColumnIndex(layout, point);
  const {member, scale} = layout.columns[columnIndex];
  const pointerMin = clamp(point.y / layout.minuteHeight, 0, scale.minuteCount);
  const nearestStartMin = Math.round((pointerMin - item.grabOffsetMin) / SLOT_STEP_MIN) * SLOT_STEP_MIN;
  const startMin = Math.min(nearestStartMin, scale.minuteCount - SLOT_STEP_MIN);
  return {columnIndex, startMin, memberId: member.id, startsAt: scale.getInstant(startMin)};
};

export const isSameTarget = (left, right) => left.columnIndex === right.columnIndex && left.startMin === right.startMin;
