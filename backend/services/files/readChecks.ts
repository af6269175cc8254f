import type { Database } from '@/backend/db/database';
import type { AttachmentUse } from '@/types/files';
import { keepReadableEvents } from '../calendar/gate';
import { readableMessageIds } from '../chat/gate';
import { keepVisibleProfiles } from '../account/photoGate';
import type { Actor } from '../context';

/** Of these messages, events or users, the ids of those whose files the actor may read now. */
type ReadCheck = (db: Database, actor: Actor, useIds: string[]) => Promise<string[]>;

/** Each area decides who reads its own files. */
export const READ_CHECKS: Record<AttachmentUse, ReadCheck> = {
  profile: keepVisibleProfiles,
  message: readableMessageIds,
  event: keepReadableEvents,
};
