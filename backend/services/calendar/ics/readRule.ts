import type { Repetition } from '@/backend/db/schema/calendar';
import { CALENDAR_LIMITS } from '@/constants/calendar';
import { DAY, SECOND } from '@/constants/time';
import { badRequest } from '../../refusal';
import type { WallClock } from '../time/clocks';
import { parseTime } from './readTimes';

const listOf = (item: string) => new RegExp(`^${item}(,${item})*$`);
const WEEKDAY = '(SU|MO|TU|WE|TH|FR|SA)';

function numbers(least: number, most: number) {
  // Where a part can count from the end, it has no zero.
  const isAllowed = (number: number) => number >= least && number <= most && (number !== 0 || least === 0);
  return { test: (list: string) => listOf('[-+]?\\d+').test(list) && list.split(',').map(Number).every(isAllowed) };
}

// The library passes over a value that it does not know, and would repeat the event on the wrong days.
const PARTS: Record<string, Pick<RegExp, 'test'>> = {
  RSCALE: /^(GREGORIAN|CHINESE|HEBREW|INDIAN|COPTIC|ISLAMIC(-UMALQURA|-CIVIL|-TBLA)?)$/,
  FREQ: /^(SECONDLY|MINUTELY|HOURLY|DAILY|WEEKLY|MONTHLY|YEARLY)$/,
  INTERVAL: /^[1-9]\d{0,3}$/,
  BYMONTH: listOf('(0?[1-9]|1[0-2])L?'),
  BYWEEKNO: numbers(-53, 53),
  BYYEARDAY: numbers(-366, 366),
  BYMONTHDAY: numbers(-31, 31),
  BYDAY: listOf(`([-+]?\\d{1,2})?${WEEKDAY}`),
  BYHOUR: numbers(0, 23),
  BYMINUTE: numbers(0, 59),
  BYSECOND: numbers(0, 59),
  BYSETPOS: numbers(-366, 366),
  WKST: listOf(WEEKDAY),
  SKIP: /^(OMIT|BACKWARD|FORWARD)$/,
  COUNT: /^\d+$/,
  UNTIL: /^[\dTZ:-]+$/,
};
const TIME_PARTS = ['BYHOUR', 'BYMINUTE', 'BYSECOND'];

/** A date includes its whole day on the event's own clock. */
function readUntil(until: string, clock: WallClock) {
  const { wall, isDate, zoneName } = parseTime(until);
  if (isDate) return wall + DAY - SECOND;
  return zoneName ? clock.toWall(wall) : wall;
}

type Start = { wall: number; isDate: boolean };

function readParts(rule: string) {
  const written = rule.toUpperCase().replace(/\s/g, '').split(';');
  const parts = new Map(
    written.filter((part) => part && !part.startsWith('X-')).map((part) => part.split('=') as [string, string]),
  );
  if (parts.get('RSCALE') === 'GREGORIAN' && !parts.has('SKIP')) parts.delete('RSCALE');
  if (!parts.has('FREQ') || [...parts].some(([name, value]) => !PARTS[name]?.test(value))) {
    throw badRequest('invalid_repeat_rule');
  }
  return parts;
}

function requireBearablePace(parts: Map<string, string>, start: Start) {
  const isWithinTheHour = ['BYMINUTE', 'BYSECOND'].some((name) => parts.get(name)?.includes(','));
  if (isWithinTheHour || /SECONDLY|MINUTELY/.test(parts.get('FREQ') ?? '')) throw badRequest('repeats_too_often');
  if (start.isDate && parts.get('FREQ') === 'HOURLY') throw badRequest('invalid_repeat_rule');
  // A rule with a calendar of its own is walked from its first day at every read, so its steps must be few.
  const hasFewSteps = /YEARLY|MONTHLY/.test(parts.get('FREQ') ?? '') && start.wall >= Date.UTC(1900, 0);
  if (parts.has('RSCALE') && !hasFewSteps) throw badRequest('invalid_repeat_rule');
}

export function readRule(rule: string, start: Start, clock: WallClock): Repetition {
  const parts = readParts(rule);
  requireBearablePace(parts, start);

  const until = parts.get('UNTIL');
  const count = parts.has('COUNT') ? Number(parts.get('COUNT')) : null;
  if (count === 0) throw badRequest('repeats_never');
  if (count && count > CALENDAR_LIMITS.repeatCount) throw badRequest('invalid_repeat_count');

  const leftOut = ['COUNT', 'UNTIL', ...(start.isDate ? TIME_PARTS : [])];
  const names = Object.keys(PARTS).filter((name) => parts.has(name) && !leftOut.includes(name));
  return {
    pattern: names.map((name) => `${name}=${parts.get(name)}`).join(';'),
    firstWall: start.wall,
    lastWall: until ? readUntil(until, clock) : null,
    count,
    added: [],
    removed: [],
  };
}
