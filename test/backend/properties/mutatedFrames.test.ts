import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCompany, createRoom } from '../../support/accounts';
import { mutateBytes, mutateJson } from '../../support/generators';
import { wholeHistory } from '../../support/history';
import { suiteServer } from '../../support/suiteServer';
import { randomFor } from './seed';

const server = await suiteServer({ RATE_LIMIT_SCALE: '10' });

test('damaged frames cause no fault, close no socket, and spoil no good send that arrives with them', async () => {
  const random = randomFor('frames');
  const [mina, jun] = await createCompany(server, 'Hanul', ['Mina', 'Jun']);
  const { id: roomId } = await createRoom(mina, [jun]);
  const line = await mina.connect();
  const anyFrame = () =>
    random.pick([
      {
        type: 'message.send',
        clientId: randomUUID(),
        roomId,
        text: '안녕 Jun',
        replyToId: roomId,
        mentionIds: [jun.id],
      },
      { type: 'message.send', clientId: randomUUID(), roomId, attachmentId: roomId },
      { type: 'room.read', roomId, seq: 1 },
      { type: 'room.typing', roomId },
    ]);

  for (let round = 0; round < 30; round++) {
    for (let count = 0; count < 15; count++) {
      line.socket.send(mutateBytes(random, JSON.stringify(anyFrame())));
      line.write(mutateJson(random, anyFrame()) ?? null);
    }
    expect(await line.say(roomId, 'whole')).toMatchObject({ type: 'message.ack' });
  }

  const reasons = new Set(line.events.map(({ error, reason }) => error ?? reason));
  expect(reasons).toContain('bad_request');
  expect(reasons).not.toContain('server_error');
  expect((await wholeHistory(jun, roomId)).filter(({ text }) => text === 'whole')).toHaveLength(30);
});
