import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SPACING} from '../src/theme/scales';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

/** Gives its children equal widths. At large text sizes it stacks them, so that their labels are not clipped. */
const Columns = ({children, ...viewProps}) => {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.container, !isStacked && styles.sideBySide]} {...viewProps}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={!isStacked && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  sideBySide: {flexDirection: 'row'},
  column: {flex: 1},
});

export default Columns;
