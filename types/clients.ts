import * as z from 'zod';
import type { Person } from './account';
import { viewerZoneSchema, type Occurrence } from './calendar';
import type { Message } from './chat';
import { idSchema } from './fields';

/** What can be tied to a client. A person is a contact. */
export const subjectSchema = z.object({ kind: z.enum(['room', 'event', 'person']), id: idSchema });
export type Subject = z.infer<typeof subjectSchema>;

/** A null `clientId` unties. */
export const tieChangeSchema = subjectSchema.extend({ clientId: idSchema.nullable() });
export type TieChange = z.infer<typeof tieChangeSchema>;

export type Tie = { clientId: string | null; suggestedId: string | null };

export const keeperChangeSchema = z.object({ clientId: idSchema, userId: idSchema });
export type KeeperChange = z.infer<typeof keeperChangeSchema>;

export const clientPageRequestSchema = viewerZoneSchema.extend({ clientId: idSchema });
export type ClientPageRequest = z.infer<typeof clientPageRequestSchema>;

/** Contacts and rooms go by id, since the app holds them already and keeps them live. */
export type ClientPage = {
  /** The colleague who looks after the client. */
  keeper: Person;
  personIds: string[];
  roomIds: string[];
  coming: Occurrence[];
  past: Occurrence[];
  files: Message[];
};

export type HandoverCounts = Record<'clients' | 'contacts' | 'groups' | 'events', number>;
