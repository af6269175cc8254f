import { expect, test } from 'vitest';
import { addEvent, createTeam, exportText, icsOf, importText, listEvents } from '../../support/calendar';
import { refusalOf } from '../../support/client';
import { suiteServer } from '../../support/suiteServer';

// Far from every viewer's zone.
process.env.TZ = 'Pacific/Chatham';
const server = await suiteServer({ RATE_LIMIT_SCALE: '10' });

const newMember = async () => (await createTeam(server, ['Mina']))[0];
const march = (day, hour = 0) => new Date(Date.UTC(2041, 2, day, hour)).toISOString();
const hourOn = (day, hour) => ({ start: march(day, hour), end: march(day, hour + 1) });
const startsOf = async (...asked) => (await listEvents(...asked)).map(({ start }) => start);
const summaryOf = async (member) =>
  (await listEvents(member)).map(({ title, start }) => `${start.slice(8, 13)} ${title}`);

async function edit(member, target, changes) {
  const { version } = await member.api.events.get.query({ id: target.id });
  return member.api.events.update.mutate({ ...target, ...changes, version });
}

test('an all-day event stays on its day for viewers in every zone', async () => {
  const mina = await newMember();
  await addEvent(mina, { allDay: true, start: '2041-03-10', end: '2041-03-10' });
  for (const zone of ['Pacific/Kiritimati', 'Asia/Seoul', 'America/Los_Angeles', 'Pacific/Pago_Pago']) {
    const days = ['2041-03-09', '2041-03-10', '2041-03-11', '2041-03-12'];
    const seen = await Promise.all([0, 1, 2].map((day) => startsOf(mina, days[day], days[day + 1], zone)));
    expect(seen).toEqual([[], ['2041-03-10'], []]);
  }
});

test('overnight, long and momentary events are found on every day that they touch', async () => {
  const mina = await newMember();
  await addEvent(mina, { title: 'Overnight', start: march(4, 13), end: march(4, 17) });
  await addEvent(mina, { title: 'Until midnight', start: march(4, 14), end: march(4, 15) });
  await addEvent(mina, { title: 'At midnight', start: march(4, 15), end: march(4, 15) });
  await addEvent(mina, { title: 'Leave', allDay: true, start: '2040-12-01', end: '2041-06-01' });
  const titlesOn = async (...days) => (await listEvents(mina, ...days)).map(({ title }) => title);

  expect(await titlesOn('2041-03-04', '2041-03-05')).toEqual(['Leave', 'Overnight', 'Until midnight']);
  expect(await titlesOn('2041-03-05', '2041-03-06')).toEqual(['Leave', 'Overnight', 'At midnight']);
});

test('a weekly 09:00 stays at 09:00 when the clocks change, also after an edit from another zone', async () => {
  const mina = await newMember();
  const recurrence = { frequency: 'weekly', count: 2 };
  const { id } = await addEvent(mina, { ...hourOn(4, 14), timeZone: 'America/New_York', recurrence });
  expect(await startsOf(mina)).toEqual([march(4, 14), march(11, 13)]);

  const moved = await edit(
    mina,
    { id, originalStart: march(11, 13), scope: 'all' },
    { ...hourOn(11, 14), timeZone: 'Asia/Seoul' },
  );
  expect(moved).toMatchObject({ timeZone: 'America/New_York', originalStart: march(11, 14) });
  expect(await startsOf(mina)).toEqual([march(4, 15), march(11, 14)]);
});

test('a time that the clocks skip happens an hour later that night, and as usual after it', async () => {
  const mina = await newMember();
  const times = { start: '2041-03-09T07:30:00Z', end: '2041-03-09T07:45:00Z', timeZone: 'America/New_York' };
  const { id } = await addEvent(mina, { ...times, recurrence: { frequency: 'daily', count: 3 } });
  const expected = ['2041-03-09T07:30:00.000Z', '2041-03-10T07:30:00.000Z', '2041-03-11T06:30:00.000Z'];
  expect(await startsOf(mina)).toEqual(expected);
  await edit(mina, { id, originalStart: expected[1], scope: 'following' }, { title: 'Backup' });
  expect(await startsOf(mina)).toEqual(expected);
});

