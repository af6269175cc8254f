import { and, sql, type SQLWrapper } from 'drizzle-orm';

export const BETWEEN_WORDS = 0;

const FOLDED = Uint16Array.from({ length: 0x10000 }, (_, unit) => {
  const character = String.fromCharCode(unit);
  if (/\s/.test(character)) return BETWEEN_WORDS;
  const upper = character.toUpperCase();
  return (upper.length === 1 ? upper : character).toLowerCase().charCodeAt(0);
});

/** The same number for a character in any case. The stored index depends on it. */
export const foldedAt = (text: string, index: number) => FOLDED[text.charCodeAt(index)] ?? BETWEEN_WORDS;

/** The same for a text in any case, with a space for each break between words. The stored index depends on it. */
export function foldedLine(text: string) {
  let line = '';
  for (let index = 0; index < text.length; index++) {
    const unit = foldedAt(text, index);
    line += unit === BETWEEN_WORDS ? ' ' : String.fromCharCode(unit);
  }
  return line;
}

/** The character in each of its cases. */
export function spellingsOf(character: string) {
  if (character.length > 1) return [character];
  const folded = foldedAt(character, 0);
  const units = [];
  for (let unit = FOLDED.indexOf(folded); unit >= 0; unit = FOLDED.indexOf(folded, unit + 1)) units.push(unit);
  return units.map((unit) => String.fromCharCode(unit));
}

function patternFor(term: string) {
  const escape = (character: string) => `\\U${character.codePointAt(0)?.toString(16).padStart(8, '0')}`;
  return Array.from(term, (character) => `[${spellingsOf(character).map(escape).join('')}]`).join('');
}

/**
 * In any case. The cases are spelled out, so the database's locale does not matter. Given `~`, the planner would take
 * every word for a rare one, and read all rows where an index could stop at a page.
 */
export const hasEveryTerm = (text: SQLWrapper, terms: string[]) =>
  and(...terms.map((term) => sql`regexp_like(${text}, ${patternFor(term)})`));
