import {StyleSheet} from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Card from './Card';
import Touchable from './Touchable';
import {RADIUS, SPACING} from '../src/theme/scales';

/** A shortcut such as Call or Text. Several sit side by side in Columns. */
const ActionTile = ({icon, label, ...touchableProps}) => (
  <Touchable {...touchableProps}>
    <Card style={styles.tile}>
      <AppIcon name={icon} size={22} color="primary" />
      <AppText variant="labelMedium" color="primary" isCentered>
        {label}
      </AppText>
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
});

export default ActionTile;
