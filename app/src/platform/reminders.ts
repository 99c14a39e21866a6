import { limitAsync } from 'es-toolkit/promise';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder, Reminders } from './services';

const CHANNEL_ID = 'deadlines';

// Without a handler, a notification that fires while the app is in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { at, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export const localReminders: Reminders = {
  async askPermission() {
    // Android shows the permission prompt only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Deadline reminders',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  // Run concurrently, an older call would keep scheduling after a newer one had cancelled all.
  schedule: limitAsync(replaceReminders, 1),
};
