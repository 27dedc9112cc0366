import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import InitialsAvatar from '../../components/InitialsAvatar';
import Row from '../../components/Row';
import {useSession} from '../../src/hooks/useSession';
import {SIZE} from '../../src/theme/scales';
import {formatShortDate} from '../../src/utils/dateFormats';
import {joinDetails} from '../../src/utils/text';

/** Names the client, date and service of `session`, which is an appointment or a note. `children` trail it. */
const SessionHeading = ({session, title, children}) => {
  const {timeZone} = useSession().business;
  return (
    <Row gap="lg" style={styles.heading}>
      {!title && <InitialsAvatar name={session.clientName} size={40} />}
      <View style={styles.text}>
        <AppText variant="titleMedium">{title ?? session.clientName}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {joinDetails(formatShortDate(session.startsAt, timeZone), session.serviceName)}
        </AppText>
      </View>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  heading: {minHeight: SIZE.touchTarget},
  text: {flex: 1},
});

export default SessionHeading;
