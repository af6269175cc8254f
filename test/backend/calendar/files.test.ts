import { readdirSync, readFileSync } from 'node:fs';
import ICAL from 'ical.js';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readCalendarFile } from '@/backend/services/calendar/ics/read';
import { DAY } from '@/constants/time';
import { addEvent, createTeam, exportText, icsOf, importText, listEvents, share } from '../../support/calendar';
import { refusalOf } from '../../support/client';
import { upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

// Far from every viewer's zone.
process.env.TZ = 'Pacific/Chatham';
const server = await suiteServer({ RATE_LIMIT_SCALE: '10' });
const CASES = 'test/cases/calendars';
const CASE_NAMES = readdirSync(CASES).filter((name) => name.endsWith('.ics'));

async function occurrencesIn(member, { from, to, viewerZone }) {
  const found = new Map();
  for (let start = Date.parse(from); start < Date.parse(to); start += 400 * DAY) {
    const range = [start, Math.min(start + 400 * DAY, Date.parse(to))].map((time) => new Date(time).toISOString());
    for (const each of await listEvents(member, ...range, viewerZone)) found.set(each.id + each.originalStart, each);
  }
  return [...found.values()].map(({ title, allDay, start, end }) => ({ title, allDay, start, end }));
}

const inOrder = (occurrences) => occurrences.map((each) => JSON.stringify(each)).sort();
const withoutStamps = (ics) => ics.replace(/^(DTSTAMP|SEQUENCE|X-WR-CALNAME)[;:].*\r\n/gm, '');
const read = (bytes, encoding) => readCalendarFile({ bytes, encoding, timeZone: 'UTC', calendarId: '', createdBy: '' });
const titlesIn = (bytes) => read(bytes).found.map(({ event }) => event.title);
const startsOf = async (...asked) => (await listEvents(...asked)).map(({ title, start }) => `${title} ${start}`);

test.each(CASE_NAMES)('%s gives its expected occurrences, and again after an export', async (name) => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const bytes = readFileSync(`${CASES}/${name}`);
  const expected = JSON.parse(readFileSync(`${CASES}/${name}.expected.json`, 'utf8'));
  const timeZone = expected.viewerZone;

  const { problems } = await importText(mina, bytes, { timeZone });
  expect(problems).toEqual([]);
  expect(inOrder(await occurrencesIn(mina, expected))).toEqual(inOrder(expected.occurrences));

  const exported = await exportText(mina);
  await importText(jun, exported, { timeZone: 'America/Sao_Paulo' });
  expect(inOrder(await occurrencesIn(jun, expected))).toEqual(inOrder(expected.occurrences));
  expect(withoutStamps(await exportText(jun))).toBe(withoutStamps(exported));
});

test('importing twice adds nothing, and no import mails anybody', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const mailsBefore = server.mail.mailTo(jun.email).length;
  const withoutUid = icsOf(['SUMMARY:Lunch', 'DTSTART:20410304T090000Z', `ATTENDEE:mailto:${jun.email}`]);
  const bytes = Buffer.concat([...CASE_NAMES.map((name) => readFileSync(`${CASES}/${name}`)), Buffer.from(withoutUid)]);

  const reports = await Promise.all([importText(mina, bytes), importText(mina, bytes)]);
  expect(inOrder(reports.map(({ imported, alreadyThere }) => [imported, alreadyThere]))).toEqual(['[0,25]', '[25,0]']);
  expect([server.mail.mailTo(jun.email).length, await listEvents(jun)]).toEqual([mailsBefore, []]);
});

test('Outlook’s zone names are not taken for local time, even when the file does not define them', async () => {
  const [mina] = await createTeam(server, ['Mina']);
  await importText(
    mina,
    icsOf(
      ['SUMMARY:Windows', 'DTSTART;TZID=Pacific Standard Time:20410320T090000'],
      ['SUMMARY:Mozilla', 'DTSTART;TZID=/mozilla.org/20050126_1/Europe/Berlin:20410321T090000'],
    ),
  );
  expect(await startsOf(mina)).toEqual(['Windows 2041-03-20T16:00:00.000Z', 'Mozilla 2041-03-21T08:00:00.000Z']);
});

test('an export defines every zone that it names, and keeps texts as text', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const zones = ['Europe/Amsterdam', 'Asia/Calcutta', 'America/New_York', 'UTC'];
  const notes = `a;b,c\\n\nEND:VEVENT\rBEGIN:VEVENT ${'긴 메모 🎉'.repeat(30)}`;
  for (const timeZone of zones) await addEvent(mina, { timeZone, notes, recurrence: { frequency: 'weekly' } });

  const exported = await exportText(mina);
  const calendar = new ICAL.Component(ICAL.parse(exported));
  const named = new Set([...exported.matchAll(/;TZID=([^:]+):/g)].map(([, name]) => name));
  const defined = calendar.getAllSubcomponents('vtimezone').map((zone) => zone.getFirstPropertyValue('tzid'));
  expect([named, new Set(defined)]).toEqual([new Set(zones), new Set(zones)]);
  expect(
    calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event).startDate.toJSDate().toISOString()),
  ).toEqual(zones.map(() => '2041-03-04T00:00:00.000Z'));

  await importText(jun, exported);
  const [{ id }] = await listEvents(jun);
  expect(await jun.api.events.get.query({ id })).toMatchObject({
    notes: notes.replace('\r', '\n'),
    recurrence: { frequency: 'weekly' },
  });
});

