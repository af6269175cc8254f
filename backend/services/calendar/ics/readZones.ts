import { hash } from 'node:crypto';
import type ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import type { FileZone } from '@/backend/db/schema/calendar';
import { SECOND } from '@/constants/time';
import { timeZoneSchema } from '@/types/fields';
import { badRequest } from '../../refusal';
import { fileClock, ianaClock, type WallClock } from '../time/clocks';
import { wallsBetween } from '../time/repetition';
import { parseComponent, type Block } from './blocks';
import { readRule } from './readRule';
import { readTimes } from './readTimes';

type Zone = { timeZone: string; clock: WallClock; fileZone?: FileZone };

/** With no name, the zone of the person who imports. */
export type FindZone = (name: string | undefined) => Zone;

const [OFFSETS_FROM, OFFSETS_UNTIL] = [Date.UTC(1970, 0), Date.UTC(2100, 0)];
const MAX_OFFSETS = 1000;
// Such as CET, EST5EDT or Japan.
const UNMISTAKABLE_SHORT_NAME = /^(GMT|[CEWM]ET|\w+\d\w*|[A-Z][a-z]+)$/;

const isIana = (name: string) => timeZoneSchema.safeParse(name).success;

function offsetsOf(observance: ICAL.Component): FileZone['offsets'] {
  const offset = (name: string) => (observance.getFirstPropertyValue(name) as ICAL.UtcOffset).toSeconds() * SECOND;
  const [before, after] = [offset('tzoffsetfrom'), offset('tzoffsetto')];
  const [start] = readTimes(observance, 'dtstart');
  const rule = observance.getFirstPropertyValue('rrule')?.toString();
  if (!start || (rule && !rule.includes('FREQ=YEARLY'))) throw badRequest('event_zone_unknown');

  const clockBefore = fileClock({ offsets: [[0, before]] });
  const repeats = rule ? wallsBetween(readRule(rule, start, clockBefore), OFFSETS_FROM, OFFSETS_UNTIL) : [];
  const walls = [start.wall, ...repeats, ...readTimes(observance, 'rdate').map(({ wall }) => wall)];
  return walls.map((wall) => [wall - before, after]);
}

/** Undefined for a definition that cannot be read, which matters only if an event needs it. */
function readDefinition({ kind, lines }: Block, name: string): FileZone | undefined {
  try {
    const component = parseComponent(kind, lines);
    if (component.getFirstPropertyValue('tzid') !== name) return undefined;
    const offsets = component.getAllSubcomponents().flatMap(offsetsOf);
    if (offsets.length === 0 || offsets.length > MAX_OFFSETS) return undefined;
    offsets.sort(([one], [other]) => one - other);

    // Outlook gives different zones one name, and an export must keep them apart.
    const mark = ` ${hash('md5', String(offsets)).slice(0, 8)}`;
    const ownName = name.endsWith(mark) ? name : name + mark;
    component.updatePropertyWithValue('tzid', ownName);
    return { name: ownName, definition: component.toString(), offsets };
  } catch {
    return undefined;
  }
}

/** Takes a name for an IANA zone, else for a Windows one, else for one that the file defines. */
export function zoneFinder(definitions: Block[], importerZone: string): FindZone {
  const known = (timeZone: string) => ({ timeZone, clock: ianaClock(timeZone) });

  function lookUp(name: string): Zone | undefined {
    // Some programs put a path of their own before the zone's.
    const endings = [name, ...[3, 2].map((parts) => name.split('/').slice(-parts).join('/'))];
    const iana = [...endings.filter((ending) => ending.includes('/')), ...findIana(name, '001')].find(isIana);
    if (iana) return known(iana);
    const fileZone = definitions.map((block) => readDefinition(block, name)).find(Boolean);
    if (fileZone) return { timeZone: importerZone, clock: fileClock(fileZone), fileZone };
    // Last, since a short name can mean several zones. Intl takes BST for Bangladesh.
    return UNMISTAKABLE_SHORT_NAME.test(name) && isIana(name) ? known(name) : undefined;
  }

  const found = new Map<string, Zone | undefined>([['UTC', known('UTC')]]);
  return (name) => {
    if (name === undefined) return known(importerZone);
    if (!found.has(name)) found.set(name, lookUp(name));
    const zone = found.get(name);
    if (!zone) throw badRequest('event_zone_unknown');
    return zone;
  };
}
