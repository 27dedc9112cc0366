import {StyleSheet, View} from 'react-native';

import DayButton from './DayButton';
import {useSession} from '../../src/hooks/useSession';
import {getToday, listWeekDates} from '../../src/utils/dates';

/** Monday to Sunday of the week that contains the local date `value`. */
const WeekStrip = ({value, onChange, unavailableDates = []}) => {
  const today = getToday(useSession().business.timeZone);
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {listWeekDates(value).map(localDate => (
        <DayButton
          key={localDate}
          localDate={localDate}
          hasWeekday
          isSelected={localDate === value}
          isToday={localDate === today}
          isUnavailable={unavailableDates.includes(localDate)}
          onPress={onChange}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {flexDirection: 'row'},
});

export default WeekStrip;
