import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminders } from './services';

const CHANNEL = 'deadlines';

export const localReminders: Reminders = {
  async askPermission() {
    // Android asks its question only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Deadline reminders',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async schedule(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { at, ...content } of reminders) {
      await Notifications.scheduleNotificationAsync({
        // Scheduling the same identifier again replaces it, so overlapping calls leave no doubles.
        identifier: content.title,
        content,
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      });
    }
  },
};
