import {StyleSheet} from 'react-native';

import AppIcon from './AppIcon';
import Touchable from './Touchable';
import {SIZE} from '../src/theme/scales';

/** `label` is the accessible name. */
const IconButton = ({icon, label, size = 24, color, children, ...touchableProps}) => (
  <Touchable aria-label={label} style={styles.button} {...touchableProps}>
    <AppIcon name={icon} size={size} color={color} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {width: SIZE.touchTarget, height: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center'},
});

export default IconButton;
