import {StyleSheet} from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import {SIZE, SPACING} from '../src/theme/scales';

/** `isLeading` aligns the label with the leading edge of the content around it. */
const LinkButton = ({label, icon, color = 'primary', isLeading, ...touchableProps}) => (
  <Touchable style={[styles.button, isLeading && styles.leading]} {...touchableProps}>
    {icon && <AppIcon name={icon} size={18} color={color} />}
    <AppText variant="titleSmall" color={color} style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
  leading: {alignSelf: 'flex-start', justifyContent: 'flex-start', paddingHorizontal: 0},
  label: {flexShrink: 1},
});

export default LinkButton;
