import {useNavigation} from '@react-navigation/native';

import {useSupportStatus} from './useSupportStatus';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import {formatCount} from '../../src/utils/text';

const SupportRow = () => {
  const navigation = useNavigation();
  const {unreadCount, isAgentOnline} = useSupportStatus();
  const unreadPill = unreadCount > 0 && (
    <Pill label={formatCount(unreadCount, 'new reply', 'new replies')} tone="info" />
  );

  return (
    <ListRow
      icon="chat-outline"
      title="Support"
      trailing={unreadPill || (isAgentOnline && <Pill label="Online" tone="success" />)}
      onPress={() => navigation.navigate('Support')}
    />
  );
};

export default SupportRow;
