import { BETWEEN_WORDS, foldedAt } from './letterCase';

// A gram is a hash of up to six neighbouring characters of one word, whatever their case.
// The stored index depends on these hashes: a change here needs a migration that empties the search tables.
const GRAM_LENGTH = 6;

export function mix(hash: number, value: number) {
  const product = Math.imul(hash ^ value, 0x9e3779b1);
  return product ^ (product >>> 15);
}

const recentlySeen = new Int32Array(1 << 13);

/** Every gram of a text, with most repeats left out. */
export function gramsIn(text: string, seed: number) {
  const grams: number[] = [];
  // Each place starts with a value that cannot belong there.
  recentlySeen.fill(0).fill(1, 0, 1);
  for (let start = 0; start < text.length; start++) {
    const end = Math.min(text.length, start + GRAM_LENGTH);
    for (let index = start, gram = seed; index < end; index++) {
      const unit = foldedAt(text, index);
      if (unit === BETWEEN_WORDS) break;
      gram = mix(gram, unit);
      const place = gram & (recentlySeen.length - 1);
      if (recentlySeen[place] !== gram) grams.push(gram);
      recentlySeen[place] = gram;
    }
  }
  return grams;
}

/** The fewest runs of this many characters that cover a term. The last may overlap the one before it. */
export const piecesCovering = (characters: string[], length: number) =>
  Array.from({ length: Math.ceil(characters.length / length) }, (_, piece) =>
    characters.slice(0, (piece + 1) * length).slice(-length),
  );

/** Any text that contains the term has all of these grams. */
export const gramsCovering = (term: string, seed: number) =>
  piecesCovering(term.split(''), GRAM_LENGTH).map((piece) =>
    piece.reduce((gram, unit) => mix(gram, foldedAt(unit, 0)), seed),
  );
