import type { Repetition } from '@/backend/db/schema/calendar';
import { CALENDAR_LIMITS } from '@/constants/calendar';
import { DAY, SECOND } from '@/constants/time';
import { badRequest } from '../../refusal';
import type { WallClock } from '../time/clocks';
import { parseTime } from './readTimes';

const listOf = (item: string) => new RegExp(`^${item}(,${item})*$`);
const WEEKDAY = '(SU|MO|TU|WE|TH|FR|SA)';
const NUMBERS = listOf('[-+]?\\d{1,3}');

const PARTS: Record<string, RegExp> = {
  RSCALE: /^[A-Z-]+$/,
  FREQ: /^(SECONDLY|MINUTELY|HOURLY|DAILY|WEEKLY|MONTHLY|YEARLY)$/,
  INTERVAL: /^[1-9]\d{0,3}$/,
  BYMONTH: listOf('\\d{1,2}L?'),
  BYWEEKNO: NUMBERS,
  BYYEARDAY: NUMBERS,
  BYMONTHDAY: NUMBERS,
  BYDAY: listOf(`([-+]?\\d{1,2})?${WEEKDAY}`),
  BYHOUR: NUMBERS,
  BYMINUTE: NUMBERS,
  BYSECOND: NUMBERS,
  BYSETPOS: NUMBERS,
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

export function readRule(rule: string, start: { wall: number; isDate: boolean }, clock: WallClock): Repetition {
  const written = rule.toUpperCase().replace(/\s/g, '').split(';');
  const parts = new Map(
    written.filter((part) => part && !part.startsWith('X-')).map((part) => part.split('=') as [string, string]),
  );
  if (!parts.has('FREQ') || [...parts].some(([name, value]) => !PARTS[name]?.test(value))) {
    throw badRequest('invalid_repeat_rule');
  }
  const isWithinTheHour = ['BYMINUTE', 'BYSECOND'].some((name) => parts.get(name)?.includes(','));
  if (isWithinTheHour || /SECONDLY|MINUTELY/.test(parts.get('FREQ') ?? '')) throw badRequest('repeats_too_often');
  if (start.isDate && parts.get('FREQ') === 'HOURLY') throw badRequest('invalid_repeat_rule');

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
