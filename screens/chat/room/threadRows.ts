import { MINUTE } from '@/constants/time';
import { isSameDay } from '@/lib/dates';
import { countsAsUnread } from '@/stores/chat/heldRoom';
import type { Unsent } from '@/stores/chat/unsent';
import type { Message } from '@/types/chat';

export type MessagePlace = {
  message: Message;
  opensDay: boolean;
  /** The first of several in a row from one sender; only it shows who that is. */
  opensRun: boolean;
  /** The message with which the user goes straight on. Others' rows have none, so that an arrival does not redraw them. */
  nextInRun?: Message;
  /** It stands under the "New messages" line. */
  opensNew: boolean;
  /** The thread was opened at it. */
  isTarget: boolean;
};

export type ThreadRow = { key: string } & (
  { kind: 'message'; place: MessagePlace } | { kind: 'unsent'; unsent: Unsent; opensRun: boolean }
);

type Landmarks = { userId: string; firstNewSeq: number | null; targetSeq: number | undefined };

const RUN_BREAK_MS = 5 * MINUTE;

// A message keeps its key as it goes from unsent to sent, so its row stays in place.
const keyOf = (senderId: string, clientId: string) => `${senderId}/${clientId}`;

const continuesRun = (previous: Message, message: Message) =>
  previous.senderId === message.senderId &&
  !previous.notice &&
  Date.parse(message.sentAt) - Date.parse(previous.sentAt) <= RUN_BREAK_MS;

function firstNewOf(messages: Message[], { userId, firstNewSeq }: Landmarks) {
  if (firstNewSeq === null || (messages[0]?.seq ?? Infinity) > firstNewSeq) return undefined;
  return messages.find((message) => countsAsUnread(message, firstNewSeq - 1, userId));
}

/** A thread as the list draws it: stored messages, then those still on their way. */
export function threadRows(messages: Message[], unsent: Unsent[], landmarks: Landmarks): ThreadRow[] {
  const firstNew = firstNewOf(messages, landmarks);
  const places = messages.map((message, index): MessagePlace => {
    const previous = messages[index - 1];
    const opensNew = message === firstNew;
    const opensDay = !previous || !isSameDay(Date.parse(previous.sentAt), Date.parse(message.sentAt));
    const opensRun = opensDay || opensNew || !continuesRun(previous, message);
    return { message, opensDay, opensRun, opensNew, isTarget: message.seq === landmarks.targetSeq };
  });
  const stored = places.map((place, index): ThreadRow => {
    const { senderId, clientId } = place.message;
    const next = senderId === landmarks.userId && places[index + 1];
    const nextInRun = next && !next.opensRun && !next.message.notice ? next.message : undefined;
    return { kind: 'message', key: keyOf(senderId, clientId), place: { ...place, nextInRun } };
  });

  const storedKeys = new Set(stored.map(({ key }) => key));
  const last = messages.at(-1);
  const followsOwn = last?.senderId === landmarks.userId && !last.notice;
  const waiting = unsent
    .map((message) => ({ key: keyOf(landmarks.userId, message.clientId), unsent: message }))
    .filter(({ key }) => !storedKeys.has(key))
    .map((row, index): ThreadRow => ({ ...row, kind: 'unsent', opensRun: index === 0 && !followsOwn }));
  return [...stored, ...waiting];
}

/** The "New messages" line passes over what does not count as unread, such as the user's own messages. */
export function seqUnderNewLine(rows: ThreadRow[], firstNewSeq: number) {
  for (const row of rows) if (row.kind === 'message' && row.place.opensNew) return row.place.message.seq;
  return firstNewSeq;
}
