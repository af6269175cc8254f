import { SECOND } from '@/constants/time';
import type { DeviceReminders, Reminder } from './DeviceReminders';

// A timer set for the moment itself would be late by as long as the computer slept.
const CHECK_EVERY_MS = 5 * SECOND;

let waiting: Reminder[] = [];
const shown: Notification[] = [];

function showInSystem(reminders: Reminder[], onOpen: (path: string) => void) {
  if (window.Notification?.permission !== 'granted') return false;
  try {
    for (const { at, title, body, path } of reminders) {
      // The tag makes several tabs show one notification.
      const notification = new Notification(title, { body, tag: `${path} ${at}`, requireInteraction: true });
      shown.push(notification);
      notification.onclick = () => {
        window.focus();
        onOpen(path);
      };
    }
    return true;
  } catch {
    // Phones' browsers let only a service worker notify.
    return false;
  }
}

/** Works while a tab is open. A hidden tab that may not notify keeps what is due until it is looked at. */
export const realReminders: DeviceReminders = {
  async replaceAll(reminders) {
    const now = Date.now();
    waiting = [...waiting.filter(({ at }) => at <= now), ...reminders.filter(({ at }) => at > now)];
  },

  async clear() {
    waiting = [];
    for (const notification of shown.splice(0)) notification.close();
  },

  listen({ onOpen, onDue }) {
    const timer = setInterval(() => {
      const due = waiting.filter(({ at }) => at <= Date.now());
      if (due.length === 0) return;
      if (!document.hidden) onDue(due);
      if (showInSystem(due, onOpen) || !document.hidden) waiting = waiting.filter((each) => !due.includes(each));
    }, CHECK_EVERY_MS);
    return () => {
      clearInterval(timer);
      waiting = [];
    };
  },
};
