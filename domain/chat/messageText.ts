import type { Person } from '@/types/account';

type Named = Pick<Person, 'id' | 'displayName'>;

/** A stretch of a message: plain, a link or a mention. */
export type TextPart = { text: string; href?: string; mentionId?: string };

// An address ends before closing punctuation, and before a Korean particle that follows its host.
const WEB_ADDRESS = String.raw`\b(?:https?://|www\.)[\w-]+(?:[.:@][\w-]+)*(?:[/?#](?:\([^\s()]*\)|[^\s<>()"])*(?<![.,;:!?'\]]))?`;
const EMAIL = String.raw`\b(?:mailto:)?[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+`;
const PHONE = String.raw`\btel:\+?[\d-]*\d|(?<![\w-])(?:\+\d{1,3}[ -]|0)\d{1,3}[ -]\d{3,4}[ -]\d{4}(?![\w-])`;
const LINK = new RegExp(`(${WEB_ADDRESS}|${EMAIL}|${PHONE})`, 'i');

/** Only ever http, https, mailto or tel. */
function hrefOf(link: string) {
  if (/^(https?|mailto|tel):/i.test(link)) return link;
  if (/^www\./i.test(link)) return `https://${link}`;
  return link.includes('@') ? `mailto:${link}` : `tel:${link.replaceAll(' ', '-')}`;
}

function splitMentions(text: string, people: Named[]): TextPart[] {
  const longestFirst = [...people].sort((a, b) => b.displayName.length - a.displayName.length);
  return text.split(/(?=@)/).flatMap((piece) => {
    const restAfter = ({ displayName }: Named) => piece.slice(displayName.length + 1);
    const person = longestFirst.find(
      (named) => piece.startsWith(`@${named.displayName}`) && !/^\w/.test(restAfter(named)),
    );
    return person
      ? [{ text: `@${person.displayName}`, mentionId: person.id }, { text: restAfter(person) }]
      : { text: piece };
  });
}

/** Splits a text at its links, and where it names one of these people after an @. */
export const splitMessageText = (text: string, people: Named[]): TextPart[] =>
  text
    .split(LINK)
    .flatMap((piece, index) => (index % 2 === 1 ? { text: piece, href: hrefOf(piece) } : splitMentions(piece, people)))
    .filter((part) => part.text !== '');

export function mentionIdsIn(text: string, people: Named[]) {
  const ids = splitMessageText(text, people).flatMap(({ mentionId }) => mentionId ?? []);
  return ids.length > 0 ? [...new Set(ids)] : undefined;
}

/** What follows an @ that is being typed at the end of this text. */
export const begunMention = (text: string) => /(?:^|\s)@([^\s@]*)$/.exec(text)?.[1];
