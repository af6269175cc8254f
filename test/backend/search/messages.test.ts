import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { messages, rooms } from '@/backend/db/schema/chat';
import { searchProgress, searchSegments, searchTails } from '@/backend/db/schema/search';
import { jobs } from '@/backend/jobs';
import { runJob } from '@/backend/jobs/scheduler';
import { cellsOf, maskFor } from '@/backend/services/search/candidates';
import { FILE_NAME, WHOLE_MESSAGE } from '@/backend/services/search/fields';
import { gramsCovering } from '@/backend/services/search/grams';
import {
  DORMANT_AFTER_MS,
  MIN_SEGMENT,
  planIndexing,
  ROOMS_PER_PLAN,
  SETTLED_AFTER_MS,
} from '@/backend/services/search/indexPlans';
import { searchMessages } from '@/backend/services/search/searchMessages';
import { proseWriter } from '@/bench/support/prose';
import { MINUTE } from '@/constants/time';
import { createCompany, createRoom } from '../../support/accounts';
import { refusalOf, until } from '../../support/client';
import { searchFor } from '../../support/clients';
import { upload } from '../../support/files';
import { countQueries } from '../../support/queryCount';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '100' });
const { db } = server.context;
const indexJob = jobs.find(({ name }) => name === 'index-messages');

const afterSilence = (ms = 2 * SETTLED_AFTER_MS) => ({ ...server.context, now: () => new Date(Date.now() + ms) });

function indexEverything(silenceMs) {
  const later = afterSilence(silenceMs);
  return until('the index', () => runJob(later, indexJob).then(async () => (await planIndexing(later)).length === 0));
}

