import { truncate, writeFile } from 'node:fs/promises';
import { createCompany, createRoom } from '../support/accounts';
import { airplaneMode, button, DESKTOP, expect, field, shown, test } from '../support/browser';
import { wholeHistory } from '../support/history';
import { cameraPhoto } from '../support/files';

async function setUp(server) {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const { id } = await createRoom(mina, [jun]);
  const arrived = async () => (await wholeHistory(jun, id)).map(({ text, attachment }) => text ?? attachment.name);
  return { mina, path: `/chats/${id}`, arrived };
}

async function send(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
  await expect(page.getByTestId('message').filter({ hasText: text })).toBeVisible();
}

async function attach(page, source, files) {
  await button(page, 'Attach').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, source).click()]);
  await chooser.setFiles(files);
}

async function openTab(context, path) {
  const page = await context.newPage();
  await page.goto(path);
  await expect(field(page, 'Message')).toBeVisible();
  return page;
}

test('acceptance check 3: a message sent in airplane mode is "sending", then "sent" by itself', async ({
  server,
  visit,
}) => {
  const { mina, path, arrived } = await setUp(server);
  const airplane = airplaneMode();
  const page = await visit(path, mina, airplane);
  await expect(field(page, 'Message')).toBeVisible();

  await airplane.set(true);
  await send(page, 'From the air');
  await expect(page.getByTestId('message')).toHaveText([/From the air.*Sending/]);
  expect(await arrived()).toEqual([]);
  await airplane.set(false);
  await expect(page.getByTestId('message')).toHaveText([/From the air.*Sent/]);
  expect(await arrived()).toEqual(['From the air']);
});

test('acceptance check 4: a 60 MB file is refused, and nothing is uploaded', async ({ server, visit }, testInfo) => {
  const { mina, path, arrived } = await setUp(server);
  const large = testInfo.outputPath('scan.pdf');
  await writeFile(large, '');
  await truncate(large, 60 * 1024 * 1024);
  const page = await visit(path, mina);
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/attachments') && uploads.push(request));

  await attach(page, 'File', large);
  await expect(shown(page, 'File exceeds 50 MB')).toBeVisible();
  await attach(page, 'File', {
    name: '계약서.txt'.normalize('NFD'),
    mimeType: 'text/plain',
    buffer: Buffer.from('Small'),
  });
  await expect.poll(arrived).toEqual(['계약서.txt']);
  expect(uploads).toHaveLength(1);
});

test('three texts and a photo queued offline arrive once and in order, though the app was closed', async ({
  server,
  visit,
}) => {
  const { mina, path, arrived } = await setUp(server);
  const airplane = airplaneMode();
  const page = await visit(path, mina, airplane);
  await send(page, 'Boarding');
  await expect(shown(page, /^Sent/)).toBeVisible();
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));

  await airplane.set(true);
  await send(page, 'One');
  await send(page, 'Two');
  await attach(page, 'Photo', { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await cameraPhoto() });
  await expect(shown(page, 'receipt.jpg')).toBeVisible();
  await send(page, 'Three');
  await page.close();

  const reopened = await openTab(page.context(), path);
  await expect(shown(reopened, 'Boarding')).toBeVisible();
  await expect(shown(reopened, 'Sending')).toHaveCount(4);
  await airplane.set(false);
  await expect(button(reopened, /receipt.jpg/).locator('img')).toBeVisible();
  await expect(shown(reopened, 'Sending')).toHaveCount(0);
  expect(await arrived()).toEqual(['Boarding', 'One', 'Two', 'receipt.jpg', 'Three']);
});

test("two tabs keep each other's unsent messages and drafts, and a draft shows in the list", async ({
  server,
  visit,
}) => {
  const { mina, path, arrived } = await setUp(server);
  const airplane = airplaneMode();
  const first = await visit(path, mina, airplane);
  await expect(field(first, 'Message')).toBeVisible();
  const second = await openTab(first.context(), path);

  await airplane.set(true);
  await send(first, 'From the first');
  await send(second, 'From the second');
  await field(first, 'Message').fill('Half a thought');
  await expect(field(second, 'Message')).toHaveValue('Half a thought');
  await first.close();
  await airplane.set(false);
  await expect.poll(arrived).toEqual(['From the first', 'From the second']);

  await second.goto('/chats');
  await expect(button(second, 'Jun Park, Draft: Half a thought')).toBeVisible();
});

test('a room first opened out of the server’s reach offers its earlier messages, and claims nothing about its client', async ({
  server,
  visit,
}) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const room = await createRoom(jun, [mina]);
  const line = await jun.connect();
  for (const text of ['Earlier', 'Latest']) await line.say(room.id, text);
  const page = await visit('/chats', mina);
  await expect(shown(page, 'Latest')).toBeVisible();

  await page.context().route('**/api/trpc/**', (route) => route.abort());
  await shown(page, 'Latest').click();
  await expect(button(page, 'Load earlier messages')).toBeInViewport({ ratio: 1 });
  await button(page, 'Chat menu').click();
  await expect(button(page, 'Choose a client')).toBeVisible();
});

test('Enter sends nothing while Hangul is being composed, and Shift+Enter breaks the line', async ({
  server,
  visit,
}) => {
  const { mina, path, arrived } = await setUp(server);
  const page = await visit(path, mina, { viewport: DESKTOP });
  const inputMethod = await page.context().newCDPSession(page);
  await field(page, 'Message').fill('네');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.insertText('안');

  // An input method reports Enter twice: as it finishes the syllable, and again after.
  await inputMethod.send('Input.imeSetComposition', { text: '녕', selectionStart: 1, selectionEnd: 1 });
  await inputMethod.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
  await inputMethod.send('Input.insertText', { text: '녕' });
  await page.keyboard.press('Enter');

  await expect(field(page, 'Message')).toHaveValue('');
  await send(page, 'Done');
  await expect.poll(arrived).toEqual(['네\n안녕', 'Done']);
});

test('dropped and pasted files are sent after asking, and join the file list', async ({ server, visit }) => {
  const { mina, path, arrived } = await setUp(server);
  const page = await visit(path, mina, { viewport: DESKTOP });

  for (const way of ['drop', 'paste']) {
    await field(page, 'Message').evaluate((box, type) => {
      const data = new DataTransfer();
      data.items.add(new File(['Content'], `${type}.txt`));
      const details = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
      box.dispatchEvent(type === 'drop' ? new DragEvent(type, details) : new ClipboardEvent(type, details));
    }, way);
    await button(page.getByRole('dialog'), 'Send').click();
    await expect(page.getByRole('complementary')).toContainText(`${way}.txt`);
  }
  expect(await arrived()).toEqual(['drop.txt', 'paste.txt']);
});
