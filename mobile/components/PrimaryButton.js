import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import {getContainerColor} from '../src/theme/colors';
import {RADIUS, SIZE, SPACING} from '../src/theme/scales';

/** `isTonal` gives the secondary style, and `tone="error"` the destructive one. It ignores presses while `isBusy`. */
const PrimaryButton = ({label, icon, tone = 'primary', isTonal, isBusy = false, onPress, ...touchableProps}) => {
  const {colors} = useTheme();
  const backgroundColor = isTonal ? getContainerColor(colors, tone) : colors[tone];
  const contentColor = isTonal ? tone : 'onPrimary';

  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, {backgroundColor}]}
      {...touchableProps}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        icon && <AppIcon name={icon} color={contentColor} />
      )}
      <AppText variant="titleMedium" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: {flexShrink: 1},
});

export default PrimaryButton;
