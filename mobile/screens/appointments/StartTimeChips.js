import moment from 'moment-timezone';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import ChipGrid from './ChipGrid';
import {listSuggestedStarts} from './suggestedStarts';
import ChoiceChip from '../../components/ChoiceChip';
import TimePickerSheet from '../../components/dates/TimePickerSheet';
import LinkButton from '../../components/LinkButton';
import SkeletonBlock from '../../components/SkeletonBlock';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {RADIUS, SIZE, SPACING} from '../../src/theme/scales';
import {formatClockTime} from '../../src/utils/dateFormats';
import {getCurrentInstant, getMinuteOfDay, resolveLocalTime} from '../../src/utils/dates';

const includeStart = (starts, start) =>
  [...starts.filter(other => !moment(other).isSame(start)), start].sort((left, right) => moment(left).diff(right));

/** The `freeStarts` of `localDate`, a selection until they are expanded, with `value` and a way to enter any time. */
const StartTimeChips = ({localDate, freeStarts, isLoading, value, onChange}) => {
  const {timeZone} = useSession().business;
  const timePicker = useDisclosure();
  const [isExpanded, setIsExpanded] = useState(false);
  const suggestedStarts = listSuggestedStarts(freeStarts);
  const offeredStarts = isExpanded ? freeStarts : suggestedStarts;

  return (
    <>
      <ChipGrid role="radiogroup" aria-label="Start time">
        {(value ? includeStart(offeredStarts, value) : offeredStarts).map(start => (
          <ChoiceChip
            key={start}
            label={formatClockTime(start, timeZone)}
            isSelected={start === value}
            onPress={() => onChange(start)}
          />
        ))}
        {isLoading && <SkeletonBlock height={SIZE.touchTarget} width="auto" borderRadius={RADIUS.pill} />}
        <ChoiceChip aria-label="Other time" icon="clock-outline" label="Other" onPress={timePicker.open} />
      </ChipGrid>
      {freeStarts.length > suggestedStarts.length && (
        <View style={styles.toggle}>
          <LinkButton
            label={isExpanded ? 'Show fewer times' : `Show all ${freeStarts.length} free times`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
      <TimePickerSheet
        title="Start time"
        isOpen={timePicker.isOpen}
        onClose={timePicker.close}
        value={getMinuteOfDay(value ?? getCurrentInstant(), timeZone)}
        onChange={minuteOfDay => onChange(resolveLocalTime(localDate, minuteOfDay, timeZone))}
      />
    </>
  );
};

const styles = StyleSheet.create({
  toggle: {marginTop: -SPACING.xs, marginBottom: -SPACING.md},
});

export default StartTimeChips;
