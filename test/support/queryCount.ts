import { drizzle } from 'drizzle-orm/node-postgres';

/** How many statements a service sends to the database for one call by this member. */
export async function countQueries(databaseUrl, service, { user }, input) {
  let count = 0;
  const db = drizzle(databaseUrl, { casing: 'snake_case', logger: { logQuery: () => count++ } });
  try {
    await service({ db, now: () => new Date(), limiter: { spend() {} } }, user, input);
    return count;
  } finally {
    await db.$client.end();
  }
}
