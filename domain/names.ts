import type { Person } from '@/types/account';

const LONGEST = { inSentence: 28, inGreeting: 14 };

/** For a name among other words, which must not push them out of view. */
export function shortened(name: string, longest = LONGEST.inSentence) {
  const characters = [...name];
  if (characters.length <= longest) return name;
  const kept = characters.slice(0, longest - 1).join('');
  return `${kept.trimEnd()}…`;
}

/** The whole name if it is short, and else its first word. */
export function greetingName(name: string) {
  return shortened([...name].length > LONGEST.inGreeting ? name.replace(/\s.*/, '') : name, LONGEST.inGreeting);
}

/** A company's name is self-declared, so an outsider's verified address stands beside it. */
export const affiliationOf = ({ companyName, email }: Pick<Person, 'companyName' | 'email'>) =>
  `${shortened(companyName)} · ${email}`;
