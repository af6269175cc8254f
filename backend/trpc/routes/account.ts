import * as z from 'zod';
import { changeEmail, changePassword, requestEmailChange } from '@/backend/services/account/credentials';
import { deleteAccount } from '@/backend/services/account/deletion';
import { listDevices, signOutDevice } from '@/backend/services/account/devices';
import { findPersonByEmail } from '@/backend/services/account/people';
import { setPhoto } from '@/backend/services/account/photo';
import { readUser, updateProfile } from '@/backend/services/account/profile';
import { createAccount, requestCode, resetPassword } from '@/backend/services/account/registration';
import { checkColleagues } from '@/backend/services/company/directory';
import {
  credentialsSchema,
  emailChangeSchema,
  newAccountSchema,
  passwordChangeSchema,
  passwordConfirmationSchema,
  profileChangesSchema,
  requestCodeSchema,
  resetPasswordSchema,
} from '@/types/account';
import { emailSchema, heldDigestSchema, idSchema } from '@/types/fields';
import { plainJson } from '../plainJson';
import { memberProcedure, publicProcedure, router } from '../procedures';

export const accountRouter = router({
  requestCode: publicProcedure
    .input(requestCodeSchema)
    .mutation(({ ctx, input }) => requestCode(ctx.services, ctx.caller, input)),
  create: publicProcedure.input(newAccountSchema).mutation(({ ctx, input }) => createAccount(ctx.services, input)),
  resetPassword: publicProcedure
    .input(resetPasswordSchema)
    .mutation(({ ctx, input }) => resetPassword(ctx.services, ctx.caller, input)),
  me: memberProcedure.query(({ ctx }) => readUser(ctx.services, ctx.actor.id)),
  updateProfile: memberProcedure
    .input(profileChangesSchema)
    .mutation(({ ctx, input }) => updateProfile(ctx.services, ctx.actor, input)),
  setPhoto: memberProcedure
    .input(z.object({ attachmentId: idSchema.nullable() }))
    .mutation(({ ctx, input }) => setPhoto(ctx.services, ctx.actor, input.attachmentId)),

  changePassword: memberProcedure
    .input(passwordChangeSchema)
    .mutation(({ ctx, input }) => changePassword(ctx.services, ctx.caller, ctx.actor, input)),
  requestEmailChange: memberProcedure
    .input(credentialsSchema)
    .mutation(({ ctx, input }) => requestEmailChange(ctx.services, ctx.caller, ctx.actor, input)),
  changeEmail: memberProcedure
    .input(emailChangeSchema)
    .mutation(({ ctx, input }) => changeEmail(ctx.services, ctx.caller, ctx.actor, input)),
  devices: memberProcedure.query(({ ctx }) => listDevices(ctx.services, ctx.actor)),
  signOutDevice: memberProcedure
    .input(z.object({ id: idSchema }))
    .mutation(({ ctx, input }) => signOutDevice(ctx.services, ctx.actor, input.id)),
  delete: memberProcedure
    .input(passwordConfirmationSchema)
    .mutation(({ ctx, input }) => deleteAccount(ctx.services, ctx.caller, ctx.actor, input.password)),
});

export const peopleRouter = router({
  colleagues: memberProcedure
    .input(heldDigestSchema)
    .query(({ ctx, input }) => checkColleagues(ctx.services, ctx.actor, input.digest).then(plainJson)),
  findByEmail: memberProcedure
    .input(z.object({ email: emailSchema }))
    .query(({ ctx, input }) => findPersonByEmail(ctx.services, ctx.actor, input.email)),
});