async function searchAll(member, query, roomId) {
  const found = [];
  let cursor;
  do {
    const page = await member.api.messages.search.query({ query, roomId, cursor });
    found.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return found;
}

const newestFirst = (a, b) => b.sentAt - a.sentAt || b.roomId.localeCompare(a.roomId) || b.seq - a.seq;
const idsOf = (rows) => rows.map(({ id }) => id);
const textsFound = async (...search) => (await searchAll(...search)).map((hit) => hit.text ?? hit.attachment.name);

async function countCells(room, word, { seed }) {
  const mask = maskFor(gramsCovering(word, seed));
  const segments = sql`select *, 0 as since_seq, ${mask} as mask from search_segments segment where room_id = ${room.id}`;
  return (await db.execute(cellsOf(segments, Number.MAX_SAFE_INTEGER))).rowCount;
}

async function openGroup() {
  const [ana, ben, cho] = await createCompany(server, 'Acme', ['Ana', 'Ben', 'Cho']);
  const room = await createRoom(ana, [ben, cho], 'Deals');
  const line = await ana.connect();
  const say = (text, extra) => line.say(room.id, text, extra);

  /** Says enough more that all before it is indexed. */
  async function bury() {
    await Promise.all(Array.from({ length: MIN_SEGMENT }, () => say('nothing much happening today')));
    await indexEverything();
  }
  return { ana, ben, cho, room, say, bury };
}

test('any part of a word or file name is found, the same before it is indexed, in a tail and in a segment', async () => {
  const { ana, ben, say, bury } = await openGroup();
  const korean = '내일 계약서를 보내겠습니다';
  const english = 'Signed the Subcontractor’s\nagreement 🎉';
  const signs = "50% off_peak (C++) a\\b 'x' [1]";
  const foreign = 'ÉCOLE Москва ΟΔΟΣ';
  for (const text of [korean, english, signs, foreign]) await say(text);
  await say(undefined, { attachmentId: (await upload(ana, '3분기_견적서.XLSX'.normalize('NFD'))).id });

  const expected = [
    [['계약', '약서', '약', '계약서를', '계약'.normalize('NFD'), ' 보내  내일 '], [korean]],
    [['CONTRACT', 'subcontractor’s', 'agree signed', '🎉'], [english]],
    [['%', 'f_p', '(c++', '\\', "'x'", '[1]'], [signs]],
    [['école', 'МОСК', 'οδος'], [foreign]],
    [['견적', '.xlsx'], ['3분기_견적서.XLSX']],
    [['계서', 'contracts', 'signed 계약', '.*', 's_gned', '🎊'], []],
  ];
  async function expectEachFound() {
    for (const [queries, texts] of expected) {
      for (const query of queries) expect(await textsFound(ben, query), query).toEqual(texts);
    }
    expect((await searchFor(ben, '견적 xls')).files).toMatchObject([{ attachment: { name: '3분기_견적서.XLSX' } }]);
    expect((await searchFor(ben, '계약')).files).toEqual([]);
  }

  await expectEachFound();
  await indexEverything();
  await expectEachFound();
  await bury();
  await expectEachFound();
});

test('people find only what they may see', async () => {
  const { ana, ben, room, say, bury } = await openGroup();
  const [outsider] = await createCompany(server, 'Other', ['Oli']);
  await say('margin, indexed');
  await bury();
  await say('margin, not yet indexed');
  expect(await textsFound(outsider, 'margin')).toEqual([]);

  await ana.api.rooms.addMembers.mutate({ roomId: room.id, memberIds: [outsider.id] });
  await say('margin, shared');
  const oldest = (await searchAll(ana, 'margin')).at(-1);
  await ana.api.messages.edit.mutate({ id: oldest.id, text: 'margin, edited after the join' });
  expect(await textsFound(outsider, 'margin')).toEqual(['margin, shared']);
  await indexEverything();
  expect(await textsFound(outsider, 'margin')).toEqual(['margin, shared']);
  await bury();
  expect(await textsFound(outsider, 'margin', room.id)).toEqual(['margin, shared']);

  expect(await textsFound(ben, 'margin')).toHaveLength(3);
  await ben.api.rooms.leave.mutate({ roomId: room.id });
  expect(await textsFound(ben, 'margin')).toEqual([]);
  expect(await refusalOf(searchAll(ben, 'margin', room.id))).toBe('NOT_FOUND not_a_member');
});

test('edited and deleted words are never found again, and leave the index', async () => {
  const { ana, room, say, bury } = await openGroup();
  const edited = await say('walrus');
  const deleted = await say('penguin', { attachmentId: (await upload(ana, 'narwhal.pdf')).id });
  await bury();
  const words = ['walrus', 'penguin', 'narwhal', 'otter'];
  const hitCounts = () => Promise.all(words.map(async (word) => (await searchAll(ana, word)).length));
  const cellCounts = (field) => Promise.all(words.map((word) => countCells(room, word, field)));
  expect(await cellCounts(WHOLE_MESSAGE)).toEqual([1, 1, 1, 0]);
  expect(await cellCounts(FILE_NAME)).toEqual([0, 0, 1, 0]);

  await ana.api.messages.edit.mutate({ id: edited.id, text: 'otter' });
  await ana.api.messages.delete.mutate({ id: deleted.id });
  expect(await hitCounts()).toEqual([0, 0, 0, 1]);
  await indexEverything();
  expect(await hitCounts()).toEqual([0, 0, 0, 1]);
  expect(await cellCounts(WHOLE_MESSAGE)).toEqual([0, 0, 0, 1]);
  expect(await cellCounts(FILE_NAME)).toEqual([0, 0, 0, 0]);
});

test('a room’s last few messages are found as they stand now, and their old words leave the index', async () => {
  const { ana, room, say } = await openGroup();
  const tail = async () => (await db.select().from(searchTails).where(eq(searchTails.roomId, room.id)))[0].lines;
  const edited = await say('Walrus');
  const deleted = await say('penguin');
  await indexEverything();
  expect(await tail()).toContain('walrus\npenguin');

  await ana.api.messages.edit.mutate({ id: edited.id, text: 'otter' });
  await ana.api.messages.delete.mutate({ id: deleted.id });
  await say('another otter');
  const found = () => Promise.all(['walrus', 'penguin', 'otter'].map((word) => textsFound(ana, word)));
  expect(await found()).toEqual([[], [], ['another otter', 'otter']]);

  await indexEverything(DORMANT_AFTER_MS + MINUTE);
  expect(await found()).toEqual([[], [], ['another otter', 'otter']]);
  expect(await tail()).not.toMatch(/walrus|penguin/);
});

test('the index does not wait for a room that is being deleted, which could deadlock the deletion', async () => {
  const { room, say } = await openGroup();
  await say('first words');
  await indexEverything();
  await say('last words');

  await db.transaction(async (tx) => {
    await tx.delete(rooms).where(eq(rooms.id, room.id));
    await runJob(afterSilence(), indexJob);
  });
  await indexEverything();
  expect(await db.$count(searchTails, eq(searchTails.roomId, room.id))).toBe(0);
});

test('several pages of hits in small rooms come whole and in order', async () => {
  const { ana, ben, cho } = await openGroup();
  const lastSeq = MIN_SEGMENT - 1;
  const written = [];
  for (let index = 0; index < 5; index++) {
    const { id: roomId } = await createRoom(ana, [ben, cho], 'Small');
    const rows = Array.from({ length: lastSeq }, (_, before) => ({
      roomId,
      seq: before + 1,
      rev: before + 2,
      sentAt: new Date(1e12 + (before % 2)),
      senderId: ana.id,
      clientId: randomUUID(),
      text: 'heron',
    }));
    written.push(...(await db.insert(messages).values(rows).returning()));
    await db
      .update(rooms)
      .set({ lastSeq, rev: lastSeq + 1 })
      .where(eq(rooms.id, roomId));
  }
  await indexEverything();
  expect(idsOf(await searchAll(ana, 'heron'))).toEqual(idsOf(written.sort(newestFirst)));
});

test('page by page, a search equals reading every message, however the rooms grew and after they fall silent', async () => {
  const { ana, ben, cho, room } = await openGroup();
  const roomIds = [room.id, (await createRoom(ana, [ben])).id, (await createRoom(ana, [cho])).id];
  const prose = proseWriter();
  const written = [];
  let lastSeq = 0;

  for (const count of [2300, 300, 20, 20, 100, 17, 30, 14]) {
    await indexEverything();
    for (const roomId of roomIds) {
      const rows = Array.from({ length: count }, (_, index) => {
        const seq = lastSeq + index + 1;
        // Times repeat and run backwards now and then, as with several servers.
        const sentAt = new Date(1e12 + Math.floor(seq / 3) * 1000 - (seq % 7) * 2000);
        return { roomId, seq, rev: seq + 1, sentAt, senderId: ana.id, clientId: randomUUID(), text: prose.message() };
      });
      written.push(...(await db.insert(messages).values(rows).returning()));
      await db
        .update(rooms)
        .set({ lastSeq: lastSeq + count, rev: lastSeq + count + 1 })
        .where(eq(rooms.id, roomId));
    }
    lastSeq += count;
  }

  written.sort(newestFirst);
  async function expectEachFound() {
    for (const [query, roomId] of [['계약'], ['invoice'], ['po-12'], ['the meeting'], ['tractform'], ['견', room.id]]) {
      const matching = written
        .filter((row) => !roomId || row.roomId === roomId)
        .filter(({ text }) => query.split(' ').every((word) => text.toLowerCase().includes(word)));
      expect(matching.length, query).toBeGreaterThan(0);
      expect(idsOf(await searchAll(ana, query, roomId)), query).toEqual(idsOf(matching));
    }
  }

  await expectEachFound();
  await indexEverything();
  await expectEachFound();
  await indexEverything(DORMANT_AFTER_MS + MINUTE);
  const segments = await db
    .select()
    .from(searchSegments)
    .where(eq(searchSegments.roomId, room.id))
    .orderBy(searchSegments.lastSeq);
  expect(segments).toMatchObject([{ afterSeq: 0 }, { lastSeq }]);
  await expectEachFound();
});

test('the worst search reads every cell in as few statements as any other', async () => {
  const { ana, ben, cho } = await openGroup();
  const lastSeq = 256;
  for (let index = 0; index < 64; index++) {
    const { id: roomId } = await createRoom(ana, [ben, cho], 'More');
    const rows = Array.from({ length: lastSeq }, (_, before) => ({
      roomId,
      seq: before + 1,
      rev: before + 2,
      sentAt: new Date(1e12 + (index * lastSeq + before) * 1000),
      senderId: ana.id,
      clientId: randomUUID(),
      text: index + before === 0 ? 'ox up' : ['ox', 'up'][before % 2],
    }));
    await db.insert(messages).values(rows);
    await db
      .update(rooms)
      .set({ lastSeq, rev: lastSeq + 1 })
      .where(eq(rooms.id, roomId));
  }
  await indexEverything();

  expect(await textsFound(ana, 'ox up')).toEqual(['ox up']);
  const { DATABASE_URL } = server.context.settings;
  expect(await countQueries(DATABASE_URL, searchMessages, ana, { query: 'ox up' })).toBe(2);
}, 120_000);

test('when very many rooms are due, they are planned a part at a time', async () => {
  const [ana] = await createCompany(server, 'Many', ['Ana']);
  const room = { type: 'group', createdBy: ana.id, lastMessageAt: new Date(0) };
  const count = ROOMS_PER_PLAN + 1;
  // Within a transaction, where the server's own job cannot get to them first.
  await db.transaction(async (tx) => {
    const added = await tx.insert(rooms).values(Array(count).fill(room)).returning();
    await tx.insert(searchProgress).values(added.map(({ id }) => ({ roomId: id, seq: 0, rev: 1, revisions: 1 })));
    expect(await planIndexing({ ...server.context, db: tx })).toHaveLength(ROOMS_PER_PLAN);
  });

  await indexEverything();
  const isAdded = sql`room_id in (select id from ${rooms} where created_by = ${ana.id})`;
  expect(await db.$count(searchProgress, sql`compacted and ${isAdded}`)).toBe(count);
});

test('a bad search is refused with its reason', async () => {
  const [ana] = await createCompany(server, 'Solo', ['Ana']);
  const refusal = (input) => refusalOf(ana.api.messages.search.query(input));
  expect(await refusal({ query: ' \n' })).toBe('BAD_REQUEST required');
  expect(await refusal({ query: 'a'.repeat(201) })).toBe('BAD_REQUEST query_too_long');
  expect(await refusal({ query: 'a\0' })).toBe('BAD_REQUEST invalid_characters');
  expect(await refusal({ query: 'a', cursor: 'nonsense' })).toBe('BAD_REQUEST bad_request');
  const inYearZero = `0000-01-01T00:00:00Z/${crypto.randomUUID()}/1`;
  expect(await refusal({ query: 'a', cursor: inYearZero })).toBe('BAD_REQUEST bad_request');
});
