import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createCompany, createRoom } from '../../support/accounts';
import { launchApp, newPhone } from '../../support/app';
import { cameraPhoto, countStoredFiles, download, upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();
const [mina, jun] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);

test('a photo that cannot be redrawn fails at once, and the server keeps nothing of it', async () => {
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

test('a HEIF picture sent as a file loses its location and nothing else, but inside another file it keeps it', async () => {
  const rdf = 'xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns:exif="http://ns.adobe.com/exif/1.0/"';
  const sent = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Make: 'Hanul' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 1179010630/100000000' } })
    .withXmp(`<rdf:RDF ${rdf}><rdf:Description exif:GPSLongitude="126,58.68E"/></rdf:RDF>`)
    .avif({ effort: 0 })
    .toBuffer();
  // The latitude's seconds were chosen to read as these letters.
  const traces = (bytes) => ['Hanul', 'FFFF', '126,58'].filter((trace) => bytes.includes(trace));
  const storedAs = async (name, bytes) => (await download(mina, (await upload(mina, name, bytes)).id)).bytes;
  const pixelsOf = (bytes) => sharp(bytes).raw().toBuffer();

  const stored = await storedAs('site.heic', sent);
  const archive = Buffer.concat([Buffer.from('PK'), sent]);
  expect([traces(sent), traces(stored)]).toEqual([['Hanul', 'FFFF', '126,58'], ['Hanul']]);
  expect(await storedAs('site.zip', archive)).toEqual(archive);
  expect(await storedAs('cut.heic', sent.subarray(0, sent.indexOf('FFFF') - 30))).toBeInstanceOf(Buffer);

  sharp.unblock({ operation: ['VipsForeignLoadHeifBuffer'] });
  expect(await pixelsOf(stored)).toEqual(await pixelsOf(sent));
});

test.each([
  ['IMG_1.HEIC', 'IMG_1.jpg'],
  ['sticker.webp', 'sticker.jpg'],
  ['IMG_2.JPEG', 'IMG_2.JPEG'],
  ['v1.2', 'v1.2'],
])('a JPEG called %s is stored as %s', async (given, name) => {
  expect(await upload(mina, given, await cameraPhoto())).toMatchObject({ name, mime: 'image/jpeg' });
});
