import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from '../../../components/AppIcon';
import AppointmentStatusPill from '../../../components/AppointmentStatusPill';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import {useSession} from '../../../src/hooks/useSession';
import {RADIUS, SPACING} from '../../../src/theme/scales';
import {APPOINTMENT_STATUSES} from '../../../src/utils/appointmentStatuses';
import {formatClockTime} from '../../../src/utils/dateFormats';
import {formatCompactAmount} from '../../../src/utils/money';
import {joinDetails} from '../../../src/utils/text';
import {useCalendarActions} from '../calendarActionsContext';
import {isCancelled} from '../schedules/daySchedules';
import {describeAppointment, listMarkers} from '../schedules/labels';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;
const MAX_SIDE_BY_SIDE_NAME_LENGTH = 24;
const PAYMENT_STATE_LABELS = {deposit_paid: 'Deposit paid', paid: 'Paid', refunded: 'Refunded'};
const ARRIVED_STATUSES = ['checked_in', 'completed'];

const describePayment = ({status, balanceCents, paymentState}, business) =>
  ARRIVED_STATUSES.includes(status) && balanceCents > 0
    ? `${formatCompactAmount(balanceCents, business)} due`
    : PAYMENT_STATE_LABELS[paymentState];

/** `member` is given when the list has several members' appointments. */
const AppointmentListItem = ({appointment, member}) => {
  const {colors} = useTheme();
  const {business} = useSession();
  const {openAppointment} = useCalendarActions();
  const isStacked =
    useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE ||
    appointment.clientName.length > MAX_SIDE_BY_SIDE_NAME_LENGTH;
  const tone = appointment.isPendingSync ? 'warning' : APPOINTMENT_STATUSES[appointment.status].tone;
  // The status pill already shows a pending sync.
  const markers = listMarkers(appointment).filter(marker => marker.field !== 'isPendingSync');
  const paymentText = describePayment(appointment, business);

  return (
    <Touchable
      aria-label={joinDetails(describeAppointment(appointment, business.timeZone), paymentText)}
      onPress={() => openAppointment(appointment)}>
      <Card style={[styles.card, isStacked ? styles.stacked : styles.sideBySide]}>
        <View style={[styles.accent, {backgroundColor: colors[tone]}]} />
        <View style={styles.time}>
          <AppText variant="labelLarge" isBold isTabular>
            {formatClockTime(appointment.startsAt, business.timeZone)}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceMuted">
            {appointment.durationMin} min
          </AppText>
          {member && (
            <Row gap="xs">
              <View style={[styles.memberDot, {backgroundColor: member.color}]} />
              <AppText
                variant="bodySmall"
                color="onSurfaceVariant"
                numberOfLines={1}
                style={!isStacked && styles.memberName}>
                {member.shortName}
              </AppText>
            </Row>
          )}
        </View>
        <View style={!isStacked && styles.details}>
          <Row gap="xs">
            <AppText
              variant="titleMedium"
              color={isCancelled(appointment) ? 'onSurfaceMuted' : 'onSurface'}
              numberOfLines={2}
              style={[styles.name, isCancelled(appointment) && styles.struck]}>
              {appointment.clientName}
            </AppText>
            {markers.map(marker => (
              <AppIcon key={marker.icon} name={marker.icon} size={15} color={marker.tone} />
            ))}
          </Row>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {joinDetails(appointment.serviceName, paymentText)}
          </AppText>
        </View>
        <AppointmentStatusPill appointment={appointment} />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {overflow: 'hidden', paddingVertical: SPACING.lg, paddingLeft: SPACING.page, paddingRight: SPACING.md},
  sideBySide: {flexDirection: 'row', alignItems: 'center'},
  stacked: {alignItems: 'flex-start'},
  accent: {position: 'absolute', top: 0, bottom: 0, left: 0, width: 4},
  time: {minWidth: 66},
  memberDot: {width: 8, height: 8, borderRadius: RADIUS.full},
  memberName: {maxWidth: 54},
  details: {flex: 1},
  name: {flexShrink: 1, minWidth: 0},
  struck: {textDecorationLine: 'line-through'},
});

export default memo(AppointmentListItem);
