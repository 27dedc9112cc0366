import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {isOverlapping, parseInterval} from './schedules/intervals';
import Banner from '../../components/Banner';
import {SPACING} from '../../src/theme/scales';
import {getFirstName} from '../../src/utils/text';

/** Returns the text and the Reassignment parameters for the first absence that still has upcoming appointments. */
const findUncoveredAbsence = ({appointments, timeOff}, nowMs) => {
  const flagged = appointments.find(appointment => appointment.needsReassignment);
  if (flagged) {
    return {text: `Reassign ${getFirstName(flagged.memberName)}’s appointments`, params: {memberId: flagged.memberId}};
  }
  const upcomingAppointments = appointments.filter(
    ({status, endsAt}) => status === 'booked' && Date.parse(endsAt) > nowMs,
  );
  for (const {memberId, closureId, startsAt, endsAt} of timeOff) {
    const interval = parseInterval({startsAt, endsAt});
    const affected = upcomingAppointments.find(
      appointment => appointment.memberId === memberId && isOverlapping(parseInterval(appointment), interval),
    );
    if (affected) {
      return closureId
        ? {text: 'Clients are booked while you’re closed', params: {startsAt, endsAt}}
        : {
            text: `${getFirstName(affected.memberName)} is booked during time off`,
            params: {memberId, startsAt, endsAt},
          };
    }
  }
  return null;
};

const ReassignmentBanner = ({week, nowMs}) => {
  const navigation = useNavigation();
  const absence = findUncoveredAbsence(week, nowMs);
  if (!absence) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        icon="account-alert"
        title={absence.text}
        onPress={() => navigation.navigate('Reassignment', absence.params)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {paddingHorizontal: SPACING.page, paddingVertical: SPACING.sm},
});

export default memo(ReassignmentBanner);
