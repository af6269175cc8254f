import { searchMessages } from '@/backend/services/search/searchMessages';
import { searchRequestSchema } from '@/types/search';
import { memberProcedure } from '../procedures';

export const messageSearch = memberProcedure
  .input(searchRequestSchema)
  .query(({ ctx, input }) => searchMessages(ctx.services, ctx.actor, input));
