import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import LinkButton from '../../components/LinkButton';
import {RADIUS, SIZE, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';

/** Floats opposite the add button, within reach of a thumb. */
const TodayButton = ({today, onSelectDate}) => (
  <View style={useThemedStyles(createStyles).container}>
    <LinkButton icon="calendar-today-outline" label="Today" onPress={() => onSelectDate(today)} />
  </View>
);

const createStyles = colors =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: SPACING.page,
      bottom: SPACING.page + (SIZE.floatingButton - SIZE.touchTarget) / 2,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.full,
      backgroundColor: colors.surfaceRaised,
      boxShadow: `0 3px 12px ${colors.shadow}`,
    },
  });

export default memo(TodayButton);
