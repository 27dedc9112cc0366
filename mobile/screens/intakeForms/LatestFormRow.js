import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import {useSession} from '../../src/hooks/useSession';
import {formatShortDate} from '../../src/utils/dateFormats';

/** `client` has submitted a form. */
const LatestFormRow = ({client}) => {
  const navigation = useNavigation();
  const {timeZone} = useSession().business;
  return (
    <ListRow
      icon="clipboard-text-outline"
      title="Health form"
      subtitle={`Signed on ${formatShortDate(client.intakeSubmittedAt, timeZone)}`}
      onPress={() => navigation.navigate('IntakeForm', {clientId: client.id})}
    />
  );
};

export default LatestFormRow;
