import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useThemedStyles} from '../src/theme/useThemedStyles';

/** A one-point line across its parent: horizontal in a column, vertical in a row. */
const Divider = () => <View style={useThemedStyles(createStyles).divider} />;

const createStyles = colors =>
  StyleSheet.create({
    divider: {alignSelf: 'stretch', minWidth: 1, minHeight: 1, backgroundColor: colors.outlineVariant},
  });

export default memo(Divider);
