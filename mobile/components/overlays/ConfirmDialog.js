import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Dialog} from 'react-native-paper';

import Overlay from './Overlay';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {RADIUS, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import AppText from '../AppText';
import PrimaryButton from '../PrimaryButton';

// Paper's dialog has no height limit, so large text would push the buttons off a small screen.
const MAX_HEIGHT_FRACTION = 0.75;

/** Shows progress while `onConfirm` runs, then closes. When it rejects, the dialog stays open and shows a snackbar. */
const ConfirmDialog = ({
  isOpen,
  onClose,
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
}) => {
  const styles = useThemedStyles(createStyles);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const [confirmAction, isConfirming] = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  if (!isOpen) {
    return null;
  }
  return (
    <Overlay onClose={onClose}>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
        <ScrollView role="alertdialog" aria-label={title} style={{maxHeight}} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{text}</AppText>
          <View style={styles.actions}>
            <PrimaryButton
              label={confirmLabel}
              tone={isDestructive ? 'error' : 'primary'}
              isBusy={isConfirming}
              onPress={confirmAction}
            />
            <PrimaryButton label={cancelLabel} tone="neutral" isTonal onPress={onClose} />
          </View>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    dialog: {
      alignSelf: 'center',
      width: 320,
      marginHorizontal: 0,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    content: {gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl},
    actions: {gap: SPACING.sm, marginTop: SPACING.lg},
  });

export default ConfirmDialog;
