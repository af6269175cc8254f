import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { CHANNEL, listenForNotifications } from '@/backend/db/notifications';
import { readRelayedMessages } from '@/backend/services/chat/relayedMessages';
import type { Publisher, ServiceContext } from '@/backend/services/context';
import { inBatches } from '@/domain/lists';
import type { ServerEvent } from '@/types/events';
import type { Hub } from './Hub';

// A notification carries 8,000 bytes: about half for ids and half for the event.
const IDS_PER_NOTICE = 100;
const MAX_EVENT_BYTES = 3800;

type Subject = { kind: 'messages' } | { kind: 'signIns' } | { kind: 'users'; event: ServerEvent };
type Notice = Subject & { from: string; ids: string[] };

/** Joins this process's sockets to those of every other process on the database. */
export async function startPublisher(
  { db, log, settings }: Pick<ServiceContext, 'db' | 'log' | 'settings'>,
  hub: Hub,
  onSilence: () => void,
) {
  const processId = randomUUID();

  async function tellOthers(subject: Subject, ids: readonly string[]) {
    const notices = inBatches(ids, IDS_PER_NOTICE).map((some): Notice => ({ ...subject, from: processId, ids: some }));
    const payloads = notices.map((notice) => JSON.stringify(notice));
    if (payloads.length === 0) return;
    try {
      await db.execute(sql`select pg_notify(${CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) payload`);
    } catch (error) {
      log.error({ err: error }, 'Could not notify the other server processes');
    }
  }

  async function hear(payload: string) {
    const notice: Notice = JSON.parse(payload);
    if (notice.from === processId) return;
    if (notice.kind === 'signIns') hub.disconnect(notice.ids);
    else if (notice.kind === 'users') hub.deliver([{ userIds: notice.ids, event: notice.event }]);
    else if (!hub.isEmpty) hub.deliver(await readRelayedMessages(db, notice.ids));
  }

  function recover(error: unknown) {
    log.error({ err: error }, 'Could not relay a notification');
    hub.disconnectAll();
  }

  // One after the other, in commit order, so that clients seldom see a gap.
  let hearing = Promise.resolve();
  const stop = await listenForNotifications(settings.DATABASE_URL, {
    onPayload(payload) {
      hearing = hearing.then(() => hear(payload)).catch(recover);
    },
    onSilence,
    onResume: () => hub.disconnectAll(),
    onError: (error) => log.warn({ err: error }, 'Lost the connection that hears other server processes'),
  });

  const publisher: Publisher = {
    processId,
    deliverHere: (deliveries) => hub.deliver(deliveries),
    publish(userIds, event) {
      hub.deliver([{ userIds, event }]);
      const fits = Buffer.byteLength(JSON.stringify(event)) <= MAX_EVENT_BYTES;
      return tellOthers({ kind: 'users', event: fits ? event : { type: 'stale' } }, userIds);
    },
    disconnect(signInIds) {
      hub.disconnect(signInIds);
      return tellOthers({ kind: 'signIns' }, signInIds);
    },
  };
  return { publisher, stop };
}
