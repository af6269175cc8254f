import * as z from 'zod';
import { CALENDAR_LIMITS, REMINDER_MINUTES } from '@/constants/calendar';
import { TEXT_ENCODINGS } from '@/constants/files';
import { ACCENTS } from '@/constants/tokens';
import type { ErrorCode } from '@/constants/translations/errors';
import { personSchema } from './account';
import { clearable, failsWith, idSchema, nameSchema, timeZoneSchema, typedText } from './fields';
import { attachmentSchema } from './files';

/** From least to most. `busy` shows when, and nothing else. */
export const SHARE_LEVELS = ['busy', 'view', 'edit'] as const;
export type ShareLevel = (typeof SHARE_LEVELS)[number];

/** `manage` is a personal calendar's owner, or an admin for the company's. */
const accessSchema = z.enum([...SHARE_LEVELS, 'manage']);
export type CalendarAccess = z.infer<typeof accessSchema>;

export const calendarSchema = z.object({
  id: z.string(),
  /** The company's id for the company calendar. */
  ownerId: z.string(),
  ownerName: z.string(),
  scope: z.enum(['personal', 'company']),
  /** Its owner's name, until it is given one. */
  name: z.string(),
  named: z.boolean(),
  color: z.string(),
  /** Made with its owner, and cannot be deleted. */
  permanent: z.boolean(),
  access: accessSchema,
  /** The caller's own reminder for its events. */
  reminderMinutes: z.number().nullable(),
});
export type Calendar = z.infer<typeof calendarSchema>;

export const calendarLookSchema = z.object({ name: nameSchema, color: z.enum(ACCENTS) });
export type CalendarLook = z.infer<typeof calendarLookSchema>;

export const calendarIdSchema = z.object({ calendarId: idSchema });
export const calendarChangesSchema = calendarLookSchema.partial().extend(calendarIdSchema.shape);

/** A null `access` ends the share. */
export const shareSchema = calendarIdSchema.extend({ userId: idSchema, access: z.enum(SHARE_LEVELS).nullable() });
export type ShareChange = z.infer<typeof shareSchema>;

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export const MONTHLY_DAYS = ['date', 'nthWeekday', 'lastWeekday', 'lastDay'] as const;

const countUpTo = (most: number, code: ErrorCode) =>
  z.int(failsWith(code)).min(1, failsWith(code)).max(most, failsWith(code));

export const recurrenceSchema = z.object({
  frequency: z.enum(FREQUENCIES),
  interval: countUpTo(CALENDAR_LIMITS.repeatInterval, 'invalid_repeat_interval').default(1),
  /** Weekly, in the event's zone, with Sunday as 0. None means the day of its start. */
  weekdays: z.array(z.int().min(0).max(6)).max(7).default([]),
  monthlyDay: z.enum(MONTHLY_DAYS).default('date'),
  /** The last day, included. */
  until: z.iso.date().nullable().default(null),
  count: countUpTo(CALENDAR_LIMITS.repeatCount, 'invalid_repeat_count').nullable().default(null),
});
export type Recurrence = z.infer<typeof recurrenceSchema>;

/** An instant, or a date for an all-day event. */
const whenSchema = z.union([z.iso.datetime({ offset: true }), z.iso.date()], failsWith('invalid_event_time'));

const idsUpTo = (most: number, code: ErrorCode) =>
  z
    .array(idSchema)
    .max(most, failsWith(code))
    .overwrite((ids) => [...new Set(ids)]);

