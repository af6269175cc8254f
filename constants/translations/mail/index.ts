import type { KeysOf } from '..';
import type { Language } from '../bilingual';
import { account } from './account';
import { calendar } from './calendar';
import { company } from './company';
import { notifications } from './notifications';

export const mailTexts = <L extends Language>(language: L) => ({
  account: account[language],
  calendar: calendar[language],
  company: company[language],
  notifications: notifications[language],
});

export type MailTextKey = KeysOf<ReturnType<typeof mailTexts<'en'>>>;
