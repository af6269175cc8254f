import * as z from 'zod';
import { personSchema } from '../account';
import { calendarEvents } from './calendar';
import { chatEvents, chatFrames } from './chat';
import { contactEvents } from './contacts';
import { notificationEvents } from './notifications';

/** What a client writes to the socket. */
export const clientFrameSchema = z.discriminatedUnion('type', [
  // Browsers hide WebSocket pings from scripts, so the app's heartbeat is a frame.
  z.object({ type: z.literal('ping') }),
  ...chatFrames,
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** What the server writes to the socket. */
export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('error'), error: z.string() }),
  // Something changed that could not be relayed: catch up, as after a reconnection.
  z.object({ type: z.literal('stale') }),
  z.object({ type: z.literal('person.updated'), person: personSchema }),
  ...chatEvents,
  ...calendarEvents,
  ...contactEvents,
  ...notificationEvents,
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;

/** The socket's close code when its sign-in has ended. */
export const SIGN_IN_ENDED = 4401;
