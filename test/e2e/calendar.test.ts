import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { DAY, MINUTE } from '@/constants/time';
import { airplaneMode, button, DESKTOP, expect, field, shown, tab, test } from '../support/browser';
import { addEvent, createTeam, icsOf, listEvents, share } from '../support/calendar';

const NOW = new Date();
/** A zone in which it is about noon now, so that no test meets midnight. */
const HOURS_AHEAD = 12 - NOW.getUTCHours();
const ZONE = `Etc/GMT${HOURS_AHEAD > 0 ? '-' : '+'}${Math.abs(HOURS_AHEAD)}`;
const AT_NOON = { timezoneId: ZONE };
const ON_DESKTOP = { ...AT_NOON, viewport: DESKTOP };
const TODAY = Date.parse(NOW.toISOString().slice(0, 10));

const dateIn = (days) => new Date(TODAY + days * DAY).toISOString().slice(0, 10);
const at = (days, hour) => new Date(TODAY + days * DAY + (hour - HOURS_AHEAD) * 60 * MINUTE).toISOString();
const hours = (days, from, to) => ({ start: at(days, from), end: at(days, to), timeZone: ZONE });
const comingEvents = (member) => listEvents(member, dateIn(-7), dateIn(60), ZONE);

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const event = (page, title) => button(page, new RegExp(`^${title}, `));
const newTeam = (server) => createTeam(server, ['Mina Kim', 'Jun Park']);

async function setTime(page, label, time) {
  await button(page, new RegExp(`^${label}, `)).click();
  await field(page, 'Time').fill(time);
  await button(page, 'Done').click();
}

test('acceptance check 9: an event whose end is before its start cannot be saved', async ({ server, visit }) => {
  const [mina] = await createTeam(server, ['Mina Kim']);
  const page = await visit('/', mina, AT_NOON);
  await tab(page, 'Calendar').click();
  await expect(shown(page, 'Nothing planned for this day')).toBeVisible();
  await button(page, 'New event').click();

  await field(page, 'Title').fill('Review');
  await setTime(page, 'Starts', '2:30 pm');
  await setTime(page, 'Ends', '1400');
  await button(page, 'Save').click();
  await expect(shown(page, 'The end must be at or after the start')).toBeVisible();
  await expect(shown(page, 'Check the marked fields above')).toBeVisible();
  expect(await comingEvents(mina)).toEqual([]);

  await setTime(page, 'Ends', '14:30');
  await button(page, 'Save').click();
  await expect(event(page, 'Review, 14:30')).toBeVisible();
  expect(await comingEvents(mina)).toMatchObject([{ start: at(0, 14.5), end: at(0, 14.5) }]);
});

test('acceptance check 10: a calendar shared as view-only shows no edit controls', async ({ server, visit }) => {
  const [mina, jun] = await newTeam(server);
  const { id } = await addEvent(mina, hours(0, 15, 16));
  const [owner, viewer] = [await visit('/calendar', mina, ON_DESKTOP), await visit('/calendar', jun, AT_NOON)];
  await button(owner, 'Settings of My calendar').click();
  await button(owner, 'Share with colleagues').click();
  await owner.getByRole('checkbox', { name: 'Jun Park' }).click();
  await button(owner, 'Share').click();

  await event(viewer, 'Stock count').click();
  await expect(shown(viewer, 'Mina Kim · view only')).toBeVisible();
  await expect(button(viewer, /Edit|Delete|Save/)).toHaveCount(0);
  await viewer.goto(`/calendar/event/${id}/edit`);
  await expect(shown(viewer, 'Mina Kim · view only')).toBeVisible();

  await button(owner, 'Jun Park, Can view').click();
  await radio(owner, 'Can edit').click();
  await expect(button(viewer, 'Edit')).toBeVisible();
  await button(owner, 'Jun Park, Can edit').click();
  await radio(owner, 'Stop sharing').click();
  await expect(shown(viewer, 'Event not available')).toBeVisible();
});

