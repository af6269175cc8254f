import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { eraseUnusedFiles, sweepFiles } from '@/backend/services/files/erasing';
import { attachFiles, releaseUses } from '@/backend/services/files/uses';
import { MAX_FILE_BYTES } from '@/constants/files';
import { DAY } from '@/constants/time';
import { createCompany } from '../../support/accounts';
import { Client, until } from '../../support/client';
import { cameraPhoto, countStoredFiles, download, postFile, upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();
const { context } = server;
const [ana, ben] = await createCompany(server, 'Acme', ['Ana', 'Ben']);

const FORM = { 'content-type': 'multipart/form-data; boundary=cut' };
const PART_HEAD = '--cut\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n';

test('an upload comes back whole to its owner, and to nobody else', async () => {
  const file = await upload(ana, 'plan.pdf', 'the plan', 'application/pdf');
  expect(file).toMatchObject({
    ownerId: ana.id,
    kind: 'file',
    name: 'plan.pdf',
    sizeBytes: 8,
    mime: 'application/pdf',
  });
  expect(String((await ana.request(file.url)).bytes)).toBe('the plan');

  expect((await download(ben, file.id)).status).toBe(404);
  expect((await download(ana, randomUUID())).status).toBe(404);
  expect((await download(ana, 'nonsense')).status).toBe(404);
  expect((await new Client(server).request(`${file.url}?token=${ana.accessToken}`)).status).toBe(401);
  expect((await postFile(new Client(server), 'a.txt', 'a')).status).toBe(401);
});

test('from no bytes to exactly 50 MB are taken; more is refused and leaves nothing', async () => {
  expect((await upload(ana, 'empty.txt', '')).sizeBytes).toBe(0);
  const largest = await upload(ana, 'full.bin', Buffer.alloc(MAX_FILE_BYTES));
  expect((await download(ana, largest.id)).bytes.length).toBe(MAX_FILE_BYTES);

  const before = await countStoredFiles(server);
  const { status, body } = await postFile(ana, 'over.bin', Buffer.alloc(MAX_FILE_BYTES + 1));
  expect([status, body]).toEqual([413, { error: 'file_too_large' }]);
  expect(await countStoredFiles(server)).toBe(before);
});

test('an upload whose connection breaks leaves nothing', async () => {
  const before = await countStoredFiles(server);
  const post = request(`${server.url}/attachments`, { method: 'POST', headers: { ...ana.headers, ...FORM } });
  post.on('error', () => {}).write(PART_HEAD + 'x'.repeat(100_000));
  await until('the file to begin', async () => (await countStoredFiles(server)) > before);
  post.destroy();
  await expect.poll(() => countStoredFiles(server), { timeout: 15_000 }).toBe(before);
});

test.each([
  ['a form that ends early', FORM, `${PART_HEAD}half`, 'upload_broken'],
  ['a form with no file', FORM, `${PART_HEAD.replace('"file"', '"other"')}x\r\n--cut--\r\n`, 'file_missing'],
  ['no form', { 'content-type': 'application/json' }, '{}', 'file_missing'],
])('%s is refused', async (_what, headers, body, error) => {
  const before = await countStoredFiles(server);
  const reply = await ana.request('/attachments', { method: 'POST', headers, body });
  expect([reply.status, reply.body]).toEqual([400, { error }]);
  expect(await countStoredFiles(server)).toBe(before);
});

test.each([
  ['계약서 (최종).hwp'.normalize('NFD'), '계약서 (최종).hwp'],
  ['"100%" café\'s.txt', '"100%" café\'s.txt'],
  ['folder/report\u202Efdp.exe', 'reportfdp.exe'],
  [`${'가'.repeat(200)}.xlsx`, `${'가'.repeat(78)}.xlsx`],
])('the name %s arrives clean', async (given, name) => {
  const file = await upload(ana, given);
  expect(file.name).toBe(name);
  const disposition = (await download(ana, file.id)).headers.get('content-disposition');
  expect(decodeURIComponent(/^attachment; filename\*=UTF-8''([\w%.-]+)$/.exec(disposition)[1])).toBe(name);
});

test.each([
  ['page.html', 'text/html', '<script>alert(1)</script>'],
  ['logo.svg', 'image/svg+xml', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9" onload="alert(1)"/>'],
  ['fake.png', 'image/png', '<script>alert(1)</script>'],
])('%s can only be downloaded', async (name, type, content) => {
  const file = await upload(ana, name, content, type);
  expect(file.kind).toBe('file');
  expect(Object.fromEntries((await download(ana, file.id)).headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining('sandbox'),
  });
  expect((await ana.request(`${file.url}?size=thumbnail`)).status).toBe(404);
});

test('a photo is stored upright, without its location, and with a thumbnail', async () => {
  const photo = await upload(ana, 'site.jpg', await cameraPhoto());
  expect(photo).toMatchObject({ kind: 'image', mime: 'image/jpeg', width: 800, height: 1200 });

  const { bytes } = await download(ana, photo.id);
  const { width, height, exif } = await sharp(bytes).metadata();
  expect([width, height, exif, bytes.length]).toEqual([800, 1200, undefined, photo.sizeBytes]);
  const thumbnail = await sharp((await ana.request(`${photo.url}?size=thumbnail`)).bytes).metadata();
  expect([thumbnail.height, thumbnail.exif]).toEqual([640, undefined]);
});

test('a photo that was cut short loses its location too, whatever it is called', async () => {
  const whole = await cameraPhoto();
  const photo = await upload(ana, 'scan.dat', whole.subarray(0, whole.length - 500));
  expect(photo.kind).toBe('image');
  expect((await sharp((await download(ana, photo.id)).bytes).metadata()).exif).toBeUndefined();
});

test.each(['gif', 'webp'])('an animated %s keeps its frames', async (format) => {
  const frame = (background) =>
    sharp({ create: { width: 30, height: 20, channels: 3, background } })
      .png()
      .toBuffer();
  const frames = await Promise.all(['red', 'blue'].map(frame));
  const image = await upload(
    ana,
    'wave',
    await sharp(frames, { join: { animated: true } })
      .toFormat(format)
      .toBuffer(),
  );
  expect(image).toMatchObject({ kind: 'image', mime: `image/${format}`, width: 30, height: 20 });
  expect((await sharp((await download(ana, image.id)).bytes).metadata()).pages).toBe(2);
});

test('a picture with too many pixels is not decoded, and stays a file', async () => {
  const bytes = await cameraPhoto();
  const frameHeader = bytes.lastIndexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(30_000, frameHeader + 5);
  bytes.writeUInt16BE(30_000, frameHeader + 7);
  expect(await upload(ana, 'huge.jpg', bytes)).toMatchObject({ kind: 'file', sizeBytes: bytes.length });
});

test('uses share their bytes, which go with the last; nobody attaches what they may not read', async () => {
  const before = await countStoredFiles(server);
  const { id: attachmentId } = await upload(ana);
  const wishes = [randomUUID(), randomUUID()].map((useId) => ({ attachmentId, useId }));
  await expect(attachFiles(context.db, ben.user, 'event', wishes)).rejects.toMatchObject({ kind: 'NOT_FOUND' });
  const [first, second] = await attachFiles(context.db, ana.user, 'event', wishes);
  expect(first.id).not.toBe(second.id);

  await eraseUnusedFiles(context, await releaseUses(context.db, 'event', [wishes[0].useId]));
  expect(await countStoredFiles(server)).toBe(before + 1);
  await eraseUnusedFiles(context, await releaseUses(context.db, 'event', [wishes[1].useId]));
  expect(await countStoredFiles(server)).toBe(before);
});

test('the sweep takes uploads that went unused for seven days, and no others', async () => {
  const [unused, used] = [await upload(ana), await upload(ana)];
  await attachFiles(context.db, ana.user, 'event', [{ attachmentId: used.id, useId: randomUUID() }]);
  const sweepAfter = (days) => sweepFiles({ ...context, now: () => new Date(Date.now() + days * DAY) });

  await sweepAfter(6.9);
  expect((await download(ana, unused.id)).status).toBe(200);
  await sweepAfter(7.1);
  expect((await download(ana, unused.id)).status).toBe(404);
  expect(await countStoredFiles(server)).toBe(1);
});
