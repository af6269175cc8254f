import { searchEverything } from '@/backend/services/search/everything';
import { searchMessages } from '@/backend/services/search/searchMessages';
import { findingsRequestSchema, searchRequestSchema } from '@/types/search';
import { memberProcedure, router } from '../procedures';

export const messageSearch = memberProcedure
  .input(searchRequestSchema)
  .query(({ ctx, input }) => searchMessages(ctx.services, ctx.actor, input));

export const searchRouter = router({
  everything: memberProcedure
    .input(findingsRequestSchema)
    .query(({ ctx, input }) => searchEverything(ctx.services, ctx.actor, input)),
});
