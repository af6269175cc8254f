import * as z from 'zod';
import { sentExtrasSchema } from '@/types/chat';
import { fileDetailsSchema } from '@/types/files';

export const unsentSchema = z.object({
  clientId: z.string(),
  roomId: z.string(),
  text: z.string().optional(),
  extras: sentExtrasSchema.optional(),
  /** Its bytes are kept on the device, under the `clientId`, until the message leaves the queue. */
  file: fileDetailsSchema.optional(),
  /** Set once the file is uploaded. */
  attachmentId: z.string().optional(),
  /** Orders the queue, so it rises even when the device's clock is set back. */
  queuedAt: z.number(),
  tries: z.number(),
  /** Null while it is still being sent; afterwards, the code of why it failed. */
  failure: z.string().nullable(),
});
export type Unsent = z.infer<typeof unsentSchema>;

export type UnsentState = { messages: Unsent[] };
