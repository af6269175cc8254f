import { listOpenInvitations, replyToEvent } from '@/backend/services/calendar/answers';
import {
  createCalendar,
  deleteCalendar,
  listShares,
  shareCalendar,
  updateCalendar,
} from '@/backend/services/calendar/calendars';
import { readEvent } from '@/backend/services/calendar/eventViews';
import { createEvent, deleteEvent, updateEvent } from '@/backend/services/calendar/eventWrites';
import { exportCalendarFile } from '@/backend/services/calendar/exporting';
import { visibleCalendars } from '@/backend/services/calendar/gate';
import { importCalendarFile } from '@/backend/services/calendar/importing';
import { resendMail } from '@/backend/services/calendar/mail/delivery';
import { listOccurrences } from '@/backend/services/calendar/occurrences';
import { listDueReminders, setCalendarReminder, setEventReminder } from '@/backend/services/calendar/reminders';
import {
  calendarChangesSchema,
  calendarIdSchema,
  calendarImportSchema,
  calendarLookSchema,
  calendarReminderSchema,
  eventChangesSchema,
  eventReminderSchema,
  eventRemovalSchema,
  newEventSchema,
  occurrenceNameSchema,
  rangeSchema,
  replyTargetSchema,
  resendSchema,
  responseSchema,
  shareSchema,
  viewerZoneSchema,
} from '@/types/calendar';
import { plainJson } from '../plainJson';
import { memberProcedure, router } from '../procedures';

export const calendarsRouter = router({
  list: memberProcedure.query(({ ctx }) => visibleCalendars(ctx.services.db, ctx.actor)),
  create: memberProcedure
    .input(calendarLookSchema)
    .mutation(({ ctx, input }) => createCalendar(ctx.services, ctx.actor, input)),
  update: memberProcedure
    .input(calendarChangesSchema)
    .mutation(({ ctx, input: { calendarId, ...look } }) => updateCalendar(ctx.services, ctx.actor, calendarId, look)),
  delete: memberProcedure
    .input(calendarIdSchema)
    .mutation(({ ctx, input }) => deleteCalendar(ctx.services, ctx.actor, input.calendarId)),
  shares: memberProcedure
    .input(calendarIdSchema)
    .query(({ ctx, input }) => listShares(ctx.services, ctx.actor, input.calendarId)),
  share: memberProcedure.input(shareSchema).mutation(({ ctx, input }) => shareCalendar(ctx.services, ctx.actor, input)),
  importFile: memberProcedure
    .input(calendarImportSchema)
    .mutation(({ ctx, input }) => importCalendarFile(ctx.services, ctx.actor, input)),
  exportFile: memberProcedure
    .input(calendarIdSchema)
    .mutation(({ ctx, input }) => exportCalendarFile(ctx.services, ctx.actor, input.calendarId)),
  setReminder: memberProcedure
    .input(calendarReminderSchema)
    .mutation(({ ctx, input }) => setCalendarReminder(ctx.services, ctx.actor, input.calendarId, input.minutes)),
});

export const eventsRouter = router({
  list: memberProcedure
    .input(rangeSchema)
    .query(({ ctx, input }) => listOccurrences(ctx.services, ctx.actor, input).then(plainJson)),
  get: memberProcedure.input(occurrenceNameSchema).query(({ ctx, input }) => readEvent(ctx.services, ctx.actor, input)),
  create: memberProcedure
    .input(newEventSchema)
    .mutation(({ ctx, input }) => createEvent(ctx.services, ctx.actor, input)),
  update: memberProcedure
    .input(eventChangesSchema)
    .mutation(({ ctx, input }) => updateEvent(ctx.services, ctx.actor, input)),
  delete: memberProcedure
    .input(eventRemovalSchema)
    .mutation(({ ctx, input }) => deleteEvent(ctx.services, ctx.actor, input)),
  resendMail: memberProcedure
    .input(resendSchema)
    .mutation(({ ctx, input }) => resendMail(ctx.services, ctx.actor, input.ticket)),
  invitations: memberProcedure.query(({ ctx }) => listOpenInvitations(ctx.services, ctx.actor)),
  respond: memberProcedure
    .input(responseSchema)
    .mutation(({ ctx, input }) => replyToEvent(ctx.services, ctx.actor, input, input.answer)),
  offerHelp: memberProcedure
    .input(replyTargetSchema)
    .mutation(({ ctx, input }) => replyToEvent(ctx.services, ctx.actor, input, 'helping')),
  withdrawHelp: memberProcedure
    .input(replyTargetSchema)
    .mutation(({ ctx, input }) => replyToEvent(ctx.services, ctx.actor, input, 'notHelping')),
  setReminder: memberProcedure
    .input(eventReminderSchema)
    .mutation(({ ctx, input }) => setEventReminder(ctx.services, ctx.actor, input.id, input.minutes)),
  reminders: memberProcedure
    .input(viewerZoneSchema)
    .query(({ ctx, input }) => listDueReminders(ctx.services, ctx.actor, input.timeZone)),
});
