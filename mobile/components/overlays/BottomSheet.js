import {useEffect, useState} from 'react';
import {Animated, Easing, Keyboard, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {KeyboardController, useKeyboardState} from 'react-native-keyboard-controller';
import {Modal} from 'react-native-paper';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import Overlay from './Overlay';
import SheetHeader from './SheetHeader';
import {RADIUS, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';

const MAX_SHEET_WIDTH = 520;
const ENTRANCE_OFFSET = 240;
const ENTRANCE_ANIMATION = {toValue: 0, duration: 160, easing: Easing.out(Easing.cubic), useNativeDriver: true};

const SheetPanel = ({title, onClose, footer, isScrollable = true, children}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - SPACING.xl;
  const keyboardHeight = useKeyboardState(state => state.height);
  const [translateY] = useState(() => new Animated.Value(ENTRANCE_OFFSET));

  useEffect(() => {
    Animated.timing(translateY, ENTRANCE_ANIMATION).start();
  }, [translateY]);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[
        styles.panel,
        {maxHeight, paddingBottom: Math.max(insets.bottom, keyboardHeight), transform: [{translateY}]},
        !isScrollable && {height: maxHeight},
      ]}>
      <SheetHeader title={title} onClose={onClose} />
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={styles.section}>{footer}</View> : null}
    </Animated.View>
  );
};

/** A modal panel, which Android's back button closes. With `isScrollable` false it has full height, for a list. */
const BottomSheet = ({isOpen, onClose, ...panelProps}) => {
  const styles = useThemedStyles(createStyles);

  // On iOS, Paper applies maxWidth to an inner layer only, which would not be centered.
  const width = Math.min(useWindowDimensions().width, MAX_SHEET_WIDTH);

  // An iOS number pad has no return key, so users close it with a tap outside, which must not discard their input.
  const handleDismiss = () => (KeyboardController.isVisible() ? Keyboard.dismiss() : onClose());

  if (!isOpen) {
    return null;
  }
  return (
    <Overlay onClose={onClose}>
      <Modal visible onDismiss={handleDismiss} style={styles.modal} contentContainerStyle={[styles.container, {width}]}>
        <SheetPanel onClose={onClose} {...panelProps} />
      </Modal>
    </Overlay>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    modal: {justifyContent: 'flex-end', marginTop: 0, marginBottom: 0},
    container: {alignSelf: 'center', borderRadius: RADIUS.sheet},
    panel: {borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, backgroundColor: colors.surface},
    section: {gap: SPACING.lg, paddingHorizontal: SPACING.page, paddingBottom: SPACING.page},
  });

export default BottomSheet;
