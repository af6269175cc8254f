import { readFile } from 'node:fs/promises';
import { createCompany, createRoom } from '../support/accounts';
import { button, DESKTOP, expect, shown, test } from '../support/browser';
import { cameraPhoto, upload } from '../support/files';

async function openPair(server) {
  const [ana, ben] = await createCompany(server, 'Acme', ['Ana', 'Ben']);
  const room = await createRoom(ana, [ben]);
  return { ana, ben, room, path: `/chats/${room.id}` };
}

async function saveBy(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return [download.suggestedFilename(), await readFile(await download.path(), 'utf8')];
}

test('picked files arrive with their names; a photo is upright and opens in the viewer', async ({ server, visit }) => {
  const { ana, ben, path } = await openPair(server);
  const [sender, reader] = await Promise.all([visit(path, ana, { viewport: DESKTOP }), visit(path, ben)]);

  await button(sender, 'Attach').click();
  const [chooser] = await Promise.all([sender.waitForEvent('filechooser'), button(sender, 'File').click()]);
  await chooser.setFiles([
    { name: '계약서.html'.normalize('NFD'), mimeType: 'text/html', buffer: Buffer.from('<b>terms</b>') },
    { name: 'site.jpg', mimeType: 'image/jpeg', buffer: await cameraPhoto() },
  ]);

  expect(await saveBy(reader, 'Save 계약서.html')).toEqual(['계약서.html', '<b>terms</b>']);
  await expect(button(reader, 'View site.jpg').locator('img')).toHaveJSProperty('naturalHeight', 640);
  await button(reader, 'View site.jpg').click();
  const viewer = reader.getByRole('dialog', { name: 'site.jpg' });
  await expect(viewer.locator('img')).toHaveJSProperty('naturalHeight', 1200);
  await reader.keyboard.press('Escape');
  await expect(viewer).toHaveCount(0);
});

test('a download shows progress, can be cancelled, and offers Retry when it breaks', async ({ server, visit }) => {
  const { ana, ben, room, path } = await openPair(server);
  await (await ben.connect()).say(room.id, undefined, { attachmentId: (await upload(ben, 'plan.txt', 'the plan')).id });
  const page = await visit(path, ana);

  await page.route('**/attachments/*', () => {});
  await button(page, 'Save plan.txt').click();
  await expect(page.getByRole('progressbar', { name: 'plan.txt' })).toBeVisible();
  await button(page, 'Cancel plan.txt').click();

  await page.route('**/attachments/*', (route) => route.abort());
  await button(page, 'Save plan.txt').click();
  await expect(shown(page, 'Cannot reach the server')).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(await saveBy(page, 'Retry')).toEqual(['plan.txt', 'the plan']);
});

test('a denied camera greys that one option, until it is allowed again', async ({ server, visit }) => {
  const { ana, path } = await openPair(server);
  // Granting one permission denies all others.
  const page = await visit(path, ana, { permissions: ['notifications'] });
  await button(page, 'Attach').click();
  await expect(button(page, 'Camera')).toBeDisabled();
  await expect(button(page, 'Photo')).toBeEnabled();
  await expect(button(page, 'Open settings')).toBeVisible();

  await page.context().grantPermissions(['camera']);
  await expect(button(page, 'Camera')).toBeEnabled();
});
