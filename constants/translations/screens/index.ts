import type { Language } from '../bilingual';
import { account } from './account';
import { chat } from './chat';
import { common } from './common';
import { company } from './company';
import { dates } from './dates';
import { files } from './files';
import { home } from './home';
import { search } from './search';

export const screenTexts = <L extends Language>(language: L) => ({
  account: account[language],
  chat: chat[language],
  common: common[language],
  company: company[language],
  dates: dates[language],
  files: files[language],
  home: home[language],
  search: search[language],
});
