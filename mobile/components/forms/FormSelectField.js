import {useController} from 'react-hook-form';

import PickerField from './PickerField';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import OptionSheet from '../overlays/OptionSheet';

const FormSelectField = ({control, name, rules, label, options, ...fieldProps}) => {
  const {field, fieldState} = useController({control, name, rules});
  const sheet = useDisclosure();

  return (
    <>
      <PickerField
        label={label}
        valueText={options.find(option => option.value === field.value)?.label}
        errorText={fieldState.error?.message}
        onPress={sheet.open}
        {...fieldProps}
      />
      <OptionSheet
        title={label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
};

export default FormSelectField;
