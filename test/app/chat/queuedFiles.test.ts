import { expect, test } from 'vitest';
import { sweepFiles } from '@/backend/services/files/erasing';
import { DAY } from '@/constants/time';
import { createCompany, createRoom } from '../../support/accounts';
import { launchApp, newPhone } from '../../support/app';
import { wholeHistory } from '../../support/history';
import { download } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();

async function setUp() {
  const [mina, jun] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);
  const { id: roomId } = await createRoom(mina, [jun]);
  const phone = newPhone(server);
  const app = await launchApp(phone, mina);
  await app.settled();

  async function queueFileAndText() {
    await app.chat.queue.enqueue({ roomId }, phone.files.create('ledger.csv', 'December'));
    await app.chat.queue.enqueue({ roomId, text: 'after' });
  }
  const arrived = async () => (await wholeHistory(jun, roomId)).map(({ text, attachment }) => text ?? attachment.name);
  return { jun, roomId, phone, app, queueFileAndText, arrived };
}

/** Makes the phone's next upload hang at half way. */
function stallNextUpload({ files }) {
  const { upload } = files;
  files.upload = (_file, { signal, onProgress }) => {
    files.upload = upload;
    onProgress(1, 2);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  };
}

const progressOf = (app) => () => Object.values(app.chat.uploadProgress.getState());

test('an upload cut off by going offline costs no try, and goes up from its own copy after a restart', async () => {
  const { jun, roomId, phone, app, queueFileAndText, arrived } = await setUp();
  stallNextUpload(phone);
  await queueFileAndText();
  await expect.poll(progressOf(app)).toEqual([0.5]);
  phone.setOnline(false);
  app.quit();
  for (const uri of phone.files.contents.keys()) if (uri.includes('picked')) phone.files.contents.delete(uri);

  expect((await launchApp(phone)).unsent()).toMatchObject([{ tries: 0 }, { tries: 0 }]);
  phone.setOnline(true);
  await expect.poll(arrived).toEqual(['ledger.csv', 'after']);
  const [{ attachment }] = await wholeHistory(jun, roomId);
  expect(String((await download(jun, attachment.id)).bytes)).toBe('December');
  await expect.poll(() => phone.files.contents.size).toBe(0);
});

test('cancelling an upload lets the next message go', async () => {
  const { phone, app, queueFileAndText, arrived } = await setUp();
  stallNextUpload(phone);
  await queueFileAndText();
  await expect.poll(progressOf(app)).toEqual([0.5]);
  await app.chat.queue.remove(app.unsent()[0].clientId);
  await expect.poll(arrived).toEqual(['after']);
});

test('a file that was swept before its message went out is uploaded again', async () => {
  const { phone, queueFileAndText, arrived } = await setUp();
  const { upload } = phone.files;
  phone.files.upload = async (file, request) => {
    phone.files.upload = upload;
    const reply = await upload(file, request);
    await sweepFiles({ ...server.context, now: () => new Date(Date.now() + 8 * DAY) });
    return reply;
  };
  await queueFileAndText();
  await expect.poll(arrived).toEqual(['ledger.csv', 'after']);
});
