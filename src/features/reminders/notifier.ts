import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from './plan';
import type { Notifier } from './types';

const CHANNEL = 'check-ins';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Check-in reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function requestFor({ id, boardId, firesAt }: Reminder): Notifications.NotificationRequestInput {
  return {
    identifier: id,
    content: {
      // A lock screen is public, so this names no board.
      title: 'Time to check in',
      body: 'One of your decisions is due. How did it turn out?',
      sound: true,
      // iOS reads a date trigger back as an interval, so the instant travels here too.
      data: { boardId, firesAt },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: firesAt,
      channelId: CHANNEL,
    },
  };
}

// Without a handler, a reminder that fires while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier | undefined = {
  async permission() {
    // Not `status`, which on Android 13 reads "denied" before anyone has been asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },

  async askPermission() {
    // Android shows its prompt only once a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return new Map(requests.map(({ identifier, content }) => [identifier, content.data?.firesAt]));
  },

  async schedule(reminders) {
    await createChannel();
    for (const reminder of reminders) {
      await Notifications.scheduleNotificationAsync(requestFor(reminder));
    }
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async delivered() {
    const shown = await Notifications.getPresentedNotificationsAsync();
    return shown.map(({ request }) => request.identifier);
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  onTap(listener) {
    const handle = (response: Notifications.NotificationResponse | null): void => {
      const boardId = response?.notification.request.content.data?.boardId;
      if (typeof boardId !== 'string') return;
      // Or the next listener would open it again.
      Notifications.clearLastNotificationResponse();
      listener(boardId);
    };
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
