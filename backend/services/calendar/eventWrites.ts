import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '@/backend/db/database';
import { awaitLock } from '@/backend/db/locks';
import { events } from '@/backend/db/schema/calendar';
import { MINUTE } from '@/constants/time';
import type { Calendar, EventChanges, EventFields, EventRemoval, EventTarget, NewEvent } from '@/types/calendar';
import { readPeople, requireReachable } from '../account/people';
import { recordCancellation } from '../cards/cancellations';
import { copyEventTies } from '../clients/ties';
import type { Actor, ServiceContext } from '../context';
import { eraseUnusedFiles } from '../files/erasing';
import { requireAttachment, type AttachmentRow } from '../files/gate';
import type { Allowance } from '../limiter';
import { publishEventNews } from '../notifications/eventNews';
import { badRequest, forbidden, Refusal } from '../refusal';
import { announceRows } from './announce';
import { describeEvent } from './eventViews';
import { requireCalendar, requireEditableEvent } from './gate';
import { mailNotices } from './mail/delivery';
import { recordChange } from './mail/history';
import { copyReminders } from './reminders';
import { editSeries, removeFromSeries, type Outcome } from './series/edit';
import { syncEventFiles } from './series/files';
import {
  BLANK_EVENT,
  inviteesOf,
  nextOccurrence,
  occurrenceAt,
  resolveTarget,
  rowsOf,
  type Series,
} from './series/series';
import { replaceRows } from './series/store';
import { toPeriod } from './time/periods';

export const EVENT_WRITES_PER_USER: Allowance = { name: 'event-writes', points: 600, perMs: MINUTE, inMemory: true };

type Stored = { outcome: Outcome; version: number; released: string[] };

function requireVersion({ event }: Series, version = event.version) {
  if (version !== event.version) throw new Refusal('CONFLICT', 'event_changed');
}

async function findByUid(tx: Database, calendarId: string, uid: string) {
  const isThatEvent = and(eq(events.calendarId, calendarId), eq(events.uid, uid), isNull(events.seriesId));
  return (await tx.select({ id: events.id }).from(events).where(isThatEvent)).at(0);
}

/** Writes an outcome under the next version. `series` is undefined for a new event. */
async function store(
  tx: Database,
  actor: Actor,
  series: Series | undefined,
  outcome: Outcome,
  offered?: AttachmentRow[],
): Promise<Stored> {
  const version = (series?.event.version ?? 0) + 1;
  const remaining = outcome.remaining.map((part) => ({ ...part, event: { ...part.event, version } }));
  const [before, after] = [rowsOf(series), remaining.flatMap(rowsOf)];
  const released = await syncEventFiles(tx, actor, { before, after, offered });
  await replaceRows(tx, before, after);
  if (series && after.length === 0) await recordCancellation(tx, series);
  return { outcome: { ...outcome, remaining }, version, released };
}

/** Tells screens and invitees of a change that has been committed. */
async function makeKnown(context: ServiceContext, actor: Actor, { outcome, version, released }: Stored) {
  await eraseUnusedFiles(context, released);
  await announceRows(context, [...outcome.was, ...outcome.remaining.flatMap(rowsOf)]);
  const notices = await recordChange(context, actor, outcome, version);
  await publishEventNews(context, actor, notices);
  return { unmailed: await mailNotices(context, actor, notices) };
}

async function requireColleagues(tx: Database, actor: Actor, inviteeIds: string[]) {
  const invitees = await readPeople(tx, inviteeIds);
  if (invitees.some(({ companyId }) => companyId !== actor.companyId)) throw forbidden('outsider_on_company_calendar');
}

type Edit = { series: Series; calendar: Calendar; isNew?: boolean; changes: Partial<EventFields> & EventTarget };

async function applyEdit(tx: Database, actor: Actor, { series, calendar, isNew, changes }: Edit) {
  const { row: target, scope } = resolveTarget(series, changes);
  await requireReachable(tx, actor, changes.inviteeIds?.filter((id) => !target.inviteeIds.includes(id)) ?? []);

  const offered: AttachmentRow[] = [];
  for (const id of changes.attachmentIds ?? []) offered.push(await requireAttachment(tx, actor, id));
  const fileIds = changes.attachmentIds && [...new Set(offered.map(({ fileId }) => fileId))];

  const edit = editSeries(series, target, scope, { ...changes, fileIds });
  if (calendar.scope === 'company') await requireColleagues(tx, actor, inviteesOf(edit.now));
  if (calendar.id !== series.event.calendarId && (await findByUid(tx, calendar.id, series.event.uid))) {
    throw badRequest('event_already_in_calendar');
  }

  const stored = await store(tx, actor, isNew ? undefined : series, isNew ? { ...edit, was: [] } : edit, offered);
  const edited = stored.outcome.remaining.at(-1);
  const row = edited && (occurrenceAt(edited, edit.originalStart) ?? nextOccurrence(edited));
  if (!row) throw badRequest('repeats_never');
  if (edit.head) {
    await copyReminders(tx, series.event.id, edited.event.id);
    await copyEventTies(tx, series.event.id, edited.event.id);
  }
  return { ...stored, event: await describeEvent(tx, actor, { series: edited, calendar, maySee: () => true }, row) };
}

async function save(context: ServiceContext, actor: Actor, open: (tx: Database) => Promise<Edit>) {
  await context.limiter.spend(EVENT_WRITES_PER_USER, actor.id);
  const saved = await context.db.transaction(async (tx) => applyEdit(tx, actor, await open(tx)));
  return { ...saved.event, ...(await makeKnown(context, actor, saved)) };
}

/** A new event is a blank one, edited: both obey the same rules. */
export const createEvent = (context: ServiceContext, actor: Actor, { timeZone, clientId, ...fields }: NewEvent) =>
  save(context, actor, async (tx) => {
    const { calendarId, title } = fields;
    const calendar = await requireCalendar(tx, actor, calendarId, 'edit');
    if (clientId) {
      await awaitLock(tx, `new-event.${clientId}`);
      const first = await findByUid(tx, calendarId, clientId);
      if (first) return { ...(await requireEditableEvent(tx, actor, first.id)), changes: { ...fields, ...first } };
    }
    const id = randomUUID();
    const identity = { id, uid: clientId ?? id, calendarId, createdBy: actor.id };
    const event = { ...BLANK_EVENT, ...identity, ...toPeriod(fields), title, timeZone };
    return { series: { event, exceptions: [] }, calendar, isNew: true, changes: { ...fields, id } };
  });

export const updateEvent = (context: ServiceContext, actor: Actor, changes: EventChanges) =>
  save(context, actor, async (tx) => {
    const { series, calendar: home } = await requireEditableEvent(tx, actor, changes.id);
    requireVersion(series, changes.version);
    const calendar = changes.calendarId ? await requireCalendar(tx, actor, changes.calendarId, 'edit') : home;
    return { series, calendar, changes };
  });

export async function deleteEvent(context: ServiceContext, actor: Actor, removal: EventRemoval) {
  await context.limiter.spend(EVENT_WRITES_PER_USER, actor.id);
  const stored = await context.db.transaction(async (tx) => {
    const { series } = await requireEditableEvent(tx, actor, removal.id);
    requireVersion(series, removal.version);
    const { row, scope } = resolveTarget(series, removal);
    return store(tx, actor, series, removeFromSeries(series, row, scope));
  });
  return makeKnown(context, actor, stored);
}
