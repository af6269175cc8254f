import * as z from 'zod';
import { timeZoneSchema } from './fields';

export const MAIL_KINDS = ['direct', 'mention', 'invitation', 'helpRequest', 'eventChange'] as const;
export const PUSH_KINDS = ['direct', 'mention', 'group', 'invitation', 'helpRequest', 'eventChange'] as const;
export type AlertKind = (typeof PUSH_KINDS)[number];

const clockTimeSchema = z.iso.time({ precision: -1 });

/** From `from` until just before `to`, each as HH:mm, over midnight if `to` is the earlier. */
const quietHoursSchema = z
  .object({ from: clockTimeSchema, to: clockTimeSchema, timeZone: timeZoneSchema })
  .refine(({ from, to }) => from !== to);
export type QuietHours = z.infer<typeof quietHoursSchema>;

export const notificationSettingsSchema = z.object({
  directMail: z.boolean(),
  mentionMail: z.boolean(),
  invitationMail: z.boolean(),
  helpRequestMail: z.boolean(),
  eventChangeMail: z.boolean(),
  directPush: z.boolean(),
  mentionPush: z.boolean(),
  groupPush: z.boolean(),
  invitationPush: z.boolean(),
  helpRequestPush: z.boolean(),
  eventChangePush: z.boolean(),
  showText: z.boolean(),
  quietHours: quietHoursSchema.nullable(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationChangesSchema = notificationSettingsSchema.partial();
export type NotificationChanges = z.infer<typeof notificationChangesSchema>;

/** What happened to an event, as one of its invitees is told. */
export const eventNewsSchema = z.object({
  kind: z.enum(['invitation', 'helpRequest', 'change', 'cancellation']),
  id: z.string(),
  originalStart: z.string().nullable(),
  title: z.string(),
  senderName: z.string(),
});
export type EventNews = z.infer<typeof eventNewsSchema>;
