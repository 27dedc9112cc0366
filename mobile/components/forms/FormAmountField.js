import {useState} from 'react';
import {useController} from 'react-hook-form';

import TextField from './TextField';
import {useSession} from '../../src/hooks/useSession';
import {formatAmountInput, parseAmount} from '../../src/utils/money';

const EXAMPLE_AMOUNT_CENTS = 9500;

/** The form value is an amount in minor units, or null while the input is empty. */
const FormAmountField = ({control, name, isOptional, ...fieldProps}) => {
  const {business} = useSession();
  const validateAmount = value =>
    Number.isInteger(value) ||
    (isOptional && value === null) ||
    `Enter an amount, like ${formatAmountInput(EXAMPLE_AMOUNT_CENTS, business)}.`;
  const {field, fieldState} = useController({control, name, rules: {validate: validateAmount}});
  const [text, setText] = useState(field.value === null ? '' : formatAmountInput(field.value, business));

  const handleChangeText = newText => {
    setText(newText);
    field.onChange(newText.trim() ? parseAmount(newText, business) : null);
  };

  return (
    <TextField
      ref={field.ref}
      type="decimal"
      prefix={business.currencySymbol}
      value={text}
      onChangeText={handleChangeText}
      errorText={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormAmountField;
