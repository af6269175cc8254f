import type { OccurrenceName } from '@/types/calendar';

/** Where the app shows an event, or edits or copies it. Mail and reminders link here too. */
export const eventPath = ({ id, originalStart }: OccurrenceName, page: '' | '/edit' | '/duplicate' = '') =>
  `/calendar/event/${id}${page}${originalStart ? `?at=${encodeURIComponent(originalStart)}` : ''}` as const;
