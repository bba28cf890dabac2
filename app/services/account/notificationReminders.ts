import * as Notifications from 'expo-notifications';

import type { Reminders } from './reminders';

const REMINDER_ID = 'daily-reminder';

export function createNotificationReminders(): Reminders {
  return {
    async hasPermission() {
      return (await Notifications.getPermissionsAsync()).granted;
    },
    async requestPermission() {
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async scheduleReminder({ time, title, body }) {
      const [hour = 0, minute = 0] = time.split(':').map(Number);
      // Android lists the channel's name in the system settings; iOS ignores the call.
      await Notifications.setNotificationChannelAsync(REMINDER_ID, {
        name: title,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: REMINDER_ID,
          hour,
          minute,
        },
      });
    },

    cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
  };
}
