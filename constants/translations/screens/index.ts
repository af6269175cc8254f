import type { Language } from '../bilingual';
import { account } from './account';
import { admin } from './admin';
import { calendar } from './calendar';
import { cards } from './cards';
import { chat } from './chat';
import { clients } from './clients';
import { common } from './common';
import { company } from './company';
import { contactFields } from './contactFields';
import { contacts } from './contacts';
import { dates } from './dates';
import { files } from './files';
import { home } from './home';
import { notifications } from './notifications';
import { search } from './search';
import { qrLogin } from './qrLogin';
import { security } from './security';
import { settings } from './settings';
import { weather } from './weather';

export const screenTexts = <L extends Language>(language: L) => ({
  account: account[language],
  admin: admin[language],
  calendar: calendar[language],
  cards: cards[language],
  chat: chat[language],
  clients: clients[language],
  common: common[language],
  company: company[language],
  contactFields: contactFields[language],
  contacts: contacts[language],
  dates: dates[language],
  files: files[language],
  home: home[language],
  notifications: notifications[language],
  search: search[language],
  qrLogin: qrLogin[language],
  security: security[language],
  settings: settings[language],
  weather: weather[language],
});
