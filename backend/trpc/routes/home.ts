import { readAgenda } from '@/backend/services/home';
import { agendaRequestSchema } from '@/types/home';
import { memberProcedure, router } from '../procedures';

export const homeRouter = router({
  agenda: memberProcedure
    .input(agendaRequestSchema)
    .query(({ ctx, input }) => readAgenda(ctx.services, ctx.actor, input)),
});
