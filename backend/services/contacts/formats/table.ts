import { CONTACT_LIMITS } from '@/constants/contacts';
import type { NumberedEntry } from '@/domain/contacts/review';
import type { Entry, FileReading } from '@/types/contacts/files';
import { isBlankRow, textOf, valuesIn, zeroRestorer, type TableRow } from './cells';
import { columnReader } from './dialects';
import { rolesOf } from './headings';

/** How far down the headings may stand, below titles and notes. */
export const TITLE_ROWS = 30;
const SAMPLE_LENGTH = 80;

const PHONE_OR_EMAIL = /\d{3}[\s.-]?\d{4}|\S@\S/;

const countKnownHeadings = ({ cells }: TableRow) => new Set(rolesOf(cells.map(textOf)).filter(Boolean)).size;
const countFilled = ({ cells }: TableRow) => cells.filter(textOf).length;

/** The first of those that score highest. */
export const bestOf = <Item>(items: Item[], score: (item: Item) => number) =>
  items.map((item) => ({ item, score: score(item) })).sort((a, b) => b.score - a.score)[0];

/** How much a table looks like a list of contacts. */
export const headingScore = (rows: TableRow[]) => bestOf(rows.slice(0, TITLE_ROWS), countKnownHeadings)?.score ?? 0;

/** The row with the most known headings or, without any, the first full one. Whatever is above it is a title. */
function findFirstRow(rows: TableRow[]) {
  const top = rows.slice(0, TITLE_ROWS);
  const first = bestOf(top, headingScore(top) > 0 ? countKnownHeadings : countFilled)?.item;
  const holdsData = first?.cells.some((cell) => PHONE_OR_EMAIL.test(textOf(cell)));
  return { start: first ? rows.indexOf(first) : 0, looksLikeHeadings: !holdsData };
}

/** Reads the rows of a CSV file or a sheet, none of them blank. */
export function readTable(rows: TableRow[], reading: Pick<FileReading, 'roles' | 'hasHeadings'>, region: string) {
  const { start, looksLikeHeadings } = findFirstRow(rows);
  const { hasHeadings = looksLikeHeadings } = reading;
  const headings = hasHeadings ? (rows[start]?.cells.map(textOf) ?? []) : [];
  const repeatsHeadings = ({ cells }: TableRow) => headings.every((heading, at) => heading === textOf(cells[at]));
  const body = hasHeadings ? rows.slice(start).filter((row) => !repeatsHeadings(row)) : rows;

  const roles = reading.roles ?? rolesOf(headings);
  const samples: string[] = [];
  for (const { cells } of body) cells.forEach((cell, at) => (samples[at] ||= textOf(cell).slice(0, SAMPLE_LENGTH)));
  const columns = Array.from({ length: Math.max(headings.length, samples.length) }, (_, at) => ({
    heading: headings[at] ?? '',
    sample: samples[at] ?? '',
    role: roles[at] ?? null,
  }));

  const withZero = zeroRestorer(region);
  const readers = headings.map(columnReader);

  function readRow({ row, cells, damage }: TableRow): NumberedEntry {
    const entry: Entry = {};
    cells.forEach((cell, at) => {
      const [role, text] = [roles[at], readers[at]?.(cells) ?? textOf(cell)];
      if (!role || !text) return;
      const values = role === 'phone' && typeof cell === 'number' ? [withZero(text)] : valuesIn(text, role);
      entry[role] = entry[role]?.concat(values) ?? values;
    });
    const overflows = hasHeadings && cells.some((cell, at) => at >= headings.length && !roles[at] && textOf(cell));
    return { row, entry, damage: damage ?? (overflows ? 'contact_row_extra_cells' : undefined) };
  }

  // A form's rows are often numbered ahead of being filled in.
  const isOnlyNumbered = ({ cells: [first, ...rest] }: TableRow) =>
    !roles[0] && typeof first === 'number' && first <= CONTACT_LIMITS.fileRows && isBlankRow(rest);

  const leftOut = columns.flatMap(({ heading, sample, role }, at) => (sample && !role ? heading || `#${at + 1}` : []));
  return { entries: body.filter((row) => !isOnlyNumbered(row)).map(readRow), columns, hasHeadings, leftOut };
}
