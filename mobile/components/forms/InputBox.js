import {StyleSheet} from 'react-native';

import {RADIUS, SIZE, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import Row from '../Row';

/** The outline that all inputs share. */
const InputBox = ({isFocused, isInvalid, children}) => {
  const styles = useThemedStyles(createStyles);
  return <Row style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>{children}</Row>;
};

const createStyles = colors =>
  StyleSheet.create({
    box: {
      minHeight: SIZE.control,
      paddingHorizontal: SPACING.lg,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: RADIUS.input,
      backgroundColor: colors.surface,
    },
    focused: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
    invalid: {borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}`},
  });

export default InputBox;
