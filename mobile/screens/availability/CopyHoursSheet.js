import {useState} from 'react';
import {View} from 'react-native';

import {WEEKDAY_NAMES, WEEKDAYS} from './workHours';
import ChoiceRow from '../../components/ChoiceRow';
import BottomSheet from '../../components/overlays/BottomSheet';
import PrimaryButton from '../../components/PrimaryButton';
import {toggleItem} from '../../src/utils/arrays';
import {formatCount} from '../../src/utils/text';

/** Chooses the weekdays that get the hours of `sourceWeekday`. */
const CopyHoursSheet = ({sourceWeekday, onCopy, onClose}) => {
  const [weekdays, setWeekdays] = useState([]);

  const copyHours = () => {
    onClose();
    onCopy(weekdays);
  };

  return (
    <BottomSheet
      isOpen
      title={`Copy ${WEEKDAY_NAMES[sourceWeekday]}’s hours`}
      onClose={onClose}
      footer={
        <PrimaryButton
          label={weekdays.length > 0 ? `Copy to ${formatCount(weekdays.length, 'day')}` : 'Choose days'}
          isDisabled={weekdays.length === 0}
          onPress={copyHours}
        />
      }>
      <View>
        {WEEKDAYS.filter(weekday => weekday !== sourceWeekday).map(weekday => (
          <ChoiceRow
            key={weekday}
            role="checkbox"
            title={WEEKDAY_NAMES[weekday]}
            isSelected={weekdays.includes(weekday)}
            onPress={() => setWeekdays(toggleItem(weekdays, weekday))}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

export default CopyHoursSheet;
