import {StyleSheet} from 'react-native';

import {formatRange, listDayRules, WEEKDAY_NAMES, WEEKDAYS} from './workHours';
import AppText from '../../components/AppText';
import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import {SPACING} from '../../src/theme/scales';

const DayRow = ({weekday, ranges}) => (
  <Row accessible style={styles.day}>
    <AppText variant="titleSmall">{WEEKDAY_NAMES[weekday]}</AppText>
    <AppText color={ranges.length > 0 ? 'onSurface' : 'onSurfaceMuted'} isTabular style={styles.hours}>
      {ranges.map(formatRange).join('\n') || 'Day off'}
    </AppText>
  </Row>
);

const WeeklyHoursCard = ({rules, onEdit}) =>
  rules.length === 0 ? (
    <RowGroup>
      <ListRow
        icon="clock-alert-outline"
        tone="warning"
        title="Set weekly hours"
        subtitle="Clients can’t book online until there are hours."
        onPress={onEdit}
      />
    </RowGroup>
  ) : (
    <RowGroup>
      {WEEKDAYS.map(weekday => (
        <DayRow key={weekday} weekday={weekday} ranges={listDayRules(rules, weekday)} />
      ))}
      <LinkButton icon="pencil-outline" label="Edit hours" onPress={onEdit} />
    </RowGroup>
  );

const styles = StyleSheet.create({
  day: {alignItems: 'flex-start', paddingVertical: SPACING.md},
  hours: {flex: 1, textAlign: 'right'},
});

export default WeeklyHoursCard;
