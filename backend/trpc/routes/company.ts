import { invite, listInvitations } from '@/backend/services/company/invitations';
import { createCompany, joinCompany, readSetupOptions } from '@/backend/services/company/setup';
import { inviteSchema, joinCompanySchema, newCompanySchema, setupSchema } from '@/types/company';
import { memberProcedure, publicProcedure, router } from '../procedures';

export const companyRouter = router({
  setupOptions: publicProcedure
    .input(setupSchema)
    .query(({ ctx, input }) => readSetupOptions(ctx.services, input.setupToken)),
  create: publicProcedure
    .input(newCompanySchema)
    .mutation(({ ctx, input: { setupToken, ...details } }) => createCompany(ctx.services, setupToken, details)),
  join: publicProcedure
    .input(joinCompanySchema)
    .mutation(({ ctx, input }) => joinCompany(ctx.services, input.setupToken, input.companyId)),
  invite: memberProcedure
    .input(inviteSchema)
    .mutation(({ ctx, input }) => invite(ctx.services, ctx.actor, input.emails)),
  invitations: memberProcedure.query(({ ctx }) => listInvitations(ctx.services, ctx.actor)),
});
