import {useController, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import ChoiceChip from '../../components/ChoiceChip';
import FormSwitchRow from '../../components/forms/FormSwitchRow';
import OptionSheet from '../../components/overlays/OptionSheet';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {SPACING} from '../../src/theme/scales';
import {toggleItem} from '../../src/utils/arrays';
import {MINUTES_PER_DAY} from '../../src/utils/dates';
import {formatCount} from '../../src/utils/text';

const OFFSET_CHOICES_MIN = [30, 60, 120, 240, 720, 1440, 2880, 4320, 5760, 10080];
const CHANNELS = {
  email: {
    noun: 'email',
    offsetsName: 'emailOffsetsMin',
    switchProps: {
      name: 'isEmailEnabled',
      icon: 'email-outline',
      title: 'Email reminders',
      subtitle: 'Booking emails always go out.',
    },
  },
  sms: {
    noun: 'text',
    offsetsName: 'smsOffsetsMin',
    switchProps: {
      name: 'isSmsEnabled',
      icon: 'message-text-outline',
      title: 'Text reminders',
      subtitle: 'For clients who agreed to texts.',
    },
  },
};

/** 2880 gives "2 days before". */
const formatOffset = offsetMin => {
  if (offsetMin > MINUTES_PER_DAY && offsetMin % MINUTES_PER_DAY === 0) {
    return `${offsetMin / MINUTES_PER_DAY} days before`;
  }
  return `${offsetMin % 60 === 0 ? formatCount(offsetMin / 60, 'hour') : formatCount(offsetMin, 'minute')} before`;
};

/** The switch and the offsets of `channel`: "email" or "sms". */
const ReminderChannelCard = ({control, channel, maxOffsetCount}) => {
  const {noun, offsetsName, switchProps} = CHANNELS[channel];
  const isEnabled = useWatch({control, name: switchProps.name});
  const {value: offsetsMin, onChange} = useController({control, name: offsetsName}).field;
  const sheet = useDisclosure();

  const toggleOffset = offsetMin => onChange(toggleItem(offsetsMin, offsetMin).sort((left, right) => right - left));
  const unusedOffsetsMin = OFFSET_CHOICES_MIN.filter(offsetMin => !offsetsMin.includes(offsetMin));

  return (
    <>
      <RowGroup>
        <FormSwitchRow control={control} {...switchProps} />
        {isEnabled && (
          <Row isWrapping style={styles.offsets}>
            {offsetsMin.map(offsetMin => (
              <ChoiceChip
                key={offsetMin}
                role="checkbox"
                aria-label={`Send ${noun} ${formatOffset(offsetMin)}`}
                icon="close"
                label={formatOffset(offsetMin)}
                isSelected
                onPress={() => toggleOffset(offsetMin)}
              />
            ))}
            {offsetsMin.length < maxOffsetCount && (
              <ChoiceChip
                role="button"

                aria-label={`Add ${noun} reminder`}
                icon="plus"
                label="Add"
                onPress={sheet.open}
              />
            )}
          </Row>
        )}
      </RowGroup>
      <OptionSheet
        title={`Add ${noun} reminder`}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={unusedOffsetsMin.map(offsetMin => ({value: offsetMin, label: formatOffset(offsetMin)}))}
        onChange={toggleOffset}
      />
    </>
  );
};

const styles = StyleSheet.create({
  offsets: {paddingVertical: SPACING.lg},
});

export default ReminderChannelCard;
