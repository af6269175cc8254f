import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { expect, test } from '@playwright/test';
import { createRoom } from '../support/accounts';
import { createTeam, icsOf, importText } from '../support/calendar';
import { Client } from '../support/client';
import { deployBuild } from '../support/deployment';
import { cameraPhoto, countStoredFiles, download, upload } from '../support/files';
import { wholeHistory } from '../support/history';

let deployment, one, other;
test.beforeAll(async () => {
  deployment = await deployBuild();
  [one, other] = await Promise.all([deployment.start(), deployment.start()]);
});
test.afterAll(() => deployment.remove());

const on = (server, { accessToken }) => new Client(server, accessToken);

test('without development packages, photos, workbooks and calendar files work, and either process serves them', async () => {
  const [mina] = await createTeam(one, ['Mina']);
  const photo = await upload(mina, 'photo.jpg', await cameraPhoto());
  expect((await download(on(other, mina), `${photo.id}?size=thumbnail`)).status).toBe(200);

  await mina.api.contacts.create.mutate({ type: 'person', name: 'Ara Moon' });
  const workbook = await mina.api.contacts.exportFile.mutate({ format: 'xlsx' });
  const { rows } = await on(other, mina).api.contacts.previewFile.mutate({ attachmentId: workbook.id });
  expect(rows).toMatchObject([{ name: 'Ara Moon' }]);

  const weekly = ['UID:one', 'DTSTART;TZID=Korea Standard Time:20410305T090000', 'RRULE:FREQ=WEEKLY'];
  expect(await importText(mina, icsOf(weekly))).toMatchObject({ imported: 1 });
});

test('a QR login, its revocation and wrong passwords all count across two processes', async () => {
  const [mina] = await createTeam(one, ['Mina']);
  const { body: qr } = await new Client(other).post('/qr');
  await mina.post(`/qr/${qr.id}/approve`);
  const redeemed = await Promise.all([one, other].map((server) => new Client(server).post(`/qr/${qr.id}/redeem`, qr)));
  expect(redeemed.map(({ status }) => status).sort()).toEqual([200, 410]);

  const browser = on(other, redeemed.find(({ status }) => status === 200).body);
  const line = await browser.connect();
  await mina.api.account.signOutDevice.mutate((await mina.api.account.devices.query())[1]);
  expect(await line.closed).toBe(4401);
  expect((await browser.request('/api/trpc/account.me')).status).toBe(401);

  const logIn = async (server, password) =>
    (await new Client(server).post('/auth/login', { email: mina.email, password })).status;
  for (let count = 0; count < 5; count++)
    expect([await logIn(one, 'wrong'), await logIn(other, 'wrong')]).toEqual([401, 401]);
  expect([await logIn(one, mina.password), await logIn(other, mina.password)]).toEqual([429, 429]);
});

test('SIGTERM to `npm start` finishes an upload, acknowledges every message that it stored, and exits', async () => {
  const leaving = await deployment.start();
  const [mina, jun] = await createTeam(one, ['Mina', 'Jun']);
  const { id: roomId } = await createRoom(mina, [jun]);
  const line = await mina.connect(leaving);

  const filesBefore = await countStoredFiles(leaving);
  const body = new PassThrough();
  const headers = { 'content-type': 'multipart/form-data; boundary=b' };
  const uploading = on(leaving, mina).request('/attachments', { method: 'POST', headers, body, duplex: 'half' });
  body.write('--b\r\nContent-Disposition: form-data; name="file"; filename="slow.txt"\r\n\r\nBefore');
  await expect.poll(() => countStoredFiles(leaving)).toBe(filesBefore + 1);

  for (let count = 0; count < 400; count++)
    line.write({ type: 'message.send', clientId: randomUUID(), roomId, text: 'Hi' });
  await line.next('message.ack');
  leaving.npm.kill('SIGTERM');
  expect(await Promise.race([line.closed, leaving.exitCode])).toBe(1012);
  body.end(' and after\r\n--b--\r\n');

  expect(String((await download(mina, (await uploading).body.id)).bytes)).toBe('Before and after');
  expect(await leaving.exitCode).toBe(0);
  const idsOf = (messages) => messages.map(({ id }) => id);
  expect(idsOf(await wholeHistory(jun, roomId))).toEqual(idsOf(line.received('message.ack')));
});
