import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import AppointmentStatusPill from '../../../components/AppointmentStatusPill';
import AppText from '../../../components/AppText';
import InitialsAvatar from '../../../components/InitialsAvatar';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import {useSession} from '../../../src/hooks/useSession';
import {SIZE, SPACING} from '../../../src/theme/scales';
import {formatShortDate} from '../../../src/utils/dateFormats';
import {formatCount, joinDetails} from '../../../src/utils/text';

const formatVisitHistory = ({visitCount, lastVisitAt, noShowCount}, timeZone) =>
  joinDetails(
    visitCount > 0 ? formatCount(visitCount, 'visit') : 'New client',
    lastVisitAt && `Last on ${formatShortDate(lastVisitAt, timeZone)}`,
    noShowCount > 0 && formatCount(noShowCount, 'no-show'),
  );

/** `client` is undefined while it loads or when it is unavailable. The name then comes from `appointment` alone. */
const ClientHeader = ({appointment, client}) => {
  const navigation = useNavigation();
  const {timeZone} = useSession().business;
  const {clientId, clientName} = appointment;

  return (
    <Row>
      <Touchable
        accessibilityHint="Opens the client’s record"
        onPress={() => navigation.navigate('ClientDetail', {clientId})}
        style={styles.client}>
        <InitialsAvatar name={clientName} size={SIZE.row} />
        <View style={styles.text}>
          <AppText variant="headlineSmall">{clientName}</AppText>
          {client && (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {formatVisitHistory(client, timeZone)}
            </AppText>
          )}
        </View>
      </Touchable>
      <AppointmentStatusPill appointment={appointment} />
    </Row>
  );
};

const styles = StyleSheet.create({
  client: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  text: {flex: 1},
});

export default ClientHeader;
