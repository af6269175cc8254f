import { createCompany, createRoom, newAddress } from '../support/accounts';
import { button, expect, field, shown, test } from '../support/browser';
import { refusalOf } from '../support/client';
import { cameraPhoto } from '../support/files';

test('a member signs a device out, changes address and password, then deletes the account', async ({
  server,
  visit,
}) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const room = await createRoom(jun, [mina]);
  await (await jun.connect()).say(room.id, 'The ledger is done');
  const page = await visit('/more/security', jun);
  const inDialog = (name) => button(page.getByRole('dialog'), name);

  await button(page, 'Sign out').click();
  await inDialog('Sign out').click();
  await expect.poll(() => refusalOf(jun.api.account.me.query())).toBe('UNAUTHORIZED unauthorized');

  const email = newAddress();
  await button(page, /^Change email/).click();
  await field(page, 'New email').fill(email);
  await field(page, 'Current password').fill('a guess');
  await inDialog('Email me a code').click();
  await expect(shown(page, 'That is not your current password')).toBeVisible();
  await field(page, 'Current password').fill(jun.password);
  await inDialog('Email me a code').click();
  await expect(shown(page, 'Check your email')).toBeVisible();
  await field(page, '6-digit code').fill(server.mail.latestCode(email));
  await inDialog('Change email').click();
  await expect(button(page, `Change email, ${email}`)).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(jun.password);
  await field(page, 'New password').fill('a new password');
  await inDialog('Change password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();

  await button(page, 'Delete my account').click();
  await expect(shown(page, /stay with Hanul Tax/)).toBeVisible();
  await field(page, 'Current password').fill('a new password');
  await inDialog('Delete account').click();
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  await expect(shown(page, 'Sign in to Madang')).toBeVisible();

  const colleague = await visit(`/chats/${room.id}`, mina);
  await expect(colleague.getByTestId('message')).toContainText(['The ledger is done']);
  await expect(colleague.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
});

test('a photo reaches a colleague’s open list, and the language reaches the profile', async ({ server, visit }) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  await createRoom(jun, [mina]);
  const colleague = await visit('/chats', jun);
  const page = await visit('/more/profile', mina);

  async function choosePhoto(buffer) {
    await button(page, 'Add photo').click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Photo').click()]);
    await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  }
  await choosePhoto(Buffer.from('only text'));
  await expect(shown(page, 'That file is not a photo')).toBeVisible();
  await choosePhoto(await cameraPhoto());
  await expect(button(colleague, /^Mina Kim/).locator('img')).toBeVisible();

  await page.goto('/more/display');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect.poll(async () => (await mina.api.account.me.query()).language).toBe('ko');
  await page.reload();
  await expect(page.getByRole('radio', { name: '다크' })).toBeChecked();
});
