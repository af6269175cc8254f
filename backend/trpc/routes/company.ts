import * as z from 'zod';
import { checkMembers } from '@/backend/services/company/directory';
import { deleteCompany } from '@/backend/services/company/dissolution';
import { invite, listInvitations, revokeInvitation } from '@/backend/services/company/invitations';
import { readLog } from '@/backend/services/company/log';
import { deactivate, reactivate, setRole } from '@/backend/services/company/members';
import { readCompanyProfile, setExternalChat, updateCompany } from '@/backend/services/company/profile';
import { createCompany, joinCompany, readSetupOptions } from '@/backend/services/company/setup';
import { passwordConfirmationSchema } from '@/types/account';
import {
  companyDetailsSchema,
  deactivationSchema,
  inviteSchema,
  joinCompanySchema,
  logPageSchema,
  newCompanySchema,
  oneMemberSchema,
  roleChangeSchema,
  setupSchema,
} from '@/types/company';
import { emailSchema, heldDigestSchema } from '@/types/fields';
import { plainJson } from '../plainJson';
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

  profile: memberProcedure.query(({ ctx }) => readCompanyProfile(ctx.services, ctx.actor)),
  update: memberProcedure
    .input(companyDetailsSchema)
    .mutation(({ ctx, input }) => updateCompany(ctx.services, ctx.actor, input)),
  setExternalChat: memberProcedure
    .input(z.object({ enabled: z.boolean() }))
    .mutation(({ ctx, input }) => setExternalChat(ctx.services, ctx.actor, input.enabled)),
  delete: memberProcedure
    .input(passwordConfirmationSchema)
    .mutation(({ ctx, input }) => deleteCompany(ctx.services, ctx.caller, ctx.actor, input.password)),

  invite: memberProcedure
    .input(inviteSchema)
    .mutation(({ ctx, input }) => invite(ctx.services, ctx.actor, input.emails)),
  invitations: memberProcedure.query(({ ctx }) => listInvitations(ctx.services, ctx.actor)),
  revokeInvitation: memberProcedure
    .input(z.object({ email: emailSchema }))
    .mutation(({ ctx, input }) => revokeInvitation(ctx.services, ctx.actor, input.email)),

  members: memberProcedure
    .input(heldDigestSchema)
    .query(({ ctx, input }) => checkMembers(ctx.services, ctx.actor, input.digest).then(plainJson)),
  setRole: memberProcedure
    .input(roleChangeSchema)
    .mutation(({ ctx, input }) => setRole(ctx.services, ctx.actor, input)),
  deactivate: memberProcedure
    .input(deactivationSchema)
    .mutation(({ ctx, input }) => deactivate(ctx.services, ctx.actor, input)),
  reactivate: memberProcedure
    .input(oneMemberSchema)
    .mutation(({ ctx, input }) => reactivate(ctx.services, ctx.actor, input.userId)),

  log: memberProcedure.input(logPageSchema).query(({ ctx, input }) => readLog(ctx.services, ctx.actor, input.cursor)),
});
