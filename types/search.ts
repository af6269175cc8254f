import * as z from 'zod';
import type { Person } from './account';
import { viewerZoneSchema, type Occurrence } from './calendar';
import type { Message } from './chat';
import { failsWith, idSchema, typedText, type Page } from './fields';

export const MAX_QUERY_LENGTH = 200;

export const searchRequestSchema = z.object({
  query: typedText(MAX_QUERY_LENGTH, 'query_too_long').min(1, failsWith('required')),
  roomId: idSchema.nullish(),
  /** The last hit of the page before: its time, room and `seq`. */
  cursor: z
    .string()
    .transform((cursor) => cursor.split('/'))
    .pipe(z.tuple([z.iso.datetime().regex(/^[1-9]/), z.uuid(), z.string().regex(/^\d{1,9}$/)]))
    .nullish(),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

export type SearchPage = Page<Message> & { people: Person[] };

export const findingsRequestSchema = viewerZoneSchema.extend({ query: searchRequestSchema.shape.query });
export type FindingsRequest = z.infer<typeof findingsRequestSchema>;

/** `people` are the senders of the messages and files. */
export type Findings = { messages: Message[]; files: Message[]; events: Occurrence[]; people: Person[] };
