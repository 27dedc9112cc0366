import {useController} from 'react-hook-form';

import PickerField from './PickerField';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {formatCalendarDate} from '../../src/utils/dateFormats';
import DatePickerSheet from '../dates/DatePickerSheet';

/** The form value is a local date. */
const FormDateField = ({control, name, rules, label, hint}) => {
  const {field, fieldState} = useController({control, name, rules});
  const {isOpen, open, close} = useDisclosure();
  const valueText = field.value ? formatCalendarDate(field.value, 'MMM D, YYYY') : undefined;

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        icon="calendar-blank-outline"
        valueText={valueText}
        errorText={fieldState.error?.message}
        onPress={open}
      />
      <DatePickerSheet title={label} isOpen={isOpen} onClose={close} value={field.value} onChange={field.onChange} />
    </>
  );
};

export default FormDateField;
