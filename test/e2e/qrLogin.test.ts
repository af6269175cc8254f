import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import sharp from 'sharp';
import config from '../../playwright.config';
import { createCompany } from '../support/accounts';
import { button, DESKTOP, expect, shown, tab, test } from '../support/browser';

const CAMERA_FEED = join(tmpdir(), `madang-camera-${process.pid}.y4m`);
const [WIDTH, HEIGHT] = [640, 480];

const { launchOptions } = config.use;
const cameraArguments = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${CAMERA_FEED}`];
test.use({ launchOptions: { ...launchOptions, args: [...launchOptions.args, ...cameraArguments] } });
test.afterAll(() => rm(CAMERA_FEED, { force: true }));

const codeOn = (page) => page.getByRole('img', { name: 'Sign-in QR code' });

/** Makes Chromium's camera show the code as it is drawn on this page. */
async function pointCameraAt(page) {
  const brightness = await sharp(await codeOn(page).screenshot())
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'grey' })
    .extractChannel('green')
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  await writeFile(CAMERA_FEED, [`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`, brightness, noColour]);
}

async function queryDatabase(server, statement) {
  const connection = new pg.Client(server.settings.DATABASE_URL);
  await connection.connect();
  return (await connection.query(statement).finally(() => connection.end())).rows;
}

test('acceptance check 12: a code that is 130 s old shows the expired message and stays unapproved', async ({
  server,
  visit,
}) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const computer = await visit('/', null, { viewport: DESKTOP });
  await pointCameraAt(computer);
  const [{ id }] = await queryDatabase(
    server,
    `update qr_sessions set expires_at = expires_at - interval '130 seconds' where state = 'pending' returning id`,
  );

  const phone = await visit('/', mina, { permissions: ['camera'] });
  await button(phone, 'QR login').click();
  await expect(shown(phone, 'This code has expired; refresh it on the web')).toBeVisible();
  await expect(button(phone, 'Approve')).toHaveCount(0);

  await expect(shown(computer, 'This code has expired')).toBeVisible();
  expect(await queryDatabase(server, `select state from qr_sessions where id = '${id}'`)).toEqual([
    { state: 'pending' },
  ]);
});

test('scanning the real code rejects one sign-in and approves the next, with nothing fetched from elsewhere', async ({
  server,
  visit,
}) => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const requests = [];
  const phone = await visit('/more', mina, {
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 37.5, longitude: 127 },
    prepare: (page) => page.on('request', (request) => requests.push(request)),
  });
  const computer = await visit('/', null, { viewport: DESKTOP });
  await expect(shown(computer, /Expires in 1:\d\d/)).toBeVisible();

  await pointCameraAt(computer);
  await button(phone, /^QR login/).click();
  await button(phone, 'Reject').click();
  await expect(shown(computer, 'The sign-in was rejected on the phone')).toBeVisible();
  await expect(phone.locator('video')).toHaveCount(0);

  await button(computer, 'Refresh code').click();
  await pointCameraAt(computer);
  await button(phone, /^QR login/).click();
  await expect(shown(phone, /^Sign in on Chrom\w+ on \w+\?$/)).toBeVisible();
  await button(phone, 'Approve').click();

  await expect(shown(computer, /^Good \w+, Mina Kim$/)).toBeVisible();
  await expect(shown(computer, /^Lower-trust sign-in/)).toBeVisible();
  await computer.reload();
  await expect(tab(computer, 'Chats')).toBeVisible();

  const approval = requests.find((request) => request.url().endsWith('/approve'));
  expect(approval.postDataJSON()).toEqual({ lat: 37.5, lng: 127 });
  expect(new Set(requests.map((request) => new URL(request.url()).origin))).toEqual(new Set([server.url]));
});
