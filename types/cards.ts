import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { eventSchema, replyTargetSchema } from './calendar';
import { contactDetailsSchema, contactRules } from './contacts/details';
import { idSchema } from './fields';

/** Checked as a contact is. A memo is dropped, whatever the sender's app put in. */
const cardContactSchema = contactDetailsSchema
  .omit({ memo: true })
  .transform((details): unknown => ({ ...details, memo: null }))
  .pipe(contactRules)
  .transform(({ memo: _memo, ...details }) => details);
export type CardContact = z.infer<typeof cardContactSchema>;

export const cardSchema = z.discriminatedUnion('kind', [
  // Only the id: each reader looks the event up by their own access.
  z.object({ kind: z.literal('event'), eventId: idSchema }),
  z.object({ kind: z.literal('contact'), contact: cardContactSchema }),
]);
export type MessageCard = z.infer<typeof cardSchema>;

export const eventCardRequestSchema = z.object({ eventId: idSchema, roomId: idSchema });
export type EventCardRequest = z.infer<typeof eventCardRequestSchema>;

export const eventCardSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('open'), event: eventSchema, isInvitedToAll: z.boolean() }),
  z.object({ state: z.enum(['cancelled', 'private']) }),
]);
export type EventCardView = z.infer<typeof eventCardSchema>;

export const roomInvitationSchema = replyTargetSchema.extend({
  roomId: idSchema,
  outsiderIds: z.array(idSchema).max(LIMITS.groupMaxMembers).default([]),
  askForHelp: z.boolean().default(false),
});
export type RoomInvitation = z.infer<typeof roomInvitationSchema>;