test('acceptance check 11: the owner sees an invitee who taps "Can help" as a helper', async ({ server, visit }) => {
  const [mina, jun] = await newTeam(server);
  await share(jun, mina, 'busy');
  await addEvent(jun, { title: 'Dentist', ...hours(0, 16, 17) });
  const [owner, invitee] = [await visit('/calendar/new', mina, AT_NOON), await visit('/calendar', jun, AT_NOON)];

  await field(owner, 'Title').fill('Stock count');
  await setTime(owner, 'Starts', '16:30');
  await button(owner, 'Invite people').click();
  await owner.getByRole('checkbox', { name: 'Jun Park' }).filter({ hasText: 'Busy' }).click();
  await button(owner, 'Done').click();
  await setTime(owner, 'Starts', '17');
  await expect(shown(owner, /^Free$/)).toBeVisible();
  await owner.getByRole('switch', { name: 'Request support' }).click();
  await button(owner, 'Attach a file').click();
  const [chooser] = await Promise.all([owner.waitForEvent('filechooser'), button(owner, 'File').click()]);
  await chooser.setFiles({ name: 'sheet.csv', mimeType: 'text/csv', buffer: Buffer.from('Item,Counted') });
  await expect(button(owner, 'Remove sheet.csv')).toBeVisible();
  await button(owner, 'Save').click();
  await event(owner, 'Stock count').click();
  await expect(shown(owner, 'Nobody has offered yet')).toBeVisible();

  await expect(shown(invitee, '1 invitation awaits your answer')).toBeVisible();
  await event(invitee, 'Stock count').click();
  await button(invitee, 'Can help').click();
  await expect(shown(owner, 'Jun Park is helping')).toBeVisible();
  await expect(shown(owner, 'Accepted')).toBeVisible();
  const [saved] = await Promise.all([invitee.waitForEvent('download'), button(invitee, /sheet\.csv/).click()]);
  expect(await readFile(await saved.path(), 'utf8')).toBe('Item,Counted');

  await button(invitee, 'Decline').click();
  await expect(shown(owner, 'Nobody has offered yet')).toBeVisible();
});

test('the four views place events, follow the switches, and create at an empty slot', async ({ server, visit }) => {
  const [mina, jun] = await newTeam(server);
  await share(jun, mina, 'view');
  await addEvent(mina, { title: 'Review', ...hours(0, 9, 11) });
  await addEvent(jun, { title: 'Payroll', ...hours(0, 10, 12) });
  await addEvent(mina, { title: 'Flight', ...hours(0, 2, 4) });
  await addEvent(mina, { title: 'Night shift', ...hours(1, 22, 26) });
  const page = await visit('/calendar', mina, ON_DESKTOP);
  await expect(event(page, 'Payroll')).toContainText('10:00 Payroll');
  const days = button(page, /^New event on/);
  await days.first().press('ArrowDown');
  await expect(days.nth(7)).toBeFocused();

  await radio(page, 'List').click();
  await expect(event(page, 'Night shift')).toHaveCount(2);
  await radio(page, 'Timeline').click();
  await expect(event(page, 'Payroll')).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Jun Park' }).click();
  await expect(page.getByTestId('timeline')).not.toContainText(/Jun Park|Payroll/);
  await page.getByRole('checkbox', { name: 'Jun Park' }).click();

  await radio(page, 'Week').click();
  await expect(button(page, /earlier in the day$/)).toBeVisible();
  await expect(page.getByTestId('now')).toBeInViewport();
  const [review, payroll] = [await event(page, 'Review').boundingBox(), await event(page, 'Payroll').boundingBox()];
  expect(payroll.x).toBeCloseTo(review.x + review.width, 0);
  await page.mouse.click(review.x + 5, review.y + (review.height / 2) * 4.7);
  await field(page, 'Title').fill('Call');
  await page.keyboard.press('Enter');
  await expect(event(page, 'Call, 13:30 – 14:30')).toBeVisible();

  await expect(event(page, 'Flight')).not.toBeInViewport();
  await button(page, /earlier in the day$/).click();
  await expect(event(page, 'Flight')).toBeInViewport();
  await expect(button(page, /earlier in the day$/)).toHaveCount(0);
});

test('an all-day event keeps its day, and a weekly 09:00 its hour, for a viewer far away', async ({
  server,
  visit,
}) => {
  const [mina] = await createTeam(server, ['Mina Kim']);
  const holiday = await addEvent(mina, { allDay: true, start: '2041-03-10', end: '2041-03-10' });
  const weekly = await addEvent(mina, { recurrence: { frequency: 'weekly', count: 2 } });
  const page = await visit('/calendar', mina, { timezoneId: 'America/Los_Angeles' });

  await page.goto(`/calendar/event/${holiday.id}/edit`);
  await button(page, 'Ends, Sun, 10 Mar 2041').click();
  await radio(page, 'Monday, 11 March 2041').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Sunday, 10 March 2041')).toBeVisible();

  await page.goto(`/calendar/event/${weekly.id}/edit`);
  await field(page, 'Location').fill('Room 2');
  await button(page, 'Save').click();
  await button(page, 'All events').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(shown(page, 'Every week on Monday, 2 times')).toBeVisible();
  expect(await listEvents(mina)).toMatchObject([
    { start: '2041-03-04T00:00:00.000Z', location: 'Room 2' },
    { start: '2041-03-10', end: '2041-03-11' },
    { start: '2041-03-11T00:00:00.000Z' },
  ]);
});

test('on a small phone an invitee’s tags give way to the name', async ({ server, visit }) => {
  const [[mina], [sora]] = await Promise.all([newTeam(server), createTeam(server, ['Sora Yoon'], 'Daon Foods')]);
  const { id } = await addEvent(mina, { inviteeIds: [sora.id], ...hours(1, 9, 10) });
  const page = await visit(`/calendar/event/${id}`, mina, { viewport: { width: 320, height: 640 } });
  const heightOf = async (text) => (await shown(page, text).boundingBox()).height;
  await expect.poll(async () => (await heightOf('Sora Yoon')) - (await heightOf('My reminder'))).toBe(0);
});

