import {useFocusEffect} from '@react-navigation/native';
import {useContext} from 'react';
import {StyleSheet} from 'react-native';

import AppIcon from './AppIcon';
import Touchable from './Touchable';
import {RaiseSnackbarContext} from '../src/hooks/useSnackbar';
import {RADIUS, SIZE, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

/** The add action of a tab's first screen, where the tab bar covers the bottom inset. */
const FloatingAddButton = ({label, onPress}) => {
  const styles = useThemedStyles(createStyles);
  useFocusEffect(useContext(RaiseSnackbarContext));

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppIcon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: SPACING.page,
      bottom: SPACING.page,
      width: SIZE.floatingButton,
      height: SIZE.floatingButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.primary,
      boxShadow: `0 6px 14px ${colors.shadow}`,
    },
  });

export default FloatingAddButton;
