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

const ianaClocks = new Map<string, WallClock>();

export function ianaClock(timeZone: string) {
  const key = timeZone.toLowerCase();
  let clock = ianaClocks.get(key);
  if (!clock) {
    const { format } = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset', hour: 'numeric' });
    clock = clockWith((instant) => {
      const [, sign, hours = 0, minutes = 0, seconds = 0] = /GMT(.)(\d+):(\d+)(?::(\d+))?/.exec(format(instant)) ?? [];
      const size = Number(hours) * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND;
      return sign === '+' ? size : -size;
    });
    ianaClocks.set(key, clock);
  }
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
