import * as Notifications from 'expo-notifications';
import type { Reminders } from './push-ports';

const CHANNEL = 'reminders';

const schedule: Reminders['replace'] = async (wanted, name) => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (wanted.length === 0) return;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name, importance: Notifications.AndroidImportance.HIGH });
  for (const { at, title, body } of wanted) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { path: '/' } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
};

let turn = Promise.resolve();

export const reminders: Reminders | null = {
  // One after another, or an earlier plan could add to a later one.
  replace(wanted, name) {
    turn = turn.then(() => schedule(wanted, name)).catch(console.warn);
    return turn;
  },
};
