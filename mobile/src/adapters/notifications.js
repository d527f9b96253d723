import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { backgroundTask } from './backgroundTask';

const CHANNEL_ID = 'diary';

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** @returns {'granted' | 'denied' | 'undetermined'} 'denied' means that asking shows no prompt. */
function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Does nothing on iOS. Android 13 shows its permission prompt only once a channel exists. */
function createChannel(name) {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

export const notifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission(channelName) {
    await createChannel(channelName);
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  /** Sets the phone up to show notifications, also while the app is closed. */
  async startDelivery(channelName) {
    await createChannel(channelName);
    await backgroundTask.register();
  },

  stopDelivery: () => backgroundTask.unregister(),

  /** Showing the same `id` again replaces the notification. */
  showNotification: ({ id, title, body, childId }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { childId } },
      trigger: { channelId: CHANNEL_ID },
    }),

  /** Removes the shown notifications of every child that is not in `keptChildIds`. */
  async dismissNotifications(keptChildIds) {
    const presented = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(
      presented
        .filter(({ request }) => !keptChildIds.includes(request.content.data?.childId))
        .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  },

  /**
   * Calls `onTap(childId)` for each tap, beginning with the one that launched the app.
   * @returns {() => void} Ends the subscription.
   */
  subscribeToTaps(onTap) {
    const handleResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data?.childId);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
