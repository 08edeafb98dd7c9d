import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import type { Push } from './push-ports';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;

export const push: Push = {
  channel: 'phone',
  isAvailable: projectId !== undefined,

  async isAllowed({ ask }) {
    return (await (ask ? Notifications.requestPermissionsAsync() : Notifications.getPermissionsAsync())).granted;
  },

  async subscribe({ name }) {
    await Notifications.setNotificationChannelAsync('alerts', {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
    return { channel: 'phone', address: (await Notifications.getExpoPushTokenAsync({ projectId })).data };
  },

  async unsubscribe() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onOpened(listener) {
    function open(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    // The tap that started the app came before anything listened.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
