import type { Language } from '../bilingual';
import { account } from './account';
import { chat } from './chat';
import { common } from './common';
import { company } from './company';
import { dates } from './dates';
import { home } from './home';

export const screenTexts = <L extends Language>(language: L) => ({
  account: account[language],
  chat: chat[language],
  common: common[language],
  company: company[language],
  dates: dates[language],
  home: home[language],
});
