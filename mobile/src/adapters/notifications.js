import notifee, {AndroidImportance, AuthorizationStatus, EventType} from '@notifee/react-native';

import {LIGHT_COLORS} from '../theme/colors';

const ANDROID_CHANNEL = {id: 'appointments', name: 'Appointments', importance: AndroidImportance.HIGH};

export const createNotifications = () => {
  let pressListener = null;
  // The press that launches the app arrives before a screen has subscribed.
  let pendingNotificationId = null;

  const deliverPendingPress = () => {
    if (pressListener && pendingNotificationId) {
      pressListener(pendingNotificationId);
      pendingNotificationId = null;
    }
  };
  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      pendingNotificationId = detail.notification?.id;
      deliverPendingPress();
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async showNotification({id, title, body}) {
      const channelId = await notifee.createChannel(ANDROID_CHANNEL);
      const android = {
        channelId,
        smallIcon: 'ic_notification',
        color: LIGHT_COLORS.brand,
        pressAction: {id: 'default'},
      };
      await notifee.displayNotification({id, title, body, android});
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      deliverPendingPress();
      return () => {
        pressListener = null;
      };
    },
  };
};
