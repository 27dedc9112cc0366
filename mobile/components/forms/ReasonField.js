import {useController} from 'react-hook-form';

import FormTextField from './FormTextField';
import ChoiceChip from '../ChoiceChip';
import Row from '../Row';

/** A text field labelled "Reason", with chips that fill it with one of `suggestions`. */
const ReasonField = ({control, name, suggestions, ...fieldProps}) => {
  const {field} = useController({control, name});

  return (
    <>
      <FormTextField control={control} name={name} label="Reason" enterKeyHint="done" {...fieldProps} />
      <Row role="radiogroup" aria-label="Common reasons" isWrapping>
        {suggestions.map(reason => (
          <ChoiceChip
            key={reason}
            label={reason}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Row>
    </>
  );
};

export default ReasonField;
