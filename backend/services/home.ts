import { DAY } from '@/constants/time';
import { AGENDA_DAYS, type Agenda, type AgendaRequest } from '@/types/home';
import { listOpenInvitations } from './calendar/answers';
import { visibleCalendars, waysToSee } from './calendar/gate';
import { readOccurrences, toOccurrence } from './calendar/occurrences';
import { ianaClock } from './calendar/time/clocks';
import type { Actor, ServiceContext } from './context';

/** The actor's calendars, the company's and invitations not declined. What colleagues only share is not their day. */
async function readOwnDays({ db }: ServiceContext, actor: Actor, { firstDay, timeZone }: AgendaRequest) {
  const calendars = await visibleCalendars(db, actor);
  const own = calendars.filter(({ scope, ownerId }) => scope === 'company' || ownerId === actor.id);
  const midnightAfter = (days: number) => ianaClock(timeZone).toInstant(Date.parse(firstDay) + days * DAY);
  const window = { from: midnightAfter(0), to: midnightAfter(AGENDA_DAYS), timeZone };
  const rows = await readOccurrences(db, waysToSee(own, actor), window);
  return rows.map((row) => toOccurrence(row, actor.id)).filter(({ answer }) => answer !== 'declined');
}

export async function readAgenda(context: ServiceContext, actor: Actor, request: AgendaRequest): Promise<Agenda> {
  const [occurrences, invitations] = await Promise.all([
    readOwnDays(context, actor, request),
    listOpenInvitations(context, actor),
  ]);
  return { firstDay: request.firstDay, occurrences, invitations };
}
