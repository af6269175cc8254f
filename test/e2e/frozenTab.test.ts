import { createCompany, createRoom } from '../support/accounts';
import { button, expect, field, test } from '../support/browser';
import { wholeHistory } from '../support/history';

/** Stops the page's scripts, as a browser does to a hidden tab, and returns what wakes it. */
async function freeze(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Debugger.enable');
  const paused = new Promise((resolve) => session.once('Debugger.paused', resolve));
  const finished = session.send('Runtime.evaluate', { expression: 'debugger' });
  await paused;
  return () => Promise.all([session.send('Debugger.resume'), finished]);
}

const beginEndlessRefresh = () =>
  new Promise((held) => navigator.locks.request('refresh', () => new Promise(() => held())).catch(() => {}));

async function sendUntilSent(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
  await expect(page.getByTestId('message').filter({ hasText: text })).toContainText('Sent');
}

test('a tab that freezes while it sends and refreshes for all holds up no other', async ({ server, visit }) => {
  const [mina, jun] = await createCompany(server, 'Hanul Tax', ['Mina Kim', 'Jun Park']);
  const { id } = await createRoom(mina, [jun]);
  const first = await visit(`/chats/${id}`, mina);
  await sendUntilSent(first, 'Before');
  await first.evaluate(beginEndlessRefresh);
  const wake = await freeze(first);

  const second = await first.context().newPage();
  await Promise.all([second.waitForResponse('/auth/refresh'), second.goto(`/chats/${id}`)]);
  await sendUntilSent(second, 'Meanwhile');

  await wake();
  await sendUntilSent(first, 'Awake');
  await second.close();
  await sendUntilSent(first, 'Alone');
  expect((await wholeHistory(jun, id)).map(({ text }) => text)).toEqual(['Before', 'Meanwhile', 'Awake', 'Alone']);
});
