import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, TextInput, View} from 'react-native';

import AppText from '../../components/AppText';
import FieldFrame from '../../components/forms/FieldFrame';
import InputBox from '../../components/forms/InputBox';
import LinkButton from '../../components/LinkButton';
import Row from '../../components/Row';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useSnackbar} from '../../src/hooks/useSnackbar';

const CODE_LENGTH = 6;

/** The emailed `code` of a form. One invisible input covers the boxes, so that paste and autofill work. */
const CodeField = ({control, onComplete, onResend}) => {
  const showSnackbar = useSnackbar();
  const {field, fieldState} = useController({control, name: 'code'});
  const [isFocused, setIsFocused] = useState(false);
  const [resendCode, isResending] = useAsyncAction(async () => {
    await onResend();
    field.onChange('');
    showSnackbar('A new code is on its way');
  });

  const handleChangeText = text => {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) {
      onComplete();
    }
  };

  return (
    <View>
      <FieldFrame label="Code" errorText={fieldState.error?.message}>
        <Row>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View key={index} aria-hidden style={styles.fill}>
              <InputBox isFocused={isFocused && index === field.value.length} isInvalid={fieldState.invalid}>
                <AppText variant="headlineSmall" isCentered maxFontSizeMultiplier={1.3} style={styles.fill}>
                  {field.value[index]}
                </AppText>
              </InputBox>
            </View>
          ))}
          <TextInput
            ref={field.ref}
            aria-label="Code"
            value={field.value}
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            autoComplete="one-time-code"
            autoFocus={!field.value}
            inputMode="numeric"
            caretHidden
            style={[StyleSheet.absoluteFill, styles.input]}
          />
        </Row>
      </FieldFrame>
      <LinkButton label="Send a new code" isLeading isDisabled={isResending} onPress={resendCode} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  // iOS ignores touches on a view with an opacity of 0.01 or less.
  input: {opacity: 0.011},
});

export default CodeField;
