import notifee, {AndroidImportance, AuthorizationStatus, EventType} from '@notifee/react-native';

import {LIGHT_COLORS} from '../theme/colors';

const ANDROID_CHANNEL = {id: 'appointments', name: 'Appointments', importance: AndroidImportance.HIGH};

export const createNotifications = () => {
  const pressListeners = new Set();
  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      pressListeners.forEach(listener => listener(detail.notification?.id));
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
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
};
