import type { Unsubscribe } from '../../Signal';

/** `path` is the screen that it opens. */
export type Reminder = { at: number; title: string; body: string; path: string };

type ReminderListeners = {
  onOpen(path: string): void;
  /** Reminders that are due and that the system does not show, as in a browser. */
  onDue(reminders: Reminder[]): void;
};

export type DeviceReminders = {
  /** Schedules these in place of all others. `kind` is what the system's settings call them. */
  replaceAll(reminders: Reminder[], kind: string): Promise<void>;
  /** Removes those that are scheduled and those that the system still shows. */
  clear(): Promise<void>;
  listen(listeners: ReminderListeners): Unsubscribe;
};
