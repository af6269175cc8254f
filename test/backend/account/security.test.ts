import { expect, test } from 'vitest';
import { createCompany, createRoom, newAddress, signIn } from '../../support/accounts';
import { Client, refusalOf, until } from '../../support/client';
import { cameraPhoto, countStoredFiles, download, upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();
const logIn = (email, password) => new Client(server).post('/auth/login', { email, password });
const mailAbout = (email, topic) =>
  until('the mail', () => server.mail.mailTo(email).find(({ subject }) => subject.includes(topic)));

test('a new password needs the old one, and ends every other sign-in at once', async () => {
  const [mina] = await createCompany(server, 'Hanul Tax', ['Mina Kim']);
  const laptop = await signIn(server, mina);
  const line = await laptop.connect();
  const change = (password) => mina.api.account.changePassword.mutate({ password, newPassword: 'a new password' });

  expect(await refusalOf(change('a guess'))).toBe('BAD_REQUEST wrong_password');
  await change(mina.password);

  expect(await line.closed).toBe(4401);
  expect(await refusalOf(laptop.api.account.me.query())).toBe('UNAUTHORIZED unauthorized');
  expect(await mina.api.account.devices.query()).toMatchObject([{ current: true }]);
  expect((await logIn(mina.email, mina.password)).status).toBe(401);
  expect((await logIn(mina.email, 'a new password')).status).toBe(200);
  await mailAbout(mina.email, 'password was changed');
});

test('a new address is proved by a code for that purpose, and the old address is told', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const wanted = { email: newAddress(), password: mina.password };
  const change = (extra) =>
    mina.api.account.changeEmail.mutate({ ...wanted, code: server.mail.latestCode(wanted.email), ...extra });

  await mina.api.account.requestEmailChange.mutate({ ...wanted, email: jun.email });
  expect(server.mail.latestCode(jun.email)).toBeUndefined();
  await mina.api.account.requestCode.mutate({ email: wanted.email, purpose: 'signUp' });
  expect(await refusalOf(change())).toBe('BAD_REQUEST invalid_code');

  await mina.api.account.requestEmailChange.mutate(wanted);
  expect(await refusalOf(change({ password: 'a guess' }))).toBe('BAD_REQUEST wrong_password');
  expect((await change()).email).toBe(wanted.email);
  expect((await logIn(mina.email, mina.password)).status).toBe(401);
  expect((await logIn(wanted.email, mina.password)).status).toBe(200);
  expect((await mailAbout(mina.email, 'address was changed')).text).toContain(wanted.email);
});

test('a device is signed out by its owner alone, also on another server process', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const laptop = await signIn(server, jun);
  const line = await laptop.connect(await server.addInstance());
  const [, { id }] = await jun.api.account.devices.query();

  expect(await refusalOf(mina.api.account.signOutDevice.mutate({ id }))).toBe('NOT_FOUND not_found');
  await jun.api.account.signOutDevice.mutate({ id });
  expect(await line.closed).toBe(4401);
  expect((await laptop.post('/auth/refresh', { refreshToken: laptop.refreshToken })).status).toBe(401);
});

test('a photo must be an image, is seen by colleagues and chat partners only, and leaves no bytes behind', async () => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const [sora] = await createCompany(server, 'Daon Foods', ['Sora Yoon']);
  const setPhoto = (attachmentId) => mina.api.account.setPhoto.mutate({ attachmentId });
  const fake = await upload(mina, 'me.jpg', 'only text', 'image/jpeg');
  const filesBefore = await countStoredFiles(server);
  const photo = await upload(mina, 'me.jpg', await cameraPhoto());

  expect((await setPhoto(photo.id)).photoUrl).toBe(photo.url);
  expect(await refusalOf(setPhoto(fake.id))).toBe('BAD_REQUEST not_a_photo');
  expect(await jun.api.people.findByEmail.query({ email: mina.email })).toMatchObject({ photoUrl: photo.url });
  expect((await download(jun, photo.id)).status).toBe(200);
  expect((await download(sora, photo.id)).status).toBe(404);
  await createRoom(mina, [sora]);
  expect((await download(sora, photo.id)).status).toBe(200);

  expect((await setPhoto(null)).photoUrl).toBeNull();
  expect(await countStoredFiles(server)).toBe(filesBefore);
});
