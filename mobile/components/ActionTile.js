import {StyleSheet} from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import {RADIUS, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

/** A shortcut such as Call or Text. Several sit side by side in Columns. */
const ActionTile = ({icon, label, ...touchableProps}) => (
  <Touchable style={useThemedStyles(createStyles).tile} {...touchableProps}>
    <AppIcon name={icon} size={22} color="primary" />
    <AppText variant="labelMedium" color="primary" isCentered>
      {label}
    </AppText>
  </Touchable>
);

const createStyles = colors =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      gap: SPACING.xxs,
      paddingHorizontal: SPACING.xxs,
      paddingVertical: SPACING.md,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADIUS.button,
      backgroundColor: colors.surface,
    },
  });

export default ActionTile;
