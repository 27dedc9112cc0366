import {useNavigation} from '@react-navigation/native';

import CountBadge from '../../components/CountBadge';
import IconButton from '../../components/IconButton';
import {useListNotificationsQuery} from '../../src/api/generated/endpoints';

const ActivityButton = () => {
  const navigation = useNavigation();
  const {data: page} = useListNotificationsQuery({});
  const unreadCount = page?.items.filter(notification => !notification.readAt).length;

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount ? `Activity, ${unreadCount} unread` : 'Activity'}
      onPress={() => navigation.navigate('Activity')}>
      <CountBadge count={unreadCount} />
    </IconButton>
  );
};

export default ActivityButton;
