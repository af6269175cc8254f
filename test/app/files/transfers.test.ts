import { expect, test } from 'vitest';
import { MAX_FILE_BYTES } from '@/constants/files';
import { MINUTE } from '@/constants/time';
import { createCompany } from '../../support/accounts';
import { launchApp, newPhone } from '../../support/app';
import { Client, until } from '../../support/client';
import { cameraPhoto, download, upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer({ RATE_LIMIT_SCALE: '20' });
const [ana, ben] = await createCompany(server, 'Acme', ['Ana', 'Ben']);

async function anasPhone() {
  const phone = newPhone(server);
  return { phone, ...(await launchApp(phone, ana)) };
}

const transfersOf = (phone) => phone.requests.filter((path) => path.startsWith('/attachments'));
const storedOn = (phone) => [...phone.files.contents.keys()].filter((uri) => uri.includes(ana.id));

test('an upload keeps its name, reports progress, and survives an expired token with one refresh', async () => {
  const { phone, files, settled } = await anasPhone();
  await settled();
  server.advanceClock(20 * MINUTE);
  const progress = [];
  const picked = phone.files.create('견적서 1+1&2.pdf'.normalize('NFD'), 'quote', 'application/pdf');
  const attachment = await files.upload(picked, { onProgress: (share) => progress.push(share) });

  expect(attachment).toMatchObject({ name: '견적서 1+1&2.pdf', mime: 'application/pdf', sizeBytes: 5 });
  expect(progress).toContain(0.5);
  expect(phone.requests.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('a file over 50 MB is refused before anything is sent or copied', async () => {
  const { phone, files } = await anasPhone();
  const film = { ...phone.files.create('film.mov'), sizeBytes: MAX_FILE_BYTES + 1 };
  await expect(files.upload(film)).rejects.toMatchObject({ reason: 'file_too_large' });
  await expect(files.keep('film', film)).rejects.toMatchObject({ reason: 'file_too_large' });
  expect([transfersOf(phone), storedOn(phone)]).toEqual([[], []]);
});

test('a cancelled upload says so, and a cancelled download saves nothing', async () => {
  const { phone, files } = await anasPhone();
  const abort = new AbortController();
  const uploading = files.upload(phone.files.create('a.txt'), { signal: abort.signal });
  abort.abort();
  await expect(uploading).rejects.toMatchObject({ reason: 'transfer_cancelled' });

  const attachment = await upload(ana);
  const saving = files.downloads.deliver(attachment, 'save');
  files.downloads.store.getState()[attachment.id].cancel();
  expect([await saving, phone.files.saved, files.downloads.store.getState()]).toEqual([false, [], {}]);
});

test('a failed download names its cause, and works when tried again', async () => {
  const { phone, files } = await anasPhone();
  const [own, bens] = [await upload(ana, 'plan.txt', 'the plan'), await upload(ben)];
  const failureOf = ({ id }) => files.downloads.store.getState()[id]?.failure;

  await files.downloads.deliver(bens, 'save');
  phone.setOnline(false);
  await files.downloads.deliver(own, 'save');
  expect([failureOf(bens), failureOf(own)]).toEqual(['attachment_not_found', 'unreachable']);

  phone.setOnline(true);
  await files.downloads.deliver(own, 'save');
  await files.downloads.deliver(own, 'share');
  const copy = { name: 'plan.txt', bytes: Buffer.from('the plan') };
  expect([failureOf(own), phone.files.saved, phone.files.shared]).toEqual([undefined, [copy], [copy]]);
});

test('a thumbnail is fetched once, and is there offline after a restart', async () => {
  const { phone, files, quit } = await anasPhone();
  const { id } = await upload(ana, 'site.jpg', await cameraPhoto());
  const [uri] = await Promise.all([files.thumbnail(id), files.thumbnail(id)]);
  quit();
  phone.setOnline(false);
  expect(await (await launchApp(phone)).files.thumbnail(id)).toBe(uri);
  expect(transfersOf(phone)).toHaveLength(1);
});

test('a forced sign-out clears downloads and keeps unsent files; a chosen one clears both', async () => {
  const { phone, files, account, user, quit } = await anasPhone();
  const picked = phone.files.create('draft.txt', 'unsent');
  const details = await files.keep('draft', picked);
  phone.files.contents.delete(picked.uri);
  await files.obtain((await upload(ana)).id, 'full');
  expect(storedOn(phone)).toHaveLength(2);

  await new Client(server, await account.accessToken()).post('/auth/logout');
  await until('the sign-out', () => !user() && storedOn(phone).length === 1);
  quit();

  const again = await launchApp(phone, ana);
  const { id } = await again.files.uploadKept('draft', details);
  expect(String((await download(ana, id)).bytes)).toBe('unsent');
  await again.account.signOut();
  expect(storedOn(phone)).toEqual([]);
});
