import { expect, test, vi } from 'vitest';
import { createCompany, createRoom } from '../../support/accounts';
import { launchApp, newPhone } from '../../support/app';
import { until } from '../../support/client';
import { upload } from '../../support/files';
import { suiteServer } from '../../support/suiteServer';

const server = await suiteServer();

/** A phone that holds one of everything that belongs to its user. */
async function usedPhone() {
  const [jun, mina] = await createCompany(server, 'Hanul', ['Jun', 'Mina']);
  const room = await createRoom(jun, [mina]);
  const { id: attachmentId } = await upload(jun, 'ledger.txt', 'Figures');
  await (await jun.connect()).say(room.id, 'The ledger', { attachmentId });

  const phone = Object.assign(newPhone(server), { push: { register: vi.fn(), unregister: vi.fn() } });
  const app = await launchApp(phone, mina);
  await app.settled();
  await app.files.obtain(attachmentId, 'full');
  await app.queryClient.fetchQuery(app.trpc.notifications.settings.queryOptions());
  await phone.reminders.replaceAll([{ title: 'Stand-up' }]);

  const stored = () => [...phone.storage.entries.values()].join();
  await until('the cache', () => stored().includes('The ledger') && stored().includes('quietHours'));
  expect([phone.secrets.entries.size, phone.files.contents.size]).not.toContain(0);
  expect(phone.push.register).toHaveBeenCalledOnce();
  return { jun, mina, phone, app };
}

test.each([
  ['chosen', ({ app }) => app.account.signOut()],
  ['forced', ({ jun, mina }) => jun.api.company.deactivate.mutate({ userId: mina.id })],
])('a %s sign-out clears tokens, cache, downloads, reminders and the push registration', async (_name, signOut) => {
  const scene = await usedPhone();
  const { secrets, storage, files, reminders, push } = scene.phone;
  files.clearPicked = vi.fn();
  await signOut(scene);

  const held = () => [...secrets.entries, ...storage.entries, ...files.contents.keys(), ...reminders.scheduled];
  await expect.poll(held, { timeout: 15_000 }).toEqual([]);
  expect(scene.app.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(push.unregister).toHaveBeenCalledOnce();
  expect(files.clearPicked).toHaveBeenCalledOnce();
});

test('a reply that comes after a sign-out does not reach the next user', async () => {
  const { jun, app } = await usedPhone();
  await app.account.signOut();
  app.queryClient.setQueryData(['event'], 'Mina’s dentist');
  await app.account.signIn({ email: jun.email, password: jun.password });
  expect(app.queryClient.getQueryData(['event'])).toBeUndefined();
});

test('closing the app keeps its reminders and its push registration', async () => {
  const { phone, app } = await usedPhone();
  app.quit();
  expect(phone.reminders.scheduled).toHaveLength(1);
  expect(phone.push.unregister).not.toHaveBeenCalled();
});
