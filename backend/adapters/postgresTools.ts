import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs one of PostgreSQL's own programs on a database. The password stays off the command line, which others can read. */
export async function runPostgresTool(tool: 'pg_dump' | 'pg_restore', databaseUrl: string, args: string[]) {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password ? { PGPASSWORD: decodeURIComponent(url.password) } : {}) };
  url.password = '';
  await promisify(execFile)(tool, ['--no-password', `--dbname=${url.href}`, ...args], { env }).catch(
    (cause: NodeJS.ErrnoException) => {
      throw cause.code === 'ENOENT' ? new Error(`${tool} is not on PATH`) : cause;
    },
  );
}