test('an event that cannot be read is named with its cause, and the rest come in', async () => {
  const [mina] = await createTeam(server, ['Mina']);
  const start = 'DTSTART:20410304T090000Z';
  const broken = {
    invalid_event_time: [[], ['DTSTART:20410230T090000Z'], ['DTSTART:soon'], [start, 'DURATION:long']],
    repeating_event_too_long: [[start, 'DURATION:P300D', 'RRULE:FREQ=HOURLY']],
    end_before_start: [[start, 'DTEND:20410303T090000Z']],
    event_zone_unknown: [['DTSTART;TZID=Atlantis:20410304T090000'], ['DTSTART;TZID=BST:20410304T090000']],
    event_malformed: [[start, 'a stray line']],
    event_title_too_long: [[`SUMMARY:${'x'.repeat(501)}`, start]],
    invalid_repeat_rule: [
      'FREQ=OFTEN',
      'FREQ=DAILY;INTERVAL=0',
      'BYDAY=MO',
      'FREQ=MONTHLY;BYMONTHDAY=32',
      'FREQ=YEARLY;RSCALE=MAYAN',
      'FREQ=HOURLY;RSCALE=GREGORIAN;SKIP=OMIT',
    ].map((rule) => [start, `RRULE:${rule}`]),
    repeats_too_often: ['SECONDLY', 'MINUTELY', 'DAILY;BYMINUTE=0,30'].map((rule) => [start, `RRULE:FREQ=${rule}`]),
    repeats_never: ['YEARLY;BYMONTH=2;BYMONTHDAY=30', 'HOURLY;BYMONTH=4;BYMONTHDAY=31', 'DAILY;UNTIL=20400101'].map(
      (rule) => [start, `RRULE:FREQ=${rule}`],
    ),
  };
  const cases = Object.entries(broken).flatMap(([reason, all]) => all.map((lines) => ({ reason, lines })));
  const file = icsOf(['SUMMARY:Fine', start], ...cases.map(({ lines }, index) => [...lines, `SUMMARY:Case ${index}`]));

  const report = await importText(mina, `${file}BEGIN:VEVENT\r\nSUMMARY:Last\\, cut\r\nDTST`);
  expect(report).toMatchObject({ imported: 1, skipped: cases.length + 1 });
  expect(inOrder(report.problems)).toEqual(
    inOrder([
      ...cases.map(({ reason }, index) => ({
        title: reason === 'event_title_too_long' ? 'x'.repeat(80) : `Case ${index}`,
        reason,
      })),
      { title: 'Last, cut', reason: 'event_cut_off' },
    ]),
  );
  expect(await startsOf(mina)).toEqual(['Fine 2041-03-04T09:00:00.000Z']);
});

test('the looser ways in which programs write repetition are understood', async () => {
  const [mina] = await createTeam(server, ['Mina']);
  const seoul = (name, time) => `${name};TZID=Asia/Seoul:204103${time}00`;
  const daily = (title, day, count) => [
    `UID:${title}`,
    `SUMMARY:${title}`,
    seoul('DTSTART', `${day}T0900`),
    `RRULE:FREQ=DAILY;COUNT=${count};`,
  ];
  const report = await importText(
    mina,
    icsOf(
      ['UID:A', 'SUMMARY:A moved', 'RECURRENCE-ID;VALUE=DATE:20410303', seoul('DTSTART', '03T1500')],
      [...daily('A', '01', 3), 'EXDATE;VALUE=DATE:20410302'],
      ['SUMMARY:B', seoul('DTSTART', '05T0900'), 'RDATE:20410306T000000Z,20410307T010000Z'],
      daily('C', '10', 3),
      ['UID:C', 'SUMMARY:C later', seoul('RECURRENCE-ID;RANGE=THISANDFUTURE', '11T0900'), seoul('DTSTART', '11T1000')],
      ['UID:same', 'SUMMARY:D1', 'DTSTART:20410315'],
      [
        'UID:same',
        'SUMMARY:D2',
        seoul('DTSTART', '16T0000'),
        seoul('DTEND', '17T0000'),
        'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
      ],
      ['SUMMARY:E', seoul('DTSTART', '19T0900'), 'RRULE:FREQ=WEEKLY;BYDAY=FR;COUNT=2'],
      ['UID:F', 'SUMMARY:F alone', seoul('RECURRENCE-ID', '25T0900'), seoul('DTSTART', '25T0900')],
    ),
  );
  expect(report.problems).toEqual([]);
  expect((await startsOf(mina)).map((each) => each.replace(/2041-03-|:00:00.000Z/g, ''))).toEqual([
    ...['A 01T00', 'A moved 03T06', 'B 05T00', 'B 06T00', 'B 07T01', 'C 10T00', 'C later 11T01', 'C later 12T01'],
    ...['D1 15', 'D2 16', 'E 19T00', 'E 22T00', 'F alone 25T00'],
  ]);
});

