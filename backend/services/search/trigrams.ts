import { sql, type SQL } from 'drizzle-orm';
import { trigramsOf } from '@/backend/db/columns';
import { piecesCovering } from './grams';
import { spellingsOf } from './letterCase';

const MAX_TRIGRAMS = 6;

const indexedSpellingsOf = (character: string) => spellingsOf(character).filter((spelling) => !/[A-Z]/.test(spelling));

const allSpellingsOf = (characters: string[]) =>
  characters.reduce(
    (starts, character) => starts.flatMap((start) => indexedSpellingsOf(character).map((next) => start + next)),
    [''],
  );

/** A piece of fewer than three characters is the beginning of some trigram. */
function queryFor(piece: string[]) {
  const ending = piece.length < 3 ? ':*' : '';
  const lexemes = allSpellingsOf(piece).map((spelling) => `'${spelling.replace(/['\\]/g, '\\$&')}'${ending}`);
  return `(${lexemes.join('|')})`;
}

/** For an index on the text's trigrams. It holds for every text that has the terms in any case, and for few others. */
export function mayHaveEveryTerm(text: SQL, terms: string[]) {
  const pieces = terms.flatMap((term) => piecesCovering([...term], 3)).slice(0, MAX_TRIGRAMS);
  return sql`${trigramsOf(text)} @@ ${pieces.map(queryFor).join('&')}::tsquery`;
}
