import { expect, test } from 'vitest';
import { storagePrefixes } from '@/services/storagePrefixes';
import { createCompany, createRoom } from '../support/accounts';
import { launchApp, newPhone } from '../support/app';
import { suiteServer } from '../support/suiteServer';

const server = await suiteServer();

const rewrite = (damage) => (storage, cache) => {
  for (const [key, value] of storage.entries) if (key.startsWith(cache)) storage.entries.set(key, damage(value));
};

function refuseToRead(storage, cache) {
  for (const method of ['get', 'values']) {
    const read = storage[method];
    storage[method] = (key) => (key.startsWith(cache) ? Promise.reject(new Error('Malformed page')) : read(key));
  }
}

test.each([
  ['is cut short', rewrite((value) => value.slice(0, value.length / 2))],
  ['is zeroed', rewrite((value) => '\0'.repeat(value.length))],
  ['has fields of the wrong kind', rewrite((value) => value.replaceAll(/"id":"[^"]*"/g, '"id":5'))],
  ['cannot be read', refuseToRead],
])('a cache that %s is fetched again, and unsent messages and drafts stay', async (_how, damage) => {
  const [mina, jun] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);
  const { id: roomId } = await createRoom(mina, [jun]);
  await (await jun.connect()).say(roomId, 'saved');
  const contact = await mina.api.contacts.create.mutate({ type: 'person', name: 'Ara Moon' });

  const phone = newPhone(server);
  const before = await launchApp(phone, mina);
  for (const text of ['"saved"', '"Ara Moon"'])
    await expect.poll(() => [...phone.storage.entries.values()].join()).toContain(text);
  phone.setOnline(false);
  await expect.poll(() => before.socket.isOpen).toBe(false);
  before.chat.drafts.change(roomId, { text: 'half typed' });
  await before.chat.queue.enqueue({ roomId, text: 'unsent' });
  before.quit();

  damage(phone.storage, storagePrefixes(mina.id).cache);
  phone.setOnline(true);
  const after = await launchApp(phone);
  await expect
    .poll(() =>
      after
        .room(roomId)
        ?.thread.map(({ text }) => text)
        .at(-1),
    )
    .toBe('unsent');
  await expect.poll(() => after.contacts.find(contact.id)).toEqual(contact);
  expect(after.chat.drafts.store.getState()[roomId].text).toBe('half typed');
});
