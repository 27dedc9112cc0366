import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useRef} from 'react';

import {useAdapters} from '../../src/adapters/adaptersContext';
import {useGetSupportStatusQuery, useListNotificationsQuery} from '../../src/api/generated/endpoints';
import {useOpenDetail} from '../../src/hooks/useOpenDetail';

const MAX_SEPARATE_NOTIFICATIONS = 3;
const SUPPORT_NOTIFICATION = {id: 'support', title: 'Effleur support', body: 'You have a new reply.'};

/** Calls `onChange(value, previousValue)` for each change after the first defined `value`. */
const useValueChange = (value, onChange) => {
  const previousValueRef = useRef(value);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const previousValue = previousValueRef.current;
    previousValueRef.current = value;
    if (value !== undefined && previousValue !== undefined) {
      handleChange(value, previousValue);
    }
  }, [value]);
};

const listArrivals = (notifications, previousNotifications) => {
  const knownIds = new Set(previousNotifications.map(({id}) => id));
  const arrivals = notifications.filter(({id, readAt}) => !readAt && !knownIds.has(id));
  return arrivals.length > MAX_SEPARATE_NOTIFICATIONS
    ? [{id: 'summary', title: `${arrivals.length} calendar updates`, body: 'Open Activity to see what changed.'}]
    : arrivals.map(({id, title, body}) => ({id, title, body}));
};

/** Shows new activity and support replies as system notifications, and opens their screen on a press. */
const NotificationPresenter = () => {
  const adapter = useAdapters().notifications;
  const navigationContainer = useContext(NavigationContainerRefContext);
  const openDetail = useOpenDetail();

  // The badges show the same news, so a notification that the system refuses needs no handling.
  const showNotifications = notifications =>
    Promise.allSettled(notifications.map(item => adapter.showNotification(item)));

  useValueChange(useListNotificationsQuery({}).data?.items, (items, previousItems) =>
    showNotifications(listArrivals(items, previousItems)),
  );

  useValueChange(useGetSupportStatusQuery().data?.unreadCount, (unreadCount, previousCount) => {
    if (unreadCount > previousCount && navigationContainer.getCurrentRoute()?.name !== 'Support') {
      showNotifications([SUPPORT_NOTIFICATION]);
    }
  });

  const handlePress = useEffectEvent(id => openDetail(id === SUPPORT_NOTIFICATION.id ? 'Support' : 'Activity'));
  useEffect(() => adapter.subscribeToPresses(id => handlePress(id)), [adapter]);

  return null;
};

export default NotificationPresenter;
