import ICAL from 'ical.js';
import moment from 'moment';
import { tzlib_get_ical_block } from 'timezones-ical-library';
import type { Repetition } from '@/backend/db/schema/calendar';
import { hasSameWords, wasMoved, type EventRow } from '../series/series';
import { compact, isoDate, isoWallTime, midnightOf } from '../time/clocks';
import { clockOf, wallOfStart } from '../time/repetition';

export type Party = { email: string; displayName: string };
type Message = { method: 'REQUEST' | 'CANCEL'; version: number; organizer: Party; attendee: Party };

/** Keeps the zone of an event whose times are written in UTC. */
export const ZONE_PROPERTY = 'x-madang-timezone';
export const CALENDAR_END = 'END:VCALENDAR\r\n';

const joinLines = (lines: string[]) => lines.map((line) => `${line}\r\n`).join('');

const line = (name: string, type: string, value: string | number, parameters = {}) =>
  ICAL.stringify.property([name, parameters, type, value], ICAL.design.icalendar, false);

// ical.js escapes a line feed, but would let a carriage return begin a line of the writer's choosing.
const oneKindOfBreak = (text: string) => text.replace(/\r\n?/g, '\n');
const textLine = (name: string, text: string | null) => (text ? [line(name, 'text', oneKindOfBreak(text))] : []);
const utcLine = (name: string, instant: number) => line(name, 'date-time', `${isoWallTime(instant)}Z`);
const plainLine = (name: string, time: number, allDay: boolean) =>
  allDay ? line(name, 'date', isoDate(time)) : utcLine(name, time);

const zoneNameOf = (event: EventRow) => event.repetition?.fileZone?.name ?? event.timeZone;

/** A start of a repeating event, on its own clock. */
function startLine(name: string, start: number, event: EventRow) {
  const wall = wallOfStart(event, start);
  // The second of two hours that the clocks show twice can be named in UTC only.
  if (event.allDay || clockOf(event).toInstant(wall) !== start) return plainLine(name, start, event.allDay);
  return line(name, 'date-time', isoWallTime(wall), { tzid: zoneNameOf(event) });
}

function ruleLine(event: EventRow, { pattern, count, lastWall }: Repetition) {
  if (count) return `RRULE:${pattern};COUNT=${count}`;
  if (lastWall === null) return `RRULE:${pattern}`;
  const until = event.allDay ? isoDate(lastWall) : `${isoWallTime(clockOf(event).toInstant(lastWall))}Z`;
  return `RRULE:${pattern};UNTIL=${compact(until)}`;
}

/** Only what repeats needs a zone. Other times are in UTC, which no reader gets wrong, whatever the year. */
function timeLines(row: EventRow, parent: EventRow | undefined) {
  const { repetition, originalStart, allDay } = row;
  if (repetition) {
    return [
      startLine('dtstart', row.start, row),
      startLine('dtend', row.end, row),
      ICAL.helpers.foldline(ruleLine(row, repetition)),
      ...repetition.added.map((start) => startLine('rdate', start, row)),
      ...repetition.removed.map((start) => startLine('exdate', start, row)),
    ];
  }
  const times = [plainLine('dtstart', row.start, allDay)];
  if (row.end > row.start) times.push(plainLine('dtend', row.end, allDay));
  if (originalStart === null) return times;
  const replaced = parent
    ? startLine('recurrence-id', originalStart, parent)
    : plainLine('recurrence-id', originalStart, allDay && originalStart === midnightOf(originalStart));
  return [...times, replaced];
}

function messageLines({ method, organizer, attendee }: Message) {
  const party = (name: string, { email, displayName }: Party, parameters = {}) =>
    line(name, 'cal-address', `mailto:${email}`, { cn: oneKindOfBreak(displayName), ...parameters });
  return [
    party('organizer', organizer),
    // Answers are given in Madang, which reads no mail.
    party('attendee', attendee, { rsvp: 'FALSE' }),
    `STATUS:${method === 'CANCEL' ? 'CANCELLED' : 'CONFIRMED'}`,
  ];
}

/** The VEVENTs of one event and its exceptions, less those that differ only in what a file does not carry. */
export function writeEvent(rows: EventRow[], message?: Message) {
  const parent = rows.find((row) => row.repetition);
  const saysNothingNew = (row: EventRow) =>
    parent && row !== parent && hasSameWords(row, parent) && !wasMoved(row, parent);
  const lines = rows
    .filter((row) => !saysNothingNew(row))
    .flatMap((row) => [
      'BEGIN:VEVENT',
      ...textLine('uid', row.uid),
      utcLine('dtstamp', Date.now()),
      `SEQUENCE:${(message ?? parent ?? row).version - 1}`,
      ...textLine('summary', row.title),
      ...timeLines(row, parent),
      `${ZONE_PROPERTY.toUpperCase()}:${row.timeZone}`,
      ...textLine('location', row.location),
      ...textLine('description', row.notes),
      ...(message ? messageLines(message) : []),
      'END:VEVENT',
    ]);
  return joinLines(lines);
}

function defineZone(event: EventRow) {
  const { timeZone, repetition, start } = event;
  if (repetition?.fileZone) return repetition.fileZone.definition;
  const [known] = tzlib_get_ical_block(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  // The library answers for a zone under the name of another with the same rules.
  if (known) return known.replace(/^(TZID|X-LIC-LOCATION):.*/gm, `$1:${timeZone}`);

  const offset = moment
    .utc()
    .utcOffset(moment(clockOf(event).toWall(start)).diff(start, 'minutes'))
    .format('ZZ');
  const fixed = [
    'BEGIN:STANDARD',
    'DTSTART:19700101T000000',
    `TZOFFSETFROM:${offset}`,
    `TZOFFSETTO:${offset}`,
    'END:STANDARD',
  ];
  return ['BEGIN:VTIMEZONE', `TZID:${timeZone}`, ...fixed, 'END:VTIMEZONE'].join('\r\n');
}

/** What comes before the events, with a definition of every zone that `rows` will name. */
export function writeCalendarStart(rows: EventRow[], method: string, name: string | null = null) {
  const zoned = new Map(rows.filter((row) => row.repetition && !row.allDay).map((row) => [zoneNameOf(row), row]));
  return joinLines([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Madang//Calendar//EN',
    `METHOD:${method}`,
    ...textLine('x-wr-calname', name),
    ...[...zoned.values()].map(defineZone),
  ]);
}

export const writeMessage = (rows: EventRow[], message: Message) =>
  writeCalendarStart(rows, message.method) + writeEvent(rows, message) + CALENDAR_END;
