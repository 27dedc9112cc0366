import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {BottomGapContext} from '../components/bottomGapContext';
import {useIsWideLayout} from '../src/hooks/useIsWideLayout';
import {RADIUS, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const MAX_CARD_HEIGHT = 780;
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

/** On a wide window, centers a screen in a card. The tree is the same at any width, so a rotation keeps form input. */
const DialogFrame = ({children}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const cardGap = Math.max(SPACING.xxl, (useWindowDimensions().height - MAX_CARD_HEIGHT) / 2);

  return (
    <View style={[styles.fill, isWide && styles.centering]}>
      <View style={[styles.fill, isWide && styles.card]}>
        <SafeAreaInsetsContext value={isWide ? NO_INSETS : insets}>
          <BottomGapContext value={isWide ? cardGap : 0}>{children}</BottomGapContext>
        </SafeAreaInsetsContext>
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
      maxHeight: MAX_CARD_HEIGHT,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADIUS.sheet,
      boxShadow: `0 16px 48px ${colors.shadow}`,
    },
  });

export default DialogFrame;
