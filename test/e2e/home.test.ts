import { createRoom } from '../support/accounts';
import { airplaneMode, button, expect, shown, tab, test } from '../support/browser';
import { addEvent, createTeam, share } from '../support/calendar';
import { agendaStored } from '../support/home';

const inSeoul = (time, day = '04') => `2041-03-${day}T${time}:00+09:00`;
const hourAt = (hour, day) => ({ start: inSeoul(`${hour}:00`, day), end: inSeoul(`${hour}:50`, day) });
const today = (page) => page.getByRole('group', { name: 'Today' });

function at(time, more) {
  async function prepare(page) {
    await page.clock.install({ time: inSeoul(time) });
    await more?.prepare(page);
  }
  return { timezoneId: 'Asia/Seoul', prepare };
}

test('Home lists five of today’s events, and leads with what awaits an answer', async ({ server, visit }) => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  for (const hour of ['08', '09', '11', '15', '17']) await addEvent(mina, { title: `At ${hour}`, ...hourAt(hour) });
  await addEvent(mina, { title: 'VAT week', allDay: true, start: '2041-03-03', end: '2041-03-08' });
  const declined = await addEvent(jun, { title: 'Golf', inviteeIds: [mina.id], ...hourAt('13') });
  await mina.api.events.respond.mutate({ id: declined.id, answer: 'declined' });

  const page = await visit('/', mina, at('11:20'));
  const lines = [/Today/, /VAT week/, /At 11/, /At 15/, /At 17/, /At 08/, '+1 more'];
  await expect(today(page).getByRole('button')).toHaveText(lines);
  await expect(shown(page, '4 events left today.')).toBeVisible();

  const asking = { inviteeIds: [mina.id], supportRequested: true };
  await addEvent(jun, { title: 'Lunch', inviteeIds: [mina.id], ...hourAt('12', '05') });
  const { id } = await addEvent(jun, { title: 'Stock count', ...asking, ...hourAt('15', '06') });
  await expect(shown(page, 'One colleague is asking for help.')).toBeVisible();
  await button(page, 'Can help').click();
  await expect(shown(page, 'One invitation awaits your answer.')).toBeVisible();
  expect((await jun.api.events.get.query({ id })).helperIds).toEqual([mina.id]);
  await button(page, 'Accept').click();
  await button(page, /^Next: At 15/).click();
  await expect(page).toHaveURL(/\/calendar\/event\//);
});

test('what colleagues share fills the room left on Home, while its calendar is switched on', async ({
  server,
  visit,
}) => {
  const [mina, jun, hana] = await createTeam(server, ['Mina', 'Jun', 'Hana']);
  await share(jun, mina, 'view');
  await share(hana, mina, 'busy');
  await addEvent(hana, { title: 'Dentist', ...hourAt('11') });
  for (const hour of ['12', '13']) await addEvent(jun, { title: `Visit ${hour}`, ...hourAt(hour) });
  for (const hour of ['14', '15', '16', '17']) await addEvent(mina, { title: `At ${hour}`, ...hourAt(hour) });

  const page = await visit('/', mina, at('10:00'));
  const own = [/At 14/, /At 15/, /At 16/, /At 17/];
  await expect(today(page).getByRole('button')).toHaveText([/Today/, /Visit 12.*Jun/, ...own, '+1 more']);
  await expect(shown(page, '4 events left today.')).toBeVisible();
  await expect(button(page, /^Next: At 14/)).toBeVisible();
  await expect(shown(page, 'Bring your team in')).toHaveCount(0);

  await page.goto('/calendar/calendars');
  await page.getByRole('checkbox', { name: /^Jun/ }).click();
  await page.goto('/');
  await expect(today(page).getByRole('button')).toHaveText([/Today/, ...own]);
});

test('Home turns to the new day with no network, and is drawn from the device', async ({ server, visit }) => {
  const [mina] = await createTeam(server, ['Mina']);
  await addEvent(mina, { title: 'Early train', ...hourAt('06', '05') });
  const airplane = airplaneMode();
  const page = await visit('/', mina, at('23:50', airplane));
  await expect(today(page)).toContainText('No events today');
  await expect(shown(page, 'Bring your team in')).toBeVisible();

  await agendaStored(page);
  await airplane.set(true);
  await page.clock.fastForward('15:00');
  await expect(today(page)).toContainText('Early train');

  await page.context().route('**/api/trpc/**', (route) => route.abort());
  await airplane.set(false);
  await page.reload();
  await expect(shown(page, 'Tuesday, 5 March')).toBeVisible();
  await expect(today(page)).toContainText('Early train');
});

test('the browser’s tab counts unread messages', async ({ server, visit }) => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const room = await createRoom(jun, [mina]);
  const page = await visit('/', mina);
  const line = await jun.connect();
  await line.say(room.id, 'One');
  await line.say(room.id, 'Two');
  await expect(page).toHaveTitle('(2) Madang');

  await tab(page, 'Chats').click();
  await expect(shown(page, 'Two')).toBeVisible();
  await expect(page).toHaveTitle('(2) Madang');
  await shown(page, 'Two').click();
  await expect(page).toHaveTitle('Madang');
});
