import * as z from 'zod';
import { occurrenceSchema, openInvitationSchema, viewerZoneSchema } from './calendar';

/** More than Home shows, so that it is still right after midnight with no network. */
export const AGENDA_DAYS = 7;

export const agendaRequestSchema = viewerZoneSchema.extend({ firstDay: z.iso.date() });
export type AgendaRequest = z.infer<typeof agendaRequestSchema>;

export const agendaSchema = z.object({
  firstDay: z.string(),
  occurrences: z.array(occurrenceSchema),
  invitations: z.array(openInvitationSchema),
});
export type Agenda = z.infer<typeof agendaSchema>;
