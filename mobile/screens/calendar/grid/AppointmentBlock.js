import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {getSpanFrame} from './columnLayout';
import {RADIUS} from '../../../src/theme/scales';
import AppointmentTile from '../AppointmentTile';
import {isCancelled} from '../schedules/daySchedules';

const MIN_FULL_WIDTH = 80;
const LINE_HEIGHTS = {full: 17, compact: 14};
const BLOCK_INSET = 1.5;

/** Positions an appointment in its lane, with the outline of its buffer below. */
const AppointmentBlock = ({block, layout: {columnWidth, minuteHeight, fontScale}}) => {
  const {colors} = useTheme();
  const {appointment, laneIndex, laneCount} = block;
  const laneWidth = (columnWidth - BLOCK_INSET * 2) / laneCount;
  const left = BLOCK_INSET + laneIndex * laneWidth;
  const width = laneWidth - 1;
  const {top, height} = getSpanFrame(block, minuteHeight);
  const isCompact = laneWidth < MIN_FULL_WIDTH;
  const lineHeight = LINE_HEIGHTS[isCompact ? 'compact' : 'full'] * fontScale;
  const bufferFrame = {left, width, top: top + height, height: appointment.bufferMin * minuteHeight - 1};
  const tileFrame = useMemo(
    () => [styles.block, {left, width, top: top + 1, height: height - 2}],
    [left, width, top, height],
  );

  return (
    <>
      {appointment.bufferMin > 0 && !isCancelled(appointment) && (
        <View style={[styles.buffer, bufferFrame, {borderColor: colors.outline}]} />
      )}
      <AppointmentTile
        appointment={appointment}
        isCompact={isCompact}
        lineCount={Math.max(1, Math.floor(height / lineHeight))}
        style={tileFrame}
      />
    </>
  );
};

const styles = StyleSheet.create({
  block: {position: 'absolute'},
  buffer: {
    position: 'absolute',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.small - 2,
    opacity: 0.4,
    pointerEvents: 'none',
  },
});

export default AppointmentBlock;
