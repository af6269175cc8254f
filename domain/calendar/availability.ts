import type { Calendar, EventTimes, Occurrence } from '@/types/calendar';
import { instantsOf } from './days';

/**
 * Whose time the viewer can see, their own and that of each colleague who shares a calendar, with what takes it up:
 * their calendars' events, and the visible ones that they have accepted.
 * The viewer also has their open invitations and the company's events.
 */
export function occurrencesByPerson(calendars: Calendar[], occurrences: Occurrence[], viewerId: string) {
  const owners = new Map(calendars.map(({ id, scope, ownerId }) => [id, scope === 'company' ? viewerId : ownerId]));
  const byPerson = new Map([viewerId, ...owners.values()].map((id): [string, Occurrence[]] => [id, []]));
  for (const occurrence of occurrences) {
    const { calendarId, acceptedIds, answer } = occurrence;
    for (const id of new Set([owners.get(calendarId), ...acceptedIds, answer === 'pending' && viewerId])) {
      if (id) byPerson.get(id)?.push(occurrence);
    }
  }
  return byPerson;
}

export function clashes(one: EventTimes, other: EventTimes) {
  const [first, second] = [instantsOf(one), instantsOf(other)];
  return first.from === second.from || (first.from < second.to && second.from < first.to);
}
