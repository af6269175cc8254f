import { expect, test } from 'vitest';
import { threadRows } from '@/screens/chat/room/threadRows';

const messageFrom = (senderId, seq) => ({ senderId, seq, clientId: `send ${seq}`, sentAt: '2041-03-04T03:00:00.000Z' });
const rowsOf = (...messages) => threadRows(messages, [], { userId: 'mina', firstNewSeq: null, targetSeq: null });

test.each(['mina', 'jun'])('an arriving message leaves the row before it, from %s, as it was', (senderId) => {
  const earlier = messageFrom(senderId, 1);
  expect(rowsOf(earlier, messageFrom('jun', 2))[0]).toEqual(rowsOf(earlier)[0]);
});
