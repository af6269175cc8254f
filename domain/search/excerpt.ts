import { literally } from '../textMatch';
import { termsOf } from './terms';

const LEAD_CHARACTERS = 20;
// About what two lines of a small phone hold.
const SHOWN_WHOLE = 40;

/** The text from shortly before its first match, in pieces. Every second piece is a match. */
export function excerptOf(text: string, query: string) {
  const anyTerm = new RegExp(`(${termsOf(query).map(literally).join('|')})`, 'iu');
  const [lead = '', ...rest] = text.replace(/\s+/g, ' ').split(anyTerm);
  const characters = [...lead];
  const isCut = rest.length > 0 && text.length > SHOWN_WHOLE && characters.length > LEAD_CHARACTERS;
  return [isCut ? `…${characters.slice(-LEAD_CHARACTERS).join('').replace(/^\S* /, '')}` : lead, ...rest];
}
