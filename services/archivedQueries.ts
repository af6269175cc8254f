import * as z from 'zod';
import { personSchema } from '@/types/account';
import {
  calendarSchema,
  dueReminderSchema,
  eventSchema,
  occurrenceSchema,
  openInvitationSchema,
} from '@/types/calendar';
import { eventCardSchema } from '@/types/cards';
import { agendaSchema } from '@/types/home';
import { notificationSettingsSchema } from '@/types/notifications';

/** The tRPC queries whose results are kept on disk, by path, each with the schema that it is read back through. */
export const ARCHIVED_QUERIES: Record<string, z.ZodType> = {
  'people.colleagues': z.object({ digest: z.string(), items: z.array(personSchema) }),
  'calendars.list': z.array(calendarSchema),
  'events.list': z.array(occurrenceSchema),
  'events.get': eventSchema,
  'events.invitations': z.array(openInvitationSchema),
  'events.reminders': z.array(dueReminderSchema),
  'cards.event': eventCardSchema,
  'home.agenda': agendaSchema,
  'notifications.settings': notificationSettingsSchema,
};
