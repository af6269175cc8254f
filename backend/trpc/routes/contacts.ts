import * as z from 'zod';
import { createContacts } from '@/backend/services/contacts/batches';
import { readBookChanges } from '@/backend/services/contacts/book';
import { exportFile, importFile, previewFile, recordPhoneExport } from '@/backend/services/contacts/files';
import { addToGroup, createGroup, deleteGroup, removeFromGroup, renameGroup } from '@/backend/services/contacts/groups';
import { findLinkableProfile } from '@/backend/services/contacts/links';
import { deleteContacts, restoreContacts } from '@/backend/services/contacts/removal';
import { createContact, updateContact } from '@/backend/services/contacts/saving';
import { shareContacts } from '@/backend/services/contacts/sharing';
import { listContacts } from '@/backend/services/contacts/views';
import {
  contactBookSchema,
  contactChangesSchema,
  contactIdsSchema,
  newContactSchema,
  newContactsSchema,
  newGroupSchema,
} from '@/types/contacts/contact';
import { fileExportSchema, fileImportSchema, fileReadingSchema } from '@/types/contacts/files';
import { emailSchema, idSchema, nameSchema } from '@/types/fields';
import { plainJson } from '../plainJson';
import { memberProcedure, router } from '../procedures';

export const contactsRouter = router({
  list: memberProcedure
    .input(z.object({ cursor: idSchema.nullish() }).optional())
    .query(({ ctx, input }) => listContacts(ctx.services, ctx.actor, input?.cursor).then(plainJson)),
  sync: memberProcedure
    .input(contactBookSchema.pick({ digests: true }))
    .query(({ ctx, input }) => readBookChanges(ctx.services, ctx.actor, input.digests).then(plainJson)),
  linkableProfile: memberProcedure
    .input(z.object({ email: emailSchema }))
    .query(({ ctx, input }) => findLinkableProfile(ctx.services, ctx.actor, input.email)),
  create: memberProcedure
    .input(newContactSchema)
    .mutation(({ ctx, input }) => createContact(ctx.services, ctx.actor, input)),
  createMany: memberProcedure
    .input(newContactsSchema)
    .mutation(({ ctx, input }) => createContacts(ctx.services, ctx.actor, input.contacts)),
  update: memberProcedure
    .input(contactChangesSchema)
    .mutation(({ ctx, input }) => updateContact(ctx.services, ctx.actor, input)),
  share: memberProcedure
    .input(contactIdsSchema.extend({ shared: z.boolean() }))
    .mutation(({ ctx, input }) => shareContacts(ctx.services, ctx.actor, input.ids, input.shared)),
  delete: memberProcedure
    .input(contactIdsSchema)
    .mutation(({ ctx, input }) => deleteContacts(ctx.services, ctx.actor, input.ids)),
  restore: memberProcedure
    .input(contactIdsSchema)
    .mutation(({ ctx, input }) => restoreContacts(ctx.services, ctx.actor, input.ids)),
  previewFile: memberProcedure
    .input(fileReadingSchema)
    .mutation(({ ctx, input }) => previewFile(ctx.services, ctx.actor, input).then(plainJson)),
  importFile: memberProcedure
    .input(fileImportSchema)
    .mutation(({ ctx, input }) => importFile(ctx.services, ctx.actor, input)),
  exportFile: memberProcedure
    .input(fileExportSchema)
    .mutation(({ ctx, input }) => exportFile(ctx.services, ctx.actor, input)),
  recordPhoneExport: memberProcedure
    .input(z.object({ count: z.int32().positive() }))
    .mutation(({ ctx, input }) => recordPhoneExport(ctx.services, ctx.actor, input.count)),
});

const membersSchema = contactIdsSchema.extend({ groupId: idSchema });

export const contactGroupsRouter = router({
  create: memberProcedure
    .input(newGroupSchema)
    .mutation(({ ctx, input }) => createGroup(ctx.services, ctx.actor, input)),
  rename: memberProcedure
    .input(z.object({ id: idSchema, name: nameSchema }))
    .mutation(({ ctx, input }) => renameGroup(ctx.services, ctx.actor, input.id, input.name)),
  delete: memberProcedure
    .input(z.object({ id: idSchema }))
    .mutation(({ ctx, input }) => deleteGroup(ctx.services, ctx.actor, input.id)),
  add: memberProcedure
    .input(membersSchema)
    .mutation(({ ctx, input }) => addToGroup(ctx.services, ctx.actor, input.groupId, input.ids)),
  remove: memberProcedure
    .input(membersSchema)
    .mutation(({ ctx, input }) => removeFromGroup(ctx.services, ctx.actor, input.groupId, input.ids)),
});
