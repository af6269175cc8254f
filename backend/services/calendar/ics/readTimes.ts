import type ICAL from 'ical.js';
import { badRequest } from '../../refusal';
import { isoDate } from '../time/clocks';

/** A date or time as a file writes it. With no `zoneName` a time is floating. */
export type WrittenTime = { wall: number; isDate: boolean; zoneName: string | undefined };

const DATE_TIME = /^(\d{4})(\d\d)(\d\d)T?(?:(\d\d)(\d\d)(\d\d)?)?(Z)?$/i;

export function parseTime(value: unknown, tzid?: string): WrittenTime {
  const digits = String(value).replace(/[-:]/g, '');
  const [, year, month, day, hour, minute = '00', second = '00', utc] = DATE_TIME.exec(digits) ?? [];
  const date = `${year}-${month}-${day}`;
  const wall = Date.parse(`${date}T${hour ?? '00'}:${minute}:${second}Z`);
  // JavaScript would take 30 February for a day in March.
  if (Number.isNaN(wall) || isoDate(Date.parse(date)) !== date) throw badRequest('invalid_event_time');
  return { wall, isDate: hour === undefined, zoneName: utc ? 'UTC' : tzid };
}

/** Every value of every property of this name. A period counts by its start. */
export const readTimes = (component: ICAL.Component, name: string) =>
  component.getAllProperties(name).flatMap((property) => {
    const [, { tzid }, , ...values] = property.toJSON();
    return values.map((value: unknown) =>
      parseTime(Array.isArray(value) ? value[0] : value, tzid || undefined),
    ) as WrittenTime[];
  });
