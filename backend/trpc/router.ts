import { router } from './procedures';
import { accountRouter, peopleRouter } from './routes/account';
import { blocksRouter, messagesRouter, roomsRouter } from './routes/chat';
import { companyRouter } from './routes/company';

export const apiRouter = router({
  account: accountRouter,
  people: peopleRouter,
  company: companyRouter,
  blocks: blocksRouter,
  rooms: roomsRouter,
  messages: messagesRouter,
});

export type ApiRouter = typeof apiRouter;
