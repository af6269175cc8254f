import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createCompany, createRoom } from '../../support/accounts';
import { launchApp, newPhone } from '../../support/app';
import { cameraPhoto, countStoredFiles, upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();
const [mina, jun] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);

test('a photo whose location cannot be removed fails at once, and the server keeps nothing of it', async () => {
  const { id: roomId } = await createRoom(mina, [jun]);
  const phone = newPhone(server);
  const app = await launchApp(phone, mina);
  const tiff = await sharp(await cameraPhoto())
    .keepExif()
    .tiff()
    .toBuffer();
  const storedBefore = await countStoredFiles(server);

  await app.chat.queue.enqueue({ roomId }, { ...phone.files.create('site.tiff', tiff), isPhoto: true });

  await expect.poll(app.unsent).toMatchObject([{ failure: 'photo_unreadable', tries: 1 }]);
  expect(await countStoredFiles(server)).toBe(storedBefore);
});

test.each([
  ['IMG_1.HEIC', 'IMG_1.jpg'],
  ['sticker.webp', 'sticker.jpg'],
  ['IMG_2.JPEG', 'IMG_2.JPEG'],
  ['v1.2', 'v1.2'],
])('a JPEG called %s is stored as %s', async (given, name) => {
  expect(await upload(mina, given, await cameraPhoto())).toMatchObject({ name, mime: 'image/jpeg' });
});
