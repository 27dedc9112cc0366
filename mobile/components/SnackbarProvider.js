import {useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from './AppText';
import LinkButton from './LinkButton';
import {useRegistration} from '../src/hooks/useRegistration';
import {HideSnackbarContext, RaiseSnackbarContext, SnackbarContext} from '../src/hooks/useSnackbar';
import {RADIUS, SIZE, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar and a screen's primary action.
const BOTTOM_OFFSET = 88;
const RAISED_BOTTOM_OFFSET = BOTTOM_OFFSET + SIZE.floatingButton;

const Snackbar = ({message, isRaised, onDismiss}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {text, action} = message;
  const bottom = insets.bottom + (isRaised ? RAISED_BOTTOM_OFFSET : BOTTOM_OFFSET);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(onDismiss, message.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, onDismiss]);

  const handleActionPress = () => {
    onDismiss();
    action.onPress();
  };

  return (
    <KeyboardStickyView pointerEvents="box-none" style={[styles.container, {bottom}]}>
      <View role="status" style={styles.snackbar}>
        <AppText color="inverseOnSurface" style={styles.text}>
          {text}
        </AppText>
        {action && <LinkButton label={action.label} color="inversePrimary" onPress={handleActionPress} />}
      </View>
    </KeyboardStickyView>
  );
};

/** Provides `useSnackbar`, and renders the snackbar above `children`. */
const SnackbarProvider = ({children}) => {
  const [message, setMessage] = useState(null);
  const [isRaised, raiseSnackbar] = useRegistration();
  const showSnackbar = useCallback((text, action) => setMessage({text, action}), []);
  const hideSnackbar = useCallback(() => setMessage(null), []);

  return (
    <SnackbarContext value={showSnackbar}>
      <HideSnackbarContext value={hideSnackbar}>
        <RaiseSnackbarContext value={raiseSnackbar}>{children}</RaiseSnackbarContext>
      </HideSnackbarContext>
      {message && <Snackbar message={message} isRaised={isRaised} onDismiss={hideSnackbar} />}
    </SnackbarContext>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: {position: 'absolute', left: SPACING.page, right: SPACING.page, alignItems: 'center'},
    snackbar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      width: '100%',
      maxWidth: 480,
      minHeight: SIZE.control,
      paddingHorizontal: SPACING.page,
      borderRadius: RADIUS.button,
      backgroundColor: colors.inverseSurface,
      boxShadow: `0 6px 16px ${colors.shadow}`,
      pointerEvents: 'box-none',
    },
    text: {flex: 1, paddingVertical: SPACING.lg, pointerEvents: 'none'},
  });

export default SnackbarProvider;
