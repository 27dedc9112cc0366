import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import AppointmentListItem from './AppointmentListItem';
import {buildListEntries} from './listEntries';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import EmptyState from '../../../components/EmptyState';
import SectionHeading from '../../../components/SectionHeading';
import Touchable from '../../../components/Touchable';
import {CONTENT_COLUMN, RADIUS, SIZE, SPACING} from '../../../src/theme/scales';
import {useThemedStyles} from '../../../src/theme/useThemedStyles';
import {formatClockRange, formatRelativeDate} from '../../../src/utils/dateFormats';
import {joinDetails} from '../../../src/utils/text';
import {getTimeOffTitle} from '../../../src/utils/timeOff';
import {useCalendarActions} from '../calendarActionsContext';
import {buildDaySchedules} from '../schedules/daySchedules';
import {formatInstant} from '../schedules/intervals';
import {formatTimeOffHours, summarizeAppointments} from '../schedules/labels';
import SwipeArea from '../SwipeArea';

/** One day as a list of appointments, time off and free gaps. */
const DayList = ({week, localDate, clock, refreshProps, onSwipe}) => {
  const styles = useThemedStyles(createStyles);
  const {bookSlot, openTimeOff} = useCalendarActions();
  const {timeZone} = week;
  const hasSeveralMembers = week.members.length > 1;
  const schedules = useMemo(() => buildDaySchedules(week, localDate), [week, localDate]);
  const entries = useMemo(() => buildListEntries(schedules, clock.nowMs), [schedules, clock.nowMs]);
  const summary = joinDetails(
    formatRelativeDate(schedules[0].dayInterval.startMs, timeZone),
    summarizeAppointments(schedules.flatMap(schedule => schedule.appointments)),
  );

  const renderAppointment = ({record, schedule}) => (
    <AppointmentListItem appointment={record} member={hasSeveralMembers && schedule.member} />
  );

  const renderGap = ({startMs, endMs, schedule: {member}}) => {
    const hours = formatClockRange(startMs, endMs, timeZone);
    return (
      <Touchable
        onPress={() => bookSlot({memberId: member.id, startsAt: formatInstant(startMs)})}
        style={[styles.row, styles.gap]}>
        <AppText variant="bodySmall" color="onSurfaceMuted" style={styles.rowText}>
          {hasSeveralMembers ? `${member.shortName} is free ${hours}` : `${hours} is free`}
        </AppText>
        <AppText variant="labelLarge" color="primary">
          Book
        </AppText>
      </Touchable>
    );
  };

  const renderTimeOff = ({record, schedule: {member, dayInterval}}) => (
    <Touchable onPress={() => openTimeOff(record)} style={[styles.row, styles.timeOff]}>
      <AppIcon name="calendar-remove-outline" size={16} color="onSurfaceVariant" />
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.rowText}>
        {joinDetails(
          hasSeveralMembers && member.shortName,
          getTimeOffTitle(record),
          formatTimeOffHours(record, dayInterval, timeZone),
        )}
      </AppText>
    </Touchable>
  );

  const renderersByKind = {appointment: renderAppointment, gap: renderGap, timeOff: renderTimeOff};

  return (
    <SwipeArea onSwipe={onSwipe}>
      <FlashList
        key={localDate}
        data={entries}
        keyExtractor={entry => entry.id}
        getItemType={entry => entry.kind}
        renderItem={({item: entry}) => <View style={styles.item}>{renderersByKind[entry.kind](entry)}</View>}
        ListHeaderComponent={
          <View style={styles.item}>
            <SectionHeading title={summary} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="weather-sunny"
            title="Nothing on this day"
            text="There are no appointments and no open hours left. Tap + to book one anyway."
          />
        }
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
    </SwipeArea>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    content: {paddingTop: SPACING.lg, paddingBottom: SIZE.floatingButton + SPACING.xl},
    item: {...CONTENT_COLUMN, paddingBottom: SPACING.md},
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: SIZE.touchTarget,
      paddingHorizontal: SPACING.card,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.button,
    },
    rowText: {flex: 1},
    gap: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outlineVariant},
    timeOff: {backgroundColor: colors.surfaceVariant},
  });

export default DayList;
