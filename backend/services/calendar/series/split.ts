import { randomUUID } from 'node:crypto';
import { SECOND } from '@/constants/time';
import { lengthOf } from '../time/periods';
import { clockOf, firstWallFrom, wallOfStart, wallsBetween } from '../time/repetition';
import { nextOccurrence, originalStartOf, type Series } from './series';

/** Cuts a series in two before one occurrence. With nothing before that, the tail is the series itself. */
export function splitSeries(series: Series, cut: number): { head?: Series; tail: Series } {
  const { event, exceptions } = series;
  const { repetition } = event;
  if (!repetition) return { tail: series };

  const clock = clockOf(event);
  const isEarlier = (start: number) => start < cut;
  const isLater = (start: number) => start >= cut;
  const datesThat = (belong: typeof isEarlier) => ({
    added: repetition.added.filter(belong),
    removed: repetition.removed.filter(belong),
  });
  const cutWall = wallOfStart(event, cut);
  const headEnd = Math.min(cutWall - SECOND, repetition.lastWall ?? Infinity);

  const head = {
    event: { ...event, repetition: { ...repetition, ...datesThat(isEarlier), lastWall: headEnd, count: null } },
    exceptions: exceptions.filter((row) => isEarlier(originalStartOf(row))),
  };
  if (!nextOccurrence(head)) return { tail: series };

  const id = randomUUID();
  const firstWall = firstWallFrom(repetition, cutWall) ?? cutWall;
  const start = clock.toInstant(firstWall);
  const left = repetition.count && repetition.count - wallsBetween(repetition, repetition.firstWall, headEnd).length;
  const tail = {
    event: {
      ...event,
      id,
      uid: id,
      start,
      end: start + lengthOf(event),
      repetition: { ...repetition, ...datesThat(isLater), firstWall, count: left || null },
    },
    exceptions: exceptions
      .filter((row) => isLater(originalStartOf(row)))
      .map((row) => ({ ...row, seriesId: id, uid: id })),
  };
  return { head, tail };
}

/** Undefined when that was its only occurrence. */
export function withoutOccurrence({ event, exceptions }: Series, originalStart: number): Series | undefined {
  if (!event.repetition) return undefined;
  const rest = {
    event: { ...event, repetition: { ...event.repetition, removed: [...event.repetition.removed, originalStart] } },
    exceptions: exceptions.filter((row) => row.originalStart !== originalStart),
  };
  return nextOccurrence(rest) && rest;
}
