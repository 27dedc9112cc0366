import {useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import GridText from './GridText';
import MemberButton from './MemberButton';
import RosterCell from './RosterCell';
import {buildDaySchedules} from './schedules/daySchedules';
import {summarizeAppointments} from './schedules/labels';
import SwipeArea from './SwipeArea';
import DayButton from '../../components/dates/DayButton';
import Row from '../../components/Row';
import {SIZE, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import {listWeekDates} from '../../src/utils/dates';

/** The week of several members on a narrow screen: a row for each, with each day's appointments stacked in order. */
const WeekRoster = ({week, localDate, clock, refreshProps, onSwipe, onOpenDay}) => {
  const styles = useThemedStyles(createStyles);
  const weekDates = useMemo(() => listWeekDates(localDate), [localDate]);
  const schedulesByDay = useMemo(() => weekDates.map(date => buildDaySchedules(week, date)), [week, weekDates]);

  const renderMember = ({item: member, index: memberIndex}) => (
    <View style={styles.member}>
      <Row style={styles.memberHeader}>
        <MemberButton member={member} />
        <GridText variant="bodySmall" color="onSurfaceMuted" isTabular>
          {summarizeAppointments(week.appointments.filter(appointment => appointment.memberId === member.id))}
        </GridText>
      </Row>
      <View style={styles.days}>
        {schedulesByDay.map((schedules, dayIndex) => (
          <RosterCell key={weekDates[dayIndex]} schedule={schedules[memberIndex]} />
        ))}
      </View>
    </View>
  );

  return (
    <SwipeArea onSwipe={onSwipe}>
      <View style={[styles.days, styles.header]}>
        {weekDates.map(date => (
          <DayButton key={date} localDate={date} hasWeekday isSelected={date === clock.today} onPress={onOpenDay} />
        ))}
      </View>
      <FlatList
        data={week.members}
        renderItem={renderMember}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={5}
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
    </SwipeArea>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    header: {
      paddingTop: SPACING.sm,
      borderBottomWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    content: {gap: SPACING.sm, paddingBottom: SIZE.floatingButton + SPACING.xxl},
    member: {borderBottomWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface},
    memberHeader: {justifyContent: 'space-between', paddingHorizontal: SPACING.md},
    days: {flexDirection: 'row', gap: SPACING.xxs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs},
  });

export default WeekRoster;
