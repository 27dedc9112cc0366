import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import {SIZE, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const BACK_BUTTONS = {
  detail: {icon: 'chevron-left', label: 'Back'},
  modal: {icon: 'close', label: 'Close'},
};

/**
 * `variant` is "tab" (large title), "detail" (back button) or "modal" (close button). `title` is a string or an
 * element, `actions` sit at the trailing edge, and `children` under the title.
 */
const ScreenHeader = ({variant = 'detail', title, actions, children}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const backButton = BACK_BUTTONS[variant];

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <Row gap="xs" style={[styles.titleRow, backButton && styles.titleRowWithBackButton]}>
        {backButton && <IconButton {...backButton} size={28} onPress={() => navigation.goBack()} />}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              variant={backButton ? 'titleLarge' : 'headlineMedium'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {actions}
      </Row>
      {children ? <View style={styles.accessory}>{children}</View> : null}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    header: {borderBottomWidth: 1, borderBottomColor: colors.outlineVariant, backgroundColor: colors.surface},
    titleRow: {minHeight: SIZE.row, paddingLeft: SPACING.page, paddingRight: SPACING.sm},
    titleRowWithBackButton: {paddingLeft: SPACING.xs},
    title: {flex: 1},
    accessory: {gap: SPACING.sm, paddingHorizontal: SPACING.page, paddingBottom: SPACING.md},
  });

export default ScreenHeader;
