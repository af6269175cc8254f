/** Lengths count code points after NFC. */
export const CALENDAR_LIMITS = {
  titleLength: 500,
  locationLength: 1000,
  notesLength: 50_000,
  invitees: 200,
  attachments: 20,
  calendarsPerPerson: 50,
  rangeDays: 400,
  occurrencesPerCall: 50_000,
  repeatInterval: 99,
  repeatCount: 10_000,
  scheduledReminders: 60,
} as const;

export const REMINDER_MINUTES = [0, 5, 10, 15, 30, 60, 120, 1440, 2880, 10_080] as const;
export type ReminderMinutes = (typeof REMINDER_MINUTES)[number] | null;

/** An all-day event has no time of its own, so its reminder counts back from this hour of its first day. */
export const ALL_DAY_REMINDER_HOUR = 9;
