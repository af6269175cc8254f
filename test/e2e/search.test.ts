import { createCompany, createRoom } from '../support/accounts';
import { button, expect, field, shown, test } from '../support/browser';
import { upload } from '../support/files';

test('a search in a room widens to all, and a hit opens the thread at its message', async ({ server, visit }) => {
  const [ana, ben, cho] = await createCompany(server, 'Acme', ['Ana', 'Ben', 'Cho']);
  const [deals, direct] = [await createRoom(ben, [ana, cho], 'Deals'), await createRoom(ben, [ana])];
  const line = await ben.connect();
  await line.say(deals.id, '내일 계약서를 보내겠습니다');
  await Promise.all(Array.from({ length: 120 }, (_, index) => line.say(deals.id, `Later ${index}`)));
  await line.say(direct.id, undefined, { attachmentId: (await upload(ben, '공급계약.pdf')).id });

  const page = await visit(`/chats/${deals.id}`, ana);
  const hits = page.getByTestId('hit').filter({ visible: true });
  await button(page, 'Search messages').click();
  await field(page, 'Words or a file name').fill('휴가');
  await expect(shown(page, 'No message or file name contains “휴가”.')).toBeVisible();
  await field(page, 'Words or a file name').fill('계약');
  await expect(hits).toHaveText([/계약서를/]);
  await page.getByRole('radio', { name: 'All chats' }).click();
  await expect(hits).toHaveText([/공급계약.pdf/, /계약서를/]);

  await hits.last().click();
  await expect(page.getByTestId('message').filter({ hasText: '내일 계약서를', visible: true })).toBeInViewport();
  await button(page, 'Back').click();
  await expect(hits).toHaveCount(2);
});

test('a further page that failed waits for its button, among the hits and in a thread', async ({ server, visit }) => {
  const [ana, ben] = await createCompany(server, 'Acme', ['Ana', 'Ben']);
  const [room, line] = [await createRoom(ben, [ana]), await ben.connect()];
  await Promise.all(Array.from({ length: 120 }, (_, index) => line.say(room.id, `Note ${index}`)));
  const page = await visit('/chats/search?q=note', ana, { serviceWorkers: 'block' });
  // The socket's opening fetches everything anew, so it must not come later.
  await expect(page).toHaveTitle(/^\(120\)/);
  await line.say(room.id, 'That is all');
  await expect(page).toHaveTitle(/^\(121\)/);

  async function failThenRetry({ rows, call, distance, label }) {
    await expect.poll(() => page.getByTestId(rows).count()).toBeGreaterThan(5);
    await page.route(call, (route) => route.abort());
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, distance);
      await expect(button(page, label)).toBeInViewport({ timeout: 1000 });
    }).toPass();
    await button(page, label).hover();
    await page.unroute(call);
    await Promise.all([page.waitForResponse(call), button(page, label).click()]);
    await expect(button(page, label)).toHaveCount(0);
  }

  await failThenRetry({ rows: 'hit', call: /messages\.search/, distance: 5000, label: 'Retry' });
  await page.goto(`/chats/${room.id}`);
  await failThenRetry({ rows: 'message', call: /messages\.list/, distance: -5000, label: 'Load earlier messages' });
});
