import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { HOUR, SECOND } from '@/constants/time';
import { unsubscribeAll } from '@/lib/Signal';
import { SendQueue } from '@/services/chat/SendQueue';
import { LiveSocket } from '@/services/LiveSocket';
import { testPhone } from '../../support/device';
import { delay, echo, ignore, refuse, standInSocket } from '../../support/standInSocket';

let line;
let device;
const pass = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);
const sentTexts = () => line.sends.map(({ text }) => text);

beforeEach(() => {
  vi.useFakeTimers();
  line = standInSocket();
  device = { ...testPhone({ url: '' }), openSocket: line.open };
});
afterEach(() => vi.useRealTimers());

async function startQueue(userId = 'mina') {
  const socket = new LiveSocket(device, { address: async () => 'stand-in', checkSignIn() {} });
  const queue = new SendQueue(device, socket, userId);
  const stop = unsubscribeAll(queue.start(), socket.start());
  onTestFinished(stop);
  await pass(1);
  const say = (text, roomId = 'room') => queue.enqueue({ roomId, text });
  return { queue, socket, stop, say, unsent: () => queue.store.getState().messages };
}

test("a room's messages go one at a time, while other rooms do not wait", async () => {
  line.answer = delay(SECOND);
  const { say, unsent } = await startQueue();
  await Promise.all([say('first'), say('second'), say('elsewhere', 'other')]);
  expect(sentTexts()).toEqual(['first', 'elsewhere']);

  await pass(2 * SECOND);
  expect(sentTexts()).toEqual(['first', 'elsewhere', 'second']);
  expect(unsent()).toEqual([]);
});

test('time offline costs no try, and the queue keeps its order through a restart', async () => {
  line.isReachable = false;
  const before = await startQueue();
  for (const text of ['one', 'two', 'three', 'four']) await before.say(text);
  await pass(HOUR);
  expect(before.unsent()).toMatchObject(Array(4).fill({ tries: 0, failure: null }));
  before.stop();

  expect((await startQueue('someone else')).unsent()).toEqual([]);
  line.isReachable = true;
  await startQueue();
  expect(sentTexts()).toEqual(['one', 'two', 'three', 'four']);
  expect(device.storage.entries.size).toBe(0);
});

test('three unanswered tries fail a message, which holds up no other; Retry keeps its id', async () => {
  line.answer = (frame, reply) => frame.text === 'next' && echo(frame, reply);
  const { queue, say, unsent } = await startQueue();
  await say('unlucky');
  await say('next');
  await pass(29 * SECOND);
  expect(unsent()).toMatchObject([{ failure: null }, { failure: null }]);
  await pass(2 * SECOND);
  expect(sentTexts()).toEqual(['unlucky', 'unlucky', 'unlucky', 'next']);
  expect(unsent()).toMatchObject([{ text: 'unlucky', failure: 'unreachable' }]);

  line.answer = echo;
  await queue.retry(unsent()[0].clientId);
  await pass(1);
  expect(line.sends.at(-1).clientId).toBe(line.sends[0].clientId);
  expect(unsent()).toEqual([]);
});

test.each([
  [true, 1],
  [false, 3],
])('a refusal with final=%s fails the message after %i tries, with its reason', async (final, tries) => {
  line.answer = refuse('not_a_member', final);
  const { say, unsent } = await startQueue();
  await say('hello');
  await pass(HOUR);
  expect(line.sends).toHaveLength(tries);
  expect(unsent()).toMatchObject([{ failure: 'not_a_member' }]);
});

test('a send that is cut off counts as a try and goes again', async () => {
  line.answer = ignore;
  const { say, unsent } = await startQueue();
  await say('hello');
  line.cut();
  await pass(SECOND);
  expect(line.sends).toHaveLength(2);
  expect(unsent()).toMatchObject([{ tries: 1, failure: null }]);
});

test('a late ack settles a message that had failed', async () => {
  line.answer = delay(35 * SECOND);
  const { say, unsent } = await startQueue();
  await say('hello');
  await pass(31 * SECOND);
  expect(unsent()).toMatchObject([{ failure: 'unreachable' }]);
  await pass(5 * SECOND);
  expect(unsent()).toEqual([]);
});

test('a message that cannot be stored is handed back, not half sent', async () => {
  const { say, unsent } = await startQueue();
  device.storage.set = () => Promise.reject(new Error('Disk full'));
  await expect(say('hello')).rejects.toThrow('storage_failed');
  expect([unsent(), line.sends]).toEqual([[], []]);
});

test('the heartbeat leaves a live socket alone and replaces a dead one', async () => {
  await startQueue();
  await pass(HOUR);
  expect(line.dials).toBe(1);
  line.answersPings = false;
  await pass(31 * SECOND);
  expect(line.dials).toBe(2);
});

test('reconnecting backs off, and the network coming back cuts the wait short', async () => {
  line.isReachable = false;
  const { socket } = await startQueue();
  await pass(60 * SECOND);
  expect(line.dials).toBeLessThan(15);

  line.isReachable = true;
  device.setOnline(true);
  await pass(1);
  expect(socket.isOpen).toBe(true);
});
