import { expect, test } from 'vitest';
import { DAY, HOUR } from '@/constants/time';
import { addEvent, createTeam, icsOf, importText } from '../../support/calendar';
import { searchFor } from '../../support/clients';
import { upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '100' });

const icsTime = (instant) => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
const titlesFound = async (member, query) => (await searchFor(member, query)).events.map(({ title }) => title);

test('an event is found by any part of a word in its text or in a file’s name', async () => {
  const [ana] = await createTeam(server, ['Ana']);
  const signs = "50% (C++) a\\b 'x' &|!:*";
  await addEvent(ana, { title: '계약서를 검토', location: 'ÉCOLE Москва' });
  await addEvent(ana, { title: 'Signing', notes: 'The Subcontractor’s\nagreement 🎉' });
  await addEvent(ana, { title: signs });
  await addEvent(ana, { title: 'Q3', attachmentIds: [(await upload(ana, '3분기_견적.XLSX')).id] });

  for (const [queries, titles] of [
    [['계약', '약', '를', '서를', '계약서를', ' 검토  école ', 'МОСК'], ['계약서를 검토']],
    [['CONTRACT', 'subcontractor’s', 'agree signing', '’s', 'ag', '🎉'], ['Signing']],
    [['%', '(c++', '\\', 'a\\b', "'x'", '&|!:*'], [signs]],
    [['견적', '.xlsx'], ['Q3']],
    [['계서', 'contracts', 'signing 계약', '.*', '🎊'], []],
  ]) {
    for (const query of queries) expect(await titlesFound(ana, query), query).toEqual(titles);
  }
});

test('a changed event is found by its new words only', async () => {
  const [ana] = await createTeam(server, ['Ana']);
  const { id, version } = await addEvent(ana, { title: 'Walrus' });
  await ana.api.events.update.mutate({ id, version, title: 'Otter' });
  expect([await titlesFound(ana, 'walrus'), await titlesFound(ana, 'otter')]).toEqual([[], ['Otter']]);
});

test('of very many matching events, the nearest are found', async () => {
  const [ana] = await createTeam(server, ['Ana']);
  const startOf = (index) => icsTime(Date.now() + (2.5 - index) * HOUR);
  const oldestFirst = Array.from({ length: 700 }, (_, index) => index).reverse();
  const events = oldestFirst.map((index) => [`UID:${index}`, `SUMMARY:Audit ${index}`, `DTSTART:${startOf(index)}`]);
  await importText(ana, icsOf(...events));

  const past = Array.from({ length: 17 }, (_, index) => 3 + index);
  expect(await titlesFound(ana, 'audit')).toEqual([2, 1, 0, ...past].map((index) => `Audit ${index}`));
});

test('neither a series with many changed occurrences, nor many series, hide a single event', async () => {
  const [ana] = await createTeam(server, ['Ana']);
  const now = Date.now();
  const at = (days) => icsTime(now + Math.round(days * DAY));
  const event = (title, days, ...more) => [`UID:${title}`, `SUMMARY:${title}`, `DTSTART:${at(days)}`, ...more];
  const many = (length, make) => Array.from({ length }, (_, index) => make(index));
  await importText(
    ana,
    icsOf(
      event('Audit, daily', -50.5, 'RRULE:FREQ=DAILY'),
      ...many(300, (day) => event('Audit, daily', day - 50.4, `RECURRENCE-ID:${at(day - 50.5)}`)),
      event('Audit, last year', -365),
      event('Audit, next year', 365),
      ...many(210, (index) => event(`Meeting ${index}`, -2, 'RRULE:FREQ=WEEKLY')),
      event('Meeting, tomorrow', 1),
    ),
  );

  expect(await titlesFound(ana, 'audit')).toEqual(['Audit, daily', 'Audit, next year', 'Audit, last year']);
  expect(icsTime((await searchFor(ana, 'daily')).events[0].start)).toBe(at(0.6));
  expect((await titlesFound(ana, 'meeting'))[0]).toBe('Meeting, tomorrow');
});
