import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {listHourLabels} from './timeScales';
import {useSession} from '../../../src/hooks/useSession';
import {SPACING, TYPOGRAPHY} from '../../../src/theme/scales';
import GridText from '../GridText';

const HourLabel = memo(({label, top}) => (
  <GridText variant="labelSmall" color="onSurfaceMuted" isTabular style={[styles.label, {top}]}>
    {label}
  </GridText>
));

/** Labels each hour line. The first hour has no line, because it is at the top edge. */
const HourGutter = ({scale, minuteHeight, width}) => {
  const {colors} = useTheme();
  const [, ...labels] = listHourLabels(scale, useSession().business.timeZone);
  return (
    <View style={{width, backgroundColor: colors.surface}}>
      {labels.map((label, lineIndex) => (
        <HourLabel key={lineIndex} label={label} top={(lineIndex + 1) * 60 * minuteHeight} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    right: SPACING.sm,
    marginTop: -TYPOGRAPHY.labelSmall.lineHeight / 2,
    fontWeight: '400',
  },
});

export default memo(HourGutter);
