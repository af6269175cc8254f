import * as Notifications from 'expo-notifications';
import { takingTurns } from '@/domain/turns';
import type { DeviceReminders, Reminder } from './DeviceReminders';

const CHANNEL = 'reminders';

async function schedule(reminders: Reminder[], kind: string) {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: kind,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { at, title, body, path } of reminders.filter(({ at }) => at > Date.now())) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { reminderPath: path } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    }).catch((error: unknown) => {
      // iOS refuses a time that has passed meanwhile, which must not cost the later ones.
      if (at > Date.now()) throw error;
    });
  }
}

async function removeAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

// One after the other, or two renewals would both leave their reminders behind.
const inTurn = takingTurns(1);

/** The system holds them, so they fire with the app closed and with no network. */
export const realReminders: DeviceReminders = {
  replaceAll: (reminders, kind) => inTurn(() => schedule(reminders, kind)),
  clear: () => inTurn(removeAll),

  listen({ onOpen }) {
    function open(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.reminderPath;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      onOpen(path);
    }
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
