import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {useTheme} from 'react-native-paper';

import {SPACING, TYPOGRAPHY} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import AppText from '../AppText';
import IconButton from '../IconButton';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

const INPUT_PROPS_BY_TYPE = {
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel'},
  password: {autoCapitalize: 'none', autoCorrect: false},
  integer: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
  multiline: {multiline: true, textAlignVertical: 'top'},
};

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** `type` is a key of INPUT_PROPS_BY_TYPE. With `hasNextField`, the return key moves to the next input. */
const TextField = ({label, hint, errorText, type, prefix, suffix, hasNextField, onBlur, ...inputProps}) => {
  const styles = useThemedStyles(createStyles);
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <FieldFrame label={label} hint={hint} errorText={errorText}>
      <InputBox isFocused={isFocused} isInvalid={Boolean(errorText)}>
        {prefix ? <AppText color="onSurfaceMuted">{prefix}</AppText> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceMuted}

          maxFontSizeMultiplier={2}
          secureTextEntry={type === 'password' && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, type === 'multiline' && styles.multilineInput]}
          {...INPUT_PROPS_BY_TYPE[type]}
          {...(hasNextField && NEXT_FIELD_PROPS)}
          {...inputProps}
        />
        {suffix ? <AppText color="onSurfaceMuted">{suffix}</AppText> : null}
        {type === 'password' && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            size={22}
            color="onSurfaceMuted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: SPACING.card,
      fontSize: TYPOGRAPHY.titleMedium.fontSize,
      color: colors.onSurface,
    },
    multilineInput: {minHeight: 96},
  });

export default TextField;
