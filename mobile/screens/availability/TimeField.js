import TimePickerSheet from '../../components/dates/TimePickerSheet';
import PickerField from '../../components/forms/PickerField';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {formatMinuteOfDay} from '../../src/utils/dateFormats';

/** A clock time in minutes after 00:00. `title` names the field and its sheet, with or without a visible `label`. */
const TimeField = ({title, label, value, onChange}) => {
  const sheet = useDisclosure();
  const valueText = formatMinuteOfDay(value);
  return (
    <>
      <PickerField aria-label={`${title}: ${valueText}`} label={label} valueText={valueText} onPress={sheet.open} />
      <TimePickerSheet title={title} isOpen={sheet.isOpen} onClose={sheet.close} value={value} onChange={onChange} />
    </>
  );
};

export default TimeField;
