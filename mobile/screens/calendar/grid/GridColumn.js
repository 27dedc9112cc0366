import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import AppointmentBlock from './AppointmentBlock';
import {getSpanFrame} from './columnLayout';
import SlotTarget from './SlotTarget';
import {useGridPress} from './useGridPress';
import Touchable from '../../../components/Touchable';
import {SPACING} from '../../../src/theme/scales';
import {useThemedStyles} from '../../../src/theme/useThemedStyles';
import {getTimeOffTitle} from '../../../src/utils/timeOff';
import {useCalendarActions} from '../calendarActionsContext';
import GridText from '../GridText';

// Long time off repeats its reason, so that one is visible at any scroll position.
const REASON_INTERVAL_MIN = 240;

const TimeOffBlock = ({span, minuteHeight}) => {
  const styles = useThemedStyles(createStyles);
  const {openTimeOff} = useCalendarActions();
  const pressProps = useGridPress(span.timeOff.id, () => openTimeOff(span.timeOff));
  const title = getTimeOffTitle(span.timeOff);
  const labelCount = Math.ceil((span.endMin - span.startMin) / REASON_INTERVAL_MIN);

  return (
    <Touchable
      aria-label={`Blocked: ${title}`}
      style={[styles.timeOff, getSpanFrame(span, minuteHeight)]}
      {...pressProps}>
      {Array.from({length: labelCount}, (_, labelIndex) => (
        <GridText key={labelIndex} variant="labelSmall" color="onSurfaceVariant" style={styles.reason}>
          {title}
        </GridText>
      ))}
    </Touchable>
  );
};

/** `hasStrongBorder` marks the first of several columns of one day. */
const GridColumn = ({column, layout, hasStrongBorder}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.column, hasStrongBorder && styles.strongBorder, {width: layout.columnWidth}]}>
      {column.member.status === 'active' && <SlotTarget column={column} minuteHeight={layout.minuteHeight} />}
      {column.timeOffSpans.map(span => (
        <TimeOffBlock key={span.timeOff.id} span={span} minuteHeight={layout.minuteHeight} />
      ))}
      {/* Index keys reuse the blocks' views when the day changes. */}
      {column.blocks.map((block, blockIndex) => (
        <AppointmentBlock key={blockIndex} block={block} layout={layout} />
      ))}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    column: {borderLeftWidth: 1, borderColor: colors.outlineVariant},
    strongBorder: {borderColor: colors.outline},
    timeOff: {position: 'absolute', left: 0, right: 0, overflow: 'hidden'},
    reason: {flex: 1, paddingTop: SPACING.xs, paddingLeft: SPACING.xs},
  });

export default memo(GridColumn);
