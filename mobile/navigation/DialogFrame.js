import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsWideLayout} from '../src/hooks/useIsWideLayout';
import {RADIUS, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

/** On a wide window, centers a screen in a card. The tree is the same at any width, so a rotation keeps form input. */
const DialogFrame = ({children}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

  return (
    <View style={[styles.fill, isWide && styles.centering]}>
      <View style={[styles.fill, isWide && styles.card]}>
        <SafeAreaInsetsContext value={isWide ? NO_INSETS : insets}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    fill: {flex: 1},
    centering: {alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl},
    card: {
      width: 520,
      maxHeight: 780,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADIUS.sheet,
      boxShadow: `0 16px 48px ${colors.shadow}`,
    },
  });

export default DialogFrame;