test('a series is made, edited once, duplicated and cut short', async ({ server, visit }) => {
  const [mina] = await createTeam(server, ['Mina Kim']);
  const page = await visit('/calendar', mina, ON_DESKTOP);
  await radio(page, 'List').click();
  await button(page, 'Add an event').click();
  await field(page, 'Title').fill('Sync');
  await button(page, 'Repeat, Does not repeat').click();
  await radio(page, 'Daily').press('Space');
  await radio(page, 'A set number').click();
  await field(page, 'Number of times').fill('4');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(event(page, 'Sync')).toHaveCount(4);

  await event(page, 'Sync').nth(1).press('Enter');
  await expect(button(page, 'Edit')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Retro');
  await button(page, 'Save').click();
  await button(page, 'This event').click();
  await button(page, 'Duplicate').click();
  await button(page, 'Repeat, Every day, 4 times').click();
  await button(page, 'Stop repeating').click();
  await button(page, 'Save').click();
  await expect(event(page, 'Retro')).toHaveCount(2);

  await event(page, 'Sync').last().click();
  await button(page, 'Delete').click();
  await button(page, 'This and following events').click();
  await expect(shown(page, 'Event deleted')).toBeVisible();
  expect((await comingEvents(mina)).map(({ title }) => title)).toEqual(['Sync', 'Retro', 'Retro', 'Sync']);
});

test('two people editing one event lose nothing', async ({ server, visit }) => {
  const [mina, jun] = await newTeam(server);
  await share(mina, jun, 'edit');
  const { id, version } = await addEvent(mina);
  const page = await visit(`/calendar/event/${id}/edit`, mina);
  await field(page, 'Notes').fill('Bring gloves');

  await jun.api.events.update.mutate({ id, version, location: 'Gate 2' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Someone else has changed this event')).toContainText('Location: Gate 2');
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
  expect(await jun.api.events.get.query({ id })).toMatchObject({ notes: 'Bring gloves', location: 'Gate 2' });

  await field(page, 'Title').fill('Recount');
  await jun.api.events.delete.mutate({ id });
  await button(page, 'Save').click();
  await button(page, 'Save as new event').click();
  await expect.poll(() => listEvents(mina)).toMatchObject([{ title: 'Recount', location: 'Gate 2' }]);
});

test('a new calendar takes an import, names what it skips, exports and is deleted', async ({ server, visit }) => {
  const [mina] = await createTeam(server, ['Mina Kim']);
  const page = await visit('/calendar', mina);
  await button(page, 'Calendars').click();
  await button(page, 'New calendar').click();
  await field(page, 'Name').fill('Audits');
  await radio(page, 'Pink').click();
  await button(page, 'Save').click();
  await button(page, 'Settings of Audits').click();

  const start = 'DTSTART:20410304T090000Z';
  const buffer = iconv.encode(
    icsOf(['SUMMARY:감사', start], ['SUMMARY:Ticker', start, 'RRULE:FREQ=SECONDLY']),
    'cp949',
  );
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /^Import/).click()]);
  await chooser.setFiles({ name: 'old.ics', mimeType: 'text/calendar', buffer });
  await button(page, '감사, Korean (EUC-KR)').click();
  await expect(page.getByRole('dialog')).toContainText(/1 event imported.*Ticker.*more often than hourly/);
  await button(page, 'Done').click();

  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, /^Export/).click()]);
  expect([saved.suggestedFilename(), await readFile(await saved.path(), 'utf8')]).toEqual([
    'Audits.ics',
    expect.stringContaining('SUMMARY:감사'),
  ]);
  await button(page, 'Delete calendar').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
});

test('coming weeks can be read offline, and a reminder still shows', async ({ server, visit }) => {
  const [mina] = await createTeam(server, ['Mina Kim']);
  await addEvent(mina, { title: 'Audit', location: 'Gate 2', ...hours(25, 9, 10) });
  await addEvent(mina, hours(0, 15, 16));
  const airplane = airplaneMode();
  const prepare = (page) => Promise.all([airplane.prepare(page), page.clock.install()]);
  const page = await visit('/calendar', mina, { ...AT_NOON, prepare });

  await event(page, 'Stock count').click();
  await button(page, 'My reminder, No reminder').click();
  const scheduled = page.waitForResponse(
    async (reply) => reply.url().includes('events.reminders') && (await reply.text()).includes('Stock count'),
  );
  await radio(page, '30 minutes before').click();
  await scheduled;
  await button(page, 'Back').click();

  await airplane.set(true);
  await radio(page, 'List').click();
  await event(page, 'Audit').click();
  await expect(shown(page, 'when you are back online')).toBeVisible();
  await expect(shown(page, 'Gate 2')).toBeVisible();
  await page.clock.setSystemTime(at(0, 14.5));
  await page.clock.fastForward('00:10');
  await expect(shown(page, 'Stock count · 15:00 – 16:00')).toBeVisible();
});
