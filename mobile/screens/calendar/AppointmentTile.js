import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {useCalendarActions} from './calendarActionsContext';
import {useGridPress} from './grid/useGridPress';
import GridText from './GridText';
import {isCancelled} from './schedules/daySchedules';
import {describeAppointment, formatShortStart, listMarkers} from './schedules/labels';
import AppIcon from '../../components/AppIcon';
import Touchable from '../../components/Touchable';
import {useSession} from '../../src/hooks/useSession';
import {getContainerColor} from '../../src/theme/colors';
import {RADIUS, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import {APPOINTMENT_STATUSES} from '../../src/utils/appointmentStatuses';
import {mapValues} from '../../src/utils/objects';
import {getFirstName} from '../../src/utils/text';

const ICON_SIZES = {full: 13, compact: 11};
const ICON_GAP = 1;

const TileIcons = memo(
  ({icons, size, style}) => (
    <View style={style}>
      {icons.map(({icon, tone}) => (
        <AppIcon key={icon} name={icon} size={size} color={tone} />
      ))}
    </View>
  ),
  (previousProps, props) => shallowEqual(previousProps.icons, props.icons),
);

// Most appointments are booked, so a narrow tile leaves that icon out and the exceptions stand out.
const listCompactIcons = (appointment, status) =>
  appointment.status === 'booked' ? listMarkers(appointment) : [status, ...listMarkers(appointment)];

const FullContent = ({appointment, startText, status, lineCount}) => {
  const icons = [...listMarkers(appointment), status];
  const besideIcons = {marginRight: icons.length * (ICON_SIZES.full + ICON_GAP)};
  return (
    <>
      {lineCount > 1 && (
        <GridText variant="labelSmall" color={status.tone} isBold isTabular style={besideIcons}>
          {startText}
        </GridText>
      )}
      <GridText
        variant="bodySmall"
        isBold
        style={[lineCount === 1 && besideIcons, isCancelled(appointment) && styles.struck]}>
        {appointment.clientName}
      </GridText>
      {lineCount > 2 && (
        <GridText variant="labelSmall" color="onSurfaceVariant" style={styles.regular}>
          {appointment.serviceName}
        </GridText>
      )}
      <TileIcons icons={icons} size={ICON_SIZES.full} style={[styles.icons, styles.corner]} />
    </>
  );
};

const CompactContent = ({appointment, startText, status, lineCount}) => {
  const icons = listCompactIcons(appointment, status);
  return (
    <>
      <GridText variant="labelSmall" isBold style={[styles.condensed, isCancelled(appointment) && styles.struck]}>
        {getFirstName(appointment.clientName)}
      </GridText>
      {lineCount > 1 && (
        <GridText variant="labelSmall" color={status.tone} style={[styles.condensed, styles.regular]}>
          {startText}
        </GridText>
      )}
      {lineCount > 2 && icons.length > 0 && <TileIcons icons={icons} size={ICON_SIZES.compact} style={styles.icons} />}
    </>
  );
};

/** An appointment in the day and week views, with up to `lineCount` lines. `isCompact` suits a narrow column. */
const AppointmentTile = ({appointment, isCompact, lineCount = 3, style}) => {
  const statusStyles = useThemedStyles(createStatusStyles);
  const {timeZone} = useSession().business;
  const {openAppointment} = useCalendarActions();
  const pressProps = useGridPress(appointment.id, () => openAppointment(appointment));
  const status = APPOINTMENT_STATUSES[appointment.status];
  const Content = isCompact ? CompactContent : FullContent;

  return (
    <Touchable
      aria-label={describeAppointment(appointment, timeZone)}
      style={[styles.tile, isCompact && styles.compactTile, statusStyles[appointment.status], style]}
      {...pressProps}>
      <Content
        appointment={appointment}
        startText={formatShortStart(appointment, timeZone)}
        status={status}
        lineCount={lineCount}
      />
    </Touchable>
  );
};

const createStatusStyles = colors =>
  StyleSheet.create(
    mapValues(APPOINTMENT_STATUSES, ({tone}) => ({
      borderColor: colors[tone],
      backgroundColor: getContainerColor(colors, tone),
    })),
  );

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingTop: SPACING.xxs + 1,
    paddingLeft: SPACING.xs + 1,
    paddingRight: SPACING.xs,
    borderLeftWidth: 3,
    borderRadius: RADIUS.small,
  },
  compactTile: {
    overflow: 'hidden',
    paddingTop: SPACING.xxs,
    paddingLeft: SPACING.xxs,
    paddingRight: 0,
    borderRadius: RADIUS.small - 2,
  },
  icons: {flexDirection: 'row', gap: ICON_GAP},
  corner: {position: 'absolute', top: SPACING.xs, right: SPACING.xs},
  regular: {fontWeight: '400'},
  condensed: {letterSpacing: -0.2},
  struck: {textDecorationLine: 'line-through'},
});

export default memo(AppointmentTile);
