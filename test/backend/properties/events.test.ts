import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@/constants/time';
import { FREQUENCIES, MONTHLY_DAYS } from '@/types/calendar';
import { addEvent, createTeam, exportText, importText, listEvents } from '../../support/calendar';
import { awkwardText, several } from '../../support/generators';
import { suiteServer } from '../../support/suiteServer';
import { randomFor } from './seed';

const server = await suiteServer();
const ZONES = ['Asia/Seoul', 'America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe', 'America/Santiago', 'UTC'];
const COUNT = 40;

const instantAt = (time) => new Date(time).toISOString();
const dayAt = (time) => instantAt(time).slice(0, 10);

function anyTimes({ below, pick }, allDay) {
  const start = Date.parse('2041-01-20') + below(70 * 48) * 30 * MINUTE;
  const [written, length] = allDay ? [dayAt, below(3) * DAY] : [instantAt, pick([0, 30, 90, 1500]) * MINUTE];
  return { allDay, start: written(start), end: written(start + length) };
}

function anySeries(random) {
  const { below, pick } = random;
  const recurrence = {
    frequency: pick(FREQUENCIES),
    interval: pick([1, 1, 2, 3]),
    weekdays: [...new Set(several(below(4), () => below(7)))],
    monthlyDay: pick(MONTHLY_DAYS),
    ...pick([{}, { count: 1 + below(30) }, { until: dayAt(Date.parse('2041-08-01') + below(120) * DAY) }]),
  };
  const words = {
    title: awkwardText(random, 200),
    location: awkwardText(random, 200),
    notes: awkwardText(random, 500, { lines: true }),
  };
  return { ...words, ...anyTimes(random, below(4) === 0), timeZone: pick(ZONES), recurrence };
}

const occurrencesOf = (member) => listEvents(member, '2041-01-15', '2042-02-15', 'UTC');
const asSeen = (occurrences) =>
  occurrences.map(({ start, end, title, location }) => JSON.stringify([start, end, title, location])).sort();

/** Adds the event, then moves one of its occurrences and cancels another, if it has enough. */
async function addWithExceptions(random, member, fields) {
  const { id, version } = await addEvent(member, fields);
  const own = (await occurrencesOf(member)).filter((each) => each.id === id);
  if (own.length < 4) return;
  const [moved] = own.splice(random.below(own.length), 1);
  const changes = { ...anyTimes(random, moved.allDay), title: 'Moved' };
  await member.api.events.update.mutate({ id, version, originalStart: moved.originalStart, ...changes });
  await member.api.events.delete.mutate({ id, originalStart: random.pick(own).originalStart });
}

test('any events exported and imported are the same events', async () => {
  const random = randomFor('round trip');
  const [exporter, importer] = await createTeam(server, ['Mina', 'Jun']);
  for (const fields of several(COUNT, () => anySeries(random)))
    await addWithExceptions(random, exporter, random.below(4) ? fields : { ...fields, recurrence: null });

  const report = await importText(importer, await exportText(exporter), { timeZone: 'Pacific/Honolulu' });
  expect(report).toMatchObject({ imported: COUNT, skipped: 0 });

  async function calendarOf(member) {
    const occurrences = await occurrencesOf(member);
    const events = await Promise.all(
      [...new Set(occurrences.map(({ id }) => id))].map((id) => member.api.events.get.query({ id })),
    );
    return { occurrences: asSeen(occurrences), notes: events.map(({ notes }) => notes).sort() };
  }
  expect(await calendarOf(importer)).toEqual(await calendarOf(exporter));
}, 180_000);

test('any series that is split, twice, keeps its occurrences', async () => {
  const random = randomFor('split');
  const [mina] = await createTeam(server, ['Mina']);
  let splits = 0;

  for (const fields of several(COUNT, () => anySeries(random))) {
    const { id: calendarId } = await mina.api.calendars.create.mutate({ name: 'One series', color: '#2563EB' });
    await addWithExceptions(random, mina, { ...fields, calendarId });
    const whole = await occurrencesOf(mina);
    let parts = whole;
    for (const notes of ['From here on', 'And from here']) {
      const { id, originalStart, version } = await mina.api.events.get.query(random.pick(parts));
      await mina.api.events.update.mutate({ id, originalStart, version, scope: 'following', notes });
      parts = await occurrencesOf(mina);
      expect(asSeen(parts), JSON.stringify({ ...fields, cut: originalStart })).toEqual(asSeen(whole));
    }
    splits += new Set(parts.map(({ id }) => id)).size - 1;
    await mina.api.calendars.delete.mutate({ calendarId });
  }
  expect(splits).toBeGreaterThan(COUNT / 2);
}, 180_000);
