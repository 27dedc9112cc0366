import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Row from './Row';
import {getContainerColor} from '../src/theme/colors';
import {RADIUS, SPACING} from '../src/theme/scales';

const Pill = ({label, tone = 'primary', icon}) => {
  const {colors} = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, {backgroundColor: getContainerColor(colors, tone)}]}>
      {icon && <AppIcon name={icon} size={14} color={tone} />}
      <AppText variant="labelMedium" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill},
});

export default memo(Pill);
