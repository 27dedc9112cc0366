import {useContext, useState} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BottomGapContext} from './bottomGapContext';
import OfflineBanner from './OfflineBanner';
import {usePullToRefresh} from '../src/hooks/usePullToRefresh';
import {CONTENT_COLUMN, SIZE, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

/**
 * A header, padded scrolling content, and a footer that holds the primary action above the keyboard.
 * A screen with a virtualized list sets `isScrollable` to false, and pads the list itself.
 * A screen without text inputs can set `hasInputs` to false, because the keyboard-aware views are slow to mount.
 * A screen that shows server data sets `offlineSubject` ("your services") to get the offline banner.
 */
const ScreenLayout = ({
  header,
  footer,
  floatingButton,
  offlineSubject,
  isScrollable = true,
  hasInputs = true,
  onRefresh,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomGap = useContext(BottomGapContext);
  const coveredGap = useKeyboardState(keyboard => Math.min(keyboard.height, bottomGap));
  const paddingBottom = SPACING.xl + (footer ? 0 : insets.bottom) + (floatingButton ? SIZE.floatingButton : 0);
  const ScrollContainer = hasInputs ? KeyboardAwareScrollView : ScrollView;
  const FooterContainer = hasInputs ? KeyboardStickyView : View;
  const measureFooter = event => setFooterHeight(event.nativeEvent.layout.height);

  return (
    <View style={[styles.screen, {paddingLeft: insets.left, paddingRight: insets.right}]}>
      {header ?? <View style={{height: insets.top}} />}
      {offlineSubject && <OfflineBanner subject={offlineSubject} />}
      {isScrollable ? (
        <ScrollContainer
          bottomOffset={footerHeight + SPACING.xl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          style={styles.body}
          contentContainerStyle={[styles.column, styles.scrollContent, {paddingBottom}]}>
          {children}
        </ScrollContainer>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {floatingButton}
      {footer ? (
        <FooterContainer
          offset={{opened: insets.bottom + coveredGap}}
          style={[styles.footer, {paddingBottom: insets.bottom}]}>
          <View style={[styles.column, styles.footerContent]} onLayout={hasInputs ? measureFooter : undefined}>
            {footer}
          </View>
        </FooterContainer>
      ) : null}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    body: {flex: 1},
    column: CONTENT_COLUMN,
    scrollContent: {flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.card},
    footer: {borderTopWidth: 1, borderTopColor: colors.outlineVariant, backgroundColor: colors.surface},
    footerContent: {gap: SPACING.sm, paddingVertical: SPACING.lg},
  });

export default ScreenLayout;
