import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useSession} from '../../src/hooks/useSession';
import {SIZE} from '../../src/theme/scales';
import {formatCalendarDate} from '../../src/utils/dateFormats';
import {addDays, addMonths, getMonthStart, getToday, listWeekDates} from '../../src/utils/dates';
import AppText from '../AppText';
import IconButton from '../IconButton';
import LinkButton from '../LinkButton';
import BottomSheet from '../overlays/BottomSheet';
import Row from '../Row';
import DayButton from './DayButton';

// Every month gets six rows, so that the buttons do not move when the month changes.
const WEEK_ROW_COUNT = 6;

const MonthGrid = ({value, onSelect}) => {
  const today = getToday(useSession().business.timeZone);
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? today));
  const weeks = Array.from({length: WEEK_ROW_COUNT}, (_, weekIndex) =>
    listWeekDates(addDays(monthStart, weekIndex * 7)),
  );

  const renderDay = localDate =>
    getMonthStart(localDate) === monthStart ? (
      <DayButton
        key={localDate}
        localDate={localDate}
        isSelected={localDate === value}
        isToday={localDate === today}
        onPress={onSelect}
      />
    ) : (
      <View key={localDate} style={styles.cell} />
    );

  return (
    <View>
      <Row gap="xs">
        <AppText variant="titleMedium" style={styles.cell}>
          {formatCalendarDate(monthStart, 'MMMM YYYY')}
        </AppText>
        <LinkButton label="Today" onPress={() => onSelect(today)} />
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <IconButton icon="chevron-right" label="Next month" onPress={() => setMonthStart(addMonths(monthStart, 1))} />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(localDate => (
          <AppText key={localDate} variant="labelSmall" color="onSurfaceMuted" isCentered style={styles.cell}>
            {formatCalendarDate(localDate, 'ddd')}
          </AppText>
        ))}
      </View>
      {weeks.map(weekDates => (
        <View key={weekDates[0]} style={styles.week}>
          {weekDates.map(renderDay)}
        </View>
      ))}
    </View>
  );
};

/** Chooses a local date. */
const DatePickerSheet = ({title = 'Choose a date', isOpen, onClose, value, onChange}) => (
  <BottomSheet title={title} isOpen={isOpen} onClose={onClose}>
    <MonthGrid
      value={value}
      onSelect={localDate => {
        onClose();
        onChange(localDate);
      }}
    />
  </BottomSheet>
);

const styles = StyleSheet.create({
  week: {flexDirection: 'row', alignItems: 'center', minHeight: SIZE.touchTarget},
  cell: {flex: 1},
});

export default DatePickerSheet;
