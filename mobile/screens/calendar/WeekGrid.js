import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {buildColumn} from './grid/columnLayout';
import TimeGrid from './grid/TimeGrid';
import {createClockScale} from './grid/timeScales';
import MemberButton from './MemberButton';
import {buildDaySchedules} from './schedules/daySchedules';
import DayButton from '../../components/dates/DayButton';
import {SPACING} from '../../src/theme/scales';
import {listWeekDates} from '../../src/utils/dates';

const HOUR_HEIGHT = 64;
const MIN_COLUMN_WIDTH = 36;

/** Seven days, each with a column for each member. */
const WeekGrid = ({week, localDate, onOpenDay, ...gridProps}) => {
  const {members, timeZone} = week;
  const weekDates = useMemo(() => listWeekDates(localDate), [localDate]);
  const columns = useMemo(
    () =>
      weekDates
        .flatMap(date => buildDaySchedules(week, date))
        .map(schedule => buildColumn(schedule, createClockScale(schedule, timeZone))),
    [week, weekDates, timeZone],
  );

  const renderHeader = columnWidth =>
    weekDates.map(date => (
      <View key={date} style={{width: columnWidth * members.length}}>
        <View style={[styles.row, styles.day]}>
          <DayButton localDate={date} hasWeekday isSelected={date === gridProps.clock.today} onPress={onOpenDay} />
        </View>
        {members.length > 1 && (
          <View style={styles.row}>
            {members.map(member => (
              <MemberButton key={member.id} member={member} width={columnWidth} isCompact />
            ))}
          </View>
        )}
      </View>
    ));

  return (
    <TimeGrid
      {...gridProps}
      columns={columns}
      hourHeight={HOUR_HEIGHT}
      minColumnWidth={MIN_COLUMN_WIDTH}
      renderHeader={renderHeader}
    />
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  day: {paddingTop: SPACING.sm, paddingBottom: SPACING.xs},
});

export default WeekGrid;
