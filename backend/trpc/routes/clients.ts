import { inviteRoom, readEventCard } from '@/backend/services/cards/events';
import { setKeeper } from '@/backend/services/clients/keepers';
import { readClientPage } from '@/backend/services/clients/page';
import { readTie, setTie } from '@/backend/services/clients/ties';
import { previewHandover } from '@/backend/services/company/members';
import { eventCardRequestSchema, roomInvitationSchema } from '@/types/cards';
import { clientPageRequestSchema, keeperChangeSchema, subjectSchema, tieChangeSchema } from '@/types/clients';
import { oneMemberSchema } from '@/types/company';
import { memberProcedure, router } from '../procedures';

export const clientsRouter = router({
  page: memberProcedure
    .input(clientPageRequestSchema)
    .query(({ ctx, input }) => readClientPage(ctx.services, ctx.actor, input)),
  tieOf: memberProcedure.input(subjectSchema).query(({ ctx, input }) => readTie(ctx.services, ctx.actor, input)),
  tie: memberProcedure.input(tieChangeSchema).mutation(({ ctx, input }) => setTie(ctx.services, ctx.actor, input)),
  setKeeper: memberProcedure
    .input(keeperChangeSchema)
    .mutation(({ ctx, input }) => setKeeper(ctx.services, ctx.actor, input)),
  previewHandover: memberProcedure
    .input(oneMemberSchema)
    .query(({ ctx, input }) => previewHandover(ctx.services, ctx.actor, input.userId)),
});

export const cardsRouter = router({
  event: memberProcedure
    .input(eventCardRequestSchema)
    .query(({ ctx, input }) => readEventCard(ctx.services, ctx.actor, input)),
  inviteRoom: memberProcedure
    .input(roomInvitationSchema)
    .mutation(({ ctx, input }) => inviteRoom(ctx.services, ctx.actor, input)),
});
