import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SIZE, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import {formatCalendarDate} from '../../src/utils/dateFormats';
import AppText from '../AppText';
import Touchable from '../Touchable';

const CIRCLE_SIZE = 36;

const getNumberColor = ({isSelected, isToday, isUnavailable}) => {
  if (isSelected) {
    return 'onPrimary';
  }
  if (isToday) {
    return 'primary';
  }
  return isUnavailable ? 'onSurfaceMuted' : 'onSurface';
};

/** One date of a week strip or month grid. An unavailable date is struck through, and can still be selected. */
const DayButton = ({localDate, hasWeekday, isSelected, isToday, isUnavailable, onPress}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatCalendarDate(localDate, 'dddd, MMMM D')}
      onPress={() => onPress(localDate)}
      style={styles.day}>
      {hasWeekday && (
        <AppText variant="labelSmall" color="onSurfaceMuted" maxFontSizeMultiplier={1.3}>
          {formatCalendarDate(localDate, 'ddd')}
        </AppText>
      )}
      <View collapsable={false} style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="titleMedium"
          color={getNumberColor({isSelected, isToday, isUnavailable})}
          isTabular
          maxFontSizeMultiplier={1.3}
          style={isUnavailable && !isSelected && styles.unavailable}>
          {formatCalendarDate(localDate, 'D')}
        </AppText>
      </View>
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    day: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs, minHeight: SIZE.touchTarget},
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
    },
    today: {backgroundColor: colors.primaryContainer},
    selected: {backgroundColor: colors.primary},
    unavailable: {fontWeight: '400', textDecorationLine: 'line-through'},
  });

export default memo(DayButton);
