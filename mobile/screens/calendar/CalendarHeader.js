import {useNavigation} from '@react-navigation/native';
import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import GridText from './GridText';
import SwipeArea from './SwipeArea';
import AppIcon from '../../components/AppIcon';
import DatePickerSheet from '../../components/dates/DatePickerSheet';
import WeekStrip from '../../components/dates/WeekStrip';
import IconButton from '../../components/IconButton';
import ScreenHeader from '../../components/ScreenHeader';
import Touchable from '../../components/Touchable';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {SIZE, SPACING} from '../../src/theme/scales';
import {formatCalendarDate} from '../../src/utils/dateFormats';
import {addDays, isSameYear} from '../../src/utils/dates';
import ActivityButton from '../messaging/ActivityButton';

const MonthButton = memo(({monthText, onPress}) => (
  <Touchable aria-label={`${monthText}, choose a date`} onPress={onPress} style={styles.title}>
    <GridText variant="headlineMedium" adjustsFontSizeToFit style={styles.month}>
      {monthText}
    </GridText>
    <AppIcon name="chevron-down" size={22} color="onSurfaceMuted" />
  </Touchable>
));

const HeaderActions = memo(({onChangeWeek}) => {
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      <IconButton icon="chevron-left" label="Previous week" color="onSurfaceMuted" onPress={() => onChangeWeek(-1)} />
      <IconButton icon="chevron-right" label="Next week" color="onSurfaceMuted" onPress={() => onChangeWeek(1)} />
      <IconButton icon="calendar-search-outline" label="Find a time" onPress={() => navigation.navigate('FindTime')} />
      <ActivityButton />
    </View>
  );
});

/** `onChangeDate` receives a local date, or a function from the current one to the next. */
const CalendarHeader = ({localDate, today, onChangeDate, hasWeekStrip, controls}) => {
  const datePicker = useDisclosure();
  const monthText = formatCalendarDate(localDate, isSameYear(localDate, today) ? 'MMMM' : 'MMM YYYY');
  const changeWeek = useCallback(direction => onChangeDate(date => addDays(date, direction * 7)), [onChangeDate]);

  return (
    <ScreenHeader
      variant="tab"
      title={<MonthButton monthText={monthText} onPress={datePicker.open} />}
      actions={<HeaderActions onChangeWeek={changeWeek} />}>
      {controls}
      {hasWeekStrip && (
        <SwipeArea testID="week-strip-swipe" onSwipe={changeWeek} style={styles.strip}>
          <WeekStrip value={localDate} onChange={onChangeDate} />
        </SwipeArea>
      )}
      <DatePickerSheet
        title="Go to date"
        isOpen={datePicker.isOpen}
        onClose={datePicker.close}
        value={localDate}
        onChange={onChangeDate}
      />
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({
  title: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs, minHeight: SIZE.touchTarget},
  month: {flexShrink: 1},
  actions: {flexDirection: 'row'},
  strip: {marginHorizontal: -SPACING.sm, marginBottom: -SPACING.xs},
});

export default CalendarHeader;
