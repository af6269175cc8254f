import type { Language } from '../bilingual';
import { account } from './account';
import { calendar } from './calendar';
import { chat } from './chat';
import { clients } from './clients';
import { common } from './common';
import { company } from './company';
import { contacts } from './contacts';
import { files } from './files';
import { search } from './search';

export const errorTexts = <L extends Language>(language: L) => ({
  ...common[language],
  ...account[language],
  ...company[language],
  ...chat[language],
  ...calendar[language],
  ...contacts[language],
  ...clients[language],
  ...files[language],
  ...search[language],
});

const english = errorTexts('en');

/** What the server refuses with, and what a schema reports for a field. Each code has its words here. */
export type ErrorCode = keyof typeof english;

export const isErrorCode = (value: unknown): value is ErrorCode =>
  typeof value === 'string' && Object.hasOwn(english, value);

export const describeInEnglish = (code: ErrorCode): string => english[code];
