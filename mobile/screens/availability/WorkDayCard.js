import {StyleSheet, View} from 'react-native';

import CopyHoursSheet from './CopyHoursSheet';
import TimeField from './TimeField';
import {isReversed, listDayRules, replaceDayRanges, suggestNextRange, WEEKDAY_NAMES} from './workHours';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import FieldFrame from '../../components/forms/FieldFrame';
import IconButton from '../../components/IconButton';
import LinkButton from '../../components/LinkButton';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {SPACING} from '../../src/theme/scales';
import {MINUTES_PER_DAY} from '../../src/utils/dates';

const RangeRow = ({dayName, range, onChange, onRemove}) => (
  <FieldFrame errorText={isReversed(range) && 'The end must be after the start.'}>
    <Row gap="xxs">
      <View style={styles.times}>
        <Columns>
          <TimeField
            title={`${dayName} from`}
            value={range.startMin}
            onChange={startMin => onChange({...range, startMin})}
          />
          {/* The picker returns 0 for midnight, which as an end time is the end of the day. */}
          <TimeField
            title={`${dayName} until`}
            value={range.endMin}
            onChange={endMin => onChange({...range, endMin: endMin || MINUTES_PER_DAY})}
          />
        </Columns>
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          label={`Remove these ${dayName} hours`}
          size={20}
          color="onSurfaceMuted"
          onPress={onRemove}
        />
      )}
    </Row>
  </FieldFrame>
);

/** Edits one weekday of `rules`. `onChange` receives the rules of the whole week. */
const WorkDayCard = ({weekday, rules, onChange}) => {
  const copySheet = useDisclosure();
  const dayName = WEEKDAY_NAMES[weekday];
  const ranges = listDayRules(rules, weekday);
  const isWorking = ranges.length > 0;
  const nextRange = suggestNextRange(ranges);
  const setRanges = newRanges => onChange(replaceDayRanges(rules, [weekday], newRanges));

  return (
    <Card style={styles.card}>
      <SwitchRow
        title={dayName}
        subtitle={!isWorking && 'Day off'}
        value={isWorking}
        onChange={() => setRanges(isWorking ? [] : [nextRange])}
      />
      {isWorking && (
        <>
          <View style={styles.ranges}>
            {ranges.map((range, rangeIndex) => (
              <RangeRow
                key={rangeIndex}
                dayName={dayName}
                range={range}
                onChange={newRange => setRanges(ranges.map(other => (other === range ? newRange : other)))}
                onRemove={ranges.length > 1 && (() => setRanges(ranges.filter(other => other !== range)))}
              />
            ))}
          </View>
          <Row isWrapping style={styles.actions}>
            <LinkButton
              icon="plus"
              label="Add hours"
              aria-label={`Add hours on ${dayName}`}
              isLeading
              isDisabled={!nextRange}
              onPress={() => setRanges([...ranges, nextRange])}
            />
            <LinkButton
              icon="content-copy"
              label="Copy to…"
              aria-label={`Copy ${dayName} to other days`}
              isLeading
              onPress={copySheet.open}
            />
          </Row>
        </>
      )}
      {copySheet.isOpen && (
        <CopyHoursSheet
          sourceWeekday={weekday}
          onCopy={weekdays => onChange(replaceDayRanges(rules, weekdays, ranges))}
          onClose={copySheet.close}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 0},
  ranges: {gap: SPACING.sm},
  times: {flex: 1},
  actions: {justifyContent: 'space-between', paddingVertical: SPACING.xs},
});

export default WorkDayCard;
