import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import type { ErrorCode } from '@/constants/translations/errors';
import type { ColumnRole } from '@/types/contacts/files';

/** A number is what a spreadsheet took for one, and may have lost a leading zero. */
export type Cell = string | number;
export type TableRow = { row: number; cells: Cell[]; damage?: ErrorCode };

/** Between several values in one cell, as Google writes them. */
export const VALUE_SEPARATOR = ' ::: ';

const SHORTEST_WHOLE_NUMBER = 7;

export const textOf = (cell: Cell | undefined) => String(cell ?? '').trim();

/** Also a row that only draws a line, such as "-----", or holds an end-of-file mark. */
export const isBlankRow = (cells: Cell[]) => cells.every((cell) => /^[-=_*`~\s\p{Cc}]*$/u.test(String(cell)));

/** Gives a numeric cell back its zero where the region dials one. Numbers that begin alike are looked up once. */
export function zeroRestorer(region: string) {
  const country = isSupportedCountry(region) ? region : undefined;
  const takesZero = new Map<string, boolean>();
  return (digits: string) => {
    const kind = `${digits.slice(0, 4)} ${digits.length}`;
    if (!takesZero.has(kind)) {
      const national = parsePhoneNumberFromString(digits, country)?.formatNational();
      takesZero.set(kind, national?.replace(/\D/g, '') === `0${digits}`);
    }
    return takesZero.get(kind) ? `0${digits}` : digits;
  };
}

function splitIfAll(text: string, separator: RegExp, isWhole: (part: string) => boolean) {
  const parts = text.split(separator);
  return parts.every(isWhole) ? parts : [text];
}

const isWholeNumber = (part: string) => part.replace(/\D/g, '').length >= SHORTEST_WHOLE_NUMBER;
const bareAddress = (text: string) => /<([^<>]+)>/.exec(text)?.[1] ?? text.replace(/^\s*mailto:/i, '');

const NOTHING = /^(-+|#?n\/?a|none|null|없음)$/i;

/** The values in a cell. */
export function valuesIn(text: string, role: ColumnRole): string[] {
  const listed = () => (NOTHING.test(text) ? [] : text.split(VALUE_SEPARATOR));
  switch (role) {
    case 'phone':
      return listed().flatMap((value) => splitIfAll(value, /[\n,;/]/, isWholeNumber));
    case 'email':
      return listed().flatMap((value) => splitIfAll(value, /[\n,;/]/, (part) => part.includes('@')).map(bareAddress));
    case 'businessNumber':
      return listed();
    case 'groups':
      return text.split(VALUE_SEPARATOR);
    default:
      return [text];
  }
}
