import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '@/backend/db/migrate';
import { databaseUrl, withConnection } from '@/dev/postgres';
import { createCompany } from '../support/accounts';
import { Client } from '../support/client';
import { createInstallation } from '../support/installation';
import { suiteServer } from '../support/suiteServer';

const server = await suiteServer();

test.each([
  ['no proxy is named', {}, 429],
  ['another proxy is named', { TRUSTED_PROXIES: '127.9.9.9' }, 429],
  ['this proxy is named', { TRUSTED_PROXIES: '::1, 127.0.0.0/24' }, 200],
])(
  'when %s, a forwarded address that is new after ten wrong passwords gets %j: %i',
  async (_when, settings, status) => {
    const [{ email, password }] = await createCompany(server, 'Hanul', ['Mina']);
    const proxy = new Client(await server.addInstance(settings));
    const logIn = (given, forwarded) =>
      proxy.post('/auth/login', { email, password: given }, { 'x-forwarded-for': forwarded });

    for (let count = 0; count < 10; count++) await logIn('wrong', `198.51.100.${count}, 203.0.113.1`);
    expect((await logIn(password, '198.51.100.99, 203.0.113.1')).status).toBe(429);
    expect((await logIn(password, '203.0.113.2')).status).toBe(status);
  },
);

test('processes that start together migrate once, and a database from a newer server is refused', async () => {
  const installation = await createInstallation();
  onTestFinished(installation.remove);
  const url = databaseUrl(installation.database);
  const migrate = () => migrateDatabase(url, 'backend/db/migrations');

  await Promise.all([migrate(), migrate(), migrate()]);
  await withConnection(url, (connection) =>
    connection.query(`insert into drizzle.__drizzle_migrations (hash, created_at)
                      select 'later', max(created_at) + 1 from drizzle.__drizzle_migrations`),
  );
  await expect(migrate()).rejects.toThrow('a newer version of Madang');
});

test('the server recovers by itself after losing every database connection', async () => {
  const [mina] = await createCompany(server, 'Hanul', ['Mina']);
  await server.context.db
    .execute(sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database()`)
    .catch(() => {});
  await expect.poll(async () => (await mina.api.account.me.query()).id).toBe(mina.id);
});
