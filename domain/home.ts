import { MINUTE } from '@/constants/time';
import type { Occurrence } from '@/types/calendar';
import { AGENDA_DAYS, type Agenda, type AgendaEntry } from '@/types/home';
import { daysTouched, instantsOf, shiftDay, type Day } from './calendar/days';

const MOST_LISTED = 5;
/** An event still leads for this long after it began, for whoever is running late. */
const LATE_MS = 10 * MINUTE;

export const isOver = (occurrence: Occurrence, now: number) => instantsOf(occurrence).to < now;

/** All-day events, then current and coming ones, then those that are over. Undefined for a day beyond the agenda. */
export function eventsOn(day: Day, { firstDay, occurrences }: Agenda, now: number) {
  if (day < firstDay || day >= shiftDay(firstDay, AGENDA_DAYS)) return undefined;
  const onDay = occurrences.filter((occurrence) => {
    const { first, last } = daysTouched(occurrence);
    return first <= day && day <= last;
  });
  const timed = onDay.filter(({ allDay }) => !allDay);
  return [
    ...onDay.filter(({ allDay }) => allDay),
    ...timed.filter((occurrence) => !isOver(occurrence, now)),
    ...timed.filter((occurrence) => isOver(occurrence, now)),
  ];
}

/** Those of a day's events that there is room for, in their order. What colleagues share gives way to one's own. */
export function mostPressing(events: AgendaEntry[], now: number) {
  const rankOf = (event: AgendaEntry) => (isOver(event, now) ? 2 : 0) + (event.isOwn ? 0 : 1);
  const chosen = [...events].sort((one, other) => rankOf(one) - rankOf(other)).slice(0, MOST_LISTED);
  return events.filter((event) => chosen.includes(event));
}

/** What awaits an answer most: the help requests, those with no helper first, or else the invitations. */
export function openRequests({ invitations }: Agenda, now: number) {
  const open = invitations.filter((invitation) => !isOver(invitation, now));
  const callsForHelp = open
    .filter(({ supportRequested }) => supportRequested)
    .sort((one, other) => Math.sign(one.helperIds.length) - Math.sign(other.helperIds.length));
  return callsForHelp.length > 0 ? callsForHelp : open;
}

export const nextEvent = ({ occurrences }: Agenda, now: number) =>
  occurrences.find((event) => event.isOwn && instantsOf(event).from > now - LATE_MS && !isOver(event, now));
