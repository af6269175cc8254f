import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { listRooms } from '@/backend/services/chat/roomViews';
import { addSampleData } from '@/dev/sample';
import { actAs } from '@/dev/sample/companies';
import { suiteServer } from '../support/suiteServer';

const { context, mail } = await suiteServer();

test('the sample data is added once, and leaves one account empty', async () => {
  await context.db.execute(sql`create schema dev; create table dev.sample_parts (name text primary key)`);
  const roomsOf = async (nickname) => (await listRooms(context, await actAs(context, nickname), {})).items;

  await addSampleData(context, mail);
  const rooms = await roomsOf('mina');
  await addSampleData(context, mail);

  expect(rooms.map(({ title }) => title)).toContain('Daon year-end');
  expect(await roomsOf('mina')).toEqual(rooms);
  expect(await roomsOf('ara')).toEqual([]);
});
