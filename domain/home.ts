import { MINUTE } from '@/constants/time';
import type { Occurrence } from '@/types/calendar';
import { AGENDA_DAYS, type Agenda } from '@/types/home';
import { daysTouched, instantsOf, shiftDay, type Day } from './calendar/days';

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

/** What awaits an answer most: the help requests, those with no helper first, or else the invitations. */
export function openRequests({ invitations }: Agenda, now: number) {
  const open = invitations.filter((invitation) => !isOver(invitation, now));
  const callsForHelp = open
    .filter(({ supportRequested }) => supportRequested)
    .sort((one, other) => Math.sign(one.helperIds.length) - Math.sign(other.helperIds.length));
  return callsForHelp.length > 0 ? callsForHelp : open;
}

export const nextEvent = ({ occurrences }: Agenda, now: number) =>
  occurrences.find((occurrence) => instantsOf(occurrence).from > now - LATE_MS && !isOver(occurrence, now));
