import type { EventTimes } from '@/types/calendar';
import { dayOf, daysTouched, minuteOfDay, MINUTES_IN_DAY, type Day } from './days';

type Stretch<Event> = { event: Event; from: number; to: number };

export type Placed<Event> = Stretch<Event> & {
  track: number;
  /** How many lie side by side in its cluster of overlapping events. */
  tracks: number;
  /** The least distance between two beginnings in that cluster. */
  stagger: number;
};

type Cluster<Event> = { trackEnds: number[]; stagger: number; members: (Stretch<Event> & { track: number })[] };

function placeSideBySide<Event>(stretches: Stretch<Event>[]): Placed<Event>[] {
  const clusters: Cluster<Event>[] = [];
  for (const stretch of [...stretches].sort((one, other) => one.from - other.from || other.to - one.to)) {
    let cluster = clusters.at(-1);
    if (!cluster || cluster.trackEnds.every((end) => end <= stretch.from)) {
      cluster = { trackEnds: [], stagger: Infinity, members: [] };
      clusters.push(cluster);
    }
    const free = cluster.trackEnds.findIndex((end) => end <= stretch.from);
    const track = free === -1 ? cluster.trackEnds.length : free;
    cluster.trackEnds[track] = stretch.to;
    const previous = cluster.members.at(-1);
    if (previous) cluster.stagger = Math.min(cluster.stagger, stretch.from - previous.from);
    cluster.members.push({ ...stretch, track });
  }
  return clusters.flatMap(({ trackEnds, stagger, members }) =>
    members.map((member) => ({ ...member, tracks: trackEnds.length, stagger })),
  );
}

/** Places the part of each event that falls on a day, in minutes. None is drawn shorter than `leastMinutes`. */
export const placeInDay = <Event extends EventTimes>(events: Event[], day: Day, leastMinutes: number) =>
  placeSideBySide(
    events.map((event) => {
      const minuteOf = (when: string, outside: number) =>
        event.allDay || dayOf(Date.parse(when)) !== day ? outside : minuteOfDay(Date.parse(when));
      const from = Math.min(minuteOf(event.start, 0), MINUTES_IN_DAY - leastMinutes);
      return { event, from, to: Math.max(minuteOf(event.end, MINUTES_IN_DAY), from + leastMinutes) };
    }),
  );

/** Places the events that touch a run of days, in columns of one day. */
export const placeAcrossDays = <Event extends EventTimes>(events: Event[], days: Day[]) =>
  placeSideBySide(
    events.flatMap((event) => {
      const { first, last } = daysTouched(event);
      const [from, to] = [days.filter((day) => day < first).length, days.filter((day) => day <= last).length];
      return from < to ? { event, from, to } : [];
    }),
  );
