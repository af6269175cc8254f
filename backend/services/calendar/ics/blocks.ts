import { isAscii } from 'node:buffer';
import chardet from 'chardet';
import ICAL from 'ical.js';
import iconv from 'iconv-lite';
import { badRequest } from '../../refusal';

/** One component of a file, still as text, so that a broken one spoils no other. */
export type Block = { kind: string; lines: string[]; isWhole: boolean };

const FOLD = /(?:\r*\n|\r)[ \t]/g;
const BORDER = /^(BEGIN|END):\s*(VEVENT|VTODO|VJOURNAL|VTIMEZONE)$/i;
const RULE = /^(RRULE|EXRULE)[;:]/i;

function toLines(file: Uint8Array) {
  // A fold can fall inside a character, so bytes are unfolded before they are decoded. UTF-16 shows its folds after.
  const bytes = Buffer.from(Buffer.from(file).toString('latin1').replace(FOLD, ''), 'latin1');
  const encoding = chardet.detect(bytes) ?? 'UTF-8';
  const text = iconv.decode(bytes, encoding).replace(FOLD, '');
  if (text.startsWith('PK\x03\x04')) throw badRequest('calendar_file_zipped');
  // Version 1.0 is vCalendar, whose rules and texts are written another way.
  if (!/^\s*BEGIN:\s*V(CALENDAR|EVENT)/im.test(text) || /^VERSION:1\./im.test(text))
    throw badRequest('not_a_calendar_file');
  // The format is Unicode. Among so many English keywords, a guess at any other encoding would garble the titles.
  if (!encoding.startsWith('UTF') && !isAscii(bytes)) throw badRequest('calendar_file_not_unicode');
  return text.split(/[\r\n]+/).map((line) => line.trim());
}

export function splitIntoBlocks(file: Uint8Array) {
  const blocks: Block[] = [];
  let open: Block | undefined;
  for (const line of toLines(file)) {
    const [, edge, kind = ''] = BORDER.exec(line) ?? [];
    if (edge?.toUpperCase() === 'BEGIN') {
      open = { kind: kind.toUpperCase(), lines: [], isWhole: false };
      blocks.push(open);
    } else if (edge && open) {
      open.isWhole = true;
      open = undefined;
    } else if (line) open?.lines.push(line);
  }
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
export function parseEventBlock({ kind, lines, isWhole }: Block) {
  if (kind !== 'VEVENT') throw badRequest('not_an_event');
  if (!isWhole) throw badRequest('event_cut_off');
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
