import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import ICAL from 'ical.js';
import iconv from 'iconv-lite';
import { badRequest, Refusal } from '../../refusal';
import { readingsOf, UNREADABLE_CHARACTER } from './readings';

/** One component of a file, still as text, so that a broken one spoils no other. */
export type Block = { kind: string; lines: string[]; isWhole: boolean; isGarbled: boolean };

const FIRST_LINE_BYTES = 32;
const FOLD = /(?:\r{0,2}\n|\r)[ \t]/g;
const BORDER = /^(BEGIN|END):\s*(VEVENT|VTODO|VJOURNAL|VTIMEZONE)$/i;
const RULE = /^(RRULE|EXRULE)[;:]/i;

function toUtf8(file: Uint8Array) {
  const bytes = Buffer.from(file);
  // The first line shows UTF-16. Among so many English keywords, any other guess would garble the titles.
  const encoding = chardet.detect(bytes.subarray(0, FIRST_LINE_BYTES));
  return encoding?.startsWith('UTF-16') ? Buffer.from(iconv.decode(bytes, encoding)) : bytes;
}

function toLines(text: string) {
  if (text.startsWith('PK\x03\x04')) throw badRequest('calendar_file_zipped');

  const lines = text.split(/[\r\n]+/).map((line) => line.trim());
  const has = (start: RegExp) => lines.some((line) => start.test(line));
  // Version 1.0 is vCalendar, whose rules and texts are written another way.
  if (!has(/^BEGIN:\s*V(CALENDAR|EVENT)/i) || has(/^VERSION:1\./i)) throw badRequest('not_a_calendar_file');
  return lines;
}

function toBlocks(lines: string[], isUnicode: boolean) {
  const blocks: Block[] = [];
  let open: Block | undefined;
  for (const line of lines) {
    const [, edge, kind = ''] = BORDER.exec(line) ?? [];
    if (edge?.toUpperCase() === 'BEGIN') {
      open = { kind: kind.toUpperCase(), lines: [], isWhole: false, isGarbled: false };
      blocks.push(open);
    } else if (edge && open) {
      open.isWhole = true;
      open = undefined;
    } else if (open && !isUnicode && line.includes(UNREADABLE_CHARACTER)) open.isGarbled = true;
    else if (line) open?.lines.push(line);
  }
  return blocks;
}

export function splitIntoBlocks(file: Uint8Array, encoding?: string) {
  // A fold can fall inside a character, so bytes are unfolded before they are decoded.
  const bytes = Buffer.from(toUtf8(file).toString('latin1').replace(FOLD, ''), 'latin1');
  const blocks = toBlocks(toLines(iconv.decode(bytes, encoding ?? 'UTF-8')), isUtf8(bytes));

  const isInDoubt = !encoding && blocks.some(({ isWhole, isGarbled }) => isWhole && isGarbled);
  const readings = isInDoubt ? readingsOf(bytes) : [];
  if (readings.length > 0) throw new Refusal('BAD_REQUEST', 'calendar_file_not_unicode', { readings });
  return blocks;
}

export function parseComponent(kind: string, lines: string[]) {
  try {
    return new ICAL.Component(ICAL.parse([`BEGIN:${kind}`, ...lines, `END:${kind}`].join('\r\n')));
  } catch {
    throw badRequest('event_malformed');
  }
}

/** Rules are kept as they are written, so that a bad one is named as the cause. */
export function parseEventBlock({ kind, lines, isWhole, isGarbled }: Block) {
  if (kind !== 'VEVENT') throw badRequest('not_an_event');
  if (!isWhole) throw badRequest('event_cut_off');
  if (isGarbled) throw badRequest('event_not_unicode');
  const rules = [...new Set(lines.filter((line) => RULE.test(line) && !line.endsWith(':')))];
  if (rules.length > 1 || /^EXRULE/i.test(rules[0] ?? '')) throw badRequest('invalid_repeat_rule');
  const component = parseComponent(
    kind,
    lines.filter((line) => !RULE.test(line)),
  );
  return { component, rule: rules[0]?.replace(/^.*?:/, '') };
}

/** What to call an event that cannot be read. */
export function labelOf({ lines }: Block) {
  const valueOf = (name: RegExp) => lines.find((line) => name.test(line))?.replace(/^.*?:/, '');
  const label = valueOf(/^SUMMARY[;:]/i) || valueOf(/^DTSTART[;:]/i) || '';
  return [...label.replace(/\\([,;\\])/g, '$1')].slice(0, 80).join('');
}
