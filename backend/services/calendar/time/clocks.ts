import type { FileZone } from '@/backend/db/schema/calendar';
import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';

/** Converts between instants and wall times: what a zone's clocks show, counted as if they were in UTC. */
export type WallClock = { toWall(instant: number): number; toInstant(wall: number): number };

function clockWith(offsetAt: (instant: number) => number): WallClock {
  return {
    toWall: (instant) => instant + offsetAt(instant),
    // As RFC 5545 has it, a time that the clocks skip or show twice takes the offset from before the change.
    toInstant(wall) {
      const before = offsetAt(wall - DAY);
      if (offsetAt(wall - before) === before) return wall - before;
      const after = offsetAt(wall + DAY);
      return offsetAt(wall - after) === after ? wall - after : wall - before;
    },
  };
}

export const UTC_CLOCK = clockWith(() => 0);

const DAYS_REMEMBERED = 2000;

/** Asking Intl is most of the cost of an occurrence, and on most days the offset is the same from end to end. */
function rememberingDays(offsetAt: (instant: number) => number) {
  const atMidnights = new Map<number, number>();
  function atMidnight(midnight: number) {
    if (atMidnights.size > DAYS_REMEMBERED) atMidnights.clear();
    const offset = atMidnights.get(midnight) ?? offsetAt(midnight);
    atMidnights.set(midnight, offset);
    return offset;
  }
  return (instant: number) => {
    const offset = atMidnight(midnightOf(instant));
    return offset === atMidnight(midnightOf(instant) + DAY) ? offset : offsetAt(instant);
  };
}

function offsetsIn(timeZone: string) {
  const { format } = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset', hour: 'numeric' });
  return (instant: number) => {
    const [, sign, hours = 0, minutes = 0, seconds = 0] = /GMT(.)(\d+):(\d+)(?::(\d+))?/.exec(format(instant)) ?? [];
    const size = Number(hours) * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND;
    return sign === '+' ? size : -size;
  };
}

const ianaClocks = new Map<string, WallClock>();

export function ianaClock(timeZone: string) {
  const key = timeZone.toLowerCase();
  const clock = ianaClocks.get(key) ?? clockWith(rememberingDays(offsetsIn(timeZone)));
  ianaClocks.set(key, clock);
  return clock;
}

export const fileClock = ({ offsets }: Pick<FileZone, 'offsets'>) =>
  clockWith((instant) => (offsets.findLast(([from]) => from <= instant) ?? offsets[0])?.[1] ?? 0);

export const midnightOf = (wall: number) => Math.floor(wall / DAY) * DAY;
export const isoInstant = (instant: number) => new Date(instant).toISOString();
export const isoDate = (wall: number) => isoInstant(wall).slice(0, 10);
export const isoWallTime = (wall: number) => isoInstant(wall).slice(0, 19);

/** An ISO date or time as iCalendar writes it. */
export const compact = (iso: string) => iso.replace(/[-:]/g, '');
