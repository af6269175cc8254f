// A gram is a hash of up to six neighbouring characters of one word, whatever their case.
// The stored index depends on these hashes: a change here needs a migration that empties the search tables.
const GRAM_LENGTH = 6;
const SEED = 0x411c9dc5;
const BETWEEN_WORDS = 0;

const FOLDED = Uint16Array.from({ length: 0x10000 }, (_, unit) => {
  const character = String.fromCharCode(unit);
  if (/\s/.test(character)) return BETWEEN_WORDS;
  const upper = character.toUpperCase();
  return (upper.length === 1 ? upper : character).toLowerCase().charCodeAt(0);
});

const foldedAt = (text: string, index: number) => FOLDED[text.charCodeAt(index)] ?? BETWEEN_WORDS;

export function mix(hash: number, value: number) {
  const product = Math.imul(hash ^ value, 0x9e3779b1);
  return product ^ (product >>> 15);
}

const recentlySeen = new Int32Array(1 << 13);

/** Every gram of a text, with most repeats left out. */
export function gramsIn(text: string) {
  const grams: number[] = [];
  // Each place starts with a value that cannot belong there.
  recentlySeen.fill(0).fill(1, 0, 1);
  for (let start = 0; start < text.length; start++) {
    const end = Math.min(text.length, start + GRAM_LENGTH);
    for (let index = start, gram = SEED; index < end; index++) {
      const unit = foldedAt(text, index);
      if (unit === BETWEEN_WORDS) break;
      gram = mix(gram, unit);
      const place = gram & (recentlySeen.length - 1);
      if (recentlySeen[place] !== gram) grams.push(gram);
      recentlySeen[place] = gram;
    }
  }
  return new Int32Array(grams);
}

/** The fewest grams that cover a term. Any text that contains the term has them all. */
export function gramsCovering(term: string) {
  return Array.from({ length: Math.ceil(term.length / GRAM_LENGTH) }, (_, part) => {
    const piece = term.slice(0, (part + 1) * GRAM_LENGTH).slice(-GRAM_LENGTH);
    return piece.split('').reduce((gram, unit) => mix(gram, foldedAt(unit, 0)), SEED);
  });
}

function spellingsOf(character: string) {
  if (character.length > 1) return [character.codePointAt(0) ?? 0];
  const folded = foldedAt(character, 0);
  const units = [];
  for (let unit = FOLDED.indexOf(folded); unit >= 0; unit = FOLDED.indexOf(folded, unit + 1)) units.push(unit);
  return units;
}

/** A PostgreSQL pattern for the term in any case. It spells the cases out, so the database's locale does not matter. */
export function patternFor(term: string) {
  const escape = (codePoint: number) => `\\U${codePoint.toString(16).padStart(8, '0')}`;
  return Array.from(term, (character) => `[${spellingsOf(character).map(escape).join('')}]`).join('');
}
