import * as z from 'zod';
import { messageSchema, messageTextSchema, roomMarkSchema } from '../chat';
import { idSchema } from '../fields';

export const sendFrameSchema = z.object({
  type: z.literal('message.send'),
  clientId: z.uuid(),
  roomId: idSchema,
  text: messageTextSchema,
});
export type SendFrame = z.infer<typeof sendFrameSchema>;

const readFrameSchema = z.object({
  type: z.literal('room.read'),
  roomId: idSchema,
  seq: z.int().nonnegative().optional(),
});

export const chatFrames = [sendFrameSchema, readFrameSchema] as const;

export const chatEvents = [
  z.object({ type: z.literal('message.ack'), clientId: z.string(), id: z.string() }),
  z.object({ type: z.literal('message.refused'), clientId: z.string(), reason: z.string(), final: z.boolean() }),
  z.object({ type: z.literal('message.new'), message: messageSchema }),
  z.object({ type: z.literal('room.updated'), roomId: z.string(), rev: z.number() }),
  z.object({ type: z.literal('room.marked'), mark: roomMarkSchema }),
] as const;
