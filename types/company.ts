import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { ROLES, type Person, type Role } from './account';
import { businessNumberSchema, emailSchema, failsWith, idSchema, nameSchema, timeZoneSchema } from './fields';

export const companyDetailsSchema = z.object({
  name: nameSchema,
  businessNumber: businessNumberSchema,
  region: z.string().regex(/^[A-Z]{2}$/, failsWith('invalid_region')),
  timeZone: timeZoneSchema,
});
export type CompanyDetails = z.infer<typeof companyDetailsSchema>;
export type Company = CompanyDetails & { id: string; externalChat: boolean };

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

/** A colleague as an admin sees them. */
export type Member = Person & { role: Role };

export const oneMemberSchema = z.object({ userId: idSchema });

export const roleChangeSchema = oneMemberSchema.extend({ role: z.enum(ROLES) });
export type RoleChange = z.infer<typeof roleChangeSchema>;

export const deactivationSchema = oneMemberSchema.extend({ successorId: idSchema.optional() });
export type Deactivation = z.infer<typeof deactivationSchema>;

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
  | 'handedOver'
  | 'accountDeleted'
  | 'contactsExported'
  | 'calendarExported';

export type LoggedAct = {
  id: number;
  kind: ActKind;
  actorName: string;
  personName: string | null;
  successorName: string | null;
  emails: string[];
  count: number | null;
  at: string;
};

export const logPageSchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .nullish(),
});
