import * as z from 'zod';
import { findPersonByEmail, listColleagues } from '@/backend/services/account/people';
import { readUser, updateProfile } from '@/backend/services/account/profile';
import { createAccount, requestCode, resetPassword } from '@/backend/services/account/registration';
import { newAccountSchema, profileChangesSchema, requestCodeSchema, resetPasswordSchema } from '@/types/account';
import { emailSchema } from '@/types/fields';
import { memberProcedure, publicProcedure, router } from '../procedures';

export const accountRouter = router({
  requestCode: publicProcedure
    .input(requestCodeSchema)
    .mutation(({ ctx, input }) => requestCode(ctx.services, ctx.caller, input)),
  create: publicProcedure.input(newAccountSchema).mutation(({ ctx, input }) => createAccount(ctx.services, input)),
  resetPassword: publicProcedure
    .input(resetPasswordSchema)
    .mutation(({ ctx, input }) => resetPassword(ctx.services, input)),
  me: memberProcedure.query(({ ctx }) => readUser(ctx.services, ctx.actor.id)),
  updateProfile: memberProcedure
    .input(profileChangesSchema)
    .mutation(({ ctx, input }) => updateProfile(ctx.services, ctx.actor, input)),
});

export const peopleRouter = router({
  colleagues: memberProcedure.query(({ ctx }) => listColleagues(ctx.services, ctx.actor)),
  findByEmail: memberProcedure
    .input(z.object({ email: emailSchema }))
    .query(({ ctx, input }) => findPersonByEmail(ctx.services, ctx.actor, input.email)),
});
