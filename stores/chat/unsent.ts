import * as z from 'zod';

export const unsentSchema = z.object({
  clientId: z.string(),
  roomId: z.string(),
  text: z.string(),
  /** Orders the queue, so it rises even when the device's clock is set back. */
  queuedAt: z.number(),
  tries: z.number(),
  /** Null while it is still being sent; afterwards, the code of why it failed. */
  failure: z.string().nullable(),
});
export type Unsent = z.infer<typeof unsentSchema>;

export type UnsentState = { messages: Unsent[] };
