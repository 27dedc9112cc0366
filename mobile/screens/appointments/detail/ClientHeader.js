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
  const {clientId, clientName, status, isPendingSync} = appointment;

  return (
    <Touchable
      accessibilityHint="Opens the client’s record"
      onPress={() => navigation.navigate('ClientDetail', {clientId})}
      style={styles.header}>
      <InitialsAvatar name={clientName} size={SIZE.row} />
      <View style={styles.text}>
        <Row gap="xs" isWrapping>
          <AppText variant="headlineSmall" style={styles.name}>
            {clientName}
          </AppText>
          <AppointmentStatusPill appointment={{status}} />
          {isPendingSync && <AppointmentStatusPill appointment={appointment} />}
        </Row>
        {client && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {formatVisitHistory(client, timeZone)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  text: {flex: 1, gap: SPACING.xxs},
  name: {flexGrow: 1, maxWidth: '100%'},
});

export default ClientHeader;
