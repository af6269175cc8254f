import { eq } from 'drizzle-orm';
import { onlyRow } from '@/backend/db/queries';
import { messages } from '@/backend/db/schema/chat';
import type { MessageEdit, Reaction, ReactionChange } from '@/types/chat';
import type { Actor, ServiceContext } from '../context';
import { badRequest, forbidden, notFound } from '../refusal';
import { requireMessage } from './gate';
import { changeRoom, type LockedRoom } from './LockedRoom';
import { toMessage, type MessageRow } from './messageViews';

/** Answers with the columns to change, or null to leave the message as it is. */
type Revision = (message: MessageRow, room: LockedRoom) => Promise<Partial<MessageRow> | null>;

async function revise(context: ServiceContext, actor: Actor, id: string, revision: Revision) {
  const { roomId } = await requireMessage(context.db, actor, id);
  await changeRoom(context, actor, roomId, async (room) => {
    const changes = await revision(await requireMessage(room.tx, actor, id), room);
    if (!changes) return;
    const revised = { ...changes, rev: await room.advance(), revised: true };
    const message = toMessage(
      onlyRow(await room.tx.update(messages).set(revised).where(eq(messages.id, id)).returning()),
    );

    const members = await room.members();
    const readerIds = members.filter(({ sinceSeq }) => sinceSeq < message.seq).map(({ userId }) => userId);
    const isDeleted = message.status === 'deleted';
    room.tell(
      readerIds,
      isDeleted ? { type: 'message.deleted', roomId, id, message } : { type: 'message.updated', message },
    );
    // Those who joined after it learn only that the room has a new `rev`.
    room.askToCatchUp(room.access.memberIds.filter((userId) => !readerIds.includes(userId)));
  });
}

function requireOwn(message: MessageRow, actor: Actor) {
  if (message.senderId !== actor.id || message.notice) throw forbidden();
}

export const deleteMessage = (context: ServiceContext, actor: Actor, id: string) =>
  revise(context, actor, id, async (message, room) => {
    requireOwn(message, actor);
    if (message.deletedAt) return null;
    if (message.attachment) await room.releaseFilesOf([id]);
    return { text: null, attachment: null, extras: null, deletedAt: room.now };
  });

export const editMessage = (context: ServiceContext, actor: Actor, { id, text, mentionIds }: MessageEdit) =>
  revise(context, actor, id, async (message, room) => {
    requireOwn(message, actor);
    room.requireWritable();
    if (message.deletedAt) throw notFound();
    if (!text && !message.attachment) throw badRequest('empty_message');
    if (text === (message.text ?? '')) return null;
    return { text: text || null, extras: { ...message.extras, mentionIds, editedAt: room.now.toISOString() } };
  });

function withReaction(reactions: Reaction[], emoji: string, userId: string): Reaction[] {
  if (!reactions.some((reaction) => reaction.emoji === emoji)) return [...reactions, { emoji, userIds: [userId] }];
  return reactions.map((each) => (each.emoji === emoji ? { emoji, userIds: [...each.userIds, userId] } : each));
}

const withoutReaction = (reactions: Reaction[], emoji: string, userId: string): Reaction[] =>
  reactions
    .map((each) => (each.emoji === emoji ? { emoji, userIds: each.userIds.filter((id) => id !== userId) } : each))
    .filter(({ userIds }) => userIds.length > 0);

export const reactToMessage = (context: ServiceContext, actor: Actor, { id, emoji, on }: ReactionChange) =>
  revise(context, actor, id, async ({ extras, deletedAt, notice }, room) => {
    room.requireWritable();
    if (deletedAt || notice) throw notFound();
    const reactions = extras?.reactions ?? [];
    const isOn = reactions.some((reaction) => reaction.emoji === emoji && reaction.userIds.includes(actor.id));
    if (isOn === on) return null;
    const change = on ? withReaction : withoutReaction;
    return { extras: { ...extras, reactions: change(reactions, emoji, actor.id) } };
  });
