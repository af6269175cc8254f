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