export const eventFieldsSchema = z.object({
  calendarId: idSchema,
  title: typedText(CALENDAR_LIMITS.titleLength, 'event_title_too_long').min(1, failsWith('required')),
  allDay: z.boolean(),
  start: whenSchema,
  end: whenSchema,
  location: clearable(typedText(CALENDAR_LIMITS.locationLength, 'event_location_too_long')),
  notes: clearable(typedText(CALENDAR_LIMITS.notesLength, 'event_notes_too_long')),
  recurrence: recurrenceSchema.nullable(),
  inviteeIds: idsUpTo(CALENDAR_LIMITS.invitees, 'too_many_invitees'),
  supportRequested: z.boolean(),
  attachmentIds: idsUpTo(CALENDAR_LIMITS.attachments, 'too_many_event_files'),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;
export type EventTimes = Pick<EventFields, 'allDay' | 'start' | 'end'>;

export const newEventSchema = eventFieldsSchema
  .partial()
  .required({ calendarId: true, title: true, allDay: true, start: true, end: true })
  // Saving again with the same `clientId`, after a reply was lost, makes no second event.
  .extend({ timeZone: timeZoneSchema, clientId: idSchema.optional() });
export type NewEvent = z.infer<typeof newEventSchema>;

export const occurrenceNameSchema = z.object({ id: idSchema, originalStart: whenSchema.nullish() });
export type OccurrenceName = z.infer<typeof occurrenceNameSchema>;

export const SCOPES = ['this', 'following', 'all'] as const;
export type Scope = (typeof SCOPES)[number];

/** With no `scope`, an `originalStart` means that occurrence, and none means the whole event. */
const targetSchema = occurrenceNameSchema.extend({ scope: z.enum(SCOPES).optional() });
export type EventTarget = z.infer<typeof targetSchema>;

export const eventChangesSchema = eventFieldsSchema.partial().extend({ ...targetSchema.shape, version: z.int() });
export type EventChanges = z.infer<typeof eventChangesSchema>;

export const eventRemovalSchema = targetSchema.extend({ version: z.int().optional() });
export type EventRemoval = z.infer<typeof eventRemovalSchema>;

const answerSchema = z.enum(['pending', 'accepted', 'declined']);
export type Answer = z.infer<typeof answerSchema>;

const replyScopeSchema = z.enum(['this', 'all']);
export const replyTargetSchema = occurrenceNameSchema.extend({ scope: replyScopeSchema.optional() });
export type ReplyTarget = z.infer<typeof replyTargetSchema>;
export const responseSchema = replyTargetSchema.extend({ answer: answerSchema.exclude(['pending']) });

export const viewerZoneSchema = z.object({ timeZone: timeZoneSchema });
export const rangeSchema = viewerZoneSchema.extend({ from: whenSchema, to: whenSchema });
export type EventRange = z.infer<typeof rangeSchema>;

export const occurrenceSchema = z.object({
  id: z.string(),
  originalStart: z.string(),
  calendarId: z.string(),
  title: z.string(),
  allDay: z.boolean(),
  start: z.string(),
  end: z.string(),
  location: z.string().nullable(),
  repeats: z.boolean(),
  hasAttachments: z.boolean(),
  supportRequested: z.boolean(),
  helperIds: z.array(z.string()),
  acceptedIds: z.array(z.string()),
  /** The caller's own; null unless they are invited. */
  answer: answerSchema.nullable(),
  /** From a calendar shared as "busy only": all but its times is blank, and it cannot be opened. */
  busyOnly: z.boolean(),
});
export type Occurrence = z.infer<typeof occurrenceSchema>;

/** An event in full, as it is at one of its occurrences. */
export const eventSchema = occurrenceSchema.extend({
  version: z.number(),
  timeZone: z.string(),
  /** The date of `originalStart` in that zone, from which a pattern takes its weekday or day of the month. */
  patternDay: z.string(),
  notes: z.string().nullable(),
  /** `custom` is an imported rule that the editor cannot express. */
  recurrence: z.union([recurrenceSchema, z.literal('custom')]).nullable(),
  attachmentIds: z.array(z.string()),
  attachments: z.array(attachmentSchema),
  inviteeIds: z.array(z.string()),
  responses: z.array(z.object({ eventId: z.string(), userId: z.string(), answer: answerSchema })),
  createdBy: z.string(),
  /** Its creator and its invitees. */
  people: z.array(personSchema),
  canEdit: z.boolean(),
  reminderMinutes: z.number().nullable(),
});
export type CalendarEvent = z.infer<typeof eventSchema>;

/** The next occurrence that awaits an answer, and how far that answer will reach. */
export const openInvitationSchema = occurrenceSchema.extend({
  inviterId: z.string(),
  inviterName: z.string(),
  scope: replyScopeSchema,
});
export type OpenInvitation = z.infer<typeof openInvitationSchema>;

/** Whose mail did not go out, and what `events.resendMail` needs to try again. */
export type Unmailed = { names: string[]; ticket: string };
export const resendSchema = z.object({ ticket: z.string() });

const reminderChoice = { minutes: z.literal(REMINDER_MINUTES).nullable() };
export const eventReminderSchema = z.object({ id: idSchema, ...reminderChoice });
export const calendarReminderSchema = calendarIdSchema.extend(reminderChoice);

export const dueReminderSchema = occurrenceSchema
  .pick({ id: true, originalStart: true, title: true, location: true, allDay: true, start: true, end: true })
  .extend({ remindAt: z.string() });
export type DueReminder = z.infer<typeof dueReminderSchema>;

export const calendarImportSchema = calendarIdSchema.extend({
  attachmentId: idSchema,
  timeZone: timeZoneSchema,
  encoding: z.enum(TEXT_ENCODINGS).optional(),
});
export type CalendarImport = z.infer<typeof calendarImportSchema>;

/** Some of a file's titles, as they read in one encoding. */
export type Reading = { encoding: (typeof TEXT_ENCODINGS)[number]; sample: string };

export type UnreadEvent = { title: string; reason: ErrorCode };
export type ImportReport = { imported: number; alreadyThere: number; skipped: number; problems: UnreadEvent[] };