test('29 February does not turn into 1 March', async () => {
  const mina = await newMember();
  await addEvent(mina, { allDay: true, start: '2040-02-29', end: '2040-02-29', recurrence: { frequency: 'yearly' } });
  expect(await startsOf(mina, '2041-01-01', '2042-01-01', 'America/Los_Angeles')).toEqual([]);
  expect(await startsOf(mina, '2044-01-01', '2045-01-01', 'America/Los_Angeles')).toEqual(['2044-02-29']);
});

test.each([
  ['01-01', { frequency: 'daily', interval: 3, until: '2041-01-07' }, '01-01 01-04 01-07'],
  ['01-01', { frequency: 'weekly', interval: 2, weekdays: [1, 3], count: 3 }, '01-02 01-14 01-16'],
  ['01-31', { frequency: 'monthly', monthlyDay: 'date', count: 3 }, '01-31 03-31 05-31'],
  ['01-31', { frequency: 'monthly', monthlyDay: 'lastDay', count: 3 }, '01-31 02-28 03-31'],
  ['01-08', { frequency: 'monthly', monthlyDay: 'nthWeekday', count: 3 }, '01-08 02-12 03-12'],
  ['01-25', { frequency: 'monthly', monthlyDay: 'lastWeekday', interval: 2, count: 2 }, '01-25 03-29'],
])('from %s, %j', async (day, recurrence, expected) => {
  const mina = await newMember();
  const event = await addEvent(mina, { allDay: true, start: `2041-${day}`, end: `2041-${day}`, recurrence });
  expect(event.recurrence).toMatchObject(recurrence);
  expect((await startsOf(mina, '2041-01-01', '2042-01-01')).join(' ').replaceAll('2041-', '')).toBe(expected);
});

test('an edited occurrence shows once, and a cancelled one stays away, whatever happens to the series', async () => {
  const mina = await newMember();
  const { id } = await addEvent(mina, { title: 'Sync', recurrence: { frequency: 'weekly' } });
  await edit(mina, { id, originalStart: march(11) }, { title: 'Moved', ...hourOn(13, 5) });
  await mina.api.events.delete.mutate({ id, originalStart: march(18), scope: 'this' });
  expect(await summaryOf(mina)).toEqual(['04T00 Sync', '13T05 Moved', '25T00 Sync']);
  expect(await startsOf(mina, '2041-03-10', '2041-03-12', 'America/Los_Angeles')).toEqual([]);

  await edit(
    mina,
    { id, originalStart: march(25), scope: 'all' },
    { title: 'Weekly', location: 'Room 2', ...hourOn(26, 2) },
  );
  expect(await summaryOf(mina)).toEqual(['05T02 Weekly', '13T05 Moved', '26T02 Weekly']);
  expect(new Set((await listEvents(mina)).map(({ location }) => location))).toEqual(new Set(['Room 2']));

  await edit(mina, { id }, { allDay: true, start: '2041-03-05', end: '2041-03-05' });
  expect(await summaryOf(mina)).toEqual(['05 Weekly', '13T05 Moved', '26 Weekly']);
  await edit(mina, { id, originalStart: '2041-03-26', scope: 'all' }, { recurrence: null });
  expect(await summaryOf(mina)).toEqual(['26 Weekly']);
});

