import { canBeChoseong, combineCharacter, hasBatchim } from 'es-hangul';

const FINAL_CONSONANTS = 27;

/** Without case or accents. */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .toLowerCase();

/** A pattern that matches just this text. */
export const literally = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** A lone consonant stands for any syllable that it begins, and a last syllable may still be short of its final one. */
function patternOf(character: string, index: number, word: string[]) {
  if (canBeChoseong(character))
    return `[${character}${combineCharacter(character, 'ㅏ')}-${combineCharacter(character, 'ㅣ', 'ㅎ')}]`;
  if (index === word.length - 1 && /[가-힣]/.test(character) && !hasBatchim(character))
    return `[${character}-${String.fromCharCode(character.charCodeAt(0) + FINAL_CONSONANTS)}]`;
  return literally(character);
}

/** One for each word that was typed into a search field. They match folded text. */
export const wordPatternsOf = (query: string) =>
  fold(query)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => new RegExp([...word].map(patternOf).join('')));

/** A test of whether some texts hold, between them, every word that was typed into a search field. */
export function containing(query: string) {
  const patterns = wordPatternsOf(query);
  return (...texts: (string | null | undefined)[]) => patterns.every((pattern) => pattern.test(fold(texts.join('\n'))));
}
