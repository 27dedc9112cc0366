import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useTheme} from 'react-native-paper';

/** A decorative Material Design icon. `color` is a color token. */
const AppIcon = ({name, size = 20, color = 'onSurface', style}) => {
  const {colors} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
};

export default memo(AppIcon);
