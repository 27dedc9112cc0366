import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import AppointmentTile from './AppointmentTile';
import {useCalendarActions} from './calendarActionsContext';
import GridText, {MAX_GRID_FONT_SCALE} from './GridText';
import {omitCancelled} from './schedules/daySchedules';
import {describeBookingTarget} from './schedules/labels';
import AppIcon from '../../components/AppIcon';
import Touchable from '../../components/Touchable';
import {RADIUS, SIZE, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import {getTimeOffTitle} from '../../src/utils/timeOff';

const TILE_HEIGHT = 46;

/** One DaySchedule as a stack of its appointments and time off. The space under them books that day. */
const RosterCell = ({schedule}) => {
  const styles = useThemedStyles(createStyles);
  const {bookSlot, openTimeOff} = useCalendarActions();
  const height = TILE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);
  const {member, localDate, timeOff} = schedule;
  const isWorking = schedule.openIntervals.length > 0;
  const records = [...timeOff, ...omitCancelled(schedule.appointments)].sort(
    (left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt),
  );

  const renderTimeOff = record => (
    <Touchable onPress={() => openTimeOff(record)} style={[styles.filler, styles.closed]}>
      <GridText variant="labelSmall" color="onSurfaceVariant">
        {getTimeOffTitle(record)}
      </GridText>
    </Touchable>
  );

  return (
    <View style={styles.cell}>
      {records.map(record => (
        <View key={record.id} style={{height}}>
          {timeOff.includes(record) ? renderTimeOff(record) : <AppointmentTile appointment={record} isCompact />}
        </View>
      ))}
      <Touchable
        aria-label={describeBookingTarget(schedule)}
        isDisabled={member.status !== 'active'}
        onPress={() => bookSlot({memberId: member.id, date: localDate})}
        style={[styles.filler, !isWorking && styles.closed]}>
        {isWorking ? (
          <AppIcon name="plus" size={16} color="outline" />
        ) : (
          <GridText variant="labelSmall" color="onSurfaceMuted">
            Off
          </GridText>
        )}
      </Touchable>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    cell: {flex: 1, gap: SPACING.xxs},
    filler: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: SIZE.touchTarget,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outlineVariant,
      borderRadius: RADIUS.small - 2,
    },
    closed: {borderWidth: 0, backgroundColor: colors.surfaceVariant},
  });

export default memo(RosterCell);
