import {StyleSheet, View} from 'react-native';

import {SPACING} from '../src/theme/scales';

/** Lays out its children horizontally, centered on the cross axis. `gap` is a key of SPACING. */
const Row = ({gap = 'sm', isWrapping, style, ...viewProps}) => (
  <View style={[styles.row, {gap: SPACING[gap]}, isWrapping && styles.wrapping, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
});

export default Row;
