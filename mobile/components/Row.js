import {StyleSheet, View} from 'react-native';

import {SPACING} from '../src/theme/scales';
import {mapValues} from '../src/utils/objects';

/** Lays out its children horizontally, centered on the cross axis. `gap` is a key of SPACING. */
const Row = ({gap = 'sm', isWrapping, style, ...viewProps}) => (
  <View style={[styles.row, gapStyles[gap], isWrapping && styles.wrapping, style]} {...viewProps} />
);

const gapStyles = StyleSheet.create(mapValues(SPACING, gap => ({gap})));

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
});

export default Row;
