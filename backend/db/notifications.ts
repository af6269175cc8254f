import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { SECOND } from '@/constants/time';
import { connectionOptions } from './database';

/** The LISTEN/NOTIFY channel on which server processes hear each other. */
export const CHANNEL = 'madang';

const RECONNECT_MS = 500;
const PROBE_MS = 15 * SECOND;

type Listener = {
  onPayload(payload: string): void;
  /** The connection is back after a break, during which notifications were lost. */
  onResume(): void;
  onError(error: unknown): void;
  /** The database has stopped answering, without closing the connection. */
  onSilence(): void;
};

/** Listens until the returned function is called, reconnecting as needed. */
export async function listenForNotifications(url: string, listener: Listener) {
  let stopped = false;
  let current: pg.Client;

  async function connect() {
    const connection = new pg.Client({
      ...connectionOptions(url),
      application_name: 'madang-listener',
      query_timeout: PROBE_MS / 2,
    });
    current = connection;
    connection.on('error', listener.onError);
    connection.on('notification', ({ payload }) => payload && listener.onPayload(payload));
    await connection.connect();
    await connection.query(`listen ${CHANNEL}`);
    connection.once('end', reconnect);
  }

  async function reconnect() {
    while (!stopped) {
      try {
        await connect();
        return listener.onResume();
      } catch {
        void current.end();
        await sleep(RECONNECT_MS);
      }
    }
  }

  // A listener never writes, so it would not notice a connection that died in silence.
  function probe() {
    const connection = current;
    connection.query('select 1').catch((error: Error) => {
      if (error.message === 'Query read timeout') listener.onSilence();
      return connection.end();
    });
  }

  await connect();
  const probing = setInterval(probe, PROBE_MS);
  return async () => {
    stopped = true;
    clearInterval(probing);
    await current.end();
  };
}
