import * as z from 'zod';
import { occurrenceSchema, openInvitationSchema, viewerZoneSchema } from './calendar';

/** More than Home shows, so that it is still right after midnight with no network. */
export const AGENDA_DAYS = 7;

export const agendaRequestSchema = viewerZoneSchema.extend({ firstDay: z.iso.date() });
export type AgendaRequest = z.infer<typeof agendaRequestSchema>;

/** An event is the user's own unless they see it only because a colleague shares its calendar. */
const agendaEntrySchema = occurrenceSchema.extend({ isOwn: z.boolean() });
export type AgendaEntry = z.infer<typeof agendaEntrySchema>;

export const agendaSchema = z.object({
  firstDay: z.string(),
  occurrences: z.array(agendaEntrySchema),
  invitations: z.array(openInvitationSchema),
  hasColleagues: z.boolean(),
  serverHasWeather: z.boolean(),
});
export type Agenda = z.infer<typeof agendaSchema>;
