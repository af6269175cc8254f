import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { createCompany, createRoom } from '../support/accounts';
import { seededRandom } from '../support/random';
import { wholeHistory } from '../support/history';
import { startCluster } from './cluster';
import { joinAs } from './participant';

const PEOPLE = 8;
const MAX_UNSENT = 80;
const PATIENCE_MS = 90_000;

/** Retries a check until it passes, and fails with its last error. */
async function eventually(check) {
  for (const deadline = Date.now() + PATIENCE_MS; ; await sleep(10)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

const FAULTS = {
  droppedSockets({ phone }) {
    phone.setOnline(false);
    phone.setOnline(true);
  },
  // The sender hears nothing of its next message: neither the ack nor the message itself.
  lostAcks({ phone, member }) {
    phone.loses = (event) => {
      if (event.type === 'message.ack') phone.loses = () => false;
      return event.type === 'message.ack' || (event.type === 'message.new' && event.message.senderId === member.id);
    };
  },
  cutDatabases: (_victim, cluster) => cluster.cutDatabaseConnections(),
  killedServers: (_victim, cluster, random) => cluster.untilUp().then(random.pick(cluster.servers).kill),
};
const FAULT_MIX = ['droppedSockets', 'lostAcks', 'cutDatabases', 'droppedSockets', 'lostAcks', 'killedServers'];

async function createRooms(members) {
  const [first, ...others] = members;
  await createRoom(first, others, 'Everyone');
  await createRoom(first, others.slice(0, 3), 'Half');
  for (const [index, other] of others.entries()) await createRoom(members[index], [other]);
}

/** Someone reads, or deletes what they wrote last. A fault may cut the deletion off, before or after it took effect. */
function actBesides({ chat, api, member, rooms }, random) {
  const room = random.pick(Object.values(rooms()));
  const own = room.thread.findLast(({ senderId }) => senderId === member.id);
  if (own && random.below(4) === 0) return api.messages.delete.mutate({ id: own.id }).catch(() => {});
  return chat.sync.markRead(room.id, room.lastSeq);
}

/** Follows a send queue: what it took, in order, and what failed. Retry is pressed at once. */
function watchQueue({ chat }, queued, failed) {
  chat.queue.store.subscribe(({ messages }) => {
    for (const { clientId, failure } of messages) {
      if (!queued.has(clientId)) queued.set(clientId, queued.size);
      if (failure) void chat.queue.retry(clientId);
      if (failure) failed.add(clientId);
    }
  });
}

function checkStored(histories, queued, failed) {
  const stored = [...histories.values()].flat();
  assert.deepEqual(stored.map(({ clientId }) => clientId).sort(), [...queued.keys()].sort(), 'each is stored once');

  // A message that failed lets later ones pass, by design.
  const latest = new Map();
  for (const { roomId, senderId, clientId } of stored.filter((message) => !failed.has(message.clientId))) {
    assert(queued.get(clientId) > (latest.get(roomId + senderId) ?? -1), "each sender's order holds");
    latest.set(roomId + senderId, queued.get(clientId));
  }
}

async function checkEqualsServer({ member, rooms }, histories) {
  for (const { id, lastSeq, readSeq, unreadCount } of (await member.api.rooms.list.query()).items) {
    const held = rooms()[id];
    assert.deepEqual([held.lastSeq, held.readSeq, held.unreadCount], [lastSeq, readSeq, unreadCount]);
    assert.deepEqual(held.thread, histories.get(id).slice(-Math.max(1, held.thread.length)));
  }
}

/**
 * Sends messages through the app's real services and two real servers while things break, then checks that nothing was
 * lost, doubled or reordered. The seed fixes who does what; how it interleaves is up to the machine.
 */
export async function simulate({ seed, messages, faults }) {
  const random = seededRandom(seed);
  const cluster = await startCluster();
  const apps = [];
  try {
    const names = Array.from({ length: PEOPLE }, (_, index) => `Person ${index}`);
    const members = await createCompany(cluster, 'Simulation', names);
    await createRooms(members);
    for (const member of members) apps.push(await joinAs(member, cluster, seededRandom(`${seed} ${apps.length}`)));
    const [queued, failed, sideActs, counts] = [new Map(), new Set(), [], {}];
    apps.forEach((app) => watchQueue(app, queued, failed));
    const untilUnsent = (limit) =>
      eventually(() => assert(apps.flatMap((app) => app.unsent()).length <= limit, 'the queues drain'));

    for (let sent = 1, injected = 0; sent <= messages; sent++) {
      const app = random.pick(apps);
      await app.chat.queue.enqueue({ roomId: random.pick(Object.keys(app.rooms())), text: `Message ${sent}` });
      if (random.below(10) === 0) sideActs.push(actBesides(random.pick(apps), random));
      if (injected < Math.floor((sent * faults) / messages)) {
        const fault = FAULT_MIX[injected++ % FAULT_MIX.length];
        counts[fault] = (counts[fault] ?? 0) + 1;
        await FAULTS[fault](app, cluster, random);
      }
      await untilUnsent(MAX_UNSENT);
    }
    await Promise.all([untilUnsent(0), cluster.untilUp(), ...sideActs]);

    const histories = new Map();
    for (const { member, rooms } of apps) {
      for (const id of Object.keys(rooms()))
        if (!histories.has(id)) histories.set(id, await eventually(() => wholeHistory(member, id)));
    }
    checkStored(histories, queued, failed);
    // Nobody asks the apps to catch up: each has to get there by itself.
    for (const app of apps) await eventually(() => checkEqualsServer(app, histories));
    assert.deepEqual(
      cluster.servers.map(({ state }) => state.crashes),
      [0, 0],
      'no server crashed by itself',
    );
    return { stored: queued.size, retriedByHand: failed.size, ...counts };
  } finally {
    apps.forEach((app) => app.quit());
    await cluster.stop();
  }
}
