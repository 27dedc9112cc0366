import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import {RADIUS, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const MAX_DISPLAYED_COUNT = 99;
const BADGE_SIZE = 16;

/** A counter at the upper right of the icon that is centered in its parent. It renders nothing for zero. */
const CountBadge = ({count}) => {
  const styles = useThemedStyles(createStyles);
  if (!count) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="labelSmall" color="onPrimary" isBold allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      bottom: '50%',
      right: '50%',
      marginRight: -BADGE_SIZE - SPACING.xs,
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: BADGE_SIZE,
      height: BADGE_SIZE,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.full,
      backgroundColor: colors.error,
    },
  });

export default CountBadge;
