import * as z from 'zod';
import { BOOK_SLICES, CONTACT_LIMITS, LINKABLE_FIELDS } from '@/constants/contacts';
import { idSchema, nameSchema } from '../fields';
import { contactDetailsSchema, contactRules } from './details';

export const contactSchema = contactDetailsSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  /** Set while the contact is shared with the company. */
  companyId: z.string().nullable(),
  shared: z.boolean(),
  linkedUserId: z.string().nullable(),
  linkEnabled: z.boolean(),
  /** The fields that the linked profile fills. They are read-only. */
  linkedFields: z.array(z.enum(LINKABLE_FIELDS)),
  groupIds: z.array(z.string()),
  version: z.number(),
  updatedAt: z.string(),
});
export type Contact = z.infer<typeof contactSchema>;
export type LinkedField = Contact['linkedFields'][number];

/** What a link would copy. A null leaves the contact's own value. */
export type LinkedProfile = { name: string; email: string; title: string | null; phone: string | null };

export const contactOptionsSchema = z.object({
  shared: z.boolean(),
  linkEnabled: z.boolean(),
  groupIds: z.array(idSchema).max(CONTACT_LIMITS.groupsPerContact),
});

const anyFields = contactDetailsSchema.extend(contactOptionsSchema.shape).partial();

export const newContactSchema = anyFields.required({ type: true, name: true });
export type NewContact = z.infer<typeof newContactSchema>;

export const contactChangesSchema = anyFields.extend({ id: idSchema, version: z.int() });
export type ContactChanges = z.infer<typeof contactChangesSchema>;

const keyedContactSchema = contactRules.and(z.object({ key: z.string().min(1).max(100).optional() }));
export const newContactsSchema = z.object({ contacts: z.array(keyedContactSchema).max(CONTACT_LIMITS.createdPerCall) });

export const contactIdsSchema = z.object({ ids: z.array(idSchema).min(1).max(CONTACT_LIMITS.idsPerCall) });

export const contactGroupSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  scope: z.enum(['personal', 'company']),
  name: z.string(),
});
export type ContactGroup = z.infer<typeof contactGroupSchema>;

export const newGroupSchema = z.object({ name: nameSchema, scope: contactGroupSchema.shape.scope.default('personal') });
export type NewGroup = z.infer<typeof newGroupSchema>;

/** All that the app holds of a user's contacts. */
export const contactBookSchema = z.object({
  /** One for each slice. */
  digests: z.array(z.string().max(8)).max(BOOK_SLICES),
  contacts: z.array(contactSchema),
  groups: z.array(contactGroupSchema),
  /** The company's, by which a number without a country code is read. */
  region: z.string(),
  callingCode: z.string(),
});
export type ContactBook = z.infer<typeof contactBookSchema>;

/** Holds the contacts of only those slices whose digest is not the one that was sent. */
export type BookChanges = ContactBook & { hasMore: boolean };
