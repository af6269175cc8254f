import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '@/dev/ports';
import { databaseUrl, withConnection } from '@/dev/postgres';
import { refuseSourcesFrom } from '@/scripts/expo';
import { createInstallation } from '../support/installation';

const failureOf = (script, DATABASE_URL) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', script], { env: { ...process.env, DATABASE_URL } }).catch(
    (error) => error,
  );

test.each(['dev/start.ts', 'test/support/checkPrerequisites.ts'])(
  '%s says in one line that there is no database',
  async (script) => {
    const { code, stderr } = await failureOf(script, `postgres://127.0.0.1:${await freePort()}/madang_dev`);
    expect(code).toBe(1);
    expect(stderr).toMatch(/^Cannot reach PostgreSQL .* DATABASE_URL=.*\n$/);
  },
);

test('development refuses a database that holds data of its own', async () => {
  const installation = await createInstallation();
  onTestFinished(installation.remove);
  const url = databaseUrl(installation.database);
  await withConnection(url, (connection) => connection.query('create table ledger as select 1 as amount'));

  expect((await failureOf('dev/start.ts', url)).stderr).toContain('holds data that "npm run dev" did not set up');
});

test('a production bundle may hold nothing from dev/ or test/', () => {
  const check = (source) => () => refuseSourcesFrom(['dev', 'test'], ['/Root.tsx', source]);
  expect(check('/dev/standIns/accounts.ts')).toThrow('/dev/standIns/accounts.ts');
  expect(check('test/support/client.ts')).toThrow();
  expect(check('/node_modules/library/dev/index.js')).not.toThrow();
});
