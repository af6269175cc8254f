import { MINUTE } from '@/constants/time';
import { isSameDay } from '@/lib/dates';
import type { Unsent } from '@/stores/chat/unsent';
import type { Message } from '@/types/chat';

const RUN_BREAK_MS = 5 * MINUTE;

export type ThreadRow = { key: string } & (
  { kind: 'message'; message: Message; opensDay: boolean; opensRun: boolean } | { kind: 'unsent'; unsent: Unsent }
);

// A message keeps its key as it goes from unsent to sent, so its row stays in place.
const keyOf = (senderId: string, clientId: string) => `${senderId}/${clientId}`;

/** A thread as the list draws it: stored messages, then those still on their way. */
export function threadRows(thread: Message[], unsent: Unsent[], userId: string): ThreadRow[] {
  const stored = thread.map((message, index): ThreadRow => {
    const previous = thread[index - 1];
    const opensDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    const opensRun =
      opensDay ||
      previous.senderId !== message.senderId ||
      Date.parse(message.sentAt) - Date.parse(previous.sentAt) > RUN_BREAK_MS;
    return { kind: 'message', key: keyOf(message.senderId, message.clientId), message, opensDay, opensRun };
  });

  const storedKeys = new Set(stored.map(({ key }) => key));
  const waiting = unsent.map((message): ThreadRow => ({
    kind: 'unsent',
    key: keyOf(userId, message.clientId),
    unsent: message,
  }));
  return [...stored, ...waiting.filter(({ key }) => !storedKeys.has(key))];
}
