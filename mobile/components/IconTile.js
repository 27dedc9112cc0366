import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon';
import {getContainerColor} from '../src/theme/colors';

const TILE_SIZE = 34;

/** A tinted square that holds `icon`, or else `children`. */
const IconTile = ({icon, tone = 'primary', children}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, {backgroundColor: getContainerColor(colors, tone)}]}>
      {icon ? <AppIcon name={icon} color={tone} /> : children}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {width: TILE_SIZE, height: TILE_SIZE, borderRadius: 10, alignItems: 'center', justifyContent: 'center'},
});

export default memo(IconTile);
