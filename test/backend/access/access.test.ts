import { cp, mkdtemp, rm } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { Hono } from 'hono';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { createHonoApp } from '@/backend/hono';
import { startWeatherServer } from '@/dev/standIns/weatherServer';
import { clientFrameSchema, serverEventSchema } from '@/types/events';
import { mutateJson, several } from '../../support/generators';
import { watchMail } from '../../support/notifications';
import { suiteServer } from '../../support/suiteServer';
import { readRows, tablesOf, writeRows } from '../../support/tables';
import { randomFor } from '../properties/seed';
import { makeCall, PROCEDURES, REPLIES } from './calls';
import { Listeners } from './Listeners';
import { ANYONE, MEMBERS } from './roles';
import { buildWorld } from './world';

/**
 * Each file in rows/ exports an area's rows. Every row is called as each of the nine roles, on the same world.
 *
 * - `name`: a procedure, a frame's type or a route. `of` tells several rows of one name apart.
 * - `input(world, caller)`: a procedure's input or a frame's fields. A route has `request(world, caller)` instead.
 * - `allowed`, `forbidden`: roles. The rest get `others` (NOT_FOUND unless given), or UNAUTHORIZED if they are not
 *   signed in, unless `needsSignIn` is false.
 * - `hears`: exactly who receives each event after an allowed call. `hearsAtMost` only bounds that.
 */
const ROWS = Object.values(import.meta.glob('./rows/*.ts', { eager: true })).flatMap(({ rows }) => rows);

const weather = await startWeatherServer();
const server = await suiteServer(
  { RATE_LIMIT_SCALE: '100', WEATHER_URL: weather.url },
  { timedJobs: [], now: () => new Date('2041-03-03T00:00:00Z') },
);
const { context } = server;
// A call that asked for a second connection while holding one would, under load, lock up the whole pool.
context.db.$client.options.max = 1;

const world = await buildWorld(server);
const [near, far] = [new Listeners(server, world), new Listeners(await server.addInstance(), world)];

const inboxes = [...MEMBERS, 'former'].map((role) => ({ role, newMail: watchMail(server, world[role]) }));

const database = new pg.Client(context.settings.DATABASE_URL);
await database.connect();
const tables = await tablesOf(database);
const built = { rows: await readRows(database, tables), filesDir: await mkdtemp(`${server.filesDir}-built-`) };
await cp(server.filesDir, built.filesDir, { recursive: true });
afterAll(() => Promise.all([database.end(), weather.close(), rm(built.filesDir, { recursive: true })]));

/** Puts the world back as it was built, and resolves with the tables that had changed. */
async function restoreWorld() {
  const rows = await readRows(database, tables);
  const changed = Object.keys(rows).filter((name) => !isDeepStrictEqual(rows[name], built.rows[name]));
  if (changed.length > 0) await writeRows(database, built.rows);
  if (changed.includes('stored_files')) await cp(built.filesDir, server.filesDir, { recursive: true, force: false });
  return changed;
}

function expectedOutcome({ allowed = [], forbidden = [], others = 'NOT_FOUND', needsSignIn = true }, role) {
  if (allowed.includes(role)) return 'OK';
  if (forbidden.includes(role)) return 'FORBIDDEN';
  return MEMBERS.includes(role) || !needsSignIn ? others : 'UNAUTHORIZED';
}

const hearingsOf = (audiences = {}, caller) =>
  Object.entries(audiences).flatMap(([type, audience]) =>
    (Array.isArray(audience) ? audience : audience(caller)).map((role) => `${role} hears ${type}`),
  );

const leaksTo = (role, text) =>
  [...world.secrets]
    .filter(([secret, readers]) => !readers.includes(role) && text.includes(secret))
    .map(([secret]) => `${role} is told ${secret} in ${text}`);

async function observe(row, role) {
  await Promise.all([near.reset(), far.reset()]);
  const reply = await makeCall(row, world, world[role], far);
  const everyone = MEMBERS.map((member) => world[member].id);
  await context.publisher.publish(everyone, { type: 'pong' });
  return { ...reply, heardOnEach: await Promise.all([near.collect(), far.collect()]), changed: await restoreWorld() };
}

test.for(ROWS.map((row) => [[row.name, row.of].filter(Boolean).join(' of '), row]))('%s', async ([, row]) => {
  for (const role of ANYONE) {
    const { outcome, text, heardOnEach, changed } = await observe(row, role);
    const check = (value) => expect.soft(value, `as ${role}`);

    check(outcome).toBe(expectedOutcome(row, role));
    check(leaksTo(role, text)).toEqual([]);
    if (outcome !== 'OK') check(changed).toEqual([]);

    for (const heard of heardOnEach) {
      const optional = hearingsOf(row.hearsAtMost, role);
      const hearings = heard.map(({ role: hearer, event }) => `${hearer} hears ${event.type}`);
      if (outcome === 'OK')
        check(new Set(hearings.filter((each) => !optional.includes(each)))).toEqual(
          new Set(hearingsOf(row.hears, role)),
        );
      else check(hearings).toEqual([]);
      check(heard.flatMap(({ role: hearer, event }) => leaksTo(hearer, JSON.stringify(event)))).toEqual([]);
    }
  }

  expect(inboxes.flatMap(({ role, newMail }) => leaksTo(role, JSON.stringify(newMail())))).toEqual([]);
});

test('no procedure fails on a damaged input', async () => {
  const faults = [];
  for (const { name, input, allowed: [role] = ['owner'] } of ROWS.filter(
    (row) => row.name in PROCEDURES && row.input,
  )) {
    const [random, whole] = [randomFor(name), await input(world, world[role])];
    for (const damaged of several(6, () => mutateJson(random, whole))) {
      const { outcome } = await makeCall({ name, input: () => damaged }, world, world[role]);
      if (outcome === 'INTERNAL_SERVER_ERROR') faults.push([name, damaged]);
    }
    await restoreWorld();
  }
  expect(faults).toEqual([]);
}, 180_000);

test('every route, procedure, frame and event has a row', () => {
  const typesOf = (schema) => schema.options.map((option) => option.shape.type.value);
  const routes = createHonoApp(context, new Hono()).routes.filter(({ method }) => method !== 'ALL');
  const calls = [
    ...routes.map(({ method, path }) => `${method} ${path}`),
    'GET /ws',
    ...Object.keys(PROCEDURES),
    ...typesOf(clientFrameSchema),
  ];
  expect(new Set(ROWS.map(({ name }) => name))).toEqual(new Set(calls));

  const heard = [...REPLIES, ...ROWS.flatMap(({ hears = {} }) => Object.keys(hears))];
  expect(typesOf(serverEventSchema).filter((type) => !heard.includes(type))).toEqual([]);
});
