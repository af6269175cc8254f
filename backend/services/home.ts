import { DAY } from '@/constants/time';
import type { Occurrence } from '@/types/calendar';
import { AGENDA_DAYS, type Agenda, type AgendaRequest } from '@/types/home';
import { listOpenInvitations } from './calendar/answers';
import { readableCalendars, waysToSee } from './calendar/gate';
import { readOccurrences, toOccurrence } from './calendar/occurrences';
import { ianaClock } from './calendar/time/clocks';
import { countOtherMembers } from './company/gate';
import type { Actor, ServiceContext } from './context';

/** All that the actor can read and has not declined. */
async function readDays({ db }: ServiceContext, actor: Actor, { firstDay, timeZone }: AgendaRequest) {
  const calendars = await readableCalendars(db, actor);
  const own = calendars.filter(({ scope, ownerId }) => scope === 'company' || ownerId === actor.id);
  const midnightAfter = (days: number) => ianaClock(timeZone).toInstant(Date.parse(firstDay) + days * DAY);
  const window = { from: midnightAfter(0), to: midnightAfter(AGENDA_DAYS), timeZone };
  const rows = await readOccurrences(db, waysToSee(calendars, actor), window);
  const isOwn = ({ calendarId, answer }: Occurrence) => answer !== null || own.some(({ id }) => id === calendarId);
  return rows
    .map((row) => toOccurrence(row, actor.id))
    .filter(({ answer }) => answer !== 'declined')
    .map((occurrence) => ({ ...occurrence, isOwn: isOwn(occurrence) }));
}

export async function readAgenda(context: ServiceContext, actor: Actor, request: AgendaRequest): Promise<Agenda> {
  const [occurrences, invitations, colleagues] = await Promise.all([
    readDays(context, actor, request),
    listOpenInvitations(context, actor),
    countOtherMembers(context.db, actor),
  ]);
  return {
    firstDay: request.firstDay,
    occurrences,
    invitations,
    hasColleagues: colleagues > 0,
    serverHasWeather: context.settings.WEATHER_URL !== undefined,
  };
}
