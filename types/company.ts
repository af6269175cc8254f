import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { businessNumberSchema, emailSchema, failsWith, idSchema, nameSchema, timeZoneSchema } from './fields';

export const companyDetailsSchema = z.object({
  name: nameSchema,
  businessNumber: businessNumberSchema,
  region: z.string().regex(/^[A-Z]{2}$/, failsWith('invalid_region')),
  timeZone: timeZoneSchema,
});
export type CompanyDetails = z.infer<typeof companyDetailsSchema>;
export type Company = CompanyDetails & { id: string };

export const setupSchema = z.object({ setupToken: z.string().max(1000) });
export const newCompanySchema = companyDetailsSchema.extend(setupSchema.shape);
export const joinCompanySchema = setupSchema.extend({ companyId: idSchema });

export const inviteSchema = z.object({
  emails: z
    .array(emailSchema)
    .min(1, failsWith('required'))
    .max(LIMITS.invitationsPerCall, failsWith('too_many_invitations')),
});

export type InvitationOutcome = {
  mailed: string[];
  /** Invited, but the mail server did not take their mail. */
  unmailed: string[];
  alreadyMembers: string[];
};

/** What the company's log records: admins' acts, and anyone's bulk exports. */
export type ActKind =
  | 'companyEdited'
  | 'externalChatOn'
  | 'externalChatOff'
  | 'invited'
  | 'invitationRevoked'
  | 'madeAdmin'
  | 'madeMember'
  | 'deactivated'
  | 'reactivated'
  | 'accountDeleted'
  | 'contactsExported'
  | 'calendarExported';
