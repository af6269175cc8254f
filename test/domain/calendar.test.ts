import { expect, test } from 'vitest';
import { groupByDay, weekAround, weeksOfMonth } from '@/domain/calendar/days';
import { blankDraft, copyOf, mergeDrafts, timesOf, withAllDay } from '@/domain/calendar/draft';
import { placeAcrossDays, placeInDay } from '@/domain/calendar/layout';
import { parseTypedTime } from '@/lib/typedTime';

// The clocks go forward here on 10 March 2041.
process.env.TZ = 'America/Los_Angeles';

const timed = (title, start, end) => ({
  title,
  allDay: false,
  start: new Date(`2041-03-${start}`).toISOString(),
  end: new Date(`2041-03-${end}`).toISOString(),
});

test('weeks begin on the chosen day', () => {
  expect([weekAround('2041-03-10', 0)[0], weekAround('2041-03-10', 1)[0]]).toEqual(['2041-03-10', '2041-03-04']);
  expect(new Set(weeksOfMonth('2041-03-10', 1).flat()).size).toBe(42);
});

test('an event shows on every day that it touches, and on no other', () => {
  const events = [
    { title: 'Fair', allDay: true, start: '2041-03-08', end: '2041-03-10' },
    timed('Overnight', '09T22:00', '10T04:00'),
    timed('Until midnight', '10T23:00', '11T00:00'),
    timed('Deadline', '11T00:00', '11T00:00'),
  ];
  const days = ['2041-03-09', '2041-03-10', '2041-03-11'];
  expect([...groupByDay(events, days).values()].map((onDay) => onDay.map(({ title }) => title))).toEqual([
    ['Fair', 'Overnight'],
    ['Fair', 'Overnight', 'Until midnight'],
    ['Deadline'],
  ]);
  expect(placeAcrossDays(events, days).map(({ from, to, track }) => `${from}-${to} ${track}`)).toEqual([
    '0-2 0',
    '0-2 1',
    '1-2 2',
    '2-3 0',
  ]);
});

test('overlapping events sit side by side, at the hours on the wall, and one of no length is visible', () => {
  const events = [
    timed('A', '10T09:00', '10T11:00'),
    timed('B', '10T09:30', '10T10:00'),
    timed('C', '10T10:00', '10T10:00'),
    timed('D', '10T11:00', '11T01:00'),
  ];
  expect(
    placeInDay(events, '2041-03-10', 30).map(({ from, to, track, tracks }) => [from / 60, to / 60, track, tracks]),
  ).toEqual([
    [9, 11, 0, 2],
    [9.5, 10, 1, 2],
    [10, 10.5, 1, 2],
    [11, 24, 0, 1],
  ]);
});

test('a merge keeps both people’s changes, and never mixes their times', () => {
  const [jun, hana, sora] = ['jun', 'hana', 'sora'].map((id) => ({ id }));
  const base = { ...blankDraft('calendar', 0), invitees: [jun] };
  const mine = { ...base, end: 5000, invitees: [hana] };
  const theirs = { ...base, title: 'Theirs', start: 9000, end: 9500, invitees: [jun, sora] };
  expect(mergeDrafts(base, mine, theirs)).toMatchObject({
    title: 'Theirs',
    start: 0,
    end: 5000,
    invitees: [sora, hana],
  });
});

test('an event that ends at midnight is one day long when it is made all-day', () => {
  const lastDayFrom = (start) => timesOf(withAllDay(blankDraft('calendar', Date.parse(start)), true)).end;
  expect(['2041-03-10T23:00', '2041-03-10T23:30'].map(lastDayFrom)).toEqual(['2041-03-10', '2041-03-11']);
});

test('a copy repeats at the same moments, also where they fall on other weekdays', () => {
  const seenOnSaturday = { ...timed('Sync', '09T16:00', '09T17:00'), people: [], inviteeIds: [] };
  const series = { ...seenOnSaturday, originalStart: seenOnSaturday.start, patternDay: '2041-03-10' };
  const copied = (recurrence) => copyOf({ ...series, recurrence }, 'jun').recurrence;
  expect(copied({ frequency: 'weekly', weekdays: [0, 3] })).toEqual({ frequency: 'weekly', weekdays: [2, 6] });
  expect(copied('custom')).toBeNull();
});

test('a copy invites neither its maker nor anyone who has left', () => {
  const people = ['jun', 'hana', 'sora'].map((id) => ({ id, active: id !== 'hana' }));
  const copyInviting = (...inviteeIds) =>
    copyOf({ ...timed('Audit', '10T09:00', '10T10:00'), people, inviteeIds, supportRequested: true }, 'jun');
  expect(copyInviting('jun', 'hana', 'sora')).toMatchObject({ invitees: [{ id: 'sora' }], supportRequested: true });
  expect(copyInviting('hana')).toMatchObject({ invitees: [], supportRequested: false });
});

test.each([
  [['9', '09', '900', '09:00', '9 am', '오전 9시'], 9],
  [['14:30', '1430', '2.30 PM', '230pm', '오후 2시 30분', '１４：３０'], 14.5],
  [['130'], 1.5],
  [['0', '12am'], 0],
  [['24:00'], 24],
  [['', '25:00', '9:75', 'soon'], undefined],
])('typed times %j', (texts, hour) => {
  expect(texts.map(parseTypedTime)).toEqual(texts.map(() => hour && hour * 60));
});
