import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { LANGUAGES } from '@/constants/translations/bilingual';
import { isErrorCode, type ErrorCode } from '@/constants/translations/errors';

/** Makes a failed check report one of our codes, which forms translate and the server refuses with. */
export const failsWith = (error: ErrorCode) => ({ error });

export const errorCodeOf = (issue: z.core.$ZodIssue | undefined): ErrorCode =>
  isErrorCode(issue?.message) ? issue.message : 'bad_request';

export const countCharacters = (text: string) => [...text.normalize('NFC')].length;

// PostgreSQL cannot store NUL, and UTF-8 cannot carry half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Text that a person typed: trimmed, in NFC and safe to store. */
export const typedText = (maxLength: number, tooLong: ErrorCode) =>
  z
    .string()
    .trim()
    .normalize('NFC')
    .refine((text) => !UNSTORABLE.test(text), failsWith('invalid_characters'))
    .refine((text) => text.length <= maxLength || countCharacters(text) <= maxLength, failsWith(tooLong));

/** An optional field that is cleared by leaving it blank. */
export const clearable = (field: z.ZodType<string, string>) =>
  z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(field.nullable());

// Lower case, as PostgreSQL returns them, so that ids compare equal as strings.
export const idSchema = z.uuid().toLowerCase();
export const instantSchema = z.iso.datetime();
export const languageSchema = z.enum(LANGUAGES);
export const nameSchema = typedText(LIMITS.nameLength, 'name_too_long').min(1, failsWith('required'));

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(failsWith('invalid_email')).max(LIMITS.emailLength, failsWith('invalid_email')));

export const phoneSchema = typedText(LIMITS.phoneLength, 'invalid_phone').regex(
  /^(?=.*\d)[\d\s()+./#*-]+$/,
  failsWith('invalid_phone'),
);

export const businessNumberSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{10}$/, failsWith('invalid_business_number'));

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, failsWith('invalid_time_zone'));

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const heldDigestSchema = z.object({ digest: z.string().max(16).optional() }).default({});
/** The items are null when the caller already holds the list with this digest. */
export type ListCheck<Item> = { digest: string; items: Item[] | null };
