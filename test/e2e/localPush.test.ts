import { createRoom } from '../support/accounts';
import { button, expect, shown, test } from '../support/browser';
import { addEvent, createTeam } from '../support/calendar';

test.use({ entry: 'dev' });

test('the local push tells of a message and a help request, and a tap opens each', async ({ server, visit }) => {
  const [mina, jun] = await createTeam(server, ['Mina', 'Jun']);
  const room = await createRoom(jun, [mina]);
  const line = await jun.connect();
  let hasHeard = false;
  const prepare = (page) => page.on('websocket', (socket) => socket.on('framereceived', () => (hasHeard = true)));
  const page = await visit('/more/notifications', mina, { prepare });
  await expect(shown(page, 'Push notifications')).toBeVisible();
  // Only an open socket brings a push, and any change of settings is announced on it.
  await expect.poll(() => mina.api.notifications.changeSettings.mutate({}).then(() => hasHeard)).toBe(true);

  await line.say(room.id, 'The ledger is done');
  await expect(shown(page, /New message from Jun\s+The ledger is done/)).toBeVisible();
  await button(page, 'Open').click();
  await expect(page.getByTestId('message')).toContainText(['The ledger is done']);

  const { id } = await addEvent(jun, { title: 'Stock count', inviteeIds: [mina.id], supportRequested: true });
  await button(page, 'Open').click();
  await expect(page).toHaveURL(new RegExp(`/calendar/event/${id}`));
  await expect(button(page, 'Can help')).toBeVisible();
});
