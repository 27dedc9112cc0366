import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import ChoiceChip from '../../components/ChoiceChip';
import Columns from '../../components/Columns';
import SectionHeading from '../../components/SectionHeading';
import {useCheckSlotQuery} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import {formatCalendarDate, formatClockTime} from '../../src/utils/dateFormats';
import {addDays, getCurrentInstant, getLocalDate, getMinuteOfDay, resolveLocalTime} from '../../src/utils/dates';

const WEEK_COUNTS = [2, 3, 4];
const ABSENCE_KINDS = ['time_off', 'outside_hours'];

const describeConflict = ({kind, label}, clientName) => {
  if (ABSENCE_KINDS.includes(kind)) {
    return 'Not working';
  }
  return label === clientName ? 'Already booked' : 'Taken';
};

const NextVisitChip = ({appointment, weekCount, selectedStart, onChange}) => {
  const {timeZone} = useSession().business;
  const styles = useThemedStyles(createStyles);
  const {memberId, serviceId, durationMin, clientName} = appointment;
  const localDate = addDays(getLocalDate(appointment.startsAt, timeZone), weekCount * 7);
  const startsAt = resolveLocalTime(localDate, getMinuteOfDay(appointment.startsAt, timeZone), timeZone);
  const slotQuery = useCheckSlotQuery({memberId, serviceId, durationMin, startsAt}, {refetchOnMountOrArgChange: true});
  const conflict = slotQuery.currentData?.conflicts[0];
  const isUnavailable = slotQuery.isError || startsAt < getCurrentInstant();
  const blockingText = isUnavailable ? 'Unavailable' : conflict && describeConflict(conflict, clientName);
  const isSelected = startsAt === selectedStart;

  return (
    <ChoiceChip
      label={`${weekCount} weeks`}
      caption={blockingText ?? formatCalendarDate(localDate, 'MMM D')}
      isSelected={isSelected}
      // Unlike isDisabled, this does not dim the chip, whose caption gives the reason.
      disabled={!isSelected && (!slotQuery.currentData || Boolean(blockingText))}
      style={blockingText && styles.blocked}
      onPress={() => onChange(isSelected ? null : startsAt)}
    />
  );
};

/** Offers the same local time some weeks after `appointment`. Pressing the selected option clears it. */
const NextVisitField = ({control, appointment}) => {
  const {timeZone} = useSession().business;
  const {field} = useController({control, name: 'nextStartsAt'});
  const weekday = formatCalendarDate(getLocalDate(appointment.startsAt, timeZone), 'dddd');

  return (
    <>
      <SectionHeading title={`Book next visit, ${weekday} ${formatClockTime(appointment.startsAt, timeZone)}`} />
      <Columns role="radiogroup" aria-label="Next visit">
        {WEEK_COUNTS.map(weekCount => (
          <NextVisitChip
            key={weekCount}
            appointment={appointment}
            weekCount={weekCount}
            selectedStart={field.value}
            onChange={field.onChange}
          />
        ))}
      </Columns>
    </>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    blocked: {borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant},
  });

export default NextVisitField;
