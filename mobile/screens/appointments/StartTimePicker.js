import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import StartTimeChips from './StartTimeChips';
import {useLiveQueryArguments} from './useLiveQueryArguments';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DatePickerSheet from '../../components/dates/DatePickerSheet';
import WeekStrip from '../../components/dates/WeekStrip';
import IconButton from '../../components/IconButton';
import LinkButton from '../../components/LinkButton';
import Row from '../../components/Row';
import {useListOpeningsQuery} from '../../src/api/generated/endpoints';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {SPACING} from '../../src/theme/scales';
import {formatCalendarDate} from '../../src/utils/dateFormats';
import {
  addDays,
  getLocalDate,
  getMinuteOfDay,
  getToday,
  getWeekStart,
  listWeekDates,
  resolveLocalTime,
} from '../../src/utils/dates';

const MonthHeader = ({localDate, onChange}) => {
  const datePicker = useDisclosure();
  return (
    <Row gap="xxs" style={styles.header}>
      <View style={styles.month}>
        <LinkButton
          icon="calendar-month-outline"
          label={formatCalendarDate(localDate, 'MMMM YYYY')}
          isLeading
          onPress={datePicker.open}
        />
      </View>
      <IconButton icon="chevron-left" label="Previous week" onPress={() => onChange(addDays(localDate, -7))} />
      <IconButton icon="chevron-right" label="Next week" onPress={() => onChange(addDays(localDate, 7))} />
      <DatePickerSheet isOpen={datePicker.isOpen} onClose={datePicker.close} value={localDate} onChange={onChange} />
    </Row>
  );
};

const getStatusText = ({isOnline, session, openingsQuery, freeStarts}) => {
  if (!isOnline) {
    return 'Free times need a connection. Enter a time with Other.';
  }
  if (!session) {
    return 'Free times appear once you pick a service.';
  }
  if (openingsQuery.isError) {
    return 'Free times didn’t load. You can still enter a time with Other.';
  }
  return openingsQuery.currentData && freeStarts.length === 0 ? 'No free times on this day.' : null;
};

/**
 * Chooses an instant in the business's time zone, and offers the free ones for `session`
 * (`{appointmentId, serviceId, memberId, durationMin}`, or null). A change of date keeps the clock time.
 */
const StartTimePicker = ({session, initialDate, value, onChange}) => {
  const {timeZone} = useSession().business;
  const isOnline = useIsOnline();
  const [browsedDate, setBrowsedDate] = useState(initialDate ?? getToday(timeZone));
  const localDate = value ? getLocalDate(value, timeZone) : browsedDate;
  const openingsQuery = useListOpeningsQuery(
    ...useLiveQueryArguments(session && {...session, startDate: getWeekStart(localDate)}),
  );
  const openings = openingsQuery.currentData?.items;
  const listFreeStarts = date => openings?.find(opening => opening.localDate === date)?.starts ?? [];
  const freeStarts = listFreeStarts(localDate);
  const unavailableDates = openings && listWeekDates(localDate).filter(date => listFreeStarts(date).length === 0);
  const statusText = getStatusText({isOnline, session, openingsQuery, freeStarts});

  const selectDate = date =>
    value ? onChange(resolveLocalTime(date, getMinuteOfDay(value, timeZone), timeZone)) : setBrowsedDate(date);

  return (
    <Card style={styles.card}>
      <MonthHeader localDate={localDate} onChange={selectDate} />
      <WeekStrip value={localDate} onChange={selectDate} unavailableDates={unavailableDates} />
      <StartTimeChips
        localDate={localDate}
        freeStarts={freeStarts}
        isLoading={openingsQuery.isFetching && !openings}
        value={value}
        onChange={onChange}
      />
      {statusText && (
        <AppText variant="bodySmall" color="onSurfaceMuted">
          {statusText}
        </AppText>
      )}
      {openingsQuery.isError && <LinkButton label="Try again" isLeading onPress={openingsQuery.refetch} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingTop: SPACING.xs},
  header: {marginRight: -SPACING.sm, marginBottom: -SPACING.sm},
  month: {flex: 1},
});

export default StartTimePicker;
