import * as z from 'zod';
import { CONTACT_LIMITS, CONTACT_TYPES, FIELDS_BY_TYPE } from '@/constants/contacts';
import { businessNumberSchema, clearable, emailSchema, failsWith, nameSchema, typedText } from '../fields';

/** A contact's details, as yet unchecked. */
export const contactDetailsSchema = z.object({
  type: z.enum(CONTACT_TYPES),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  morePhones: z.array(z.string()),
  moreEmails: z.array(z.string()),
  orgName: z.string().nullable(),
  title: z.string().nullable(),
  businessNumber: z.string().nullable(),
  representative: z.string().nullable(),
  industry: z.string().nullable(),
  address: z.string().nullable(),
  memo: z.string().nullable(),
});
export type ContactDetails = z.infer<typeof contactDetailsSchema>;
export type ContactType = ContactDetails['type'];
export type ContactField = Exclude<keyof ContactDetails, 'type'>;

export const fieldsOf = (type: ContactType): ContactField[] => [
  ...FIELDS_BY_TYPE[type].main,
  ...FIELDS_BY_TYPE[type].more,
];

const ROUNDED_BY_A_SPREADSHEET = /^\d([.,]\d+)?E\+\d+$/i;

// Looser than a profile's number: address books hold extensions, pauses and notes.
const phoneRule = typedText(CONTACT_LIMITS.phoneLength, 'invalid_phone').refine(
  (text) => /\p{Nd}/u.test(text) && !ROUNDED_BY_A_SPREADSHEET.test(text),
  failsWith('invalid_phone'),
);
const textRule = (maxLength: number) => typedText(maxLength, 'contact_text_too_long');

const listOf = (rule: z.ZodType<string, string>) =>
  z
    .array(clearable(rule))
    .max(CONTACT_LIMITS.furtherValues, failsWith('contact_list_too_long'))
    .transform((values) => values.filter((value) => value !== null));

function rulesFor<Type extends ContactType>(type: Type) {
  const isShown = (field: ContactField) => fieldsOf(type).includes(field);
  // What a type hides is kept as it was typed, and never blocks saving.
  const hidden = textRule(CONTACT_LIMITS.memoLength);
  const one = (field: ContactField, rule: z.ZodType<string, string> = textRule(CONTACT_LIMITS.lineLength)) =>
    isShown(field) ? clearable(rule) : clearable(rule.or(hidden)).catch(null);
  const many = (field: ContactField, rule: z.ZodType<string, string>) =>
    isShown(field) ? listOf(rule) : listOf(rule.or(hidden));

  return z.object({
    type: z.literal(type),
    name: nameSchema,
    phone: one('phone', phoneRule),
    email: one('email', emailSchema),
    morePhones: many('morePhones', phoneRule),
    moreEmails: many('moreEmails', emailSchema),
    orgName: one('orgName'),
    title: one('title'),
    businessNumber: one('businessNumber', businessNumberSchema),
    representative: one('representative'),
    industry: one('industry'),
    address: one('address', textRule(CONTACT_LIMITS.addressLength)),
    memo: one('memo', textRule(CONTACT_LIMITS.memoLength)),
  });
}

/** What the editor, the server and every import check. */
export const contactRules: z.ZodType<ContactDetails> = z.discriminatedUnion('type', [
  rulesFor('person'),
  rulesFor('individualBusiness'),
  rulesFor('corporation'),
]);
