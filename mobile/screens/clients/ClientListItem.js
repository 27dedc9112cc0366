import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import {formatContactDetails} from './clientText';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import {useSession} from '../../src/hooks/useSession';
import {SIZE} from '../../src/theme/scales';
import {formatRelativeDateTime, formatShortDate} from '../../src/utils/dateFormats';
import {formatCompactAmount} from '../../src/utils/money';

const formatSubtitle = (client, {timeZone, countryCode}) => {
  if (client.deletedAt) {
    return `Deleted ${formatShortDate(client.deletedAt, timeZone)}`;
  }
  if (client.nextVisitAt) {
    return formatRelativeDateTime(client.nextVisitAt, timeZone);
  }
  if (client.lastVisitAt) {
    return `Last visit ${formatShortDate(client.lastVisitAt, timeZone)}`;
  }
  return formatContactDetails(client, countryCode) || 'No visits yet';
};

const ClientPill = ({client, business}) => {
  if (client.isPendingSync) {
    return <Pill label="Waiting to sync" tone="warning" />;
  }
  if (client.dueCents > 0) {
    return <Pill label={`${formatCompactAmount(client.dueCents, business)} due`} tone="warning" />;
  }
  return client.visitCount === 0 && client.nextVisitAt ? <Pill label="New" tone="info" /> : null;
};

const ClientListItem = ({client}) => {
  const navigation = useNavigation();
  const {business} = useSession();
  return (
    <ListRow
      leading={<InitialsAvatar name={client.fullName} size={SIZE.touchTarget} />}
      title={client.fullName}
      subtitle={formatSubtitle(client, business)}
      trailing={<ClientPill client={client} business={business} />}
      hasChevron={!client.dueCents}
      onPress={() => navigation.navigate('ClientDetail', {clientId: client.id})}
    />
  );
};

export default memo(ClientListItem);
