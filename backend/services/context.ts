import type { Logger } from 'pino';
import type { FileStore } from '@/backend/adapters/fileStore';
import type { Mailer } from '@/backend/adapters/mailer';
import type { Database } from '@/backend/db/database';
import type { Settings } from '@/backend/settings';
import type { Role } from '@/types/account';
import type { ServerEvent } from '@/types/events';
import type { Limiter } from './limiter';

export type Delivery = { userIds: readonly string[]; event: ServerEvent };

/** Call these after the commit. They never reject: a client that misses an event catches up. */
export type Publisher = {
  /** Marks this process's own notifications. */
  readonly processId: string;
  /** Reaches these people's sockets on every server process. */
  publish(userIds: readonly string[], event: ServerEvent): Promise<void>;
  /** Reaches sockets on this process only, for a statement that has told the other processes itself. */
  deliverHere(deliveries: Delivery[]): void;
  /** Closes the sockets of these sign-ins on every server process. */
  disconnect(signInIds: readonly string[]): Promise<void>;
};

/** What every service is handed. */
export type ServiceContext = {
  db: Database;
  settings: Settings;
  publisher: Publisher;
  mailer: Mailer;
  files: FileStore;
  limiter: Limiter;
  log: Logger;
  now(): Date;
};

/** The signed-in member on whose behalf a service acts. */
export type Actor = { id: string; companyId: string; role: Role; signInId: string };

/** Where a request came from. */
export type Caller = { ip: string; userAgent: string };
