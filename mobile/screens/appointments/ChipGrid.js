import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../src/theme/scales';

/** Lays out chips in three equal columns. */
const ChipGrid = ({children, ...viewProps}) => (
  <View style={styles.grid} {...viewProps}>
    {Children.toArray(children).map(child => (
      <View key={child.key} style={styles.cell}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs},
  cell: {minWidth: '33.3%', padding: SPACING.xs},
});

export default ChipGrid;
