import { hash, randomUUID } from 'node:crypto';
import type ICAL from 'ical.js';
import type * as z from 'zod';
import { groupBy } from '@/domain/lists';
import { eventFieldsSchema, type UnreadEvent } from '@/types/calendar';
import { badRequest, parseOrRefuse, Refusal } from '../../refusal';
import { editSeries, removeFromSeries } from '../series/edit';
import { BLANK_EVENT, plainOccurrence, withException, type EventRow, type Series } from '../series/series';
import { toEventTimes } from '../time/periods';
import { labelOf, parseEventBlock, splitIntoBlocks, type Block } from './blocks';
import { occurrenceNamedBy, readSchedule } from './readSchedule';
import { readTimes } from './readTimes';
import { zoneFinder, type FindZone } from './readZones';

type Source = { bytes: Uint8Array; encoding?: string; timeZone: string; calendarId: string; createdBy: string };
type Reader = Pick<Source, 'calendarId' | 'createdBy'> & { findZone: FindZone; problems: UnreadEvent[] };

/** `fileUid` differs from the event's own where several of a file's events share one. */
export type ReadSeries = Series & { fileUid: string };

const MAX_UID_LENGTH = 255;
const SEEN_ANEW_IN_EACH_EXPORT = /^(DTSTAMP|CREATED|LAST-MODIFIED)[;:]/i;

const fingerprintOf = ({ lines }: Block) =>
  hash('sha256', lines.filter((line) => !SEEN_ANEW_IN_EACH_EXPORT.test(line)).join('\n'), 'base64url');

const textOf = (component: ICAL.Component, name: string) =>
  String(component.getFirstProperty(name)?.toJSON()[3] ?? '').trim();

/** Notes why a block cannot be read, and goes on without it. */
function attempt<Result>({ problems }: Reader, block: Block, read: () => Result) {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    problems.push({ title: labelOf(block), reason: error.reason });
    return undefined;
  }
}

function readEntry(block: Block) {
  const { component, rule } = parseEventBlock(block);
  if (block.lines.some((line) => line.includes('\0'))) throw badRequest('invalid_characters');
  const uid = textOf(component, 'uid') || fingerprintOf(block);
  return {
    block,
    component,
    rule,
    uid: uid.length > MAX_UID_LENGTH ? hash('sha256', uid) : uid,
    sequence: Number(textOf(component, 'sequence')) || 0,
    isCancelled: textOf(component, 'status').toUpperCase() === 'CANCELLED',
    replaces: readTimes(component, 'recurrence-id').at(0),
  };
}
type Entry = ReturnType<typeof readEntry>;

function readRow({ calendarId, createdBy, findZone }: Reader, { component, rule, uid }: Entry): EventRow {
  function checked<Value>(schema: z.ZodType<Value>, name: string) {
    const text = textOf(component, name);
    return text ? parseOrRefuse(schema, text) : null;
  }
  const { title, location, notes } = eventFieldsSchema.shape;
  return {
    ...BLANK_EVENT,
    ...readSchedule(component, rule, findZone),
    id: randomUUID(),
    uid,
    calendarId,
    createdBy,
    title: checked(title, 'summary') ?? '',
    location: checked(location, 'location'),
    notes: checked(notes, 'description'),
  };
}

/** What is left of a series after an entry that changes or cancels one occurrence, or all from one on. */
function applyOverride(reader: Reader, series: Series, entry: Entry): Series[] {
  const { event } = series;
  if (!entry.replaces) return [series];
  const originalStart = occurrenceNamedBy(entry.replaces, event, reader.findZone);
  const target = plainOccurrence(event, originalStart);
  const range = entry.component.getFirstProperty('recurrence-id')?.getFirstParameter('range');
  const scope = range === 'THISANDFUTURE' ? 'following' : 'this';
  if (entry.isCancelled) return removeFromSeries(series, target, scope).remaining;

  const row = readRow(reader, entry);
  if (!event.repetition) return [{ event: row, exceptions: [] }];
  if (scope === 'this') return [withException(series, { ...row, seriesId: event.id, originalStart })];
  const { title, location, notes } = row;
  return editSeries(series, target, scope, { title, location, notes, ...toEventTimes(row) }).remaining;
}

/** Of several versions of one thing, those with the highest SEQUENCE, each once. */
function latestOf(entries: Entry[]) {
  const highest = entries.reduce((most, { sequence }) => Math.max(most, sequence), -Infinity);
  const latest = entries.filter(({ sequence }) => sequence === highest);
  return latest.length > 1 ? [...new Map(latest.map((entry) => [fingerprintOf(entry.block), entry])).values()] : latest;
}

const withUid = ({ event, exceptions }: Series, uid: string): Series => ({
  event: { ...event, uid },
  exceptions: exceptions.map((row) => ({ ...row, uid })),
});

/** The events that the entries of one UID make. That is one, unless its program gave many the same. */
function readGroup(reader: Reader, entries: Entry[]): Series[] {
  const standingAlone = (some: Entry[]) =>
    some.flatMap((entry) => {
      const event = entry.isCancelled ? undefined : attempt(reader, entry.block, () => readRow(reader, entry));
      return event ? { event, exceptions: [] } : [];
    });
  const distinct = (series: Series) =>
    withUid(series, `${series.event.uid}-${hash('md5', `${series.event.start} ${series.event.title}`)}`);

  const mains = latestOf(entries.filter(({ replaces }) => !replaces));
  const overrides = entries
    .filter(({ replaces }) => replaces)
    .sort((one, other) => (one.replaces?.wall ?? 0) - (other.replaces?.wall ?? 0) || one.sequence - other.sequence);
  // Someone invited to single occurrences has those in their export, and not the series.
  if (mains.length === 0) return standingAlone(overrides).map(distinct);

  const [first, ...namesakes] = standingAlone(mains);
  const parts: Series[] = first ? [first] : [];
  for (const entry of overrides) {
    const current = parts.pop();
    if (current) {
      parts.push(...(attempt(reader, entry.block, () => applyOverride(reader, current, entry)) ?? [current]));
    }
  }
  return [...parts, ...namesakes].map((series, index) => (index === 0 ? series : distinct(series)));
}

/** Reads an iCalendar file into rows for a calendar. Attendees and alarms are left behind. */
export function readCalendarFile({ bytes, encoding, timeZone, ...home }: Source) {
  const blocks = splitIntoBlocks(bytes, encoding);
  const isZone = ({ kind }: Block) => kind === 'VTIMEZONE';
  const reader: Reader = { ...home, findZone: zoneFinder(blocks.filter(isZone), timeZone), problems: [] };

  const readable = blocks
    .filter((block) => !isZone(block))
    .flatMap((block) => attempt(reader, block, () => readEntry(block)) ?? []);
  const byUid = groupBy(readable, ({ uid }) => uid);
  const found = [...byUid].flatMap(([fileUid, entries]) =>
    readGroup(reader, entries).map((series): ReadSeries => ({ ...series, fileUid })),
  );
  return { found, problems: reader.problems };
}
