import {View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {RADIUS} from '../src/theme/scales';

/** One placeholder shape of a loading state. */
const SkeletonBlock = ({width = '100%', height = 12, borderRadius = RADIUS.small, style}) => {
  const {colors} = useTheme();
  return <View style={[{width, height, borderRadius, backgroundColor: colors.outlineVariant}, style]} />;
};

export default SkeletonBlock;