test('"this and following" cuts a series, shares out its count and takes later exceptions along', async () => {
  const mina = await newMember();
  const { id } = await addEvent(mina, { title: 'Old', recurrence: { frequency: 'daily', count: 5 } });
  await edit(mina, { id, originalStart: march(7) }, { title: 'Own' });
  const tail = await edit(mina, { id, originalStart: march(6), scope: 'following' }, { title: 'New', ...hourOn(6, 3) });
  expect(tail).toMatchObject({ originalStart: march(6, 3), recurrence: { count: 3 } });
  expect(await summaryOf(mina)).toEqual(['04T00 Old', '05T00 Old', '06T03 New', '07T03 Own', '08T03 New']);
  expect((await mina.api.events.get.query({ id })).recurrence).toMatchObject({ until: '2041-03-05', count: null });

  await mina.api.events.delete.mutate({ id: tail.id, originalStart: march(7, 3), scope: 'following' });
  await mina.api.events.delete.mutate({ id, originalStart: march(4), scope: 'following' });
  expect(await summaryOf(mina)).toEqual(['06T03 New']);
});

test('a monthly series moved to another weekday keeps its first month and its exceptions', async () => {
  const mina = await newMember();
  const recurrence = { frequency: 'monthly', monthlyDay: 'nthWeekday', count: 3 };
  const day = (date) => ({ allDay: true, start: date, end: date });
  const { id } = await addEvent(mina, { ...day('2041-05-14'), recurrence });
  await mina.api.events.delete.mutate({ id, originalStart: '2041-07-09' });
  await edit(mina, { id, originalStart: '2041-06-11', scope: 'all' }, day('2041-06-12'));
  expect(await startsOf(mina, '2041-01-01', '2042-01-01')).toEqual(['2041-05-08', '2041-06-12']);
});

test('moving one of a week’s several days moves that day, and leaves the others', async () => {
  const mina = await newMember();
  const { id } = await addEvent(mina, { recurrence: { frequency: 'weekly', weekdays: [1, 3], count: 4 } });
  await edit(mina, { id, originalStart: march(13), scope: 'all' }, hourOn(14, 0));
  expect(await startsOf(mina)).toEqual([march(4), march(7), march(11), march(14)]);
});

test('moving a series past its last day loses no occurrence', async () => {
  const mina = await newMember();
  const recurrence = { frequency: 'weekly', weekdays: [1, 3], until: '2041-03-11' };
  const { id } = await addEvent(mina, { title: 'Class', recurrence });
  await edit(mina, { id, originalStart: march(11) }, { title: 'Exam' });

  await edit(mina, { id, originalStart: march(4), scope: 'all' }, hourOn(5, 0));
  expect(await summaryOf(mina)).toEqual(['05T00 Class', '06T00 Class', '12T00 Exam']);
  await edit(mina, { id, originalStart: march(6), scope: 'all' }, hourOn(8, 0));
  await edit(mina, { id, originalStart: march(12), scope: 'following' }, hourOn(13, 0));
  expect(await summaryOf(mina)).toEqual(['05T00 Class', '08T00 Class', '13T00 Exam']);
});

test('an imported rule keeps its last occurrence at a later hour, and says that its days cannot move', async () => {
  const mina = await newMember();
  const rule = 'RRULE:FREQ=MONTHLY;BYMONTHDAY=4,18;UNTIL=20410318T000000Z';
  await importText(mina, icsOf(['DTSTART;TZID=Asia/Seoul:20410304T090000', rule]));
  const [{ id }] = await listEvents(mina);

  await edit(mina, { id }, hourOn(4, 2));
  expect(await refusalOf(edit(mina, { id }, hourOn(5, 2)))).toBe('BAD_REQUEST custom_repeat_is_fixed');
  expect(await startsOf(mina)).toEqual([march(4, 2), march(18, 2)]);
});

test('a series that lasts until the year 9999 has no end, and its export can be read', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  await addEvent(mina, { timeZone: 'America/Los_Angeles', recurrence: { frequency: 'weekly', until: '9999-12-31' } });
  expect(await importText(jun, await exportText(mina))).toMatchObject({ imported: 1, problems: [] });
  expect(await startsOf(jun)).toEqual(await startsOf(mina));
});
