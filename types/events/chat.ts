import * as z from 'zod';
import { messageSchema, messageTextSchema, readerSchema, roomMarkSchema, sentExtrasSchema } from '../chat';
import { failsWith, idSchema } from '../fields';

/** Enough of a send to answer it, however bad the rest is. */
export const sendHeaderSchema = z.object({ type: z.literal('message.send'), clientId: z.uuid() });

const sendFrameSchema = sendHeaderSchema
  .extend({
    roomId: idSchema,
    text: messageTextSchema.nullish(),
    attachmentId: idSchema.nullish(),
    ...sentExtrasSchema.shape,
  })
  .refine(({ text, attachmentId, card }) => text || attachmentId || card, failsWith('empty_message'));
export type SendFrame = z.infer<typeof sendFrameSchema>;

export const chatFrames = [
  sendFrameSchema,
  z.object({ type: z.literal('room.read'), roomId: idSchema, seq: z.int().nonnegative().optional() }),
  z.object({ type: z.literal('room.typing'), roomId: idSchema }),
] as const;

export const chatEvents = [
  z.object({ type: z.literal('message.ack'), clientId: z.string(), id: z.string() }),
  z.object({ type: z.literal('message.refused'), clientId: z.string(), reason: z.string(), final: z.boolean() }),
  z.object({ type: z.literal('message.new'), message: messageSchema }),
  z.object({ type: z.literal('message.updated'), message: messageSchema }),
  z.object({ type: z.literal('message.deleted'), roomId: z.string(), id: z.string(), message: messageSchema }),
  z.object({ type: z.literal('room.updated'), roomId: z.string(), rev: z.number() }),
  z.object({ type: z.literal('room.marked'), mark: roomMarkSchema }),
  z.object({ type: z.literal('room.seen'), roomId: z.string(), reader: readerSchema }),
  z.object({ type: z.literal('room.typing'), roomId: z.string(), userId: z.string() }),
] as const;
