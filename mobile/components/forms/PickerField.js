import {StyleSheet} from 'react-native';

import {SPACING} from '../../src/theme/scales';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

/** A field that shows `valueText`, and whose `onPress` opens a sheet. */
const PickerField = ({
  label,
  hint,
  errorText,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  ...touchableProps
}) => (
  <FieldFrame label={label} hint={hint} errorText={errorText}>
    <Touchable aria-label={`${label}: ${valueText ?? placeholder}`} {...touchableProps}>
      <InputBox isInvalid={Boolean(errorText)}>
        <AppText color={valueText ? 'onSurface' : 'onSurfaceMuted'} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <AppIcon name={icon} color="onSurfaceMuted" />
      </InputBox>
    </Touchable>
  </FieldFrame>
);

const styles = StyleSheet.create({
  value: {flex: 1, paddingVertical: SPACING.sm},
});

export default PickerField;
