import {EXPIRY_PATTERN, formatCardNumber, formatExpiry} from './cardEntry';
import Columns from '../../components/Columns';
import FormTextField from '../../components/forms/FormTextField';

const EXPIRY_RULES = {validate: text => EXPIRY_PATTERN.test(text) || 'Enter it as MM/YY.'};

const CardFields = ({form: {control, setValue, getFieldState}}) => {
  const setText = (name, text) => setValue(name, text, {shouldValidate: getFieldState(name).invalid});

  return (
    <>
      <FormTextField
        control={control}
        name="number"
        rules={{required: 'Enter the long number on the card.'}}
        label="Card number"
        type="integer"
        autoComplete="off"
        onChangeText={text => setText('number', formatCardNumber(text))}
        hasNextField
      />
      <Columns>
        <FormTextField
          control={control}
          name="expiry"
          rules={EXPIRY_RULES}
          label="Expiry"
          type="integer"
          placeholder="MM/YY"
          autoComplete="off"
          onChangeText={text => setText('expiry', formatExpiry(text))}
          hasNextField
        />
        <FormTextField
          control={control}
          name="cvc"
          rules={{required: 'Enter 3 or 4 digits.'}}
          label="Security code"
          type="integer"
          autoComplete="off"
          maxLength={4}
        />
      </Columns>
    </>
  );
};

export default CardFields;
