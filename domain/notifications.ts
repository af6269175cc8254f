import type { EventNews, NotificationSettings } from '@/types/notifications';

export function isQuiet({ quietHours }: NotificationSettings, now: Date | number) {
  if (!quietHours) return false;
  const { from, to, timeZone } = quietHours;
  const time = new Date(now).toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });
  return from < to ? time >= from && time < to : time >= from || time < to;
}

/** Changes and cancellations share a switch. */
export const alertKindOf = ({ kind }: Pick<EventNews, 'kind'>) =>
  kind === 'change' || kind === 'cancellation' ? 'eventChange' : kind;