test('a file reads the same in the encodings and line ends in which it gets saved', () => {
  const text = readFileSync(`${CASES}/monthly-31st-last-friday.ics`, 'utf8');
  const variants = [
    Buffer.from(`\uFEFF${text}`),
    Buffer.from(text.replaceAll('\r\n', '\n')),
    Buffer.from(text.replaceAll('\r\n', '\r')),
    Buffer.from(text.replaceAll('\r\n', ' \r\n\r\n').normalize('NFD')),
    iconv.encode(text, 'utf16le', { addBOM: true }),
  ];
  for (const bytes of variants) expect(titlesIn(bytes)).toEqual(['월말 정산', 'Rent due', '팀 회식']);
});

test.each(['Café', 'Mina’s review', '👩\u200D💻 ऊर्जा'])('%s stays whole among much plain English', (title) => {
  const notes = 'Please bring the latest statement to the office in the morning. '.repeat(40);
  const text = icsOf([`SUMMARY:${title}`, `DESCRIPTION:${notes}`, 'DTSTART:20410304']);
  for (const encoding of ['utf8', 'utf16le', 'utf16be']) {
    for (const addBOM of [true, false]) expect(titlesIn(iconv.encode(text, encoding, { addBOM }))).toEqual([title]);
  }
});

test.each([
  ['EUC-KR', '똠방 연차'],
  ['windows-1252', 'Réunion d’équipe'],
  ['Shift_JIS', '予定表'],
])('a file in %s waits for its user to choose the reading, and then comes in whole', async (encoding, title) => {
  const [mina] = await createTeam(server, ['Mina Kim']);
  const text = icsOf(['SUMMARY:Rent due', 'DTSTART:20410304'], [`SUMMARY:${title}`, 'DTSTART:20410305']);
  const { id: attachmentId } = await upload(mina, 'old.ics', iconv.encode(text, encoding));
  const file = { calendarId: mina.calendarId, attachmentId, timeZone: 'UTC' };

  await expect(mina.api.calendars.importFile.mutate(file)).rejects.toMatchObject({
    data: { details: { readings: expect.arrayContaining([{ encoding, sample: title }]) } },
  });
  expect(await listEvents(mina)).toEqual([]);
  await mina.api.calendars.importFile.mutate({ ...file, encoding });
  expect(await listEvents(mina)).toMatchObject([{ title: 'Rent due' }, { title }]);
});

test('text in another encoding than the chosen one spoils only its own event', () => {
  const text = icsOf(['SUMMARY:Rent due', 'DTSTART:20410304'], ['SUMMARY:월말 정산', 'DTSTART:20410305']);
  expect(read(iconv.encode(text, 'cp949'), 'UTF-8')).toMatchObject({
    found: [{ event: { title: 'Rent due' } }],
    problems: [{ title: '20410305', reason: 'event_not_unicode' }],
  });

  const bytes = Buffer.from(text);
  expect(read(bytes.subarray(0, bytes.indexOf('말') + 1))).toMatchObject({
    found: [{ event: { title: 'Rent due' } }],
    problems: [{ reason: 'event_cut_off' }],
  });
});

test('only editors import, only readers export, and another kind of file is named as such', async () => {
  const [mina, jun, hana] = await createTeam(server);
  await Promise.all([share(mina, jun, 'view'), share(mina, hana, 'busy')]);

  expect(await refusalOf(importText(jun, icsOf(), mina))).toBe('FORBIDDEN calendar_read_only');
  expect(await refusalOf(exportText(hana, mina.calendarId))).toBe('FORBIDDEN calendar_owner_only');
  expect(await refusalOf(importText(mina, 'Subject,Start Date\nLunch,3/4/2041'))).toBe(
    'BAD_REQUEST not_a_calendar_file',
  );
  expect(await refusalOf(importText(mina, 'PK\x03\x04\x14\0\0\0'))).toBe('BAD_REQUEST calendar_file_zipped');
});

test('two files’ own zones stay apart in an export, although they have one name', async () => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const chicago = readFileSync(`${CASES}/outlook-custom-zone.ics`, 'utf8');
  await importText(mina, chicago);
  await importText(mina, chicago.replace('o3@', 'o4@').replaceAll('-0500', '-0700').replaceAll('-0600', '-0800'));
  await importText(jun, await exportText(mina));
  expect(await startsOf(jun, '2027-11-08', '2027-11-15')).toEqual([
    'Plant call 2027-11-10T21:00:00.000Z',
    'Plant call 2027-11-10T23:00:00.000Z',
  ]);
});
