import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { createCompany, createRoom } from '../support/accounts';
import { airplaneMode, button, expect, field, test } from '../support/browser';
import { startBuiltServer } from '../support/builtServer';
import { wholeHistory } from '../support/history';
import { createInstallation } from '../support/installation';

const npmRun = (command, folder, { DATABASE_URL, FILES_DIR }) =>
  promisify(execFile)('npm', ['run', command, '--', folder], { env: { ...process.env, DATABASE_URL, FILES_DIR } });

async function sendFile(member, line, roomId, name, bytes) {
  const body = new FormData();
  body.set('file', new Blob([bytes]), name);
  const upload = await member.request('/attachments', { method: 'POST', body });
  return line.say(roomId, name, { attachmentId: upload.body.id });
}

test('a backup made under load restores whole, and a browser that was ahead of it recovers', async ({
  visit,
}, info) => {
  const folder = info.outputPath('backup');
  const [server, replacement] = [await startBuiltServer(), await createInstallation()];
  try {
    const [mina, jun, hana] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park', 'Hana Seo']);
    const [busy, quiet] = [await createRoom(mina, [jun, hana], 'Busy'), await createRoom(mina, [jun])];
    const line = await jun.connect();
    await line.say(quiet.id, 'Before the backup');
    const airplane = airplaneMode();
    const page = await visit(`/chats/${quiet.id}`, mina, { ...airplane, baseURL: server.url });
    const photo = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });
    await sendFile(jun, line, busy.id, 'photo.png', await photo.png().toBuffer());

    // Files keep arriving, and each is deleted three files later, so the backup races with both.
    const sent = [];
    async function sendAndDelete() {
      const name = randomBytes(8).toString('hex');
      sent.push((await sendFile(jun, line, busy.id, name, name)).id);
      if (sent.length > 3) await jun.api.messages.delete.mutate({ id: sent.at(-4) });
    }
    while (sent.length < 5) await sendAndDelete();
    const sentBefore = [...sent];
    let isDone = false;
    const backingUp = npmRun('backup', folder, server.settings).finally(() => (isDone = true));
    while (!isDone) await sendAndDelete();
    await backingUp;

    await line.say(quiet.id, 'After the backup');
    await expect(page.getByRole('log').getByText('After the backup')).toBeVisible();
    await airplane.set(true);
    await field(page, 'Message').fill('Written while it was down');
    await button(page, 'Send').click();

    await server.halt();
    await expect(npmRun('restore', folder, server.settings)).rejects.toThrow('must name an empty database');
    const { DATABASE_URL, FILES_DIR } = replacement.settingsFor(0);
    await npmRun('restore', folder, Object.assign(server.settings, { DATABASE_URL, FILES_DIR }));
    await server.start();

    const restored = await wholeHistory(mina, busy.id);
    expect(restored.map(({ id }) => id)).toEqual(expect.arrayContaining(sentBefore));
    const [image, ...files] = restored.flatMap(({ attachment }) => attachment ?? []);
    expect((await mina.request(`${image.url}?size=thumbnail`)).status).toBe(200);
    expect(files.length).toBeGreaterThanOrEqual(3);
    for (const { url, name } of files) expect((await mina.request(url)).bytes.toString()).toBe(name);

    await airplane.set(false);
    await expect(page.getByTestId('message').filter({ hasText: 'Written while it was down' })).toContainText('Sent');
    await expect(page.getByRole('log').getByText('Before the backup')).toBeVisible();
    await expect(page.getByRole('log').getByText('After the backup')).toHaveCount(0);
  } finally {
    await server.stop();
    await replacement.remove();
  }
});
