import type { Occurrence, OccurrenceName } from '@/types/calendar';

/** An event that does not repeat goes by its id alone, which stays the same when it is moved. */
export const nameOf = ({ id, originalStart, repeats }: OccurrenceName & { repeats?: boolean }): OccurrenceName => ({
  id,
  originalStart: repeats === false ? undefined : originalStart,
});

/** Tells an occurrence from every other in a list. */
export const keyOf = ({ id, originalStart }: OccurrenceName) => `${id} ${originalStart}`;

/** Where the app shows an event, or edits or copies it. Mail and reminders link here too. */
export function eventPath(occurrence: Parameters<typeof nameOf>[0], page: '' | '/edit' | '/duplicate' = '') {
  const { id, originalStart } = nameOf(occurrence);
  return `/calendar/event/${id}${page}${originalStart ? `?at=${encodeURIComponent(originalStart)}` : ''}`;
}

/** The parameters that `eventPath` leads to. */
export type EventAddress = { eventId?: string; at?: string };

export const isAddressed = ({ id, repeats, originalStart }: Occurrence, { eventId, at }: EventAddress) =>
  id === eventId && (!repeats || originalStart === at);
