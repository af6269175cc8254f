import { router } from './procedures';
import { accountRouter, peopleRouter } from './routes/account';
import { blocksRouter, messagesRouter, roomsRouter } from './routes/chat';
import { calendarsRouter, eventsRouter } from './routes/calendar';
import { cardsRouter, clientsRouter } from './routes/clients';
import { companyRouter } from './routes/company';
import { contactGroupsRouter, contactsRouter } from './routes/contacts';
import { homeRouter } from './routes/home';
import { notificationsRouter } from './routes/notifications';
import { searchRouter } from './routes/search';

export const apiRouter = router({
  account: accountRouter,
  people: peopleRouter,
  company: companyRouter,
  blocks: blocksRouter,
  rooms: roomsRouter,
  messages: messagesRouter,
  calendars: calendarsRouter,
  events: eventsRouter,
  contacts: contactsRouter,
  contactGroups: contactGroupsRouter,
  clients: clientsRouter,
  cards: cardsRouter,
  search: searchRouter,
  home: homeRouter,
  notifications: notificationsRouter,
});

export type ApiRouter = typeof apiRouter;
