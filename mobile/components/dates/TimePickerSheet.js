import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {RADIUS, SIZE, SPACING, TYPOGRAPHY} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import {formatMinuteOfDay} from '../../src/utils/dateFormats';
import Columns from '../Columns';
import FieldFrame from '../forms/FieldFrame';
import BottomSheet from '../overlays/BottomSheet';
import PrimaryButton from '../PrimaryButton';

const MINUTE_STEP = 5;
const HOURS = Array.from({length: 24}, (_, hour) => hour);
const MINUTES = Array.from({length: 60 / MINUTE_STEP}, (_, stepIndex) => stepIndex * MINUTE_STEP);

const formatHour = hour => formatMinuteOfDay(hour * 60).replace(':00', '');

const formatMinute = minute => String(minute).padStart(2, '0');

const NumberPicker = ({label, numbers, formatNumber, value, onChange}) => {
  const styles = useThemedStyles(createStyles);
  const {colors} = useTheme();
  return (
    <FieldFrame label={label}>
      <View style={styles.pickerFrame}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(_, index) => onChange(numbers[index])}
          dropdownIconColor={colors.onSurfaceVariant}
          style={styles.picker}
          itemStyle={styles.pickerItem}>
          {numbers.map(number => (
            <Picker.Item key={number} value={number} label={formatNumber(number)} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
};

const OpenTimePickerSheet = ({title = 'Choose a time', onClose, value, onChange}) => {
  const [hour, setHour] = useState(Math.floor(value / 60) % 24);
  const [minute, setMinute] = useState((value % 60) - (value % MINUTE_STEP));
  const minuteOfDay = hour * 60 + minute;

  const confirmTime = () => {
    onClose();
    onChange(minuteOfDay);
  };

  return (
    <BottomSheet
      title={title}
      isOpen
      onClose={onClose}
      footer={<PrimaryButton label={`Set ${formatMinuteOfDay(minuteOfDay)}`} onPress={confirmTime} />}>
      <Columns>
        <NumberPicker label="Hour" numbers={HOURS} formatNumber={formatHour} value={hour} onChange={setHour} />
        <NumberPicker
          label="Minute"
          numbers={MINUTES}
          formatNumber={formatMinute}
          value={minute}
          onChange={setMinute}
        />
      </Columns>
    </BottomSheet>
  );
};

/** Chooses a clock time as minutes after 00:00, independent of the device's time zone. */
const TimePickerSheet = ({isOpen, ...sheetProps}) => (isOpen ? <OpenTimePickerSheet {...sheetProps} /> : null);

const createStyles = colors =>
  StyleSheet.create({
    pickerFrame: {paddingHorizontal: SPACING.sm, borderRadius: RADIUS.input, backgroundColor: colors.surfaceVariant},
    picker: {
      minHeight: SIZE.row,
      borderWidth: 0,
      fontSize: TYPOGRAPHY.titleLarge.fontSize,
      color: colors.onSurface,
      backgroundColor: colors.surfaceVariant,
    },
    pickerItem: {color: colors.onSurface},
  });

export default TimePickerSheet;
