import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../src/theme/scales';
import AppText from '../AppText';

/** The label above an input, and its `errorText` or `hint` below. */
const FieldFrame = ({label, hint, errorText, children}) => (
  <View style={styles.frame}>
    {label ? <AppText variant="labelLarge">{label}</AppText> : null}
    {children}
    {errorText || hint ? (
      <AppText aria-live="polite" variant="bodySmall" color={errorText ? 'error' : 'onSurfaceMuted'}>
        {errorText || hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  frame: {gap: SPACING.xs + SPACING.xxs},
});

export default FieldFrame;
