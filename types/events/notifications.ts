import * as z from 'zod';
import { eventNewsSchema } from '../notifications';

export const notificationEvents = [
  z.object({ type: z.literal('event.news'), news: eventNewsSchema }),
  z.object({ type: z.literal('notifications.changed') }),
] as const;
