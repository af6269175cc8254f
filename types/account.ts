import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { clearable, emailSchema, failsWith, languageSchema, nameSchema, phoneSchema, typedText } from './fields';

export const ROLES = ['member', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The signed-in person, as they see themselves. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  title: z.string().nullable(),
  photoUrl: z.string().nullable().default(null),
  phone: z.string().nullable(),
  phoneSharedOutside: z.boolean(),
  companyId: z.string(),
  companyName: z.string(),
  role: z.enum(ROLES),
  language: languageSchema,
  /** Of the phone that last approved a QR login. */
  deviceId: z.string().nullable().default(null),
});
export type User = z.infer<typeof userSchema>;

/** What a colleague or a chat partner may know of someone. */
export const personSchema = userSchema
  .pick({ id: true, email: true, displayName: true, title: true, photoUrl: true, companyId: true, companyName: true })
  .extend({ active: z.boolean() });
export type Person = z.infer<typeof personSchema>;

const SIGNED_OUT_PURPOSES = ['signUp', 'resetPassword'] as const;
export type CodePurpose = (typeof SIGNED_OUT_PURPOSES)[number] | 'changeEmail';

const codeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, failsWith('malformed_code'));

const passwordSchema = z.string().normalize('NFC').max(LIMITS.passwordMaxLength, failsWith('password_too_long'));
const newPasswordSchema = passwordSchema.min(LIMITS.passwordMinLength, failsWith('password_too_short'));

export const requestCodeSchema = z.object({
  email: emailSchema,
  purpose: z.enum(SIGNED_OUT_PURPOSES),
  language: languageSchema.default('en'),
});
export type CodeRequest = z.infer<typeof requestCodeSchema>;

export const resetPasswordSchema = z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema });
export type PasswordReset = z.infer<typeof resetPasswordSchema>;

export const newAccountSchema = resetPasswordSchema.extend({
  displayName: nameSchema,
  language: languageSchema.default('en'),
});
export type NewAccount = z.infer<typeof newAccountSchema>;

export const profileSchema = z.object({
  displayName: nameSchema,
  title: clearable(typedText(LIMITS.titleLength, 'name_too_long')),
  phone: clearable(phoneSchema),
  phoneSharedOutside: z.boolean(),
});

export const profileChangesSchema = profileSchema.extend({ language: languageSchema }).partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, failsWith('required')),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const passwordConfirmationSchema = credentialsSchema.pick({ password: true });

export const passwordChangeSchema = passwordConfirmationSchema.extend({ newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const emailChangeSchema = credentialsSchema.extend({ code: codeSchema });
export type EmailChange = z.infer<typeof emailChangeSchema>;

export type SignInMethod = 'password' | 'qr' | 'lowerTrustQr';

/** Null for a part that could not be told. */
export const deviceNameSchema = z.object({ browser: z.string().nullable(), system: z.string().nullable() });
export type DeviceName = z.infer<typeof deviceNameSchema>;

export const loginRequestSchema = credentialsSchema.extend({ cookie: z.boolean().default(false) });

/** A browser leaves the token out: its cookie carries it. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200).optional() });

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.infer<typeof tokensSchema>;

export const loginReplySchema = tokensSchema.extend({ user: userSchema });
export type LoginReply = z.infer<typeof loginReplySchema>;
