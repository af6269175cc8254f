import * as z from 'zod';

export const calendarEvents = [
  // Says nothing of what changed, since its hearers may each see a different part.
  z.object({ type: z.literal('calendar.changed') }),
] as const;
